import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../data/api/types';
import { ChartCard } from '../../components/ChartCard';
import { ALARM_LEVEL_TONES, ALARM_LEVELS } from '../alarms/appearance';
import { AlarmTotals } from '../analysis/AlarmTotals';
import { EVENT_TYPES } from '../events/appearance';
import { StatRow } from './StatRow';

export function ActivitySummary({ activity }: { activity: Schemas['Activity'] }): ReactNode {
  const { t } = useTranslation();
  const { alarmCounts, eventCounts, meanTimeToCloseS } = activity;
  return (
    <>
      <AlarmTotals counts={alarmCounts} meanTimeToCloseS={meanTimeToCloseS} />
      <ChartCard title={t('reports.alarmsByLevel')}>
        <StatRow
          stats={ALARM_LEVELS.map(level => ({
            label: t(`alarms.levels.${level}`),
            value: alarmCounts[level],
            color: alarmCounts[level] > 0 ? ALARM_LEVEL_TONES[level] : 'text1',
          }))}
        />
      </ChartCard>
      <ChartCard title={t('reports.eventsByType')}>
        <StatRow
          stats={EVENT_TYPES.map(type => ({ label: t(`events.types.${type}`), value: eventCounts[type] }))}
        />
      </ChartCard>
    </>
  );
}
