import type { Page } from '@tebdila/domain/schemas/common';
import { sql, type RawBuilder, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { Blocks } from '../../database/generated-types';
import { selectNewestFirstPage } from '../../database/pagination';

type BlockRow = Selectable<Blocks>;
export type BlockKey = Pick<BlockRow, 'blockerId' | 'blockedId'>;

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

/** Blocking twice keeps the first time. */
export function upsertBlock({ database }: Context, block: BlockRow): Promise<BlockRow> {
  return database
    .insertInto('blocks')
    .values(block)
    .onConflict(conflict =>
      conflict.columns(['blockerId', 'blockedId']).doUpdateSet({ blockerId: block.blockerId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteBlock({ database }: Context, key: BlockKey): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where(builder => builder.and(key))
    .execute();
}

export function listBlocksByBlocker(
  { database }: Context,
  blockerId: string,
  cursor: string | undefined,
): Promise<Page<BlockRow>> {
  return selectNewestFirstPage(database.selectFrom('blocks').selectAll().where('blockerId', '=', blockerId), {
    cursor,
    timeColumn: 'createdAt',
    idColumn: 'blockedId',
    getSortKey: row => ({ time: row.createdAt, id: row.blockedId }),
  });
}
