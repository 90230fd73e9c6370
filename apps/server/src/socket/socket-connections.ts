import type { Context } from '../context';
import { mapToDomainError } from '../error-mapping';
import { authenticateToken } from '../modules/auth/session-operations';
import type { FeatureModule } from '../modules/feature-module';
import { getSessionRoom, getUserRoom } from './event-publisher';
import type { SocketServer, UserSocket } from './socket-server';

/** Resolves with the refusal, if any. Clients read its error code from `data.code` of `connect_error`. */
async function authenticateSocket(context: Context, socket: UserSocket): Promise<Error | undefined> {
  try {
    const token: unknown = socket.handshake.auth.token;
    const { userId, sessionId } = await authenticateToken(context, typeof token === 'string' ? token : '');
    socket.data = { userId, sessionId };
    return undefined;
  } catch (error) {
    const { code, message } = mapToDomainError(error, context.logger);
    return Object.assign(new Error(message), { data: { code } });
  }
}

export function acceptSocketConnections(
  socketServer: SocketServer,
  context: Context,
  featureModules: FeatureModule[],
): void {
  socketServer.use((socket, next) => void authenticateSocket(context, socket).then(next));
  socketServer.on('connection', socket => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
    for (const featureModule of featureModules) {
      featureModule.registerSocketHandlers?.(socket, context);
    }
  });
}
