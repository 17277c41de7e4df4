import { buildSite } from '../../../../dev/inMemoryServer/records';
import { computeBounds } from '../../../domain/geography';
import { fitBounds } from '../../../domain/viewport';
import { buildSiteIndex, findVisibleSites } from './siteClusters';

const SIZE = { width: 390, height: 600 };
const SITES = Array.from({ length: 2000 }, (_, index) =>
  buildSite({
    id: `site-${index}`,
    lat: 30 + Math.floor(index / 40) / 100,
    lng: 119 + (index % 40) / 100,
    status: index === 777 ? 'alarm' : 'online',
  }),
);
const VIEWPORT = { ...fitBounds(computeBounds(SITES), SIZE), ...SIZE };

test('2,000 sites need fewer than 100 markers', () => {
  const { sites, clusters } = findVisibleSites(buildSiteIndex(SITES), VIEWPORT);

  expect(sites.length + clusters.length).toBeLessThan(100);
});

test('one site in alarm is counted by exactly one cluster', () => {
  const { clusters } = findVisibleSites(buildSiteIndex(SITES), VIEWPORT);

  expect(clusters.map(cluster => cluster.statusCounts.alarm).filter(Boolean)).toEqual([1]);
});
