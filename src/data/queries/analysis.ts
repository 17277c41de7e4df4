import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DateRange } from '../../domain/dateRanges';
import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';

export type Analysis = Schemas['AnalysisResponse'];

/** The server resolves `dayCount`, because "today" follows its time zone and not the phone's. */
export type AnalysisRange = DateRange | { dayCount: number };

export const analysisKeys = {
  all: ['analysis'] as const,
  range: (range: AnalysisRange) => ['analysis', range] as const,
};

export function useAlarmAnalysis(range: AnalysisRange): UseQueryResult<Analysis> {
  const { api } = useServices();
  return useQuery({
    queryKey: analysisKeys.range(range),
    queryFn: () => getData(api.GET('/alarms/analysis', { params: { query: range } })),
  });
}
