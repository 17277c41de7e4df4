import type { NotificationAdapters, PushHandler } from '../../../src/domain/adapters/notifications';
import { createPushGateway } from '../../../src/infrastructure/notifications/pushGateway';
import { buildScriptedMessages, type PushScriptName } from './pushScripts';

export interface ScriptedPush extends Pick<NotificationAdapters, 'createPushGateway'> {
  emitScriptedPush(name: PushScriptName): void;
}

/** The production push gateway plus scripted messages. */
export function createScriptedPush(): ScriptedPush {
  const handlers = new Set<PushHandler>();
  return {
    createPushGateway(connection) {
      const gateway = createPushGateway(connection);
      return {
        register: gateway.register,
        onMessage(handler) {
          const unsubscribe = gateway.onMessage(handler);
          handlers.add(handler);
          return () => {
            unsubscribe();
            handlers.delete(handler);
          };
        },
      };
    },
    emitScriptedPush: name => handlers.forEach(handler => handler(buildScriptedMessages(name))),
  };
}
