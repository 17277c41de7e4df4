import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildPoint, buildSite, buildUser } from '../../../../dev/inMemoryServer/records';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { addGatewayRoutes, GATEWAY_KEY } from '../../../../dev/inMemoryServer/routes/gateway';
import { advanceTime, openTab, pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

const LOGGER = { mn: 'ZG0001', lastFrameAt: null, sendsAggregatesOnly: false };

async function openGateway(statusFields = {}, storage = createMemoryStorage()) {
  const site = buildSite({ name: 'Riverside', points: [buildPoint({ code: 'level' })] });
  const server = new InMemoryServer({ user: buildUser({ role: 'admin' }), sites: [site] });
  const status = addGatewayRoutes(server, statusFields);
  const app = await renderApp(server, { storage });
  await openTab('Me');
  for (const name of [/^Admin/, /^Manage sites/, /^Riverside/, /^Gateway/]) {
    await pressButton(name);
  }
  await screen.findByText('Last report');
  return { server, status, ...app };
}

async function createKey() {
  await pressButton('Create key');
  await pressButton('Create');
  await screen.findByText(GATEWAY_KEY);
}

async function submitBinding() {
  await user.press(screen.getByRole('tab', { name: 'HJ 212 logger' }));
  await pressButton('Bind logger');
  await user.type(await screen.findByLabelText('Logger ID (MN)'), 'ZG0001');
  await user.type(screen.getByLabelText('Password (PW)'), '123456');
  await pressButton('Save');
}

test('a new key is shown once and never stored', async () => {
  const storage = createMemoryStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  await openGateway({}, storage);
  await createKey();
  await advanceTime(10_000);

  await pressButton('I have saved it');

  expect(screen.queryByText(new RegExp(GATEWAY_KEY))).not.toBeOnTheScreen();
  expect(JSON.stringify(setItem.mock.calls)).not.toContain(GATEWAY_KEY);
});

test('the shared setup has the new key, the URL and the codes', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openGateway();
  await createKey();

  await pressButton('Share key');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(
      `https://weirline.test/gateway/reports[^]*Bearer ${GATEWAY_KEY}[^]*"level"`,
    ),
  });
});

test('replacing a key warns before any request', async () => {
  const { server } = await openGateway({ hasKey: true });

  await pressButton('Replace key');

  expect(await screen.findByText(/The current key stops working at once/)).toBeOnTheScreen();
  expect(server.requests.map(request => request.route)).not.toContain('post /sites/{site_id}/gateway-key');
});

test('a key cannot be created while offline', async () => {
  const { controls } = await openGateway();

  await act(async () => controls.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Create key' })).toBeDisabled();
});

test('a rejection appears with its cause while the page is open', async () => {
  const { status } = await openGateway();
  const lastAt = new Date().toISOString();
  status.rejections = [{ code: 'levle', reason: 'unknown_point', occurrenceCount: 3, lastAt }];

  await advanceTime(5_000);

  expect(await screen.findByText('No point has this code')).toBeOnTheScreen();
  expect(screen.getByText('levle')).toBeOnTheScreen();
});

test.each([
  [28_797, '8 h fast'],
  [-600, '10 min slow'],
  [-20, 'On time'],
])('a clock offset of %s s reads "%s"', async (clockOffsetS, expected) => {
  await openGateway({ clockOffsetS });

  expect(screen.getByLabelText(`Gateway clock ${expected}`)).toBeOnTheScreen();
});

test('a logger that sends only aggregates gets the real-time hint', async () => {
  await openGateway({ logger: { ...LOGGER, sendsAggregatesOnly: true } });

  expect(screen.getByText(/Turn on real-time upload/)).toBeOnTheScreen();
});

test('a bound logger shows on the gateway page', async () => {
  await openGateway();

  await submitBinding();

  expect(await screen.findByText('Logger bound')).toBeOnTheScreen();
});

test('an MN of another site is refused in the form', async () => {
  const { server } = await openGateway();
  const message = 'This MN is bound to another site.';
  server.failOnce('put', '/sites/{site_id}/hj212', new Refusal(409, 'mn_in_use', message));

  await submitBinding();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('unbinding removes the logger', async () => {
  await openGateway({ logger: LOGGER });

  await pressButton('Unbind logger');
  await pressButton('Unbind');

  expect(await screen.findByText('No logger bound')).toBeOnTheScreen();
});
