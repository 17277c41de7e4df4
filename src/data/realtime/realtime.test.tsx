import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { buildAlarm, buildSite, getTimeAgo } from '../../../dev/inMemoryServer/records';
import { Refusal } from '../../../dev/inMemoryServer/refusals';
import { advanceTime, openTab, pressButton, renderApp, sendEvent } from '../../../dev/testing/renderApp';

async function renderSites(options = {}) {
  const site = buildSite({ name: 'Site A' });
  const server = new InMemoryServer({ sites: [site] });
  const app = await renderApp(server, options);
  await screen.findByText('Site A');
  return { ...app, server, site };
}

const blockWebSocket = ({ realtime }) => (realtime.isBlocked = true);

test('the token travels in the first frame and not in the URL', async () => {
  const { realtime, server } = await renderSites();

  expect(realtime.urls).toEqual(['wss://weirline.test/realtime']);
  expect(realtime.receivedFrames[0]).toMatchObject({ token: server.token });
});

test('a site event patches the list without a request', async () => {
  const { realtime, server, site } = await renderSites();
  server.requests.length = 0;

  await sendEvent(realtime, { type: 'sites', items: [{ ...site, name: 'Site B' }] });

  expect(screen.getByText('Site B')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('an activity event updates the status in the list', async () => {
  const { realtime, site } = await renderSites();

  await sendEvent(realtime, {
    type: 'siteActivities',
    items: [{ id: site.id, status: 'offline', lastReportAt: getTimeAgo(20) }],
  });

  expect(screen.getByRole('button', { name: /Site A/ })).toHaveTextContent(/Offline/);
});

test('a deleted site leaves the list', async () => {
  const { realtime, site } = await renderSites();

  await sendEvent(realtime, { type: 'siteRemovals', items: [{ id: site.id }] });

  expect(screen.queryByText('Site A')).toBeNull();
});

test('an older response does not overwrite an event that arrived during its request', async () => {
  const { realtime, server, site } = await renderSites();
  let respond;
  server.handle('get', '/sites', () => new Promise(resolve => (respond = resolve)));
  await sendEvent(realtime, { type: 'resync' });
  await sendEvent(realtime, { type: 'sites', items: [{ ...site, name: 'Site B' }] });

  respond({ items: [site], nextCursor: null });
  await advanceTime(100);

  expect(screen.getByText('Site B')).toBeOnTheScreen();
});

test('an open site detail is watched', async () => {
  const { realtime, site } = await renderSites();

  await pressButton(/Site A/);

  expect(realtime.receivedFrames.at(-1)).toEqual({ language: 'en', watchedSiteIds: [site.id] });
});

test('a burst of alarm events refetches the list twice', async () => {
  const { realtime, server } = await renderSites();
  server.requests.length = 0;

  for (let index = 0; index < 20; index++) {
    server.alarms.push(buildAlarm());
    await sendEvent(realtime, { type: 'alarms', items: server.alarms.slice(-1) });
  }
  await advanceTime(2_000);

  expect(screen.getByRole('button', { name: 'Alarms, 20' })).toBeOnTheScreen();
  expect(server.requests.filter(({ route }) => route === 'get /alarms')).toHaveLength(2);
});

test('a reconnect catches up on missed changes', async () => {
  const { realtime, site } = await renderSites();
  await act(async () => realtime.closeConnection());
  site.name = 'Site B';

  await advanceTime(1_000);
  await sendEvent(realtime, { type: 'resync' });

  expect(await screen.findByText('Site B')).toBeOnTheScreen();
});

test('reconnect attempts back off to 30 s', async () => {
  const { realtime } = await renderSites({ prepare: blockWebSocket });
  await advanceTime(60_000);
  realtime.urls.length = 0;

  await advanceTime(60_000);

  expect([2, 3, 4]).toContain(realtime.urls.length);
});

test('a connection without heartbeats is replaced', async () => {
  const { realtime } = await renderSites();

  await advanceTime(62_000);

  expect(realtime.urls).toHaveLength(2);
});

test('data is polled while the WebSocket is blocked', async () => {
  const { site } = await renderSites({ prepare: blockWebSocket });
  site.name = 'Site B';

  await advanceTime(31_000);

  expect(screen.getByText('Site B')).toBeOnTheScreen();
});

test('a revoked session returns to sign-in', async () => {
  const { realtime, server } = await renderSites();
  server.failOnce('get', '/me', new Refusal(401, 'unauthenticated', 'Sign in to continue.'));

  await act(async () => realtime.closeConnection(4401));

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('a promotion adds the Admin row', async () => {
  const { realtime, server } = await renderSites();
  await openTab('Me');
  server.user.role = 'admin';

  await sendEvent(realtime, { type: 'resync' });

  expect(await screen.findByRole('button', { name: /Sites, users/ })).toBeOnTheScreen();
});

test('a connection that drops in the background is reopened without a timer', async () => {
  const { realtime } = await renderSites();
  focusManager.setFocused(false);

  await act(async () => realtime.closeConnection());

  expect(realtime.urls).toHaveLength(2);
});

test('a renamed site moves to its position in name order', async () => {
  const sites = ['Site 10', 'Site 2'].map(name => buildSite({ name }));
  const { realtime } = await renderApp(new InMemoryServer({ sites }));
  await screen.findByText('Site 2');

  await sendEvent(realtime, { type: 'sites', items: [{ ...sites[0], name: 'Site 1' }] });

  expect(screen.getAllByText(/^Site \d+$/).map(text => text.props.children)).toEqual(['Site 1', 'Site 2']);
});
