import type { RouteOptions } from 'fastify';
import type { Runner } from 'graphile-worker';
import type { Pool } from 'pg';

import type { Context, ServerDependencies } from './context';
import { createDatabase } from './database/connection';
import { endUnusedConnectionsOnClose } from './http/graceful-close';
import { createHttpApp, type HttpApp } from './http/http-app';
import { registerHttpPlugins } from './http/http-plugins';
import { startJobRunner } from './jobs/job-runner';
import { FEATURE_MODULES } from './modules/feature-modules';
import { createRateLimiter } from './rate-limiter';
import { createClusterChannel } from './socket/cluster-channel';
import { createEventPublisher } from './socket/event-publisher';
import { acceptSocketConnections } from './socket/socket-connections';
import { createSocketServer, type SocketServer } from './socket/socket-server';

export interface ServerOptions extends ServerDependencies {
  /** Connections to a migrated database. The caller ends the pool after `close`. */
  pool: Pool;
}

export interface Server {
  app: HttpApp;
  socketServer: SocketServer;
  context: Context;
  routes: RouteOptions[];
  startJobRunner(): Promise<void>;
  /** Disconnects the sockets, then waits for running requests and jobs. */
  close(): Promise<void>;
}

export async function createServer({ pool, ...dependencies }: ServerOptions): Promise<Server> {
  const app = createHttpApp(dependencies);
  endUnusedConnectionsOnClose(app);
  const socketServer = createSocketServer(app);
  const clusterChannel = createClusterChannel(socketServer, pool, dependencies.logger);
  const context: Context = {
    ...dependencies,
    database: createDatabase(pool),
    pool,
    events: createEventPublisher(socketServer, clusterChannel),
    rateLimiter: createRateLimiter(pool),
  };

  const routes: RouteOptions[] = [];
  app.addHook('onRoute', route => {
    routes.push(route);
  });
  await registerHttpPlugins(app, context);
  for (const featureModule of FEATURE_MODULES) {
    // Each module has its own scope, so a body parser that it registers applies to its routes only.
    await app.register(async scope => featureModule.registerRoutes?.(scope, context));
  }
  acceptSocketConnections(socketServer, context, FEATURE_MODULES);

  let jobRunner: Runner | undefined;
  return {
    app,
    socketServer,
    context,
    routes,
    async startJobRunner() {
      jobRunner = await startJobRunner(pool, context);
    },
    async close() {
      await Promise.all([app.close(), jobRunner?.stop()]);
      await clusterChannel.close();
    },
  };
}
