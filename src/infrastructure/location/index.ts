import { GOOGLE_MAPS_API_KEY } from '@env';

import type { LocationAdapters } from '../../domain/adapters/location';
import { backgroundService } from './backgroundService';
import { geolocation } from './geolocation';
import { gpsProvider, isGpsProviderRequired } from './gpsProvider';
import { locationPermissions } from './locationPermissions';
import { isNativeMapAvailable, NativeMap } from './NativeMap';

export const locationAdapters: LocationAdapters = {
  backgroundService,
  geolocation: isGpsProviderRequired() ? gpsProvider : geolocation,
  locationPermissions,
  NativeMap: isNativeMapAvailable(GOOGLE_MAPS_API_KEY) ? NativeMap : null,
};
