import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { FIX_TIMEOUT_MS } from './fixTiming';
import { gpsProvider, isGpsProviderRequired } from './gpsProvider';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

const FIX = { lat: 30, lng: 119, accuracyM: 8 };

beforeEach(() => {
  NativeModules.GpsProvider = { startUpdates: jest.fn(async () => undefined), stopUpdates: jest.fn() };
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.restoreAllMocks();
});

test.each([
  [30, false],
  [31, true],
])('at Android API level %i, whether the GPS provider is required is %s', (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  expect(isGpsProviderRequired()).toBe(expected);
});

test('the current fix is the first one that arrives', async () => {
  const result = gpsProvider.getCurrentFix();

  DeviceEventEmitter.emit('gpsProviderFix', FIX);

  expect(await result).toEqual(FIX);
});

test('a request for the current fix that times out switches GPS off', async () => {
  gpsProvider.getCurrentFix().catch(() => undefined);

  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(NativeModules.GpsProvider.stopUpdates).toHaveBeenCalled();
});

test('a request for the current fix leaves a running watch on', () => {
  gpsProvider.watchFixes(jest.fn());
  gpsProvider.getCurrentFix();

  DeviceEventEmitter.emit('gpsProviderFix', FIX);

  expect(NativeModules.GpsProvider.stopUpdates).not.toHaveBeenCalled();
});
