import { beforeAll, describe, expect, it } from 'vitest';

import { buildRouteRequest, generateEmail } from '../../test/route-access/route-bodies';
import { CALLERS, ROUTE_TABLE } from '../../test/route-access/route-table';
import { ROUTE_TARGETS } from '../../test/route-access/route-targets';
import { setUpServer } from '../../test/server-fixture';
import { createUser } from '../../test/user-factory';
import { updateUser } from '../modules/users/user-queries';

const server = await setUpServer();

function createCaller(overrides = {}) {
  return createUser(server, { email: generateEmail(), ...overrides });
}

async function callRoute(route, target, callerName, user) {
  // The body is built first, because building it can take a session that is allowed to write.
  const { method, path, body } = await buildRouteRequest(route, user, target);
  if (callerName === 'suspended') {
    await updateUser(server.context, user.id, { suspendedAt: server.context.clock.getNow() });
  }
  const client = callerName === 'visitor' ? server.visitor : user;
  return client.sendRequest(method, path, body);
}

it('has a row for every route', () => {
  // Fastify derives HEAD from GET, and the CORS plugin adds OPTIONS.
  const routes = server.routes
    .filter(({ method }) => method !== 'HEAD' && method !== 'OPTIONS')
    .map(({ method, url }) => `${method} ${url}`);

  expect(ROUTE_TABLE.map(([route]) => route).sort()).toEqual(routes.sort());
});

describe.each(ROUTE_TABLE)('%s', (route, targetName, expectedStatuses) => {
  const results = [];

  beforeAll(async () => {
    const [owner, partner] = await Promise.all([createCaller(), createCaller()]);
    const target = await ROUTE_TARGETS[targetName](owner, partner);
    for (const callerName of CALLERS) {
      const role = callerName === 'reviewer' ? 'reviewer' : 'member';
      const user = callerName === 'owner' ? owner : await createCaller({ role });
      const { status, bytes } = await callRoute(route, target, callerName, user);
      const leakedContacts = [owner, partner]
        .filter(member => member !== user)
        .flatMap(({ account }) => [account.phone, account.email])
        .filter(contact => bytes.includes(contact));
      results.push({ callerName, status, leakedContacts });
    }
  });

  it('answers each caller with the expected status', () => {
    expect(results.map(({ callerName, status }) => `${callerName} ${status}`)).toEqual(
      CALLERS.map((callerName, index) => `${callerName} ${expectedStatuses[index]}`),
    );
  });

  it("returns no other member's phone number or e-mail address", () => {
    expect(results.filter(({ leakedContacts }) => leakedContacts.length > 0)).toEqual([]);
  });
});
