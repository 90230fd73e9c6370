import { sql } from 'kysely';

import type { Context } from '../../context';
import { listListingsByIds, type ListingRow } from '../listings/listing-queries';
import { isShownInFeed } from './feed-conditions';

/** Returns undefined unless the listing is active or reserved. */
export async function findFeedListing(context: Context, listingId: string): Promise<ListingRow | undefined> {
  const rows = await listListingsByIds(context, [listingId]);
  return rows.find(isShownInFeed);
}

/** Returns those of `listingIds` that the user has saved. */
export async function filterSavedListingIds(
  { database }: Context,
  userId: string,
  listingIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('favourites')
    .select('listingId')
    .where('userId', '=', userId)
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .execute();
  return rows.map(row => row.listingId);
}
