import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { buildPoint, buildSite, buildUser } from '../../../dev/inMemoryServer/records';
import { Refusal } from '../../../dev/inMemoryServer/refusals';
import { advanceTime, openTab, pressButton, renderApp, sendEvent } from '../../../dev/testing/renderApp';
import { formatClockTime } from '../../presentation/i18n/timeFormat';

const SAVE_INTERVAL_MS = 10_000;
const DAY_MS = 86_400_000;

const disconnectPhone = ({ controls }) => controls.network.setConnected(false);

function createServer(siteCount = 1) {
  const user = buildUser();
  const sites = Array.from({ length: siteCount }, (_, index) =>
    buildSite({ name: `Site ${index}`, operatorIds: [user.id], points: [buildPoint()] }),
  );
  return new InMemoryServer({ user, sites });
}

async function renderAndSave(server) {
  const app = await renderApp(server);
  await screen.findByText('Site 0');
  await advanceTime(SAVE_INTERVAL_MS);
  return app;
}

async function restartApp(server, storage, prepare = disconnectPhone) {
  screen.unmount();
  return renderApp(server, { storage, prepare });
}

async function readAllValues(storage) {
  return (await Promise.all((await storage.getAllKeys()).map(storage.getItem))).join('');
}

test('cached sites show before any response', async () => {
  const server = createServer();
  const { storage } = await renderAndSave(server);

  await restartApp(server, storage, ({ adapters }) => (adapters.fetch = () => new Promise(() => undefined)));

  expect(screen.getByText('Site 0')).toBeOnTheScreen();
});

test('after 30 days offline the banner shows the time of the fetch', async () => {
  const server = createServer();
  const fetchTime = formatClockTime(Date.now());
  const { storage } = await renderAndSave(server);
  jest.setSystemTime(Date.now() + 30 * DAY_MS + 3_600_000);

  await restartApp(server, storage);

  expect(screen.getByText(new RegExp(`^Offline – showing data from .+ ${fetchTime}$`))).toBeOnTheScreen();
});

test('the cache survives a second offline start', async () => {
  const server = createServer();
  const { storage } = await renderAndSave(server);
  await restartApp(server, storage);
  await advanceTime(2 * SAVE_INTERVAL_MS);

  await restartApp(server, storage);

  expect(screen.getByText('Site 0')).toBeOnTheScreen();
});

test('an assigned site that was never opened is readable offline', async () => {
  const server = createServer();
  const { storage } = await renderAndSave(server);
  await restartApp(server, storage);

  await pressButton(/Site 0/);

  expect(await screen.findByLabelText(/^Wet well level, 3 m/)).toBeOnTheScreen();
});

test('details are prefetched one at a time', async () => {
  const server = createServer(5);
  const handler = jest.fn(() => new Promise(() => undefined));
  server.handle('get', '/sites/{site_id}', handler);

  await renderAndSave(server);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('the cache of another user is discarded', async () => {
  const { storage } = await renderAndSave(createServer());

  await restartApp(new InMemoryServer(), storage);

  expect(await readAllValues(storage)).not.toContain('Site 0');
});

test('the cache of another server is discarded', async () => {
  const server = createServer();
  const { storage } = await renderAndSave(server);
  await storage.setItem('serverUrl', 'https://other.test');

  await restartApp(server, storage);

  expect(await readAllValues(storage)).not.toContain('Site 0');
});

test('the cache of another app version is discarded', async () => {
  const server = createServer();
  const { storage } = await renderAndSave(server);

  await restartApp(server, storage, phone => {
    disconnectPhone(phone);
    phone.adapters.deviceInfo.getAppVersion = () => '99.0.0';
  });

  expect(await readAllValues(storage)).not.toContain('Site 0');
});

test('a corrupt cache does not stop the app', async () => {
  const server = createServer();
  const { storage } = await renderAndSave(server);
  await storage.setItem(await storage.getItem('queryCache'), '{"queries":');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await restartApp(server, storage, () => undefined);

  expect(await screen.findByText('Site 0')).toBeOnTheScreen();
});

test('a query with persist false is not stored', async () => {
  const { storage } = await renderAndSave(createServer());

  expect(await readAllValues(storage)).not.toContain('["profile"]');
});

test('a site that is no longer assigned leaves the stored cache', async () => {
  const server = createServer();
  const { realtime, storage } = await renderAndSave(server);
  server.sites = [];

  await sendEvent(realtime, { type: 'resync' });
  await advanceTime(2 * SAVE_INTERVAL_MS);

  expect(await readAllValues(storage)).not.toContain('Site 0');
});

test('an event does not make a list look current after its refetch failed', async () => {
  const server = createServer();
  const fetchTime = formatClockTime(Date.now());
  const { controls, realtime } = await renderAndSave(server);
  jest.setSystemTime(Date.now() + 300_000);
  server.handle('get', '/sites', () => Promise.reject(new Refusal(500, 'internal_error', 'Failed.')));
  await sendEvent(realtime, { type: 'resync' });

  await sendEvent(realtime, { type: 'sites', items: server.sites });
  await act(async () => controls.network.setConnected(false));

  expect(screen.getByText(`Offline – showing data from ${fetchTime}`)).toBeOnTheScreen();
});

test('sign-out clears the stored cache', async () => {
  const { storage } = await renderAndSave(createServer());
  await openTab('Me');

  await pressButton(/Sign out/);
  await pressButton('Yes, sign out');
  await advanceTime(2 * SAVE_INTERVAL_MS);

  expect(await readAllValues(storage)).not.toContain('Site 0');
});
