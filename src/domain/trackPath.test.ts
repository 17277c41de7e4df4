import { appendPoint, buildPath, isSampleDue, isUsableFix, slicePoints } from './trackPath';
import { buildReplay, seekReplay } from './trackReplay';

const METERS_PER_DEGREE = 111_194.93;

const buildPoint = (northM, timeS) => ({
  lat: 30 + northM / METERS_PER_DEGREE,
  lng: 119,
  accuracyM: 8,
  time: timeS * 1000,
});
const buildPoints = count => Array.from({ length: count }, (_, index) => buildPoint(index * 10, index * 10));

test.each([
  [0, 10, true],
  [20.1, 1, true],
  [19.9, 9.9, false],
])('after %d m and %d s, whether a sample is due is %s', (northM, timeS, expected) => {
  expect(isSampleDue(buildPoint(0, 0), buildPoint(northM, timeS))).toBe(expected);
});

test.each([
  [{ lat: 30, lng: 119, accuracyM: 50 }, true],
  [{ lat: 30, lng: 119, accuracyM: 50.1 }, false],
  [{ lat: 30, lng: 119, accuracyM: -1 }, false],
  [{ lat: 0, lng: 0, accuracyM: 5 }, false],
])('whether %j is usable is %s', (fix, expected) => {
  expect(isUsableFix(fix)).toBe(expected);
});

test('the distance sums the steps across segments', () => {
  expect(buildPath(buildPoints(251)).distanceM).toBeCloseTo(2500);
});

test('a slice returns each point once across segments', () => {
  const points = buildPoints(251);

  expect(slicePoints(buildPath(points), 99, 202)).toEqual(points.slice(99, 202));
});

test('appending leaves full segments untouched', () => {
  const path = buildPath(buildPoints(150));

  expect(appendPoint(path, buildPoint(1500, 1500)).segments[0]).toBe(path.segments[0]);
});

test.each([
  [-5, 0],
  [5, 5],
  [1995, 1995],
  [9999, 2500],
])('a replay at %d s has covered %d m', (timeS, expectedM) => {
  expect(seekReplay(buildReplay(buildPoints(251)), timeS * 1000).distanceM).toBeCloseTo(expectedM);
});
