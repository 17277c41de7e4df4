import type { Site } from '../../../data/api/types';
import { matchesSearch } from '../../../domain/text';
import { SITE_STATUSES } from './appearance';
import { getDaysUntilInspection } from './inspection';

/** The most days until the due day that each inspection filter accepts. */
const MAX_DAYS_BY_INSPECTION_FILTER = { dueSoon: 3, due: 0, overdue: -1 };

type InspectionFilter = keyof typeof MAX_DAYS_BY_INSPECTION_FILTER;

export const INSPECTION_FILTERS = Object.keys(MAX_DAYS_BY_INSPECTION_FILTER) as InspectionFilter[];

export interface SiteFilter {
  search: string;
  type: Site['type'] | 'all';
  status: Site['status'] | 'all';
  inspection: InspectionFilter | 'all';
}

export const NO_SITE_FILTER: SiteFilter = { search: '', type: 'all', status: 'all', inspection: 'all' };

function matchesInspection(site: Site, filter: InspectionFilter, now: number): boolean {
  const dayCount = getDaysUntilInspection(site, now);
  return dayCount !== null && dayCount <= MAX_DAYS_BY_INSPECTION_FILTER[filter];
}

function compareUrgency(first: Site, second: Site): number {
  return (
    Math.sign(second.criticalAlarmCount) - Math.sign(first.criticalAlarmCount) ||
    SITE_STATUSES.indexOf(first.status) - SITE_STATUSES.indexOf(second.status)
  );
}

/** Returns the matching sites: those with a critical alarm first, then by status, then in the given order. */
export function filterSites(sites: readonly Site[], filter: SiteFilter, now: number): Site[] {
  return sites
    .filter(
      site =>
        (filter.type === 'all' || site.type === filter.type) &&
        (filter.status === 'all' || site.status === filter.status) &&
        (filter.inspection === 'all' || matchesInspection(site, filter.inspection, now)) &&
        matchesSearch(filter.search, site.name),
    )
    .sort(compareUrgency);
}
