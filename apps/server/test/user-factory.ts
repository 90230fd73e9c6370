import { randomInt } from 'node:crypto';

import { createSession } from '../src/modules/auth/session-operations';
import { insertUser, type UserRow } from '../src/modules/users/user-queries';
import { buildAccount } from '../src/modules/users/user-responses';
import { createApiClient } from './api-client';
import type { TestServer } from './test-server';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Stores a signed-in user and returns an API client that carries the session token. */
export async function createUser(server: TestServer, overrides: Partial<UserRow> = {}) {
  const { context } = server;
  const row = await insertUser(context, {
    displayName: 'Yacine',
    phone: `+2136${randomInt(10_000_000, 100_000_000)}`,
    wilaya: 16,
    language: 'en',
    createdAt: context.clock.getNow(),
    ...overrides,
  });
  const token = await createSession(context, row.id);
  return {
    id: row.id,
    token,
    account: await buildAccount(context, row),
    server,
    ...createApiClient(server.url, token),
  };
}

/** Stores the block row only, without the effects of `PUT /blocks/:userId`. */
export async function insertBlockRow(blocker: TestUser, blocked: TestUser) {
  const { database, clock } = blocker.server.context;
  await database
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.getNow() })
    .execute();
}
