import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import type { KeywordColumns } from '../feed/feed-index';
import type { ListingRow } from '../listings/listing-queries';

type ListingTexts = Pick<ListingRow, 'id' | 'title' | 'swapWishes'>;

/** Returns false when `hash` was already the stored one. */
export async function replaceDictionaryHash({ database }: Transaction, hash: string): Promise<boolean> {
  await database.deleteFrom('keywordDictionaries').where('hash', '<>', hash).execute();
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('keywordDictionaries')
    .values({ hash })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export function listKeywordRows(
  { database }: Context,
  { afterId, limit }: { afterId: string; limit: number },
): Promise<(ListingTexts & KeywordColumns)[]> {
  return database
    .selectFrom('listings')
    .select(['id', 'title', 'swapWishes', 'titleKeywords', 'wishKeywords'])
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Does nothing when the texts have been edited since they were read: that edit wrote current keywords. */
export async function updateKeywords(
  { database }: Context,
  { id, title, swapWishes }: ListingTexts,
  columns: KeywordColumns,
): Promise<void> {
  await database
    .updateTable('listings')
    .set(columns)
    .where('id', '=', id)
    .where('title', '=', title)
    .where('swapWishes', 'is not distinct from', swapWishes)
    .execute();
}
