import type { Unsubscribe } from '../platform';

export interface SocketListeners {
  onOpen(): void;
  onText(text: string): void;
  /** Also called when the connection attempt fails. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** No listener is called after this. */
  close(): void;
}

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  level: 'critical' | 'warning' | 'info' | null;
  linkType: 'alarm' | 'site' | 'document' | null;
  linkId: string | null;
}

/** Receives the messages that arrived together, newest first. */
export type PushHandler = (messages: readonly PushMessage[]) => void;

export interface PushGateway {
  /** Stores the token that identifies this installation on the user's record. */
  register(token: string): Promise<void>;
  onMessage(handler: PushHandler): Unsubscribe;
}

/** What the app's own server offers to a PushGateway. */
export interface PushConnection {
  savePushToken(token: string): Promise<void>;
  subscribeToNewMessages(handler: PushHandler): Unsubscribe;
}

/** What a tap opens. `messageId` is null for a group of messages. */
export interface NotificationTarget extends Pick<PushMessage, 'linkType' | 'linkId'> {
  messageId: string | null;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  title: string;
  body: string;
  /** The name of the Android channel in the system settings. */
  channelName: string;
  isAudible: boolean;
  target: NotificationTarget;
}

export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  /** The system shows its prompt only while the user has not decided. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface NotificationAdapters {
  createWebSocket(url: string, listeners: SocketListeners): Socket;
  createPushGateway(connection: PushConnection): PushGateway;
  localNotifications: LocalNotifications;
}
