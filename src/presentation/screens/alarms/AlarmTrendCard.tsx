import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { useAlarmTrend } from '../../../data/queries/trends';
import { ChartCard } from '../../components/ChartCard';
import { ErrorNotice, Notice } from '../../components/Notice';
import { getUsableData } from '../../components/QueryState';
import { Skeleton } from '../../components/Skeleton';
import { TrendChart } from '../trend/TrendChart';

const CHART_HEIGHT = 200;
const CARD_HEIGHT = 250;

/** `alarm` must have a point. The chart shows the limit as it was when the alarm was raised. */
export function AlarmTrendCard({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const trendQuery = useAlarmTrend(alarm.id);
  const trend = getUsableData(trendQuery);
  if (!trend && !trendQuery.error) {
    return <Skeleton heights={[CARD_HEIGHT]} />;
  }
  const thresholds = {
    high: alarm.kind === 'high' ? alarm.threshold : null,
    low: alarm.kind === 'low' ? alarm.threshold : null,
  };
  return (
    <ChartCard title={t('alarms.detail.trend')}>
      {!trend && <ErrorNotice error={trendQuery.error} onRetry={() => trendQuery.refetch()} />}
      {trend?.readingCount === 0 && <Notice tone="neutral" message={t('trend.noReadings')} />}
      {trend && trend.readingCount > 0 && (
        <TrendChart
          trend={trend}
          thresholds={thresholds}
          unit={alarm.unit}
          height={CHART_HEIGHT}
          initialTime={Date.parse(alarm.startAt)}
        />
      )}
    </ChartCard>
  );
}
