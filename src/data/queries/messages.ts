import { useInfiniteQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';
import { cursorPaging, type PagedQuery } from './paging';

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
