import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { buildAlarmsExport } from '../../../data/exports';
import { alarmKeys, type BulkAcknowledgment, useAlarms } from '../../../data/queries/alarms';
import { useIsOnline } from '../../../data/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import type { IconButtonProps } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectPill } from '../../components/Select';
import { useExport } from '../../hooks/useExport';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { AlarmCard } from './AlarmCard';
import { ALARM_LEVELS } from './appearance';
import { BulkAcknowledgeBar } from './BulkAcknowledgeBar';
import { CloseAlarmSheet } from './CloseAlarmSheet';
import { SelectableAlarmRow } from './SelectableAlarmRow';
import { SiteFilterPill } from './SiteFilterPill';
import { countSkippedAlarms, SkippedAlarmsSheet } from './SkippedAlarmsSheet';
import { useAlarmSelection } from './useAlarmSelection';

type AlarmView = 'active' | 'history';

interface ListFilter {
  view: AlarmView;
  level?: Alarm['level'];
  siteId?: string;
}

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

interface AlarmFiltersProps {
  filter: ListFilter;
  activeCount: number | undefined;
  onChange: (filter: ListFilter) => void;
}

function AlarmFilters({ filter, activeCount, onChange }: AlarmFiltersProps): ReactNode {
  const { t } = useTranslation();
  const activeLabel = activeCount ? t('alarms.activeWithCount', { count: activeCount }) : t('alarms.active');
  return (
    <>
      <SegmentedControl
        options={[
          { value: 'active', label: activeLabel },
          { value: 'history', label: t('alarms.history') },
        ]}
        value={filter.view}
        onChange={view => onChange({ ...filter, view })}
      />
      <Row wrap>
        <SelectPill<Alarm['level'] | 'all'>
          label={t('alarms.levelFilter')}
          options={[
            { value: 'all', label: t('alarms.allLevels') },
            ...ALARM_LEVELS.map(value => ({ value, label: t(`alarms.levels.${value}`) })),
          ]}
          value={filter.level ?? 'all'}
          onChange={level => onChange({ ...filter, level: level === 'all' ? undefined : level })}
        />
        <SiteFilterPill siteId={filter.siteId} onChange={siteId => onChange({ ...filter, siteId })} />
      </Row>
    </>
  );
}

export function AlarmsScreen({ navigation, route }: ScreenProps<'Alarms'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<ListFilter>({ view: 'active', siteId: route.params?.siteId });
  // The sheet belongs to the screen, so that the note survives its card leaving the list.
  const [alarmToClose, setAlarmToClose] = useState<Alarm | null>(null);
  const { selectedIds, setSelectedIds, toggleAlarm } = useAlarmSelection();
  const [partialResult, setPartialResult] = useState<BulkAcknowledgment | null>(null);
  const alarmsQuery = useAlarms(filter);
  useRefetchOnFocus(alarmKeys.all);
  const activeCount = alarmsQuery.data?.pages[0].activeCount;
  const alarms = alarmsQuery.data?.pages.flatMap(page => page.items) ?? [];
  const selectableIds = alarms.filter(alarm => alarm.status === 'active').map(alarm => alarm.id);
  const isHistory = filter.view === 'history';
  const csvExport = useExport(
    t('alarms.export'),
    isHistory && alarms.length > 0 ? buildAlarmsExport(t('alarms.historyFileName'), filter) : undefined,
  );

  function getHeaderActions(): IconButtonProps[] {
    if (selectedIds) {
      return [{ icon: 'close', label: t('common.cancel'), onPress: () => setSelectedIds(null) }];
    }
    const openAnalysis: IconButtonProps = {
      icon: 'insights',
      label: t('analysis.title'),
      onPress: () => navigation.push('AlarmAnalysis'),
    };
    if (isHistory) {
      return [csvExport.action, openAnalysis];
    }
    return selectableIds.length > 1
      ? [
          { icon: 'checklist', label: t('alarms.bulk.select'), onPress: () => setSelectedIds([]) },
          openAnalysis,
        ]
      : [openAnalysis];
  }

  return (
    <Screen
      title={t(selectedIds ? 'alarms.bulk.select' : 'common.tabs.alarms')}
      actions={getHeaderActions()}
      dataUpdatedAt={alarmsQuery.dataUpdatedAt}
      footer={
        selectedIds ? (
          <BulkAcknowledgeBar
            selectableIds={selectableIds}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
            onAcknowledged={result => {
              setSelectedIds(null);
              setPartialResult(countSkippedAlarms(result) > 0 ? result : null);
            }}
          />
        ) : (
          csvExport.notice
        )
      }
    >
      <PagedList
        query={alarmsQuery}
        renderItem={alarm =>
          selectedIds ? (
            <SelectableAlarmRow
              alarm={alarm}
              isSelected={selectedIds.includes(alarm.id)}
              onToggle={() => toggleAlarm(alarm.id)}
            />
          ) : (
            <AlarmCard alarm={alarm} onRequestClose={setAlarmToClose} />
          )
        }
        skeletonHeights={[148, 148, 148]}
        emptyState={<NoAlarms view={filter.view} isFiltered={Boolean(filter.level ?? filter.siteId)} />}
        header={
          <Column gap={spacing.xs}>
            {!selectedIds && <AlarmFilters filter={filter} activeCount={activeCount} onChange={setFilter} />}
            {!isOnline && !isHistory && Boolean(activeCount) && (
              <Notice tone="neutral" message={t('alarms.needsConnection')} />
            )}
          </Column>
        }
      />
      {alarmToClose && <CloseAlarmSheet alarm={alarmToClose} onClose={() => setAlarmToClose(null)} />}
      {partialResult && <SkippedAlarmsSheet result={partialResult} onClose={() => setPartialResult(null)} />}
    </Screen>
  );
}
