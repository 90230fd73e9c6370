import type { Socket } from 'node:net';

import type { HttpApp } from './http-app';

const CHECK_INTERVAL_MS = 100;

/**
 * On closing, Node ends only the connections that are idle at that moment. It would wait for one that never sent a
 * request, which clients open ahead of need, and for one that stays alive after its running request.
 */
export function endUnusedConnectionsOnClose(app: HttpApp): void {
  const connections = new Set<Socket>();
  app.server.on('connection', (connection: Socket) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  function endUnusedConnections(): void {
    app.server.closeIdleConnections();
    for (const connection of connections) {
      if (connection.bytesRead === 0) {
        connection.destroy();
      }
    }
  }

  let timer: ReturnType<typeof setInterval> | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(endUnusedConnections, CHECK_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
