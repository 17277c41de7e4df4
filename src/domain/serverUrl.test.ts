import { parseServerUrl } from './serverUrl';

test.each([
  [' Water.Example.com/ ', 'https://water.example.com'],
  ['https：//water.example.com:8443/api', 'https://water.example.com:8443/api'],
  ['http://water.example.com', null],
  ['https://user@water.example.com', null],
  ['', null],
])('parseServerUrl reads %j as %s', (text, expected) => {
  expect(parseServerUrl(text, false)).toBe(expected);
});
