import type { Context } from '../../context';
import type { UserRole } from '../../database/generated-types';

/** The signed-in user of a request. */
export interface Viewer {
  userId: string;
  sessionId: string;
  role: UserRole;
  isSuspended: boolean;
}

export async function insertSession(
  { database }: Context,
  session: { userId: string; tokenHash: string; lastUsedAt: Date },
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSessionByTokenHash(
  { database }: Context,
  tokenHash: string,
): Promise<(Viewer & { lastUsedAt: Date }) | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'role', 'lastUsedAt'])
    .select(builder => builder('suspendedAt', 'is not', null).$castTo<boolean>().as('isSuspended'))
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function updateSessionLastUse(
  { database }: Context,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', sessionId).execute();
}

/** Returns the ids of the deleted sessions. */
export async function deleteSessionsByUser({ database }: Context, userId: string): Promise<string[]> {
  const rows = await database.deleteFrom('sessions').where('userId', '=', userId).returning('id').execute();
  return rows.map(row => row.id);
}

export async function deleteSession({ database }: Context, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Returns the ids of the deleted sessions. */
export async function deleteSessionsUnusedSince({ database }: Context, time: Date): Promise<string[]> {
  const rows = await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', time)
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}
