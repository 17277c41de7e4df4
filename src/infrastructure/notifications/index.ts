import type { NotificationAdapters } from '../../domain/adapters/notifications';
import { localNotifications } from './localNotifications';
import { createPushGateway } from './pushGateway';
import { createWebSocket } from './webSocket';

export const notificationAdapters: NotificationAdapters = {
  createPushGateway,
  createWebSocket,
  localNotifications,
};
