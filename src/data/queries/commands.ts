import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';
import { cursorPaging, type Page, type PagedQuery } from './paging';
import { siteKeys } from './sites';

export type Command = Schemas['CommandResponse'];
export type CommandRequest = Pick<Command, 'id' | 'action' | 'value'>;

const STATUS_POLL_INTERVAL_MS = 2_000;
const SEND_TIMEOUT_MS = 10_000;
const HISTORY_PAGE_SIZE = 20;

export const commandKeys = {
  all: ['commands'] as const,
  history: (deviceId: string) => ['commands', 'history', deviceId] as const,
  detail: (commandId?: string) => ['commands', 'detail', commandId] as const,
};

// A restored copy would show a command as pending long after it ended.
const NOT_PERSISTED = { persist: false };

/** Replaces `command` in its device's cached history, or adds it as the newest. */
function storeCommand(queryClient: QueryClient, command: Command): void {
  queryClient.setQueryData<InfiniteData<Page<Command>>>(commandKeys.history(command.deviceId), history => {
    if (!history) {
      return undefined;
    }
    const [{ items, nextCursor }, ...olderPages] = history.pages;
    const newItems = items.some(item => item.id === command.id)
      ? items.map(item => (item.id === command.id ? command : item))
      : [command, ...items];
    return { ...history, pages: [{ items: newItems, nextCursor }, ...olderPages] };
  });
}

/** A device's commands, newest first. A pending one is polled until it is done, failed or timed out. */
export function useCommandHistory(deviceId: string): PagedQuery<Page<Command>> {
  const { api, queryClient } = useServices();
  const historyQuery = useInfiniteQuery({
    queryKey: commandKeys.history(deviceId),
    queryFn: ({ pageParam: cursor }) =>
      getData(
        api.GET('/devices/{device_id}/commands', {
          params: { path: { device_id: deviceId }, query: { cursor, limit: HISTORY_PAGE_SIZE } },
        }),
      ),
    ...cursorPaging,
    meta: NOT_PERSISTED,
  });

  const pendingId = historyQuery.data?.pages[0].items.find(command => command.status === 'pending')?.id;
  useQuery({
    queryKey: commandKeys.detail(pendingId),
    async queryFn() {
      const command = await getData(
        api.GET('/commands/{command_id}', { params: { path: { command_id: pendingId! } } }),
      );
      storeCommand(queryClient, command);
      return command;
    },
    enabled: pendingId !== undefined,
    refetchInterval: STATUS_POLL_INTERVAL_MS,
    meta: NOT_PERSISTED,
  });
  return historyQuery;
}

/** Sends a command once. It is never queued, retried or persisted. */
export function useSendCommand(deviceId: string): UseMutationResult<Command, Error, CommandRequest> {
  const { api, queryClient, serverClock } = useServices();
  return useMutation({
    mutationFn: request =>
      getData(
        api.POST('/devices/{device_id}/commands', {
          params: { path: { device_id: deviceId } },
          body: { ...request, confirmedAt: new Date(serverClock.getTime()).toISOString() },
          timeoutMs: SEND_TIMEOUT_MS,
        }),
      ),
    networkMode: 'always',
    retry: false,
    onSuccess: command => storeCommand(queryClient, command),
    // After a lost response, the history shows whether the command arrived.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: commandKeys.history(deviceId) });
      queryClient.invalidateQueries({ queryKey: siteKeys.all });
    },
  });
}
