import { i18n } from '../../i18n';
import { formatDateRange } from './formatDateRange';

const NOW = new Date(2027, 0, 11).getTime();

test.each([
  ['2027-01-05', '2027-01-05', 'Jan 5'],
  ['2027-01-05', '2027-01-11', 'Jan 5 – Jan 11'],
  ['2026-10-14', '2027-01-11', 'Oct 14, 2026 – Jan 11, 2027'],
])('%s to %s is "%s"', (from, to, expected) => {
  expect(formatDateRange(i18n.getFixedT('en'), { from, to }, NOW)).toBe(expected);
});
