import { getRangeBarLayout, getRangeState } from './readings';

test.each([
  [5, 'inRange'],
  [0, 'inRange'],
  [5.01, 'high'],
  [-0.01, 'low'],
])('a value of %d between limits 0 and 5 is %s', (value, expected) => {
  expect(getRangeState(value, { low: 0, high: 5 })).toBe(expected);
});

test.each([
  [6, { low: 1, high: 5 }],
  [6, { low: null, high: 5 }],
  [0.5, { low: null, high: 0 }],
  [-1, { low: null, high: -2 }],
])('the marker for %d lies beyond the band of %j', (value, thresholds) => {
  const { marker, end } = getRangeBarLayout(value, thresholds);

  expect(marker).toBeGreaterThan(end);
});
