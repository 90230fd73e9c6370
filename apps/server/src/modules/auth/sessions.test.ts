import { describe, expect, it } from 'vitest';

import { createApiClient } from '../../../test/api-client';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import { createUser } from '../../../test/user-factory';
import { createSession } from './session-operations';

const server = await setUpServer();

describe('POST /auth/logout', () => {
  it.each([
    ['an active', null],
    ['a suspended', new Date()],
  ])('revokes the token of %s member', async (_description, suspendedAt) => {
    const member = await createUser(server, { suspendedAt });

    await member.post('/auth/logout');

    expect((await member.get('/me')).status).toBe(401);
  });

  it("keeps the member's other sessions", async () => {
    const member = await createUser(server);
    const otherDevice = createApiClient(server.url, await createSession(server.context, member.id));

    await member.post('/auth/logout');

    expect((await otherDevice.get('/me')).status).toBe(200);
  });

  it("disconnects the session's socket", async () => {
    const member = await createUser(server);
    const disconnection = waitForEvent(await connectSocket(member), 'disconnect');

    await member.post('/auth/logout');

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe('a session', () => {
  it('is stored without its token', async () => {
    const member = await createUser(server);

    const { rows } = await server.pool.query('SELECT * FROM sessions');

    expect(JSON.stringify(rows)).not.toContain(member.token);
  });

  it.each([
    [-1, 200],
    [0, 401],
  ])('unused for 90 days plus %i ms gets status %i', async (milliseconds, expectedStatus) => {
    const member = await createUser(server);
    await server.advanceClock({ days: 90, milliseconds });

    expect((await member.get('/me')).status).toBe(expectedStatus);
  });

  it('is extended by use', async () => {
    const member = await createUser(server);
    await server.advanceClock({ days: 89 });
    await member.get('/me');
    await server.advanceClock({ days: 89 });

    expect((await member.get('/me')).status).toBe(200);
  });

  it('is deleted by the scheduled job once it has expired', async () => {
    await createUser(server);
    await server.advanceClock({ days: 90 });
    const activeMember = await createUser(server);

    await server.runScheduledJobs();

    expect((await server.pool.query('SELECT user_id FROM sessions')).rows).toEqual([
      { user_id: activeMember.id },
    ]);
  });
});
