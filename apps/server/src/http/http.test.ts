import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApiClient, getSuccessBody } from '../../test/api-client';
import { setUpServer } from '../../test/server-fixture';
import { connectSocket } from '../../test/socket-client';
import { createUser } from '../../test/user-factory';
import { updateUser } from '../modules/users/user-queries';

const server = await setUpServer({ settings: { trustProxy: '127.0.0.1' } });
const routes = server.routes.filter(({ method }) => method !== 'HEAD' && method !== 'OPTIONS');

describe('route table', () => {
  it('declares an access level on every route', () => {
    expect(routes.filter(route => !route.config?.access).map(route => route.url)).toEqual([]);
  });

  it('declares a response schema on every route', () => {
    expect(routes.filter(route => !route.schema?.response).map(route => route.url)).toEqual([]);
  });

  it('describes the session requirement of a route in the OpenAPI document', async () => {
    const response = await server.visitor.get('/openapi.json');

    expect(response.body.paths['/favourites'].get.security).toEqual([{ sessionToken: [] }]);
  });
});

describe('error format', () => {
  it('returns not_found for an unknown route', async () => {
    const response = await server.visitor.get('/unknown');

    expect(response.status).toBe(404);
    expect(response.body).toEqual({ error: { code: 'not_found', message: 'No route matches GET /unknown' } });
  });

  it('names the invalid field', async () => {
    const user = await createUser(server);

    const response = await user.put('/favourites/abc');

    expect(response.status).toBe(400);
    expect(response.body.error.fields).toEqual({ listingId: 'Expected an id of 1 to 18 digits' });
  });

  it('returns payload_too_large for a JSON body over 64 KiB', async () => {
    const user = await createUser(server);

    const response = await user.put('/favourites/1', { text: 'a'.repeat(70_000) });

    expect(response.status).toBe(413);
    expect(response.body.error.code).toBe('payload_too_large');
  });
});

describe('an unexpected database error', () => {
  /** PostgreSQL quotes the whole failing row in the error's detail. */
  async function violateConstraint() {
    const user = await createUser(server, { phone: '+213551234567' });
    await server.pool.query('ALTER TABLE users ADD CONSTRAINT injected_failure CHECK (wilaya <> 31)');
    onTestFinished(() => server.pool.query('ALTER TABLE users DROP CONSTRAINT injected_failure'));
    return user.patch('/me', { wilaya: 31 });
  }

  it('is answered without its cause', async () => {
    const response = await violateConstraint();

    expect(response.status).toBe(500);
    expect(response.body).toEqual({ error: { code: 'internal_error', message: 'Unexpected server error' } });
  });

  it('is logged without the values of the row', async () => {
    await violateConstraint();

    expect(server.logLines.join()).toContain('injected_failure');
    expect(server.logLines.join()).not.toContain('551234567');
  });
});

describe('authentication', () => {
  it('returns 401 for an unknown token on a public route', async () => {
    const response = await createApiClient(server.url, 'unknown').get('/health');

    expect(response.status).toBe(401);
  });

  it('refuses a write by a suspended member', async () => {
    const user = await createUser(server, { suspendedAt: new Date() });

    const response = await user.delete('/hides');

    expect(response.body.error.code).toBe('account_suspended');
  });

  it('refuses the next request of a reviewer whose role is revoked', async () => {
    const reviewer = await createUser(server, { role: 'reviewer' });
    await getSuccessBody(reviewer.get('/reports'));

    await updateUser(server.context, reviewer.id, { role: 'member' });

    expect((await reviewer.get('/reports')).status).toBe(403);
  });

  it('refuses a socket with an unknown token', async () => {
    await expect(connectSocket({ server, token: 'unknown' })).rejects.toMatchObject({
      data: { code: 'unauthorized' },
    });
  });

  it.each([
    [599, 200],
    [600, 429],
  ])('answers a visitor after %i requests in a minute with %i', async (requestCount, expectedStatus) => {
    await server.consumeQuota('visitorRequestsPerIp', '127.0.0.1', requestCount);

    expect((await server.visitor.get('/support')).status).toBe(expectedStatus);
  });

  it('counts a visitor behind a trusted proxy under the forwarded address', async () => {
    await server.consumeQuota('visitorRequestsPerIp', '127.0.0.1', 600);

    const response = await fetch(`${server.url}/support`, { headers: { 'x-forwarded-for': '192.0.2.1' } });

    expect(response.status).toBe(200);
  });
});

describe('request log', () => {
  it('holds neither the token nor the query string', async () => {
    const user = await createUser(server);

    await user.get('/favourites?lat=36.7531');

    await vi.waitFor(() => expect(server.logLines.join()).toContain('"route":"/favourites"'));
    expect(server.logLines.join()).not.toContain('36.7531');
    expect(server.logLines.join()).not.toContain(user.token);
  });
});
