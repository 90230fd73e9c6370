import { sql } from 'kysely';

import type { Context } from '../../context';
import type { PushTokens } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';

/** A session has one token, and a token belongs to the session that registered it last. */
export async function replacePushToken(
  { database }: Transaction,
  { token, sessionId }: PushTokens,
): Promise<void> {
  // The table has two unique columns and an upsert can name only one, so requests of one session are serialised.
  await database.selectFrom('sessions').select('id').where('id', '=', sessionId).forNoKeyUpdate().execute();
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
  await database
    .insertInto('pushTokens')
    .values({ token, sessionId })
    .onConflict(conflict => conflict.column('token').doUpdateSet({ sessionId }))
    .execute();
}

export function listPushSessions(
  { database }: Context,
  userIds: string[],
): Promise<{ userId: string; sessionId: string }[]> {
  return database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select(['userId', 'sessionId'])
    .where('userId', '=', sql<string>`ANY(${userIds})`)
    .execute();
}

export async function findPushToken({ database }: Context, sessionId: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('pushTokens')
    .select('token')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return row?.token;
}
