// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '../domain/platform';
import { connectivity } from './connectivity';
import { deviceInfo } from './deviceInfo';
import { tokenStorage } from './tokenStorage';

export const nativeAdapters: PlatformAdapters = {
  connectivity,
  deviceInfo,
  fetch: (request, init) => fetch(request, init),
  keyValueStorage: createAsyncStorage('weirline'),
  tokenStorage,
};
