import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

const MAX_PACKET_BYTES = 64 * 1024;

interface SocketData {
  userId: string;
  sessionId: string;
}

/** Payloads from a client are unvalidated. */
type ClientEvents = Record<string, (payload: unknown) => void>;

/** An action on the sockets in `rooms`, which each process runs on its own sockets. */
export type SocketCommand =
  { type: 'emit'; rooms: string[]; name: string; payload: unknown } | { type: 'disconnect'; rooms: string[] };

interface ClusterHeader {
  processId: string;
  /** The number of batches that the process has sent. */
  sentCount: number;
}

interface ClusterEvents {
  batch: (batch: ClusterHeader & { commands: SocketCommand[] }) => void;
  heartbeat: (header: ClusterHeader) => void;
}

export type SocketServer = Server<ClientEvents, DefaultEventsMap, ClusterEvents, SocketData>;
export type UserSocket = Socket<ClientEvents, DefaultEventsMap, ClusterEvents, SocketData>;

export function createSocketServer(app: FastifyInstance): SocketServer {
  const socketServer: SocketServer = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    cors: { origin: '*' },
  });

  // Open or late sockets would keep the HTTP server from closing. Clients reconnect after a closed transport.
  app.addHook('preClose', done => {
    socketServer.engine.on('connection', (connection: { close: () => void }) => connection.close());
    socketServer.engine.close();
    done();
  });
  return socketServer;
}

export function runLocalCommand(socketServer: SocketServer, command: SocketCommand): void {
  const sockets = socketServer.local.in(command.rooms);
  if (command.type === 'emit') {
    sockets.emit(command.name, command.payload);
  } else {
    sockets.disconnectSockets(true);
  }
}
