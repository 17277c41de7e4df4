import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { operations } from '../api/schema.generated';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';

export type Trend = Schemas['TrendResponse'];
export type TrendRange = NonNullable<
  NonNullable<operations['get_point_trend']['parameters']['query']>['range']
>;

const REFETCH_INTERVAL_MS = 60_000;

const trendKeys = {
  point: (pointId: string, range: TrendRange) => ['trends', 'point', pointId, range] as const,
  alarm: (alarmId: string) => ['trends', 'alarm', alarmId] as const,
};

export function usePointTrend(pointId: string, range: TrendRange): UseQueryResult<Trend> {
  const { api } = useServices();
  return useQuery({
    queryKey: trendKeys.point(pointId, range),
    queryFn: () =>
      getData(
        api.GET('/points/{point_id}/trend', { params: { path: { point_id: pointId }, query: { range } } }),
      ),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useAlarmTrend(alarmId: string): UseQueryResult<Trend> {
  const { api } = useServices();
  return useQuery({
    queryKey: trendKeys.alarm(alarmId),
    queryFn: () => getData(api.GET('/alarms/{alarm_id}/trend', { params: { path: { alarm_id: alarmId } } })),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
