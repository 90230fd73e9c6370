import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** `down` resets every connection. `hanging` keeps connections open and forwards nothing. */
type ProxyMode = 'up' | 'down' | 'hanging';

/** Starts a TCP proxy on loopback, and returns `targetUrl` rewritten to pass through it. */
export async function startFaultProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const openSockets = new Set<Socket>();
  let mode: ProxyMode = 'up';

  function forwardData(source: Socket, destination: Socket) {
    openSockets.add(source.setNoDelay());
    source.on('data', chunk => mode === 'up' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      openSockets.delete(source);
      destination.end();
    });
  }

  const server = createServer(clientSocket => {
    if (mode === 'down') {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = connect(Number(target.port || defaultPort), target.hostname);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    openSockets.forEach(socket => socket.destroy());
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    cutConnections,
    setMode(nextMode: ProxyMode) {
      // A connection that lost data while hanging cannot continue.
      if (nextMode === 'down' || mode === 'hanging') {
        cutConnections();
      }
      mode = nextMode;
    },
    close() {
      cutConnections();
      server.close();
    },
  };
}
