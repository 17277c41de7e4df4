import { buildSite, getTimeAgo } from '../../../../dev/inMemoryServer/records';
import { filterSites, NO_SITE_FILTER } from './siteFilter';

const DAY_MINUTES = 24 * 60;

const sites = [
  buildSite({ name: '1 overdue', inspectionDueAt: getTimeAgo(2 * DAY_MINUTES) }),
  buildSite({ name: '2 today', inspectionDueAt: getTimeAgo(60) }),
  buildSite({ name: '3 soon', inspectionDueAt: getTimeAgo(-2 * DAY_MINUTES) }),
  buildSite({ name: '4 later', inspectionDueAt: getTimeAgo(-5 * DAY_MINUTES) }),
  buildSite({ name: '5 no interval' }),
];

test.each([
  ['overdue', ['1 overdue']],
  ['due', ['1 overdue', '2 today']],
  ['dueSoon', ['1 overdue', '2 today', '3 soon']],
] as const)('the inspection filter "%s" keeps %j', (inspection, expectedNames) => {
  const matchingSites = filterSites(sites, { ...NO_SITE_FILTER, inspection }, Date.now());

  expect(matchingSites.map(site => site.name)).toEqual(expectedNames);
});
