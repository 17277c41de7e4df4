import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { alarmKeys, useAlarms } from '../../../data/queries/alarms';
import { useSites } from '../../../data/queries/sites';
import { useIsOnline } from '../../../data/ServicesContext';
import { sortByName } from '../../../domain/sorting';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectPill } from '../../components/Select';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { AlarmCard } from './AlarmCard';
import { ALARM_LEVELS } from './appearance';
import { CloseAlarmSheet } from './CloseAlarmSheet';

type AlarmView = 'active' | 'history';

function NoAlarms({ view, isFiltered }: { view: AlarmView; isFiltered: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-off"
        title={t('alarms.noMatchTitle')}
        description={t('alarms.noMatchDescription')}
      />
    );
  }
  return view === 'active' ? (
    <EmptyState
      icon="check-circle"
      tone="success"
      title={t('alarms.noActiveTitle')}
      description={t('alarms.noActiveDescription')}
    />
  ) : (
    <EmptyState
      icon="history"
      title={t('alarms.noHistoryTitle')}
      description={t('alarms.noHistoryDescription')}
    />
  );
}

export function AlarmsScreen({ route }: ScreenProps<'Alarms'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [view, setView] = useState<AlarmView>('active');
  const [level, setLevel] = useState<Alarm['level'] | 'all'>('all');
  const [siteId, setSiteId] = useState(route.params?.siteId ?? 'all');
  // The sheet belongs to the screen, so that the note survives its card leaving the list.
  const [alarmToClose, setAlarmToClose] = useState<Alarm | null>(null);
  const sites = useSites().data ?? [];
  const alarmsQuery = useAlarms({
    view,
    level: level === 'all' ? undefined : level,
    siteId: siteId === 'all' ? undefined : siteId,
  });
  useRefetchOnFocus(alarmKeys.all);
  const activeCount = alarmsQuery.data?.pages[0].activeCount;

  return (
    <Screen title={t('common.tabs.alarms')} dataUpdatedAt={alarmsQuery.dataUpdatedAt}>
      <PagedList
        query={alarmsQuery}
        renderItem={alarm => <AlarmCard alarm={alarm} onRequestClose={setAlarmToClose} />}
        skeletonHeights={[148, 148, 148]}
        emptyState={<NoAlarms view={view} isFiltered={level !== 'all' || siteId !== 'all'} />}
        header={
          <Column gap={spacing.xs}>
            <SegmentedControl
              options={[
                {
                  value: 'active',
                  label: activeCount
                    ? t('alarms.activeWithCount', { count: activeCount })
                    : t('alarms.active'),
                },
                { value: 'history', label: t('alarms.history') },
              ]}
              value={view}
              onChange={setView}
            />
            <Row wrap>
              <SelectPill<typeof level>
                label={t('alarms.levelFilter')}
                options={[
                  { value: 'all', label: t('alarms.allLevels') },
                  ...ALARM_LEVELS.map(value => ({ value, label: t(`alarms.levels.${value}`) })),
                ]}
                value={level}
                onChange={setLevel}
              />
              <SelectPill
                label={t('alarms.siteFilter')}
                options={[
                  { value: 'all', label: t('alarms.allSites') },
                  ...sortByName(sites).map(site => ({ value: site.id, label: site.name })),
                ]}
                value={siteId}
                onChange={setSiteId}
              />
            </Row>
            {!isOnline && view === 'active' && Boolean(activeCount) && (
              <Notice tone="neutral" message={t('alarms.needsConnection')} />
            )}
          </Column>
        }
      />
      {alarmToClose && <CloseAlarmSheet alarm={alarmToClose} onClose={() => setAlarmToClose(null)} />}
    </Screen>
  );
}
