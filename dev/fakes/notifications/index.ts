import type { NotificationAdapters } from '../../../src/domain/adapters/notifications';
import { createWebSocket } from '../../../src/infrastructure/notifications/webSocket';
import type { FakeEnvironment } from '../environment';
import { FakeLocalNotifications } from './localNotifications';
import { createScriptedPush, type ScriptedPush } from './scriptedPush';

export interface FakeNotificationControls extends Pick<ScriptedPush, 'emitScriptedPush'> {
  localNotifications: FakeLocalNotifications;
}

export function createFakeNotificationAdapters(environment: FakeEnvironment): {
  adapters: NotificationAdapters;
  controls: FakeNotificationControls;
} {
  const localNotifications = new FakeLocalNotifications();
  const { createPushGateway, emitScriptedPush } = createScriptedPush();
  return {
    adapters: {
      createWebSocket: environment.createWebSocket ?? createWebSocket,
      createPushGateway,
      localNotifications,
    },
    controls: { localNotifications, emitScriptedPush },
  };
}
