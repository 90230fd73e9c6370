import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { selectUserIdsBlockedEitherWay } from '../blocks/block-queries';

/** Returns false, without locking, for a suspended or deleted seller. */
export async function lockActiveSeller({ database }: Transaction, sellerId: string): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where(builder => builder.and({ id: sellerId, suspendedAt: null, deletedAt: null }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row !== undefined;
}

/** A suspension or a block hides a seller's listings from everyone but the seller. */
export async function isSellerVisible(
  { database }: Context,
  sellerId: string,
  viewerId: string | null,
): Promise<boolean> {
  if (sellerId === viewerId) {
    return true;
  }
  let query = database
    .selectFrom('users')
    .select('id')
    .where('id', '=', sellerId)
    .where('suspendedAt', 'is', null);
  if (viewerId !== null) {
    query = query.where('id', 'not in', selectUserIdsBlockedEitherWay(viewerId));
  }
  return (await query.executeTakeFirst()) !== undefined;
}
