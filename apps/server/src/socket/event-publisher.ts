import type { ServerEventName, ServerEventPayloads } from '@tebdila/domain/socket-events';

import type { ClusterChannel } from './cluster-channel';
import { runLocalCommand, type SocketCommand, type SocketServer } from './socket-server';

/** Reaches the sockets of every server process. Inside a transaction, call these from `runAfterCommit`. */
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

export function createEventPublisher(
  socketServer: SocketServer,
  clusterChannel: ClusterChannel,
): EventPublisher {
  function runCommand(command: SocketCommand): void {
    // Socket.IO treats an empty list of rooms as every socket.
    if (command.rooms.length > 0) {
      runLocalCommand(socketServer, command);
      clusterChannel.sendCommand(command);
    }
  }

  return {
    emitToUsers: (userIds, name, payload) =>
      runCommand({ type: 'emit', rooms: userIds.map(getUserRoom), name, payload }),
    disconnectSessions: sessionIds =>
      runCommand({ type: 'disconnect', rooms: sessionIds.map(getSessionRoom) }),
  };
}
