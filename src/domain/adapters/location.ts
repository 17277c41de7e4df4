import type { ComponentType, ReactElement } from 'react';

import type { Coordinate } from '../geography';
import type { Unsubscribe } from '../platform';
import type { Camera, Size, Viewport } from '../viewport';

export interface LocationFix extends Coordinate {
  accuracyM: number;
}

export interface Geolocation {
  /** Whether location is switched on in the system settings. */
  isEnabled(): Promise<boolean>;
  /** Rejects if no fix arrives in time. */
  getCurrentFix(): Promise<LocationFix>;
  /** Reports every fix, unsampled. A watch that began while location was off may stay silent. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe;
}

export type LocationPermission = 'always' | 'whenInUse' | 'denied';

export interface LocationPermissions {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's prompts up to `level`, and returns the resulting permission. */
  requestPermission(level: 'always' | 'whenInUse'): Promise<LocationPermission>;
  openSettings(): Promise<void>;
}

export interface ServiceNotification {
  title: string;
  description: string;
}

/** Keeps the app running while the phone is locked. Android shows a persistent notification meanwhile. */
export interface BackgroundService {
  start(notification: ServiceNotification): Promise<void>;
  stop(): Promise<void>;
}

export interface MapMarker {
  /** A native map rasterizes `content` once, so the key must change with its appearance. */
  key: string;
  coordinate: Coordinate;
  content: ReactElement;
  size: Size;
  /** The distance from the top of `content` to the point that lies on `coordinate`. */
  anchorY: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapPath {
  key: string;
  /** Projected once per array identity. */
  coordinates: readonly Coordinate[];
  color: string;
}

export const MAP_PATH_WIDTH = 4;

/** The one interface of the native map and the fallback map. Later markers and paths lie on top. */
export interface MapSurfaceProps {
  viewport: Viewport;
  markers: readonly MapMarker[];
  paths: readonly MapPath[];
  isDark: boolean;
  /** Called after the user's gestures only. `getCamera` maps the latest viewport to the new camera. */
  onMove: (getCamera: (viewport: Viewport) => Camera) => void;
  onPress: (coordinate: Coordinate) => void;
}

export interface LocationAdapters {
  backgroundService: BackgroundService;
  geolocation: Geolocation;
  locationPermissions: LocationPermissions;
  /** Null if the phone cannot show a native map. */
  NativeMap: ComponentType<MapSurfaceProps> | null;
}
