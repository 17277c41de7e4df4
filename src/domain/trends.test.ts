import { buildTimeAxis, buildValueAxis, formatAverage, splitIntoSegments } from './trends';

test('a gap starts a new segment', () => {
  const samples = [false, false, true].map((isAfterGap, time) => ({
    time,
    isAfterGap,
    min: 1,
    max: 1,
    avg: 1,
  }));

  expect(splitIntoSegments(samples).map(segment => segment.length)).toEqual([2, 1]);
});

test('a value axis has round ticks', () => {
  expect(buildValueAxis([0.5, 5, 6.5]).ticks).toEqual([0, 2, 4, 6]);
});

test.each([0, 7, -3, 1e15])('a constant value of %d gets an axis with height and ticks', value => {
  const { min, max, ticks } = buildValueAxis([value, value]);

  expect(min).toBeLessThanOrEqual(value);
  expect(max).toBeGreaterThan(value);
  expect(ticks.length).toBeGreaterThan(0);
});

test('a day has a tick every six local hours', () => {
  const { ticks } = buildTimeAxis(Number(new Date(2027, 0, 9, 2, 14)), Number(new Date(2027, 0, 10, 2, 14)));

  expect(ticks.map(time => new Date(time).getHours())).toEqual([6, 12, 18, 0]);
});

test.each([
  [{ min: 1, max: 5, avg: 2.91666 }, '2.92'],
  [{ min: 0, max: 99999, avg: 12345.678 }, '12345.7'],
  [{ min: 1.236, max: 1.237, avg: 1.2365 }, '1.237'],
])('the average of %j is shown as %s', (aggregate, expected) => {
  expect(formatAverage(aggregate)).toBe(expected);
});
