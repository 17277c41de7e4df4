import { focusManager } from '@tanstack/react-query';

import type { Unsubscribe } from '../../domain/platform';
import { createThrottle } from '../../domain/throttle';
import type { Site, SiteDetail } from '../api/types';
import { getSiteQueryOptions, siteKeys } from '../queries/sites';
import type { CoreServices } from '../services';
import { selectIsOnline } from '../stores/connectionStore';

const CHECK_INTERVAL_MS = 10_000;
const MAX_AGE_MS = 10 * 60_000;
// For a detail whose request failed, or whose status differs from the list's.
const MAX_OUTDATED_AGE_MS = 60_000;

/** Keeps the detail of each site that is assigned to the user in the cache, one request at a time. */
export function startSitePrefetch(services: CoreServices): Unsubscribe {
  const { api, connectionStore, queryClient, sessionStore } = services;
  const userId = sessionStore.getState().user?.id ?? '';
  let isPrefetching = false;
  let isStopped = false;

  function isPrefetchDue(site: Site): boolean {
    const state = queryClient.getQueryState<SiteDetail>(siteKeys.detail(site.id));
    if (!state) {
      return true;
    }
    const ageMs = Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
    return ageMs > (state.data?.status === site.status ? MAX_AGE_MS : MAX_OUTDATED_AGE_MS);
  }

  function removeDetailsExcept(sites: Site[]): void {
    const siteIds = new Set<unknown>(sites.map(site => site.id));
    queryClient.removeQueries({
      queryKey: siteKeys.details,
      predicate: query => query.getObserversCount() === 0 && !siteIds.has(query.queryKey[2]),
    });
  }

  async function prefetchDetails(): Promise<void> {
    const sites = queryClient.getQueryData<Site[]>(siteKeys.list);
    if (!sites || isPrefetching) {
      return;
    }
    removeDetailsExcept(sites);
    isPrefetching = true;
    for (const site of sites.filter(({ operatorIds }) => operatorIds.includes(userId))) {
      const canFetch = !isStopped && selectIsOnline(connectionStore.getState()) && focusManager.isFocused();
      if (canFetch && isPrefetchDue(site)) {
        await queryClient.prefetchQuery(getSiteQueryOptions(api, site.id));
      }
    }
    isPrefetching = false;
  }

  // The list changes with every report of any site, and is refetched on each reconnect and poll.
  const prefetch = createThrottle(prefetchDetails, CHECK_INTERVAL_MS);
  const listHash = queryClient.defaultQueryOptions({ queryKey: siteKeys.list }).queryHash;
  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && event.query.queryHash === listHash) {
      prefetch.schedule();
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
    prefetch.cancel();
  };
}
