// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '../domain/platform';
import { connectivity } from './connectivity';
import { deviceInfo } from './deviceInfo';
import { fileAdapters } from './files';
import { locationAdapters } from './location';
import { notificationAdapters } from './notifications';
import { tokenStorage } from './tokenStorage';
import { xhrFetch } from './xhrFetch';

export const nativeAdapters: PlatformAdapters = {
  ...fileAdapters,
  ...locationAdapters,
  ...notificationAdapters,
  connectivity,
  deviceInfo,
  fetch: xhrFetch,
  keyValueStorage: createAsyncStorage('weirline'),
  tokenStorage,
};
