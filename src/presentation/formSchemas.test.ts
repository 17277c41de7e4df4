import { createNumberSchema, createOptionalNumberSchema, formatNumberInput } from './formSchemas';
import { i18n } from './i18n';

const t = i18n.getFixedT('en');

test.each([
  ['-0.5', -0.5],
  [' ５．５ ', 5.5],
  ['0', 0],
  ['  ', null],
])('the optional number "%s" is %s', (text, expected) => {
  expect(createOptionalNumberSchema(t).parse(text)).toBe(expected);
});

test.each([
  ['', 'This is required.'],
  ['5 m', 'Enter a number.'],
  ['1.5', 'Enter a whole number.'],
  ['601', 'Enter a number from 5 to 600.'],
])('the required integer "%s" is refused with "%s"', (text, message) => {
  const result = createNumberSchema(t, { min: 5, max: 600, isInteger: true }).safeParse(text);

  expect(result.error?.issues.map(issue => issue.message)).toEqual([message]);
});

test.each([0, 100, -119.123456789, 1e-7, 1e15])('%s is unchanged by a round trip through a field', value => {
  expect(createNumberSchema(t).parse(formatNumberInput(value))).toBe(value);
});
