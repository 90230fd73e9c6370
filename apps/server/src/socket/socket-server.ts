import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

const MAX_PACKET_BYTES = 64 * 1024;

interface SocketData {
  userId: string;
  sessionId: string;
}

/** Payloads from a client are unvalidated. */
type ClientEvents = Record<string, (payload: unknown) => void>;

export type SocketServer = Server<ClientEvents, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type UserSocket = Socket<ClientEvents, DefaultEventsMap, DefaultEventsMap, SocketData>;

export function createSocketServer(app: FastifyInstance): SocketServer {
  const socketServer: SocketServer = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    cors: { origin: '*' },
  });

  // Open sockets would keep the HTTP server from closing. Clients reconnect after a closed transport.
  app.addHook('preClose', done => {
    socketServer.engine.close();
    done();
  });
  return socketServer;
}
