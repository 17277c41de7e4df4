import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';

import { localNotifications } from './localNotifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const target = { messageId: 'message-1', linkType: 'alarm', linkId: 'alarm-1' };
const notification = {
  id: '1',
  title: 'Title',
  body: 'Body',
  channelName: 'Alarms',
  isAudible: true,
  target,
};

async function displayNotification(fields = {}) {
  await localNotifications.displayNotification({ ...notification, ...fields });
  return notifee.displayNotification.mock.lastCall[0];
}

test('an audible notification has a sound on both platforms', async () => {
  const options = await displayNotification();

  expect(options.ios.sound).toBe('default');
  expect(notifee.createChannel).toHaveBeenLastCalledWith(
    expect.objectContaining({
      id: options.android.channelId,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
  );
});

test('an update is silent on both platforms', async () => {
  const options = await displayNotification({ isAudible: false });

  expect([options.android.onlyAlertOnce, options.ios.sound]).toEqual([true, undefined]);
});

test('markup in a name stays text on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect((await displayNotification({ body: '<b>A & B' })).body).toBe('&lt;b>A &amp; B');
});

test('a launching tap that also arrives as an event is reported once', async () => {
  const displayed = await displayNotification();
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: displayed });
  const listener = jest.fn();

  localNotifications.subscribeToPresses(listener);
  notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification: displayed } });
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[target]]);
});

test('the launching tap is not reported again in the next session', async () => {
  const displayed = await displayNotification({ id: '2' });
  notifee.getInitialNotification.mockResolvedValue({ notification: displayed });
  const nextSessionListener = jest.fn();

  localNotifications.subscribeToPresses(jest.fn());
  localNotifications.subscribeToPresses(nextSessionListener);
  await jest.advanceTimersByTimeAsync(0);

  expect(nextSessionListener).not.toHaveBeenCalled();
});
