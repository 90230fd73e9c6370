import { randomUUID } from 'node:crypto';
import { setTimeout as waitForDuration } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

import { createPool } from '../database/connection';
import { runLocalCommand, type SocketCommand, type SocketServer } from './socket-server';

const HEARTBEAT_INTERVAL_MS = 3000;
const CLOSE_TIMEOUT_MS = 1000;

/** One connection listens and one publishes. */
const ADAPTER_CONNECTION_COUNT = 2;

/** Carries socket commands to the other server processes. */
export interface ClusterChannel {
  sendCommand(command: SocketCommand): void;
  close(): Promise<void>;
}

/**
 * The adapter does not release its listening connection when that fails, or when it is closed while connecting.
 * Returns a function that ends `pool` in any state.
 */
function guardAdapterPool(pool: Pool): () => Promise<void> {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });

  return async () => {
    // pool.end() abandons queued queries, such as the adapter's last messages. This one is served after them.
    await Promise.race([
      Promise.allSettled([pool.query('SELECT 1')]),
      waitForDuration(CLOSE_TIMEOUT_MS, undefined, { ref: false }),
    ]);
    const timer = setTimeout(() => acquiredClients.forEach(client => void client.end()), CLOSE_TIMEOUT_MS);
    await pool.end();
    clearTimeout(timer);
  };
}

/**
 * NOTIFY is not durable: a batch is lost while either side's connection is down. Each process therefore announces
 * how many batches it has sent. After a loss this process closes its sockets, and clients reconnect and catch up.
 */
function receiveBatches(socketServer: SocketServer, logger: Logger): void {
  const countsByProcess = new Map<string, { receivedCount: number; announcedCount: number }>();

  socketServer.on('batch', ({ processId, sentCount, commands }) => {
    const counts = countsByProcess.get(processId) ?? { receivedCount: sentCount - 1, announcedCount: 0 };
    countsByProcess.set(processId, { ...counts, receivedCount: counts.receivedCount + 1 });
    commands.forEach(command => runLocalCommand(socketServer, command));
  });

  socketServer.on('heartbeat', ({ processId, sentCount }) => {
    // A large batch can arrive after a later heartbeat, so the comparison is with the previous announcement.
    const { receivedCount, announcedCount } = countsByProcess.get(processId) ?? {
      receivedCount: sentCount,
      announcedCount: 0,
    };
    const hasLostBatches = receivedCount < announcedCount;
    countsByProcess.set(processId, {
      receivedCount: hasLostBatches ? sentCount : receivedCount,
      announcedCount: sentCount,
    });
    if (hasLostBatches) {
      logger.warn(
        { receivedCount, announcedCount },
        'Lost socket events from another process; closing local sockets',
      );
      socketServer.sockets.sockets.forEach(socket => socket.conn.close());
    }
  });
}

export function createClusterChannel(
  socketServer: SocketServer,
  mainPool: Pool,
  logger: Logger,
): ClusterChannel {
  const pool = createPool(mainPool.options.connectionString ?? '', logger, { max: ADAPTER_CONNECTION_COUNT });
  const endPool = guardAdapterPool(pool);
  socketServer.adapter(
    createAdapter(pool, { errorHandler: error => logger.warn({ err: error }, 'Socket adapter failed') }),
  );
  receiveBatches(socketServer, logger);

  const processId = randomUUID();
  const queuedCommands: SocketCommand[] = [];
  let sentCount = 0;
  const heartbeatTimer = setInterval(
    () => socketServer.serverSideEmit('heartbeat', { processId, sentCount }),
    HEARTBEAT_INTERVAL_MS,
  );

  // A broadcast through the adapter costs one query, so the commands of one event-loop turn share one.
  function sendBatch(): void {
    sentCount += 1;
    socketServer.serverSideEmit('batch', { processId, sentCount, commands: queuedCommands.splice(0) });
  }

  return {
    sendCommand(command) {
      if (queuedCommands.length === 0) {
        setImmediate(sendBatch);
      }
      queuedCommands.push(command);
    },
    async close() {
      clearInterval(heartbeatTimer);
      await socketServer.sockets.adapter.close();
      await endPool();
    },
  };
}
