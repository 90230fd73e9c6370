import type { ServerEventName, ServerEventPayloads } from '@tebdila/domain/socket-events';

import type { SocketServer } from './socket-server';

/** Inside a transaction, call these from `runAfterCommit`. */
export interface EventPublisher {
  emitToUsers<Name extends ServerEventName>(
    userIds: string[],
    name: Name,
    payload: ServerEventPayloads[Name],
  ): void;
  disconnectSessions(sessionIds: string[]): void;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createEventPublisher(socketServer: SocketServer): EventPublisher {
  // Socket.IO treats an empty list of rooms as every socket, hence the length checks.
  return {
    emitToUsers(userIds, name, payload) {
      if (userIds.length > 0) {
        socketServer.to(userIds.map(getUserRoom)).emit<string>(name, payload);
      }
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) {
        socketServer.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
      }
    },
  };
}
