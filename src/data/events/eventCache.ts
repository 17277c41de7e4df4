import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../api/types';
import type { Page } from '../queries/paging';
import { siteKeys } from '../queries/sites';

export type SiteEvent = Schemas['EventResponse'];

export const eventKeys = {
  list: (siteId: string) => [...siteKeys.data(siteId), 'events'] as const,
};

/** Applies a change at once, in case the network drops before the refetch. The site's due date changes too. */
function updateCachedEvents(
  queryClient: QueryClient,
  siteId: string,
  updatePage: (events: SiteEvent[], pageIndex: number) => SiteEvent[],
): void {
  queryClient.setQueryData<InfiniteData<Page<SiteEvent>>>(
    eventKeys.list(siteId),
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({ ...page, items: updatePage(page.items, pageIndex) })),
      },
  );
  for (const queryKey of [eventKeys.list(siteId), siteKeys.detail(siteId), siteKeys.list]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

export function cacheEvent(queryClient: QueryClient, event: SiteEvent): void {
  updateCachedEvents(queryClient, event.siteId, (events, pageIndex) => {
    const otherEvents = events.filter(({ id }) => id !== event.id);
    return pageIndex > 0
      ? otherEvents
      : [event, ...otherEvents].sort(
          (first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
        );
  });
}

export function removeCachedEvent(queryClient: QueryClient, event: SiteEvent): void {
  updateCachedEvents(queryClient, event.siteId, events => events.filter(({ id }) => id !== event.id));
}
