import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getData } from '../api/client';
import type { operations } from '../api/schema.generated';
import type { Alarm, Schemas } from '../api/types';
import { useServices } from '../ServicesContext';
import { cursorPaging, type PagedQuery } from './paging';
import { siteKeys } from './sites';

export type AlarmFilter = Omit<
  NonNullable<operations['list_alarms']['parameters']['query']>,
  'limit' | 'cursor'
>;

export type BulkAcknowledgment = Schemas['BulkAcknowledgeResponse'];

export const alarmKeys = {
  all: ['alarms'] as const,
  list: (filter: AlarmFilter) => ['alarms', 'list', filter] as const,
  detail: (alarmId: string) => ['alarms', 'detail', alarmId] as const,
};

export function useAlarms(filter: AlarmFilter): PagedQuery<Schemas['AlarmPage']> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: alarmKeys.list(filter),
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET('/alarms', { params: { query: { ...filter, cursor } } })),
    ...cursorPaging,
  });
}

export function useActiveAlarmCount(): number {
  return useAlarms({ view: 'active' }).data?.pages[0].activeCount ?? 0;
}

export function useAlarm(alarmId: string): UseQueryResult<Alarm> {
  const { api } = useServices();
  return useQuery({
    queryKey: alarmKeys.detail(alarmId),
    queryFn: () => getData(api.GET('/alarms/{alarm_id}', { params: { path: { alarm_id: alarmId } } })),
  });
}

function invalidateAlarmQueries(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: siteKeys.all });
  queryClient.invalidateQueries({ queryKey: alarmKeys.all });
}

/** Refetches after a refusal too, since a 409 means that someone else changed the alarm. */
function useAlarmMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Alarm>,
): UseMutationResult<Alarm, Error, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSuccess: alarm => queryClient.setQueryData(alarmKeys.detail(alarm.id), alarm),
    onSettled: () => invalidateAlarmQueries(queryClient),
  });
}

export function useAcknowledgeAlarm(alarmId: string): UseMutationResult<Alarm, Error, void> {
  const { api } = useServices();
  return useAlarmMutation(() =>
    getData(api.POST('/alarms/{alarm_id}/acknowledge', { params: { path: { alarm_id: alarmId } } })),
  );
}

export function useAcknowledgeAlarms(): UseMutationResult<BulkAcknowledgment, Error, string[]> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: alarmIds => getData(api.POST('/alarms/acknowledge', { body: { alarmIds } })),
    onSettled: () => invalidateAlarmQueries(queryClient),
  });
}

export function useCloseAlarm(alarmId: string): UseMutationResult<Alarm, Error, Schemas['CloseRequest']> {
  const { api } = useServices();
  return useAlarmMutation((body: Schemas['CloseRequest']) =>
    getData(api.POST('/alarms/{alarm_id}/close', { params: { path: { alarm_id: alarmId } }, body })),
  );
}
