import type { NotificationAdapters } from '../../domain/adapters/notifications';

export const notificationAdapters: NotificationAdapters = {};
