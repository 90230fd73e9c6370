import { io, type Socket } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 15_000;

interface SocketHandlers {
  onConnect: () => void;
  onEvent: (name: string, payload: unknown) => void;
}

/** Owns the app's one Socket.IO connection. */
export interface SocketClient {
  connect(token: string, handlers: SocketHandlers): void;
  disconnect(): void;
}

export function createSocketClient(apiUrl: string): SocketClient {
  let socket: Socket | undefined;
  return {
    connect(token, handlers) {
      socket = io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.on('connect', handlers.onConnect);
      socket.onAny(handlers.onEvent);
    },
    disconnect() {
      socket?.disconnect();
      socket = undefined;
    },
  };
}
