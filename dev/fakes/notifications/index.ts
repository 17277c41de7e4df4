import type { NotificationAdapters, PushHandler } from '../../../src/domain/adapters/notifications';
import { createPushGateway } from '../../../src/infrastructure/notifications/pushGateway';
import { createWebSocket } from '../../../src/infrastructure/notifications/webSocket';
import type { FakeEnvironment } from '../environment';
import type { FakeNetwork } from '../network';
import { FakeLocalNotifications } from './localNotifications';
import { buildScriptedMessages, type PushScriptName } from './pushScripts';

export interface FakeNotificationControls {
  localNotifications: FakeLocalNotifications;
  emitScriptedPush(name: PushScriptName): void;
}

/** The push gateway is the production one plus scripted messages. The WebSocket defaults to the host's. */
export function createFakeNotificationAdapters(
  environment: FakeEnvironment & Partial<Pick<NotificationAdapters, 'createWebSocket'>>,
  _network: FakeNetwork,
): { adapters: NotificationAdapters; controls: FakeNotificationControls } {
  const localNotifications = new FakeLocalNotifications();
  const pushHandlers = new Set<PushHandler>();
  return {
    adapters: {
      createWebSocket: environment.createWebSocket ?? createWebSocket,
      createPushGateway(connection) {
        const gateway = createPushGateway(connection);
        return {
          register: gateway.register,
          onMessage(handler) {
            const unsubscribe = gateway.onMessage(handler);
            pushHandlers.add(handler);
            return () => {
              unsubscribe();
              pushHandlers.delete(handler);
            };
          },
        };
      },
      localNotifications,
    },
    controls: {
      localNotifications,
      emitScriptedPush: name => pushHandlers.forEach(handler => handler(buildScriptedMessages(name))),
    },
  };
}
