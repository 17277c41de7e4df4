/**
 * Location on Android 12 and later, through the app's own GpsProviderModule.kt.
 *
 * Without Google services, react-native-geolocation-service takes `LocationManager.getBestProvider`. From
 * Android 12 that is the "fused" provider, which the library's request runs at low power, with GPS off.
 */
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';

import type { Geolocation, LocationFix } from '../../domain/adapters/location';
import type { Unsubscribe } from '../../domain/platform';
import { FIX_INTERVAL_MS, FIX_TIMEOUT_MS } from './fixTiming';

const FIRST_API_LEVEL_WITH_FUSED_PROVIDER = 31;
const FIX_EVENT = 'gpsProviderFix';

export function isGpsProviderRequired(): boolean {
  return Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_FUSED_PROVIDER;
}

function watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
  const subscription = DeviceEventEmitter.addListener(FIX_EVENT, listener);
  NativeModules.GpsProvider.startUpdates(FIX_INTERVAL_MS).catch(console.error);
  return () => {
    subscription.remove();
    if (DeviceEventEmitter.listenerCount(FIX_EVENT) === 0) {
      NativeModules.GpsProvider.stopUpdates();
    }
  };
}

function getCurrentFix(): Promise<LocationFix> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      stopWatch();
      reject(new Error(`No GPS fix within ${FIX_TIMEOUT_MS} ms`));
    }, FIX_TIMEOUT_MS);
    const stopWatch = watchFixes(fix => {
      clearTimeout(timer);
      stopWatch();
      resolve(fix);
    });
  });
}

export const gpsProvider: Geolocation = { isEnabled: isLocationEnabled, getCurrentFix, watchFixes };
