import { once } from 'node:events';
import { connect } from 'node:net';

import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../test/server-fixture';

const server = await setUpServer();

async function openConnection() {
  const { hostname, port } = new URL(server.url);
  const connection = connect(Number(port), hostname).resume();
  await once(connection, 'connect');
  return connection;
}

describe('closing the server', { timeout: 20_000 }, () => {
  it('ends a connection that never sent a request', async () => {
    const connection = await openConnection();
    // The server accepts connections in order, so it has accepted the first once it answers this request.
    await server.visitor.get('/health');

    await server.restartServer();

    await expect.poll(() => connection.closed).toBe(true);
  });

  it('answers a running request before it ends that connection', async () => {
    const connection = await openConnection();
    connection.write(
      'POST /auth/login HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n' +
        'Content-Length: 2\r\nExpect: 100-continue\r\n\r\n',
    );
    await once(connection, 'data');

    const restart = server.restartServer();
    connection.write('{}');
    const [[response]] = await Promise.all([once(connection, 'data'), restart]);

    expect(String(response)).toMatch(/^HTTP\/1\.1 400 /);
  });
});
