import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import {
  MAP_PATH_WIDTH,
  type MapMarker,
  type MapPath,
  type MapSurfaceProps,
} from '../../../domain/adapters/location';
import type { Coordinate } from '../../../domain/geography';
import {
  panCamera,
  projectToScreen,
  projectToWorld,
  scaleCamera,
  unprojectFromScreen,
  type Viewport,
} from '../../../domain/viewport';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeContext';

const MIN_GRID_SPACING = 48;
const MAX_TAP_DISTANCE = 10;
// A path is projected once at this zoom, and an SVG transform follows the camera.
const PATH_ZOOM = 16;

function Grid({ viewport }: { viewport: Viewport }): ReactNode {
  const theme = useTheme();
  // The grid continues below the viewport, behind the map's footer.
  const { height } = useWindowDimensions();
  const spacing = MIN_GRID_SPACING * 2 ** (viewport.zoom % 1);
  const center = projectToWorld(viewport.center, viewport.zoom);
  const listOffsets = (worldStart: number, length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / spacing) + 2 },
      (_, index) => index * spacing - (worldStart % spacing),
    );
  const lines = [
    ...listOffsets(center.x - viewport.width / 2, viewport.width).map(x => `M${x} 0V${height}`),
    ...listOffsets(center.y - viewport.height / 2, height).map(y => `M0 ${y}H${viewport.width}`),
  ];
  return <Path d={lines.join('')} stroke={theme.fieldBorder} strokeOpacity={0.16} strokeWidth={1} />;
}

/** Relative to the first coordinate, since native SVG computes with 32-bit floats. */
function buildPathData(coordinates: readonly Coordinate[]): string {
  const pixels = coordinates.map(coordinate => projectToWorld(coordinate, PATH_ZOOM));
  return `M${pixels
    .map(({ x, y }) => `${(x - pixels[0].x).toFixed(2)} ${(y - pixels[0].y).toFixed(2)}`)
    .join('L')}`;
}

const Polyline = memo(function PolylineContent({
  coordinates,
  color,
  viewport,
}: Omit<MapPath, 'key'> & { viewport: Viewport }): ReactNode {
  const pathData = useMemo(() => buildPathData(coordinates), [coordinates]);
  const origin = projectToScreen(viewport, coordinates[0]);
  const scale = 2 ** (viewport.zoom - PATH_ZOOM);
  return (
    <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
      <Path
        d={pathData}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={MAP_PATH_WIDTH / scale}
      />
    </G>
  );
});

function PositionedMarker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactNode {
  const { content, size, anchorY, accessibilityLabel, onPress } = marker;
  const { x, y } = projectToScreen(viewport, marker.coordinate);
  const style = [styles.marker, size, { left: x - size.width / 2, top: y - anchorY }];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
      style={[style, styles.inert]}
    >
      {content}
    </View>
  );
}

/** Draws markers and paths on a grid, for phones that have no native map. */
export function FallbackMap({ viewport, markers, paths, onMove, onPress }: MapSurfaceProps): ReactNode {
  const pan = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    onUpdate: event => onMove(current => panCamera(current, { x: event.changeX, y: event.changeY })),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: event =>
      onMove(current => scaleCamera(current, event.scaleChange, { x: event.focalX, y: event.focalY })),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => onPress(unprojectFromScreen(viewport, event)),
  });
  const panAndPinch = useSimultaneousGestures(pan, pinch);
  return (
    <GestureDetector gesture={panAndPinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={tap}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%">
              <Grid viewport={viewport} />
              {paths.map(({ key, ...path }) => (
                <Polyline key={key} {...path} viewport={viewport} />
              ))}
            </Svg>
          </View>
        </GestureDetector>
        {markers.map(marker => (
          <PositionedMarker key={marker.key} marker={marker} viewport={viewport} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
