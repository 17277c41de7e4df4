import type { Site } from '../../../data/api/types';
import { compareNames } from '../../../domain/sorting';
import { matchesSearch } from '../../../domain/text';
import { SITE_STATUSES } from './appearance';

export interface SiteFilter {
  search: string;
  type: Site['type'] | 'all';
  status: Site['status'] | 'all';
}

export const NO_SITE_FILTER: SiteFilter = { search: '', type: 'all', status: 'all' };

function compareUrgency(first: Site, second: Site): number {
  return (
    Math.sign(second.criticalAlarmCount) - Math.sign(first.criticalAlarmCount) ||
    SITE_STATUSES.indexOf(first.status) - SITE_STATUSES.indexOf(second.status) ||
    compareNames(first, second)
  );
}

/** Returns the matching sites: those with a critical alarm first, then by status and name. */
export function filterSites(sites: readonly Site[], filter: SiteFilter): Site[] {
  return sites
    .filter(
      site =>
        (filter.type === 'all' || site.type === filter.type) &&
        (filter.status === 'all' || site.status === filter.status) &&
        matchesSearch(filter.search, site.name),
    )
    .sort(compareUrgency);
}
