import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

import type { LocalNotifications } from '../../domain/adapters/notifications';

const CHANNEL_ID = 'messages';

// Android can start a headless task for an event before the app mounts, and expects a handler by then.
let handleBackgroundEvent: ((event: Event) => void) | undefined;
notifee.onBackgroundEvent(async event => handleBackgroundEvent?.(event));

// The tap that launches the app can arrive both as an event and as the initial notification, which Android
// returns again in each later session.
const pressedIds = new Set<string | undefined>();

export const localNotifications: LocalNotifications = {
  async hasPermission() {
    return (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  // openNotificationSettings does nothing on iOS.
  openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),

  async displayNotification({ id, title, body, channelName, isAudible, target }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: formatText(title),
      body: formatText(body),
      data: { target: JSON.stringify(target) },
      android: {
        channelId: CHANNEL_ID,
        onlyAlertOnce: !isAudible,
        pressAction: { id: 'default' },
        showTimestamp: true,
        smallIcon: 'ic_notification',
      },
      ios: isAudible ? { sound: 'default' } : {},
    });
  },

  dismissNotifications: () => notifee.cancelDisplayedNotifications(),

  subscribeToPresses(listener) {
    function reportPress(notification: Notification | undefined): void {
      const targetJson = notification?.data?.target;
      if (typeof targetJson === 'string' && !pressedIds.has(notification?.id)) {
        pressedIds.add(notification?.id);
        listener(JSON.parse(targetJson));
      }
    }

    function handleEvent({ type, detail }: Event): void {
      if (type === EventType.PRESS) {
        reportPress(detail.notification);
      }
    }

    handleBackgroundEvent = handleEvent;
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    notifee.getInitialNotification().then(initial => reportPress(initial?.notification), console.error);
    return () => {
      handleBackgroundEvent = undefined;
      unsubscribe();
    };
  },
};

/** On Android the library parses titles and bodies as HTML. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
