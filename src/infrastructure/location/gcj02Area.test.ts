import { isInGcj02Area } from './gcj02Area';

test.each([
  ['Anji', 30.63, 119.68],
  ['Shenzhen', 22.54, 114.06],
  ['Zhuhai', 22.27, 113.57],
  ['Xiamen', 24.48, 118.09],
  ['Sanya', 18.25, 109.51],
  ['Ruili', 24.01, 97.85],
  ['Kashgar', 39.47, 75.99],
  ['Mohe', 52.97, 122.53],
  ['Dandong', 40.13, 124.38],
])('the base map of %s is GCJ-02', (_name, lat, lng) => {
  expect(isInGcj02Area({ lat, lng })).toBe(true);
});

test.each([
  ['Hong Kong', 22.28, 114.16],
  ['Macao', 22.19, 113.54],
  ['Taipei', 25.03, 121.56],
  ['Seoul', 37.57, 126.98],
  ['Hanoi', 21.03, 105.85],
  ['Kathmandu', 27.72, 85.32],
  ['Ulaanbaatar', 47.92, 106.92],
  ['Vladivostok', 43.12, 131.89],
])('the base map of %s is WGS-84', (_name, lat, lng) => {
  expect(isInGcj02Area({ lat, lng })).toBe(false);
});
