import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildAlarm } from '../../../../dev/inMemoryServer/records';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { openTab, pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

async function openAlarms(alarmFields = {}) {
  const server = new InMemoryServer({ alarms: [buildAlarm(alarmFields)] });
  const app = await renderApp(server);
  await openTab('Alarms');
  return { server, ...app };
}

test('acknowledging an alarm names the user', async () => {
  await openAlarms();

  await pressButton('Acknowledge');

  expect(await screen.findByText('Acknowledged by you')).toBeOnTheScreen();
});

test('a refused acknowledgment shows who was first', async () => {
  const { server } = await openAlarms();
  const message = 'Wang Fang has already acknowledged this alarm.';
  server.failOnce(
    'post',
    '/alarms/{alarm_id}/acknowledge',
    new Refusal(409, 'already_acknowledged', message),
  );

  await pressButton('Acknowledge');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a close note is counted in code points after trimming', async () => {
  await openAlarms({ status: 'acknowledged' });
  await pressButton('Close with note');

  await user.paste(await screen.findByLabelText('What did you find and do?'), '  👍👍👍  ');
  await pressButton('Close alarm');

  expect(await screen.findByText(/Write at least 5 characters/)).toBeOnTheScreen();
});

test('a failed close keeps the note', async () => {
  const { server } = await openAlarms({ status: 'acknowledged' });
  server.failOnce('post', '/alarms/{alarm_id}/close', new TypeError('Network request failed'));
  await pressButton('Close with note');

  await user.paste(await screen.findByLabelText('What did you find and do?'), 'Cleared the screen');
  await pressButton('Close alarm');

  await screen.findByText(/cannot be reached/);
  expect(screen.getByLabelText('What did you find and do?')).toHaveDisplayValue('Cleared the screen');
});

test('Acknowledge is disabled while the phone is offline', async () => {
  const { controls } = await openAlarms();
  await screen.findByRole('button', { name: 'Acknowledge' });

  act(() => controls.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
});

async function selectAllAlarms() {
  const alarms = [buildAlarm(), buildAlarm(), buildAlarm({ status: 'acknowledged' })];
  const server = new InMemoryServer({ alarms });
  server.handle('post', '/alarms/acknowledge', () => ({
    acknowledgedCount: 2,
    alreadyHandled: [],
    unavailableCount: 0,
  }));
  await renderApp(server);
  await openTab('Alarms');
  await pressButton('Select alarms');
  await pressButton('Select all');
  return server;
}

test('bulk acknowledgment sends the unacknowledged alarms in one request', async () => {
  const server = await selectAllAlarms();

  await pressButton('Acknowledge 2 alarms');

  await screen.findByRole('button', { name: 'Alarm analysis' });
  expect(server.requests.filter(request => request.route.endsWith('/acknowledge'))).toEqual([
    { route: 'post /alarms/acknowledge', body: { alarmIds: [server.alarms[0].id, server.alarms[1].id] } },
  ]);
});

test('a failed bulk acknowledgment keeps the selection', async () => {
  const server = await selectAllAlarms();
  server.failOnce('post', '/alarms/acknowledge', new Refusal(500, 'internal_error', 'Try again.'));

  await pressButton('Acknowledge 2 alarms');

  await screen.findByText('Try again.');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('an open close form is disabled with the reason when the phone goes offline', async () => {
  const { controls } = await openAlarms({ status: 'acknowledged' });
  await pressButton('Close with note');

  await act(() => controls.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Close alarm' })).toBeDisabled();
  expect(screen.getByText('This needs a connection to the server.')).toBeOnTheScreen();
});
