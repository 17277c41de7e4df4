import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { useAlarm } from '../../../data/queries/alarms';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { getUsableData, QueryContent } from '../../components/QueryState';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SubmitButton } from '../../components/SubmitButton';
import type { ScreenProps } from '../../navigation/types';
import { AlarmSummaryCard } from './AlarmSummaryCard';
import { AlarmTimeline } from './AlarmTimeline';
import { AlarmTrendCard } from './AlarmTrendCard';
import { CloseAlarmSheet } from './CloseAlarmSheet';
import { useAlarmAction } from './useAlarmAction';

function AlarmActions({
  alarm,
  onRequestClose,
}: {
  alarm: Alarm;
  onRequestClose: (alarm: Alarm) => void;
}): ReactNode {
  const { buttonProps, error } = useAlarmAction(alarm, onRequestClose);
  return (
    <>
      <ErrorNotice error={error} />
      <SubmitButton {...buttonProps} />
    </>
  );
}

export function AlarmDetailScreen({ navigation, route }: ScreenProps<'AlarmDetail'>): ReactNode {
  const { t } = useTranslation();
  const alarmQuery = useAlarm(route.params.alarmId);
  const loadedAlarm = getUsableData(alarmQuery);
  const [alarmToClose, setAlarmToClose] = useState<Alarm | null>(null);
  return (
    <Screen
      title={t('alarms.detail.title')}
      subtitle={loadedAlarm?.siteName}
      dataUpdatedAt={alarmQuery.dataUpdatedAt}
      footer={
        loadedAlarm &&
        loadedAlarm.status !== 'closed' && (
          <AlarmActions alarm={loadedAlarm} onRequestClose={setAlarmToClose} />
        )
      }
    >
      <ScrollBody onRefresh={alarmQuery.refetch}>
        <QueryContent query={alarmQuery} skeletonHeights={[84, 72, 250]}>
          {alarm => (
            <>
              <AlarmSummaryCard alarm={alarm} />
              {alarm.pointId && <AlarmTrendCard alarm={alarm} />}
              <RowGroup>
                <ListRow
                  icon="water-drop"
                  title={alarm.siteName}
                  subtitle={t('alarms.detail.openSite')}
                  onPress={() => navigation.push('SiteDetail', { siteId: alarm.siteId })}
                />
              </RowGroup>
              <Section title={t('alarms.detail.timeline')}>
                <AlarmTimeline alarm={alarm} />
              </Section>
            </>
          )}
        </QueryContent>
      </ScrollBody>
      {alarmToClose && <CloseAlarmSheet alarm={alarmToClose} onClose={() => setAlarmToClose(null)} />}
    </Screen>
  );
}
