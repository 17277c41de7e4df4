import { useInfiniteQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';
import { cursorPaging, type Page, type PagedQuery } from './paging';

export type SiteReport = Schemas['SiteReport'] & { id: string };

export interface ReportPage extends Page<SiteReport> {
  totals: Schemas['Activity'];
}

// Each site aggregates a month of rollups for all of its points, so pages are small.
const PAGE_SIZE = 20;

/** `month` is YYYY-MM. Without `siteId` the report covers all visible sites. */
export function useMonthlyReport(month: string, siteId: string | undefined): PagedQuery<ReportPage> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['reports', month, siteId],
    async queryFn({ pageParam: cursor }): Promise<ReportPage> {
      const query = { month, siteId, cursor, limit: PAGE_SIZE };
      const body = await getData(api.GET('/monthly-reports', { params: { query } }));
      // The generated type also covers the route's XLSX format.
      const { sites, totals, nextCursor } = body as Schemas['MonthlyReportResponse'];
      return { items: sites.map(site => ({ ...site, id: site.siteId })), totals, nextCursor };
    },
    ...cursorPaging,
  });
}
