import type { PushConnection, PushGateway } from '../../domain/adapters/notifications';

/** There is no push vendor: messages come from the app's own WebSocket, and only while the app runs. */
export function createPushGateway(connection: PushConnection): PushGateway {
  return { register: connection.savePushToken, onMessage: connection.subscribeToNewMessages };
}
