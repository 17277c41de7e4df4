import { buildDevice, buildPoint, buildSite } from '../../../../dev/inMemoryServer/records';
import { buildExampleRequest } from './exampleRequest';

function buildRequest(siteFields) {
  return buildExampleRequest('https://weirline.test', buildSite({ devices: [], ...siteFields }), 'KEY');
}

test('the example has the codes of the site', () => {
  const request = buildRequest({
    points: [buildPoint({ code: '001', lastValue: 7.2, low: 6, high: 9 })],
    devices: [buildDevice({ code: 'SB1', state: 'running' })],
  });

  expect(JSON.parse(request.split("-d '")[1].slice(0, -1))).toEqual({
    readings: { '001': 7.2 },
    deviceStates: { SB1: 'running' },
  });
});

test.each([
  [6, 9, 6],
  [null, 5, 0],
  [null, -2, -2],
  [null, null, 0],
])('a point without readings and limits %s to %s gets the in-range value %s', (low, high, expected) => {
  const points = [buildPoint({ code: 'ph', lastValue: null, low, high })];

  expect(buildRequest({ points })).toContain(`"ph": ${expected}\n`);
});

test('the example repeats neither a breach nor a fault', () => {
  const request = buildRequest({
    points: [buildPoint({ code: 'level', lastValue: 7, high: 5 })],
    devices: [buildDevice({ code: 'pump1', state: 'fault' })],
  });

  expect(request).toMatch(/"level": 5\n[^]*"pump1": "stopped"/);
});

test('a quote in a code cannot end the shell argument', () => {
  expect(buildRequest({ points: [buildPoint({ code: "a'b" })] })).toContain(`"a'\\''b"`);
});
