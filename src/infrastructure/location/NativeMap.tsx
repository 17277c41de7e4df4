import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { hasGmsSync } from 'react-native-device-info';
import MapView, { Marker, Polyline, type Region } from 'react-native-maps';

import {
  MAP_PATH_WIDTH,
  type MapMarker,
  type MapPath,
  type MapSurfaceProps,
} from '../../domain/adapters/location';
import type { Camera } from '../../domain/viewport';
import { convertFromBaseMap, convertToBaseMap, convertToCamera, convertToRegion } from './mapCoordinates';

const ANIMATION_DURATION_MS = 250;
// Android draws a marker as a bitmap, and redraws it every frame for as long as it tracks changes.
const MARKER_TRACKING_DURATION_MS = 500;

/** iOS uses Apple Maps. Android crashes without Google services and a key. */
export function isNativeMapAvailable(googleMapsApiKey: string | undefined): boolean {
  return Platform.OS === 'ios' || (Boolean(googleMapsApiKey) && hasGmsSync());
}

function NativeMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }): ReactNode {
  const [isTrackingChanges, setIsTrackingChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingChanges(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole={marker.onPress && 'button'}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{ x: 0.5, y: marker.anchorY / marker.size.height }}
      centerOffset={{ x: 0, y: marker.size.height / 2 - marker.anchorY }}
      coordinate={convertToBaseMap(marker.coordinate)}
      onPress={marker.onPress}
      tracksViewChanges={isTrackingChanges}
      zIndex={zIndex}
    >
      <View collapsable={false} style={marker.size}>
        {marker.content}
      </View>
    </Marker>
  );
}

const NativePath = memo(function NativePathContent({
  coordinates,
  color,
  zIndex,
}: Omit<MapPath, 'key'> & { zIndex: number }): ReactNode {
  return (
    <Polyline
      coordinates={coordinates.map(convertToBaseMap)}
      strokeColor={color}
      strokeWidth={MAP_PATH_WIDTH}
      zIndex={zIndex}
    />
  );
});

export function NativeMap({ viewport, markers, paths, isDark, onMove, onPress }: MapSurfaceProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(viewport));
  const [isReady, setIsReady] = useState(false);
  // Apple Maps does not report `isGesture`, so a touch marks the next region change as the user's.
  const wasTouched = useRef(false);
  const reportedCamera = useRef<Camera>(null);

  useEffect(() => {
    const { center, zoom } = reportedCamera.current ?? {};
    if (isReady && (viewport.center !== center || viewport.zoom !== zoom)) {
      wasTouched.current = false;
      mapRef.current?.animateToRegion(convertToRegion(viewport), ANIMATION_DURATION_MS);
    }
  }, [isReady, viewport]);

  function reportRegion(region: Region, { isGesture }: { isGesture?: boolean }): void {
    if (isGesture || wasTouched.current) {
      const camera = convertToCamera(region, viewport.width);
      reportedCamera.current = camera;
      onMove(() => camera);
    }
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress(convertFromBaseMap(nativeEvent.coordinate));
        }
      }}
      onRegionChangeComplete={reportRegion}
      onTouchStart={() => {
        wasTouched.current = true;
      }}
      pitchEnabled={false}
      rotateEnabled={false}
      style={{ width: viewport.width, height: viewport.height }}
      toolbarEnabled={false}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
    >
      {paths.map(({ key, ...path }, index) => (
        <NativePath key={key} {...path} zIndex={index} />
      ))}
      {markers.map((marker, index) => (
        <NativeMarker key={marker.key} marker={marker} zIndex={index} />
      ))}
    </MapView>
  );
}
