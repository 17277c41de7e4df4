import { i18n } from '.';
import { formatAge, formatDuration } from './timeFormat';

const t = i18n.getFixedT('en');

test.each([
  [-5, '0 s'],
  [59, '59 s'],
  [119, '1 min'],
  [3_600, '1 h'],
  [5_040, '1 h 24 min'],
  [93_600, '1 d 2 h'],
])('formatDuration writes %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(t, seconds * 1000)).toBe(expected);
});

test('formatAge treats a time in the future as just now', () => {
  expect(formatAge(t, 120_000, 0)).toBe('just now');
});
