import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { buildAlarmsExport } from '../../../data/exports';
import { useAlarms } from '../../../data/queries/alarms';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useExport } from '../../hooks/useExport';
import type { ScreenProps } from '../../navigation/types';
import { AlarmCard } from './AlarmCard';
import { CloseAlarmSheet } from './CloseAlarmSheet';

/** The alarms behind one figure of the analysis. */
export function FilteredAlarmsScreen({ route }: ScreenProps<'FilteredAlarms'>): ReactNode {
  const { t } = useTranslation();
  const { title, subtitle, filter } = route.params;
  const alarmsQuery = useAlarms(filter);
  const [alarmToClose, setAlarmToClose] = useState<Alarm | null>(null);
  const csvExport = useExport(t('alarms.export'), buildAlarmsExport(`${title} ${subtitle}`, filter));
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={[csvExport.action]}
      footer={csvExport.notice}
      dataUpdatedAt={alarmsQuery.dataUpdatedAt}
    >
      <PagedList
        query={alarmsQuery}
        renderItem={alarm => <AlarmCard alarm={alarm} onRequestClose={setAlarmToClose} />}
        skeletonHeights={[148, 148, 148]}
        emptyState={<EmptyState icon="search-off" title={t('alarms.noMatchTitle')} />}
      />
      {alarmToClose && <CloseAlarmSheet alarm={alarmToClose} onClose={() => setAlarmToClose(null)} />}
    </Screen>
  );
}
