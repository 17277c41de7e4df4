import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';
import { alarmKeys } from './alarms';
import { cursorPaging, type PagedQuery } from './paging';

export type AlarmMailSummary = Schemas['AlarmMailSummary'];
export type MailDelivery = Schemas['MailDeliveryResponse'];

// Longer than the 20 s that the server waits for SMTP, so that its diagnosis arrives.
const TEST_MAIL_TIMEOUT_MS = 35_000;

export const mailDeliveryKeys = {
  all: ['mailDeliveries'] as const,
  list: (failuresOnly: boolean) => ['mailDeliveries', { failuresOnly }] as const,
};

export const alarmMailKeys = {
  list: (alarmId: string) => [...alarmKeys.all, 'mails', alarmId] as const,
};

export function useMailDeliveries(failuresOnly: boolean): PagedQuery<Schemas['MailDeliveryPage']> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: mailDeliveryKeys.list(failuresOnly),
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET('/mail-deliveries', { params: { query: { failuresOnly, cursor } } })),
    ...cursorPaging,
  });
}

export function useSendTestMail(): UseMutationResult<MailDelivery, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => getData(api.POST('/mail-deliveries/test', { timeoutMs: TEST_MAIL_TIMEOUT_MS })),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: mailDeliveryKeys.all });
    },
  });
}

export function useAlarmMails(alarmId: string): UseQueryResult<AlarmMailSummary[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: alarmMailKeys.list(alarmId),
    async queryFn() {
      const page = await getData(
        api.GET('/alarms/{alarm_id}/mails', { params: { path: { alarm_id: alarmId } } }),
      );
      return page.items;
    },
  });
}
