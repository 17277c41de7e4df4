import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSites } from '../../../data/queries/sites';
import type { MapMarker, MapPath } from '../../../domain/adapters/location';
import type { TrackPath } from '../../../domain/trackPath';
import { useStackNavigation } from '../../navigation/types';
import { useTheme } from '../../theme/ThemeContext';
import { MapView } from '../map/MapView';
import { drawDot } from '../map/markers';
import { useMapCamera } from '../map/useMapCamera';
import { useSiteBounds } from '../map/useSiteBounds';
import { useSiteMarkers } from '../map/useSiteMarkers';

interface TrackMapProps {
  /** The part travelled so far. */
  path: TrackPath;
  /** In a replay, the whole track. It is drawn faintly, and the camera frames it. */
  fullPath?: TrackPath;
  notices: ReactNode;
  card: ReactNode;
}

function convertToMapPaths(path: TrackPath | undefined, name: string, color: string): MapPath[] {
  return (path?.segments ?? [])
    .map((coordinates, index) => ({ key: `${name}${index}`, coordinates, color }))
    .filter(({ coordinates }) => coordinates.length > 1);
}

/** A path among the user's sites. */
export function TrackMap({ path, fullPath, notices, card }: TrackMapProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useStackNavigation();
  const sites = useSites().data;
  const siteBounds = useSiteBounds();
  const { bounds, segments, lastPoint } = fullPath ?? path;
  const camera = useMapCamera(bounds ?? siteBounds);
  const siteMarkers = useSiteMarkers(
    useMemo(() => sites ?? [], [sites]),
    camera,
    {
      dots: lastPoint ? [segments[0][0], lastPoint] : [],
      onSelect: ([siteId]) => navigation.navigate('SiteDetail', { siteId }),
    },
  );
  const pathMarkers: MapMarker[] = path.lastPoint
    ? [
        {
          ...drawDot('start'),
          key: `start,${theme.isDark}`,
          coordinate: path.segments[0][0],
          accessibilityLabel: t('track.startMarker'),
        },
        {
          ...drawDot('position'),
          key: `position,${theme.isDark}`,
          coordinate: path.lastPoint,
          accessibilityLabel: t('track.positionMarker'),
        },
      ]
    : [];
  return (
    <MapView
      label={t('track.map')}
      camera={camera}
      markers={[...siteMarkers, ...pathMarkers]}
      paths={[
        ...convertToMapPaths(fullPath, 'full', theme.fieldBorder),
        ...convertToMapPaths(path, 'travelled', theme.tones.primary.graphic),
      ]}
      footer={
        <>
          {notices}
          {card}
        </>
      }
    />
  );
}
