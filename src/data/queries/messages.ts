import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { refreshQueries } from '../queryClient';
import { useServices } from '../ServicesContext';
import { cursorPaging, type PagedQuery } from './paging';

export type MessagePages = InfiniteData<Schemas['MessagePage']>;

export const messageKeys = {
  all: ['messages'] as const,
};

export function useMessages(): PagedQuery<Schemas['MessagePage']> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: messageKeys.all,
    queryFn: ({ pageParam: cursor }) => getData(api.GET('/messages', { params: { query: { cursor } } })),
    ...cursorPaging,
  });
}

export function useUnreadMessageCount(): number {
  return useMessages().data?.pages[0].unreadCount ?? 0;
}

/** Marks one cached message as read, or all of them without `messageId`. */
function markCachedMessagesRead(queryClient: QueryClient, messageId?: string): void {
  const state = queryClient.getQueryState<MessagePages>(messageKeys.all);
  if (!state?.data) {
    return;
  }
  const { pages } = state.data;
  const wasUnread = pages.some(page => page.items.some(message => message.id === messageId && !message.read));
  const updatedPages = pages.map(page => ({
    ...page,
    items: page.items.map(message =>
      !messageId || message.id === messageId ? { ...message, read: true } : message,
    ),
    unreadCount: messageId ? page.unreadCount - Number(wasUnread) : 0,
  }));
  queryClient.setQueryData(
    messageKeys.all,
    { ...state.data, pages: updatedPages },
    { updatedAt: state.dataUpdatedAt },
  );
}

export function useMarkMessageRead(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: messageId =>
      api.POST('/messages/{message_id}/read', { params: { path: { message_id: messageId } } }),
    onSuccess: (_response, messageId) => markCachedMessagesRead(queryClient, messageId),
    onSettled: () => refreshQueries(queryClient, messageKeys.all),
  });
}

export function useMarkAllMessagesRead(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.POST('/messages/read-all'),
    onSuccess() {
      markCachedMessagesRead(queryClient);
      refreshQueries(queryClient, messageKeys.all);
    },
  });
}
