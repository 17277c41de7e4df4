import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import NativeGeolocation, { type GeoPosition } from 'react-native-geolocation-service';

import type { Geolocation, LocationFix } from '../../domain/adapters/location';
import { FIX_INTERVAL_MS, FIX_TIMEOUT_MS } from './fixTiming';

const MAX_CACHED_FIX_AGE_MS = 10_000;

const OPTIONS = {
  // The library combines `distanceFilter` and `interval` with AND, so the recorder samples instead.
  distanceFilter: 0,
  enableHighAccuracy: true,
  // The fused provider needs Google services.
  forceLocationManager: true,
};

function convertPosition({ coords }: GeoPosition): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

export const geolocation: Geolocation = {
  isEnabled: isLocationEnabled,

  getCurrentFix: () =>
    new Promise((resolve, reject) =>
      NativeGeolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        error => reject(new Error(`getCurrentPosition failed with code ${error.code}: ${error.message}`)),
        { ...OPTIONS, timeout: FIX_TIMEOUT_MS, maximumAge: MAX_CACHED_FIX_AGE_MS },
      ),
    ),

  watchFixes(listener) {
    function handlePosition(position: GeoPosition): void {
      // iOS starts with its cached position. Android's timestamp is GPS time, not the phone's.
      if (Platform.OS !== 'ios' || Date.now() - position.timestamp <= MAX_CACHED_FIX_AGE_MS) {
        listener(convertPosition(position));
      }
    }
    // No error callback: the recorder detects both a lost signal and disabled location by polling.
    const watchId = NativeGeolocation.watchPosition(handlePosition, undefined, {
      ...OPTIONS,
      interval: FIX_INTERVAL_MS,
      fastestInterval: FIX_INTERVAL_MS,
      showsBackgroundLocationIndicator: true,
    });
    return () => NativeGeolocation.clearWatch(watchId);
  },
};
