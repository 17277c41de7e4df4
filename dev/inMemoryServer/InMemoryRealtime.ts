import type { RealtimeEvent } from '../../src/data/realtime/events';
import type { Socket, SocketListeners } from '../../src/domain/adapters/notifications';

/** The server's side of the WebSocket. It sends only the events that a test passes to it. */
export class InMemoryRealtime {
  /** While true, connection attempts fail, as behind a proxy without WebSocket support. */
  isBlocked = false;
  /** The URL of each connection attempt. */
  readonly urls: string[] = [];
  readonly receivedFrames: unknown[] = [];
  private listeners: SocketListeners | null = null;

  readonly createWebSocket = (url: string, listeners: SocketListeners): Socket => {
    this.urls.push(url);
    this.listeners = listeners;
    Promise.resolve().then(() => (this.isBlocked ? this.closeConnection() : this.acceptConnection()));
    return {
      send: text => this.receivedFrames.push(JSON.parse(text)),
      close: () => (this.listeners = null),
    };
  };

  sendEvent(event: RealtimeEvent): void {
    this.listeners?.onText(JSON.stringify(event));
  }

  closeConnection(code = 1006): void {
    this.listeners?.onClose(code);
  }

  private acceptConnection(): void {
    this.listeners?.onOpen();
    // The real server sends a resync, whose refetch would hide a test's scripted failure.
    this.sendEvent({ type: 'heartbeat' });
  }
}
