import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../data/api/types';
import type { MapMarker } from '../../../domain/adapters/location';
import type { Coordinate } from '../../../domain/geography';
import { MAX_ZOOM } from '../../../domain/viewport';
import type { IconName } from '../../components/Icon';
import { useTheme } from '../../theme/ThemeContext';
import { SITE_STATUS_TONES, SITE_STATUSES } from '../sites/appearance';
import { layOutLabels } from './labelLayout';
import { drawCluster, drawLabel, drawPin } from './markers';
import { buildSiteIndex, findVisibleSites, type SiteCluster } from './siteClusters';
import type { MapCamera } from './useMapCamera';

const PIN_ICONS: Record<Site['status'], IconName | undefined> = {
  alarm: 'priority-high',
  offline: 'cloud-off',
  online: undefined,
};

interface SiteMarkerOptions {
  selectedIds?: readonly string[];
  /** The coordinates of other markers, which the labels avoid. */
  dots?: readonly Coordinate[];
  /** Receives several IDs for sites that no zoom level separates. Without it, markers ignore taps. */
  onSelect?: (siteIds: string[]) => void;
}

/** The labelled pins and the clusters of the `sites` that `camera` shows. */
export function useSiteMarkers(
  sites: readonly Site[],
  camera: MapCamera,
  { selectedIds = [], dots = [], onSelect }: SiteMarkerOptions = {},
): MapMarker[] {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const index = useMemo(() => buildSiteIndex(sites), [sites]);
  const visible = useMemo(() => findVisibleSites(index, camera.viewport), [index, camera.viewport]);

  function expandCluster({ id, lat, lng }: SiteCluster): void {
    const zoom = index.getClusterExpansionZoom(id);
    if (zoom > MAX_ZOOM) {
      onSelect?.(index.getLeaves(id, Infinity).map(leaf => leaf.properties.site.id));
    } else {
      camera.moveCamera(() => ({ center: { lat, lng }, zoom }));
    }
  }

  const labels = layOutLabels({ ...visible, dots }, camera.viewport).map(({ site, side }) => ({
    ...drawLabel(site.name, side),
    key: ['label', site.id, site.name, side, isDark].join(),
    coordinate: site,
  }));
  const pins = visible.sites.map(site => {
    const isSelected = selectedIds.includes(site.id);
    return {
      ...drawPin({ tone: SITE_STATUS_TONES[site.status], icon: PIN_ICONS[site.status], isSelected }),
      key: ['pin', site.id, site.status, isSelected, isDark].join(),
      coordinate: site,
      accessibilityLabel: `${site.name}, ${t(`sites.statuses.${site.status}`)}`,
      onPress: onSelect && (() => onSelect([site.id])),
    };
  });
  const clusters = visible.clusters.map(cluster => {
    const { siteCount: count, statusCounts } = cluster;
    const worstStatus = SITE_STATUSES.find(status => statusCounts[status] > 0) ?? 'online';
    return {
      ...drawCluster(count, SITE_STATUS_TONES[worstStatus]),
      key: ['cluster', cluster.id, count, worstStatus, isDark].join(),
      coordinate: cluster,
      accessibilityLabel: t(worstStatus === 'alarm' ? 'map.clusterWithAlarms' : 'map.cluster', {
        count,
        alarmCount: statusCounts.alarm,
      }),
      onPress: onSelect && (() => expandCluster(cluster)),
    };
  });
  return [...labels, ...pins, ...clusters];
}
