import type { Socket, SocketListeners } from '../../domain/adapters/notifications';

const CLOSE_ABNORMAL = 1006;

export function createWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onText(event.data);
  socket.onclose = event => listeners.onClose(event.code ?? CLOSE_ABNORMAL);
  return {
    send: text => socket.send(text),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
