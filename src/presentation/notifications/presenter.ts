import { focusManager } from '@tanstack/react-query';
import { Vibration } from 'react-native';

import { startPushDelivery } from '../../data/push/pushDelivery';
import type { Services } from '../../data/services';
import { runDuringSessions } from '../../data/stores/sessionStore';
import type { PushMessage } from '../../domain/adapters/notifications';
import type { Unsubscribe } from '../../domain/platform';
import { i18n } from '../i18n';
import { EMPTY_NOTIFICATION_STATE, useNotificationStore } from '../stores/notificationStore';
import { summarizeMessages } from './summary';

const BURST_DURATION_MS = 30_000;
// Three pulses on Android. iOS reads the numbers as pauses between pulses of a fixed length.
const CRITICAL_VIBRATION_PATTERN_MS = [0, 500, 500, 500, 500, 500];

interface Burst {
  notificationId: string;
  startAt: number;
  messages: readonly PushMessage[];
}

function isFirstCritical(
  newMessages: readonly PushMessage[],
  shownMessages: readonly PushMessage[],
): boolean {
  const isCritical = (message: PushMessage): boolean => message.level === 'critical';
  return newMessages.some(isCritical) && !shownMessages.some(isCritical);
}

function startSessionNotifications(services: Services): Unsubscribe {
  const { adapters, sessionStore } = services;
  const { localNotifications } = adapters;
  let burst: Burst | null = null;

  // Android pauses timers in the background, so the first message sounds at once and later ones update it.
  function displayLocalNotification(newMessages: readonly PushMessage[]): void {
    const currentBurst = burst && Date.now() - burst.startAt < BURST_DURATION_MS ? burst : null;
    burst = currentBurst
      ? { ...currentBurst, messages: [...newMessages, ...currentBurst.messages] }
      : { notificationId: newMessages[0].id, startAt: Date.now(), messages: newMessages };
    const { title, body, target } = summarizeMessages(i18n.t, burst.messages);
    localNotifications
      .displayNotification({
        id: burst.notificationId,
        title,
        body,
        target,
        channelName: i18n.t('messages.notification.channelName'),
        isAudible: !currentBurst || isFirstCritical(newMessages, currentBurst.messages),
      })
      .catch(console.error);
  }

  function showBanner(newMessages: readonly PushMessage[]): void {
    const { bannerMessages } = useNotificationStore.getState();
    useNotificationStore.setState({ bannerMessages: [...newMessages, ...bannerMessages] });
    if (isFirstCritical(newMessages, bannerMessages)) {
      Vibration.vibrate(CRITICAL_VIBRATION_PATTERN_MS);
    }
  }

  const stopFunctions = [
    startPushDelivery(services, messages =>
      focusManager.isFocused() ? showBanner(messages) : displayLocalNotification(messages),
    ),
    localNotifications.subscribeToPresses(pendingTarget => {
      burst = null;
      useNotificationStore.setState({ pendingTarget });
    }),
  ];
  return () => {
    stopFunctions.forEach(stop => stop());
    useNotificationStore.setState(EMPTY_NOTIFICATION_STATE);
    if (!sessionStore.getState().token) {
      localNotifications.dismissNotifications().catch(console.error);
    }
  };
}

/** Shows new messages in the banner, or as a local notification while the app is in the background. */
export function startNotificationPresenter(services: Services): Unsubscribe {
  return runDuringSessions(services.sessionStore, () => startSessionNotifications(services));
}
