import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { buildAlarm, buildUser } from '../../../dev/inMemoryServer/records';
import { buildMessage } from '../../../dev/inMemoryServer/records/message';
import { advanceTime, renderApp, sendEvent, user } from '../../../dev/testing/renderApp';

const alarm = buildAlarm();

function buildAlarmMessage(fields = {}) {
  return buildMessage({
    kind: 'alarm',
    level: 'warning',
    title: 'Warning: level high',
    linkType: 'alarm',
    linkId: alarm.id,
    ...fields,
  });
}

async function renderSignedIn(records = {}, options = {}) {
  const server = new InMemoryServer({ alarms: [alarm], ...records });
  const app = await renderApp(server, options);
  await advanceTime(100);
  async function deliverMessage(fields) {
    server.messages.unshift(buildAlarmMessage(fields));
    await sendEvent(app.realtime, { type: 'messages', items: [server.messages[0]] });
  }
  return {
    ...app,
    server,
    deliverMessage,
    localNotifications: app.controls.notifications.localNotifications,
  };
}

test('a tap on the banner opens the alarm and marks its message read', async () => {
  const { deliverMessage, server } = await renderSignedIn();
  await deliverMessage();

  await user.press(screen.getByRole('link', { name: /^Warning: level high/ }));

  expect(await screen.findByRole('heading', { name: 'Alarm' })).toBeOnTheScreen();
  expect(server.messages[0].read).toBe(true);
});

test('the banner hides after 8 s', async () => {
  const { deliverMessage } = await renderSignedIn();
  await deliverMessage();

  await advanceTime(8_000);

  expect(screen.queryByRole('link')).toBeNull();
});

test('a tap on a group opens Messages', async () => {
  const { controls } = await renderSignedIn();
  await act(async () => controls.notifications.emitScriptedPush('burst'));

  await user.press(screen.getByRole('link', { name: /^3 new messages, 严重/ }));

  expect(await screen.findByRole('heading', { name: 'Messages' })).toBeOnTheScreen();
});

test('messages from before the first start do not notify', async () => {
  await renderSignedIn({ messages: [buildAlarmMessage()] });

  expect(screen.queryByRole('link')).toBeNull();
});

test('a message that was missed while disconnected notifies after the resync', async () => {
  const { realtime, server } = await renderSignedIn();
  server.messages.push(buildAlarmMessage());

  await sendEvent(realtime, { type: 'resync' });

  expect(await screen.findByRole('link', { name: /^Warning: level high/ })).toBeOnTheScreen();
});

test('with notifications off only the badge changes', async () => {
  const { deliverMessage } = await renderSignedIn({ user: buildUser({ notificationsEnabled: false }) });

  await deliverMessage();

  expect(await screen.findByRole('button', { name: 'Messages, 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('a burst in the background is one notification that sounds once', async () => {
  const { deliverMessage, localNotifications } = await renderSignedIn();
  focusManager.setFocused(false);

  await deliverMessage();
  await deliverMessage();

  const [{ id }] = localNotifications.displayed;
  expect(localNotifications.displayed).toMatchObject([
    { id, isAudible: true, title: 'Warning: level high' },
    { id, isAudible: false, title: '2 new messages' },
  ]);
});

test('only the first critical alarm of a burst sounds again', async () => {
  const { deliverMessage, localNotifications } = await renderSignedIn();
  focusManager.setFocused(false);

  await deliverMessage();
  await deliverMessage({ level: 'critical' });
  await deliverMessage({ level: 'critical' });

  expect(localNotifications.displayed.map(({ isAudible }) => isAudible)).toEqual([true, true, false]);
});

test.each([
  ['critical', 1],
  ['warning', 0],
])('two %s alarms in the foreground cause %i vibrations', async (level, expectedCount) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  const { deliverMessage } = await renderSignedIn();

  await deliverMessage({ level });
  await deliverMessage({ level });

  expect(vibrate).toHaveBeenCalledTimes(expectedCount);
});

test('a message after the burst sounds again', async () => {
  const { deliverMessage, localNotifications } = await renderSignedIn();
  focusManager.setFocused(false);
  await deliverMessage();

  await advanceTime(30_000);
  await deliverMessage();

  expect(localNotifications.displayed).toMatchObject([{ isAudible: true }, { isAudible: true }]);
});

test('the tap that launches the app opens the alarm', async () => {
  const message = buildAlarmMessage();
  const target = { messageId: message.id, linkType: 'alarm', linkId: alarm.id };

  await renderSignedIn(
    { messages: [message] },
    { prepare: ({ controls }) => controls.notifications.localNotifications.pressNotification(target) },
  );

  expect(await screen.findByRole('heading', { name: 'Alarm' })).toBeOnTheScreen();
});

test('a notification arrives and opens after the root was unmounted', async () => {
  const { App, deliverMessage, localNotifications } = await renderSignedIn();
  focusManager.setFocused(false);
  screen.unmount();

  await deliverMessage();
  localNotifications.pressNotification(localNotifications.displayed[0].target);
  render(<App />);

  expect(await screen.findByRole('heading', { name: 'Alarm' })).toBeOnTheScreen();
});

test("the first connection stores the phone's push token", async () => {
  const { realtime, server, storage } = await renderSignedIn();

  await sendEvent(realtime, { type: 'resync' });

  expect(server.user.pushToken).toEqual(expect.stringMatching(await storage.getItem('pushToken')));
});
