import { focusManager } from '@tanstack/react-query';

import type { Socket } from '../../domain/adapters/notifications';
import type { Unsubscribe } from '../../domain/platform';
import type { Schemas } from '../api/types';
import { profileKey } from '../queries/profile';
import { getWatchedSiteIds } from '../queries/sites';
import { refreshQueries } from '../queryClient';
import type { CoreServices } from '../services';
import { selectIsOnline } from '../stores/connectionStore';
import type { RealtimeEvent } from './events';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat after 25 s without an event.
const IDLE_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 30_000;
const CLOSE_UNAUTHENTICATED = 4401;

/** The WebSocket of the signed-in user. While it is down and HTTP works, the active queries are polled. */
export class RealtimeConnection {
  private readonly listeners = new Set<(event: RealtimeEvent) => void>();
  private socket: Socket | null = null;
  /** The subscription that the server has, as JSON. Null until the socket opens. */
  private sentSubscriptionJson: string | null = null;
  private hasReceivedEvent = false;
  private failureCount = 0;
  /** The connect or idle timeout while there is a socket, and the reconnect delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: CoreServices) {}

  subscribe(listener: (event: RealtimeEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  start(): Unsubscribe {
    const { connectionStore, queryClient } = this.services;
    const pollTimer = setInterval(() => {
      if (!this.hasReceivedEvent && selectIsOnline(connectionStore.getState())) {
        refreshQueries(queryClient);
      }
    }, POLL_INTERVAL_MS);
    const unsubscribeFunctions = [
      connectionStore.subscribe((state, previousState) => {
        if (!state.isConnected) {
          this.closeSocket();
        } else if (!previousState.isConnected || (selectIsOnline(state) && !selectIsOnline(previousState))) {
          this.openSocket();
        }
      }),
      focusManager.subscribe(isFocused => isFocused && this.openSocket()),
      queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === 'observerAdded' || type === 'observerRemoved') {
          this.updateSubscription();
        }
      }),
    ];
    this.failureCount = 0;
    this.openSocket();
    return () => {
      clearInterval(pollTimer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.closeSocket();
    };
  }

  /** Sends the language and the watched sites if they changed. */
  updateSubscription(): void {
    if (this.sentSubscriptionJson === null) {
      return;
    }
    const subscriptionJson = JSON.stringify(this.getSubscription());
    if (subscriptionJson !== this.sentSubscriptionJson) {
      this.sentSubscriptionJson = subscriptionJson;
      this.socket?.send(subscriptionJson);
    }
  }

  private getSubscription(): Schemas['SubscriptionFrame'] {
    const { getLanguage, queryClient } = this.services;
    return { language: getLanguage(), watchedSiteIds: getWatchedSiteIds(queryClient) };
  }

  private openSocket(): void {
    const { adapters, connectionStore, sessionStore } = this.services;
    const { serverUrl, token } = sessionStore.getState();
    if (this.socket || !token || !connectionStore.getState().isConnected) {
      return;
    }
    this.setTimer(() => this.handleClose(), CONNECT_TIMEOUT_MS);
    this.socket = adapters.createWebSocket(`${serverUrl.replace(/^http/i, 'ws')}/realtime`, {
      onOpen: () => this.sendAuthentication(token),
      onText: text => this.handleEvent(JSON.parse(text)),
      onClose: code => this.handleClose(code),
    });
  }

  private sendAuthentication(token: string): void {
    const subscription = this.getSubscription();
    const frame: Schemas['AuthenticationFrame'] = { ...subscription, token };
    this.sentSubscriptionJson = JSON.stringify(subscription);
    this.socket?.send(JSON.stringify(frame));
  }

  private handleEvent(event: RealtimeEvent): void {
    this.hasReceivedEvent = true;
    this.failureCount = 0;
    this.setTimer(() => this.handleClose(), IDLE_TIMEOUT_MS);
    this.listeners.forEach(listener => listener(event));
  }

  private handleClose(code?: number): void {
    const wasEstablished = this.hasReceivedEvent;
    if (wasEstablished || code === CLOSE_UNAUTHENTICATED) {
      // The API client turns the outcome into a sign-out or the offline state.
      refreshQueries(this.services.queryClient, profileKey);
    }
    this.closeSocket();
    if (wasEstablished && !focusManager.isFocused()) {
      // Android pauses timers in the background, so a delayed attempt would wait until the app is opened.
      this.openSocket();
      return;
    }
    const maxDelayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    // The jitter spreads the clients of a restarted server.
    this.setTimer(() => this.openSocket(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.sentSubscriptionJson = null;
    this.hasReceivedEvent = false;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
