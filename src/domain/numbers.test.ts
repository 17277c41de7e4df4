import { formatNumber, parseDecimal } from './numbers';

test.each([
  [' １２．５ ', 12.5],
  ['12。5', 12.5],
  ['0', 0],
  ['-.5', -0.5],
  ['', null],
  ['1,5', null],
  ['0x10', null],
])('parseDecimal reads %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  [6.5, '6.5'],
  [0.21000000834465027, '0.21'],
  [12345678.25, '12345678.25'],
])('formatNumber writes %d as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});
