import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildDevice, buildSite, getTimeAgo } from '../../../../dev/inMemoryServer/records';
import { buildCommand } from '../../../../dev/inMemoryServer/records/command';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { addControlRoutes } from '../../../../dev/inMemoryServer/routes/control';
import { advanceTime, pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

const COMMANDS_PATH = '/devices/{device_id}/commands';

async function openDevice({ deviceFields = {}, siteFields = {}, commandFields = undefined } = {}) {
  const site = buildSite(siteFields);
  const device = buildDevice({ siteId: site.id, minSet: 0, maxSet: 50, setpointUnit: 'Hz', ...deviceFields });
  site.devices.push(device);
  const server = new InMemoryServer({ sites: [site] });
  const commands = commandFields ? [buildCommand({ deviceId: device.id, ...commandFields })] : [];
  addControlRoutes(server, commands);
  const app = await renderApp(server);
  await pressButton(/Riverside Pump Room/);
  await pressButton(/Pump 1/);
  await screen.findByText('Command history');
  const getSentBodies = () =>
    server.requests.filter(request => request.route === `post ${COMMANDS_PATH}`).map(request => request.body);
  return { server, commands, getSentBodies, ...app };
}

test('a pending command is polled until it fails with its reason', async () => {
  const { commands } = await openDevice();
  await pressButton('Start');
  await pressButton('Start now');
  await screen.findByText('Start · Pending');

  Object.assign(commands[0], { status: 'failed', failureCause: 'gateway', resultReason: 'Local mode' });
  await advanceTime(2_000);

  expect(await screen.findByText('The gateway refused it: Local mode')).toBeOnTheScreen();
});

test('the confirmation warns of a fault and of open alarms', async () => {
  await openDevice({
    deviceFields: { state: 'fault' },
    siteFields: { openAlarmCount: 2, criticalAlarmCount: 2 },
  });

  await pressButton('Start');

  expect(await screen.findByText('This device reports a fault.')).toBeOnTheScreen();
  expect(screen.getByText('This site has 2 critical alarms open.')).toBeOnTheScreen();
});

test('a blank value is not zero', async () => {
  await openDevice();
  await pressButton('Set value');

  await pressButton('Continue');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('a full-width zero is confirmed and sent as 0', async () => {
  const { getSentBodies } = await openDevice();
  await pressButton('Set value');
  await user.type(await screen.findByLabelText('New value'), '０');
  await pressButton('Continue');
  await screen.findByText('Set Pump 1 to 0 Hz?');

  await pressButton('Set now');

  expect(getSentBodies()).toMatchObject([{ action: 'set', value: 0 }]);
});

test('a refusal is shown in the confirmation', async () => {
  const { server } = await openDevice();
  server.failOnce('post', COMMANDS_PATH, new Refusal(409, 'command_pending', 'Another command is pending.'));
  await pressButton('Start');

  await pressButton('Start now');

  expect(await screen.findByText('Another command is pending.')).toBeOnTheScreen();
});

test('a command without an answer is sent again only by the user, with the same ID', async () => {
  const { server, getSentBodies } = await openDevice();
  server.failOnce('post', COMMANDS_PATH, new Error('Connection reset'));
  await pressButton('Start');
  await pressButton('Start now');
  await screen.findByText(/the command may have been sent/);
  await advanceTime(10_000);
  expect(getSentBodies()).toHaveLength(1);

  await pressButton('Start now');

  const [first, second] = getSentBodies();
  expect(second.id).toBe(first.id);
});

test('a command whose response was lost appears as pending', async () => {
  const { server, commands } = await openDevice();
  server.handle('post', COMMANDS_PATH, ({ body, path }) => {
    commands.push(buildCommand({ id: body.id, deviceId: path.device_id }));
    throw new Error('Connection reset');
  });
  await pressButton('Start');

  await pressButton('Start now');

  expect(await screen.findByText('Start · Pending')).toBeOnTheScreen();
  expect(screen.queryByText('Start Pump 1?')).toBeNull();
});

test('controls are disabled with the reason while the phone is offline', async () => {
  const { controls } = await openDevice();

  await act(() => controls.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Stop' })).toBeDisabled();
  expect(screen.getByText('No connection. Commands are never queued.')).toBeOnTheScreen();
});

test('controls are disabled with the reason for a device that is not controllable', async () => {
  await openDevice({ deviceFields: { controllable: false } });

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText('This device is not set up for remote control.')).toBeOnTheScreen();
});

test('a delivered command that a lockout cancelled may have run', async () => {
  const time = getTimeAgo(1);
  await openDevice({
    commandFields: { status: 'failed', failureCause: 'lockout', deliveredAt: time, resolvedAt: time },
  });

  expect(await screen.findByText(/^The gateway already had it, so it may have run/)).toBeOnTheScreen();
});

test("an operator cannot release a colleague's lockout", async () => {
  const lockout = { userId: 'colleague', userName: 'Wang Fang', reason: 'New seal', lockedAt: getTimeAgo(5) };

  await openDevice({ deviceFields: { lockout } });

  expect(screen.getByText('Only Wang Fang or an admin can release it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Release lockout' })).toBeNull();
});
