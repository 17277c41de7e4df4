import { create } from 'zustand';

import type { NotificationTarget, PushMessage } from '../../domain/adapters/notifications';

export interface NotificationState {
  /** The messages in the in-app banner, newest first. Empty while it is hidden. */
  bannerMessages: readonly PushMessage[];
  /** A tapped notification that waits for the navigator. */
  pendingTarget: NotificationTarget | null;
}

export const EMPTY_NOTIFICATION_STATE: NotificationState = { bannerMessages: [], pendingTarget: null };

export const useNotificationStore = create<NotificationState>(() => EMPTY_NOTIFICATION_STATE);
