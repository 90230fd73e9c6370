import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';

export async function listBlockedIds({ database }: Context, blockerId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', blockerId)
    .execute();
  return rows.map(row => row.blockedId);
}

/** A block acts both ways, so the order of the two ids does not matter. */
export async function hasBlockBetween({ database }: Context, userIds: [string, string]): Promise<boolean> {
  const row = await database
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', 'in', userIds)
    .where('blockedId', 'in', userIds)
    .executeTakeFirst();
  return row !== undefined;
}

/** A subquery of the users whom `userId` blocked or who blocked `userId`. */
export function selectUserIdsBlockedEitherWay(userId: string): RawBuilder<string> {
  return sql`(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}
  )`;
}
