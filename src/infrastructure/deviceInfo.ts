import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceInfo } from '../domain/platform';

export const deviceInfo: DeviceInfo = {
  getAppVersion: getVersion,
  getLanguageTag: () => getLocales()[0].languageTag,
};
