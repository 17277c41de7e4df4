import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Site, SiteDetail } from '../api/types';
import { useServices } from '../ServicesContext';
import { fetchAllPages } from './paging';

export const siteKeys = {
  all: ['sites'] as const,
  list: ['sites', 'list'] as const,
  detail: (siteId: string) => ['sites', 'detail', siteId] as const,
};

/** All visible sites, so that search, filters and the map work without a request. */
export function useSites(): UseQueryResult<Site[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: siteKeys.list,
    queryFn: () => fetchAllPages(query => getData(api.GET('/sites', { params: { query } }))),
  });
}

export function useSite(siteId: string): UseQueryResult<SiteDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: siteKeys.detail(siteId),
    queryFn: () => getData(api.GET('/sites/{site_id}', { params: { path: { site_id: siteId } } })),
  });
}
