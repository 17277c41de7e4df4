import { createServerClock } from './serverClock';

const HOUR_MS = 3_600_000;

test.each([HOUR_MS, -HOUR_MS])('a server clock that differs by %i ms is adopted', offsetMs => {
  const clock = createServerClock();

  clock.synchronize(new Date(Date.now() + offsetMs).toISOString(), Date.now());

  expect(clock.getTime()).toBe(Date.now() + offsetMs);
});

test('a response that is handled after an hour of suspension does not set the clock back', () => {
  const clock = createServerClock();
  const requestTime = Date.now() - HOUR_MS;

  clock.synchronize(new Date(requestTime + 100).toISOString(), requestTime);

  expect(clock.getTime()).toBe(Date.now());
});

test('a response without the header leaves the clock unchanged', () => {
  const clock = createServerClock();

  clock.synchronize(null, Date.now());

  expect(clock.getTime()).toBe(Date.now());
});
