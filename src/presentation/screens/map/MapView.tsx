import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../data/ServicesContext';
import type { MapMarker, MapPath } from '../../../domain/adapters/location';
import type { Coordinate } from '../../../domain/geography';
import { scaleCamera } from '../../../domain/viewport';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { COMPACT_SPACING, spacing } from '../../theme/tokens';
import { FallbackMap } from './FallbackMap';
import { MapControls } from './MapControls';
import type { MapCamera } from './useMapCamera';

interface MapViewProps {
  label: string;
  camera: MapCamera;
  markers: readonly MapMarker[];
  paths?: readonly MapPath[];
  onPress?: (coordinate: Coordinate) => void;
  /** Floats over the bottom of the map, without moving it. */
  popup?: ReactNode;
  /** Lies below the area that the camera frames. */
  footer?: ReactNode;
}

/** The native map, or the fallback map, with zoom, fit and a scale bar. Fills its parent. */
export function MapView({
  label,
  camera,
  markers,
  paths = [],
  onPress,
  popup,
  footer,
}: MapViewProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const Surface = useServices().adapters.NativeMap ?? FallbackMap;
  return (
    <View role="group" aria-label={label} style={styles.map}>
      <View style={styles.surface}>
        <Surface
          viewport={camera.viewport}
          markers={markers}
          paths={paths}
          isDark={isDark}
          onMove={camera.moveCamera}
          onPress={coordinate => onPress?.(coordinate)}
        />
      </View>
      <View onLayout={camera.onLayout} style={styles.overlay}>
        <MapControls
          camera={camera.viewport}
          onScale={factor => camera.moveCamera(viewport => scaleCamera(viewport, factor))}
          onFit={camera.fitContent}
        />
        {popup ? <View style={styles.popup}>{popup}</View> : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  map: { backgroundColor: theme.page, flex: 1, overflow: 'hidden' },
  surface: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: COMPACT_SPACING,
    pointerEvents: 'box-none',
  },
  popup: { flexShrink: 1, marginTop: COMPACT_SPACING },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
}));
