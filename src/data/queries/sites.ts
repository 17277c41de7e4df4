import { type QueryClient, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { sortByName } from '../../domain/sorting';
import { type ApiClient, getData } from '../api/client';
import type { Site, SiteDetail } from '../api/types';
import { useServices } from '../ServicesContext';
import { fetchAllPages } from './paging';

// The limit of the server's SubscriptionFrame.
const MAX_WATCHED_SITE_COUNT = 20;

export const siteKeys = {
  all: ['sites'] as const,
  list: ['sites', 'list'] as const,
  details: ['sites', 'detail'] as const,
  detail: (siteId: string) => ['sites', 'detail', siteId] as const,
  /** The prefix of other queries that are refetched when the site changes. */
  data: (siteId: string) => ['siteData', siteId] as const,
};

/** All visible sites in name order, so that search, filters and the map work without a request. */
export function useSites(): UseQueryResult<Site[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: siteKeys.list,
    queryFn: () => fetchAllPages(query => getData(api.GET('/sites', { params: { query } }))).then(sortByName),
  });
}

export function getSiteQueryOptions(api: ApiClient, siteId: string): UseQueryOptions<SiteDetail> {
  return {
    queryKey: siteKeys.detail(siteId),
    queryFn: () => getData(api.GET('/sites/{site_id}', { params: { path: { site_id: siteId } } })),
  };
}

/** While this is mounted, the server pushes the site's readings and device states. */
export function useSite(siteId: string): UseQueryResult<SiteDetail> {
  return useQuery(getSiteQueryOptions(useServices().api, siteId));
}

export function getWatchedSiteIds(queryClient: QueryClient): string[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: siteKeys.details, type: 'active' });
  return queries.slice(-MAX_WATCHED_SITE_COUNT).map(query => query.queryKey[2] as string);
}
