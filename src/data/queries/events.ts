import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import { eventKeys, removeCachedEvent, type SiteEvent } from '../events/eventCache';
import { useServices } from '../ServicesContext';
import { cursorPaging, type Page, type PagedQuery } from './paging';

export function useSiteEvents(siteId: string): PagedQuery<Page<SiteEvent>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: eventKeys.list(siteId),
    queryFn: ({ pageParam: cursor }) =>
      getData(
        api.GET('/sites/{site_id}/events', { params: { path: { site_id: siteId }, query: { cursor } } }),
      ),
    ...cursorPaging,
  });
}

export function useDeleteEvent(event: SiteEvent): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.DELETE('/events/{event_id}', { params: { path: { event_id: event.id } } }),
    onSuccess: () => removeCachedEvent(queryClient, event),
  });
}
