import { ERROR_STATUSES, isErrorCode } from '@tebdila/domain/errors';
import type { OutgoingMessage } from '@tebdila/domain/schemas/message';
import type { MessageAcknowledgement, ReadMarker, ServerEventPayloads } from '@tebdila/domain/socket-events';
import { io, type Socket } from 'socket.io-client';

import { OFFLINE_ERROR, type ApiError } from '../api/api-error';
import type { ApiResult } from '../api/http-client';

const MAX_RECONNECTION_DELAY_MS = 15_000;
/** The mean delay before a new handshake, after the server refused or closed a connection. */
const HANDSHAKE_RETRY_DELAY_MS = 2000;
const DEFAULT_ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

type SendResult = ApiResult<MessageAcknowledgement>;

interface SocketHandlers {
  onConnect: () => void;
  onEvent: (name: string, payload: unknown) => void;
  /** The server refused the token in a handshake. */
  onUnauthorized: () => void;
}

/** Owns the app's one Socket.IO connection. */
export interface SocketClient {
  connect(token: string, handlers: SocketHandlers): void;
  disconnect(): void;
  /** Replaces the connection at once, without waiting for the backoff. Does nothing after `disconnect`. */
  reconnect(): void;
  isConnected(): boolean;
  /** Resolves with the `offline` error when no answer arrives. The server may have stored the message even then. */
  sendMessage(message: OutgoingMessage): Promise<SendResult>;
  /** Socket.IO buffers the event while it is disconnected. */
  sendReadMarker(marker: ReadMarker): void;
}

function buildSendError(serverCode: string): ApiError {
  const code = isErrorCode(serverCode) ? serverCode : 'internal_error';
  return { code, isRecoverable: code === 'rate_limited' || ERROR_STATUSES[code] >= 500 };
}

export function createSocketClient(
  apiUrl: string,
  acknowledgementTimeoutMs: number = DEFAULT_ACKNOWLEDGEMENT_TIMEOUT_MS,
): SocketClient {
  let socket: Socket | undefined;
  let handshakeRetryTimer: ReturnType<typeof setTimeout> | undefined;
  const resolversByClientId = new Map<string | null, (result: SendResult) => void>();

  function replaceConnection(): void {
    clearTimeout(handshakeRetryTimer);
    socket?.disconnect().connect();
  }

  /** Socket.IO retries with backoff after a transport failure, but not after the server refused or closed. */
  function scheduleHandshakeIfInactive(): void {
    if (socket && !socket.active) {
      clearTimeout(handshakeRetryTimer);
      handshakeRetryTimer = setTimeout(replaceConnection, HANDSHAKE_RETRY_DELAY_MS * (0.5 + Math.random()));
    }
  }

  return {
    connect(token, handlers) {
      socket = io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.on('connect', handlers.onConnect);
      socket.on('connect_error', (error: Error & { data?: { code?: string } }) => {
        if (error.data?.code === 'unauthorized') {
          handlers.onUnauthorized();
        } else {
          scheduleHandshakeIfInactive();
        }
      });
      // When the server closes the connection, only the next handshake tells whether the session is gone.
      socket.on('disconnect', () => {
        resolversByClientId.forEach(resolve => resolve({ error: OFFLINE_ERROR }));
        scheduleHandshakeIfInactive();
      });
      socket.on('message:ack', (acknowledgement: MessageAcknowledgement) =>
        resolversByClientId.get(acknowledgement.clientId)?.({ data: acknowledgement }),
      );
      socket.on('message:error', ({ clientId, code }: ServerEventPayloads['message:error']) =>
        resolversByClientId.get(clientId)?.({ error: buildSendError(code) }),
      );
      socket.onAny(handlers.onEvent);
    },

    disconnect() {
      socket?.disconnect();
      socket = undefined;
      clearTimeout(handshakeRetryTimer);
    },

    reconnect: replaceConnection,

    isConnected: () => socket?.connected ?? false,

    async sendMessage(message) {
      if (!socket?.connected) {
        return { error: OFFLINE_ERROR };
      }
      const pendingResult = new Promise<SendResult>(resolve =>
        resolversByClientId.set(message.clientId, resolve),
      );
      // A connection that gives no answer is presumed dead. Replacing it resolves every pending send.
      const timer = setTimeout(replaceConnection, acknowledgementTimeoutMs);
      socket.emit('message:send', message);

      const result = await pendingResult;
      clearTimeout(timer);
      resolversByClientId.delete(message.clientId);
      return result;
    },

    sendReadMarker(marker) {
      socket?.emit('read', marker);
    },
  };
}
