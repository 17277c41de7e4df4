import { getSimulatedPosition } from '../../dev/fakes/location/simulatedRoute';
import { getButton, getTab, getVisibleText, setPhoneConnected } from '../support/app';
import { setPermissionOutcome, travelAlong } from '../support/tracks';
import { defineScene } from './defineScene';

const openTrack = (page, t) => getTab(page, t('common.tabs.track')).click();

async function openBatterySheet(page, t) {
  await openTrack(page, t);
  await getButton(page, t('track.start')).click();
}

/** Offline, so that the track does not reach the database that the other scenes show. */
async function startTrack(page, t) {
  await openBatterySheet(page, t);
  await setPhoneConnected(page, false);
  await getButton(page, t('track.battery.confirm')).click();
}

async function recordRoute(page, t) {
  // The app reads the clock when it starts.
  await page.clock.install();
  await page.reload();
  await startTrack(page, t);
  await getVisibleText(page, t('track.location.searching')).waitFor();
  await travelAlong(page, Array.from({ length: 25 }, (_, index) => getSimulatedPosition(index * 88)));
}

async function openHistory(page, t) {
  await openTrack(page, t);
  await getButton(page, t('track.history.title')).click();
}

defineScene('track', { open: openTrack });

defineScene('track-battery', { open: openBatterySheet });

defineScene('track-denied', {
  async open(page, t) {
    await setPermissionOutcome(page, 'whenInUse');
    await openBatterySheet(page, t);
    await getButton(page, t('track.battery.confirm')).click();
  },
});

defineScene('track-recording', { open: recordRoute });

defineScene('track-gps-off', {
  async open(page, t) {
    await recordRoute(page, t);
    await page.evaluate(() => window.fakeControls.location.setSignal('off'));
    await getVisibleText(page, t('track.location.disabled')).waitFor();
  },
});

defineScene('track-stop', {
  async open(page, t) {
    await recordRoute(page, t);
    await getButton(page, t('track.stop')).click();
  },
});

defineScene('track-history', { request: /^\/tracks\?/, emptyResponse: { items: [], nextCursor: null }, open: openHistory });

defineScene('track-replay', {
  request: /^\/tracks\/[\w-]+\/points/,
  emptyResponse: { items: [], nextCursor: null },
  async open(page, t) {
    await openHistory(page, t);
    await getButton(page, /km/).first().click();
  },
});

defineScene('track-replay-paused', {
  async open(page, t) {
    await openHistory(page, t);
    await getButton(page, /km/).first().click();
    await page.getByRole('slider').click();
  },
});

defineScene('map-summary', {
  async open(page, t) {
    await getButton(page, t('sites.showMap')).click();
    await page.getByRole('group', { name: t('map.siteMap') }).getByRole('button', { name: /污水站,/ }).first().click();
  },
});
