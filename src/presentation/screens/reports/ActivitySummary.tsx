import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../data/api/types';
import { ALARM_LEVELS } from '../alarms/appearance';
import { AlarmTotals } from '../analysis/AlarmTotals';
import { ChartCard } from '../analysis/ChartCard';
import { EVENT_TYPES } from '../events/appearance';
import { Figures } from './Figures';

export function ActivitySummary({ activity }: { activity: Schemas['Activity'] }): ReactNode {
  const { t } = useTranslation();
  const { alarmCounts, eventCounts, meanTimeToCloseS } = activity;
  return (
    <>
      <AlarmTotals counts={alarmCounts} meanTimeToCloseS={meanTimeToCloseS} />
      <ChartCard title={t('reports.alarmsByLevel')}>
        <Figures
          figures={ALARM_LEVELS.map(level => ({
            label: t(`alarms.levels.${level}`),
            value: alarmCounts[level],
          }))}
        />
      </ChartCard>
      <ChartCard title={t('reports.eventsByType')}>
        <Figures
          figures={EVENT_TYPES.map(type => ({ label: t(`events.types.${type}`), value: eventCounts[type] }))}
        />
      </ChartCard>
    </>
  );
}
