import Supercluster from 'supercluster';

import type { Site } from '../../../data/api/types';
import type { Coordinate } from '../../../domain/geography';
import { getVisibleBounds, MAX_ZOOM, TILE_SIZE, type Viewport } from '../../../domain/viewport';

type StatusCounts = Record<Site['status'], number>;

export type SiteIndex = Supercluster<{ site: Site }, StatusCounts>;

export interface SiteCluster extends Coordinate {
  id: number;
  siteCount: number;
  statusCounts: StatusCounts;
}

const CLUSTER_RADIUS = 44;
// A native map reports its viewport only after a gesture, so markers just outside it are kept ready.
const VIEWPORT_MARGIN = 80;

export function buildSiteIndex(sites: readonly Site[]): SiteIndex {
  return new Supercluster<{ site: Site }, StatusCounts>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    map: ({ site }) => ({ alarm: 0, offline: 0, online: 0, [site.status]: 1 }),
    reduce(total, counts) {
      total.alarm += counts.alarm;
      total.offline += counts.offline;
      total.online += counts.online;
    },
  }).load(
    sites.map(site => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [site.lng, site.lat] },
      properties: { site },
    })),
  );
}

export function findVisibleSites(
  index: SiteIndex,
  viewport: Viewport,
): { sites: Site[]; clusters: SiteCluster[] } {
  const { south, west, north, east } = getVisibleBounds(viewport, VIEWPORT_MARGIN);
  const sites: Site[] = [];
  const clusters: SiteCluster[] = [];
  for (const { geometry, properties } of index.getClusters(
    [west, south, east, north],
    Math.round(viewport.zoom),
  )) {
    if (!('cluster' in properties)) {
      sites.push(properties.site);
    } else {
      const [lng, lat] = geometry.coordinates;
      clusters.push({
        id: properties.cluster_id,
        lat,
        lng,
        siteCount: properties.point_count,
        statusCounts: properties,
      });
    }
  }
  return { sites, clusters };
}
