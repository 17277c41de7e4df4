import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type { LocationPermission, LocationPermissions } from '../../domain/adapters/location';

const FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION = 29;

function getNativePermissions(): Record<'whenInUse' | 'always', Permission> {
  if (Platform.OS !== 'android') {
    return { whenInUse: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE, always: PERMISSIONS.IOS.LOCATION_ALWAYS };
  }
  const { ACCESS_FINE_LOCATION, ACCESS_BACKGROUND_LOCATION } = PERMISSIONS.ANDROID;
  const hasBackgroundPermission = Platform.Version >= FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION;
  return {
    whenInUse: ACCESS_FINE_LOCATION,
    always: hasBackgroundPermission ? ACCESS_BACKGROUND_LOCATION : ACCESS_FINE_LOCATION,
  };
}

async function getPermission(): Promise<LocationPermission> {
  const { whenInUse, always } = getNativePermissions();
  if ((await check(whenInUse)) !== RESULTS.GRANTED) {
    return 'denied';
  }
  return (await check(always)) === RESULTS.GRANTED ? 'always' : 'whenInUse';
}

export const locationPermissions: LocationPermissions = {
  getPermission,

  // A direct request for "always" reports granted on iOS when the user chooses "While Using".
  async requestPermission(level) {
    const { whenInUse, always } = getNativePermissions();
    // Android 12 ignores a request for fine location that does not include coarse location.
    await requestMultiple(
      Platform.OS === 'android' ? [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, whenInUse] : [whenInUse],
    );
    if (level === 'always' && (await getPermission()) === 'whenInUse') {
      await request(always);
    }
    return getPermission();
  },

  openSettings: () => openSettings('application'),
};
