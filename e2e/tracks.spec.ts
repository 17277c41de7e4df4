import type { Page } from '@playwright/test';

import { getButton, getTab, getVisibleText, setPhoneConnected } from './support/app';
import { expect, test } from './support/fixtures';
import { setPermissionOutcome, travelAlong } from './support/tracks';

// Each step of 0.001 degrees of latitude is 111.195 m.
const ROUTE = Array.from({ length: 33 }, (_, index) => ({ lat: 30.6 + index / 1000, lng: 119.7 }));

async function pressStart(page: Page) {
  await getTab(page, 'Track').click();
  await getButton(page, 'Start').click();
  await expect(getVisibleText(page, /drains the battery/)).toBeVisible();
  await getButton(page, 'Continue').click();
}

async function startTrack(page: Page) {
  await pressStart(page);
  await expect(getVisibleText(page, 'Looking for GPS…')).toBeVisible();
}

async function stopTrack(page: Page) {
  await getButton(page, 'Stop').click();
  await getButton(page, 'Stop and save').click();
}

async function listTracks(caller) {
  return (await caller.fetchJson('GET', '/tracks')).items;
}

test('acceptance 9: denying "always" explains why, offers Open settings and creates no track', async ({
  page,
  operator,
  startApp,
}) => {
  await startApp(operator);
  await setPermissionOutcome(page, 'whenInUse');

  await pressStart(page);

  await expect(getVisibleText(page, /needs location access set to “Always”/)).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await page.evaluate(() => window.fakeControls.location.getOpenSettingsCount())).toBe(1);
  expect(await listTracks(operator)).toEqual([]);
});

test('acceptance 10: points recorded during 5 minutes offline upload in order, and the distance updates', async ({
  page,
  operator,
  startApp,
}) => {
  await page.clock.install();
  await startApp(operator);
  await startTrack(page);
  await travelAlong(page, ROUTE.slice(0, 3));
  await page.clock.fastForward(30_000);
  await expect(getVisibleText(page, 'All points uploaded')).toBeVisible();

  await setPhoneConnected(page, false);
  await travelAlong(page, ROUTE.slice(3));
  await expect(getVisibleText(page, '30 points waiting to upload')).toBeVisible();
  expect((await listTracks(operator))[0].distanceM).toBeCloseTo(222.39, 1);
  await setPhoneConnected(page, true);

  await expect(getVisibleText(page, 'All points uploaded')).toBeVisible();
  await expect(page.getByLabel('Distance 3.6 km')).toBeVisible();
  const [track] = await listTracks(operator);
  const { items: points } = await operator.fetchJson('GET', `/tracks/${track.id}/points`);
  expect(points.map(({ lat, lng }) => ({ lat, lng }))).toEqual(ROUTE);
  expect(track.distanceM).toBeCloseTo(3558.24, 1);
});

test('a track continues after the app is killed', async ({ page, operator, startApp }) => {
  await page.clock.install();
  await startApp(operator);
  await startTrack(page);
  await travelAlong(page, ROUTE.slice(0, 2));

  await page.reload();
  await getTab(page, 'Track').click();
  await travelAlong(page, ROUTE.slice(2, 4));
  await stopTrack(page);

  await expect.poll(() => listTracks(operator)).toMatchObject([{ status: 'finished', pointCount: 4 }]);
});

test('the scrubber moves the replay to a time', async ({ page, operator, startApp }) => {
  const track = await operator.fetchJson('POST', '/tracks', {
    id: crypto.randomUUID(),
    startAt: '2026-06-01T08:00:00Z',
  });
  const points = [
    { lat: 30.6, lng: 119.7, accuracyM: 8, at: '2026-06-01T08:00:00Z' },
    { lat: 30.69, lng: 119.7, accuracyM: 8, at: '2026-06-01T09:00:00Z' },
  ];
  await operator.fetchJson('POST', `/tracks/${track.id}/points`, { points });
  await operator.fetchJson('POST', `/tracks/${track.id}/finish`, { endAt: points[1].at });
  await startApp(operator);
  await getTab(page, 'Track').click();
  await getButton(page, 'Track history').click();
  await getButton(page, /10 km/).click();

  await page.getByRole('slider', { name: 'Replay position' }).click();

  await expect(page.getByLabel('Distance 5 km')).toBeVisible();
});

test('dragging the map moves its pins', async ({ page, operator, station, startApp }) => {
  await startApp(operator);
  await getTab(page, 'Track').click();
  const pin = getButton(page, `${station.site.name}, Offline`);
  await pin.hover();
  const initialBox = await pin.boundingBox();

  await page.mouse.move(60, 200);
  await page.mouse.down();
  await page.mouse.move(160, 200, { steps: 20 });
  await page.mouse.up();

  await expect.poll(async () => (await pin.boundingBox()).x - initialBox.x).toBeGreaterThan(70);
});
