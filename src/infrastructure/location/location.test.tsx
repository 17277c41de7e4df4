import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { hasGmsSync } from 'react-native-device-info';
import NativeGeolocation from 'react-native-geolocation-service';
import MapView from 'react-native-maps';
import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';

import { backgroundService } from './backgroundService';
import { geolocation } from './geolocation';
import { locationPermissions } from './locationPermissions';
import { convertToBaseMap, convertToCamera, convertToRegion } from './mapCoordinates';
import { isNativeMapAvailable, NativeMap } from './NativeMap';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
// These three libraries ship no Jest mock.
jest.mock('react-native-background-actions', () => ({ start: jest.fn() }));
jest.mock('react-native-geolocation-service', () => ({ watchPosition: jest.fn() }));
jest.mock('react-native-maps', () => 'MapView');

// A published example of the conversion, in Beijing.
const WGS84 = { lat: 39.915, lng: 116.404 };
const GCJ02 = { latitude: 39.916404, longitude: 116.410244 };
const VIEWPORT = { center: WGS84, zoom: 14, width: 390, height: 500 };

const matchCoordinate = coordinate =>
  Object.fromEntries(Object.entries(coordinate).map(([key, value]) => [key, expect.closeTo(value, 5)]));

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test('the watch asks for every GPS fix without Google services', () => {
  geolocation.watchFixes(jest.fn());

  expect(NativeGeolocation.watchPosition.mock.calls[0][2]).toMatchObject({
    distanceFilter: 0,
    enableHighAccuracy: true,
    forceLocationManager: true,
  });
});

test('the watch ignores the cached position of iOS', () => {
  const listener = jest.fn();
  geolocation.watchFixes(listener);

  NativeGeolocation.watchPosition.mock.calls[0][0]({
    coords: { latitude: 30, longitude: 119, accuracy: 5 },
    timestamp: Date.now() - 60_000,
  });

  expect(listener).not.toHaveBeenCalled();
});

test('the background service is a location service with an icon', async () => {
  await backgroundService.start({ title: 'Recording', description: 'GPS is in use' });

  expect(BackgroundActions.start.mock.calls[0][1]).toMatchObject({
    foregroundServiceType: ['location'],
    taskIcon: { name: 'ic_notification' },
  });
});

test('"While Using" is not reported as "always"', async () => {
  check.mockImplementation(async permission =>
    permission === PERMISSIONS.IOS.LOCATION_WHEN_IN_USE ? 'granted' : 'blocked',
  );

  expect(await locationPermissions.requestPermission('always')).toBe('whenInUse');
});

test('"always" is not requested while when-in-use is denied', async () => {
  check.mockResolvedValue('blocked');

  await locationPermissions.requestPermission('always');

  expect([requestMultiple.mock.calls, request.mock.calls]).toEqual([
    [[[PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]]],
    [],
  ]);
});

test.each([
  [true, 'key', true],
  [false, 'key', false],
  [true, undefined, false],
])(
  'on Android with Google services %s and key %s, the native map is available: %s',
  (hasGms, key, expected) => {
    Platform.OS = 'android';
    hasGmsSync.mockReturnValue(hasGms);

    expect(isNativeMapAvailable(key)).toBe(expected);
  },
);

test('a coordinate in mainland China is drawn in GCJ-02', () => {
  expect(convertToBaseMap(WGS84)).toEqual(matchCoordinate(GCJ02));
});

test('a coordinate in Hong Kong is drawn unchanged', () => {
  expect(convertToBaseMap({ lat: 22.28, lng: 114.16 })).toEqual({ latitude: 22.28, longitude: 114.16 });
});

test('a region converts back to its camera', () => {
  expect(convertToCamera(convertToRegion(VIEWPORT), VIEWPORT.width)).toEqual({
    center: matchCoordinate(WGS84),
    zoom: expect.closeTo(14),
  });
});

test('a tap on the native map is reported in WGS-84', () => {
  const onPress = jest.fn();
  render(<NativeMap viewport={VIEWPORT} markers={[]} paths={[]} onPress={onPress} />);

  fireEvent.press(screen.UNSAFE_getByType(MapView), { nativeEvent: { coordinate: GCJ02 } });

  expect(onPress).toHaveBeenCalledWith(matchCoordinate(WGS84));
});

test('the native map does not report its own animation as a gesture', () => {
  const onMove = jest.fn();
  render(<NativeMap viewport={VIEWPORT} markers={[]} paths={[]} onMove={onMove} />);

  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', convertToRegion(VIEWPORT), {});

  expect(onMove).not.toHaveBeenCalled();
});
