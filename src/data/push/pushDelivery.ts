import { v4 as createUuid } from 'uuid';

import type { PushHandler } from '../../domain/adapters/notifications';
import type { KeyValueStorage, Unsubscribe } from '../../domain/platform';
import { requestNotificationPermission } from '../queries/notificationPermission';
import type { Services } from '../services';
import { createPushConnection } from './pushConnection';

const PUSH_TOKEN_KEY = 'pushToken';

/** Without a push vendor, the token is a random ID of this installation. */
async function getPushToken(storage: KeyValueStorage): Promise<string> {
  const token = (await storage.getItem(PUSH_TOKEN_KEY)) ?? createUuid();
  await storage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

/** Registers this phone for the current session, and calls `handler` while the user has notifications on. */
export function startPushDelivery(services: Services, handler: PushHandler): Unsubscribe {
  const { adapters, realtime, sessionStore } = services;
  const gateway = adapters.createPushGateway(createPushConnection(services));
  const isEnabled = (): boolean => sessionStore.getState().user?.notificationsEnabled ?? false;

  async function registerToken(): Promise<void> {
    const token = await getPushToken(adapters.keyValueStorage);
    const { user } = sessionStore.getState();
    if (user && user.pushToken !== token) {
      await gateway.register(token);
    }
  }

  if (isEnabled()) {
    requestNotificationPermission(services).catch(console.error);
  }
  const unsubscribeFunctions = [
    // Every connection starts with a resync, so a failed registration is repeated on the next one.
    realtime.subscribe(event => event.type === 'resync' && registerToken().catch(() => undefined)),
    gateway.onMessage(messages => isEnabled() && handler(messages)),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
