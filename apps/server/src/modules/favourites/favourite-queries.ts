import type { Page } from '@tebdila/domain/schemas/common';
import type { Insertable } from 'kysely';

import type { Context } from '../../context';
import type { Favourites } from '../../database/generated-types';
import { selectNewestFirstPage } from '../../database/pagination';
import { selectUserIdsBlockedEitherWay } from '../blocks/block-queries';
import { LISTING_SELECTION, type ListingRow } from '../listings/listing-queries';

const FAVOURITE_SELECTION = ['userId', 'savedPriceDzd', 'favourites.createdAt as savedAt'] as const;

interface FavouriteColumns {
  userId: string;
  savedPriceDzd: number;
  savedAt: Date;
}

export type FavouriteRow = ListingRow & FavouriteColumns;

/** Saving twice keeps the first price and time. */
export function upsertFavourite(
  { database }: Context,
  favourite: Insertable<Favourites>,
): Promise<FavouriteColumns> {
  // DO NOTHING would return no row for an existing favourite.
  return database
    .insertInto('favourites')
    .values(favourite)
    .onConflict(conflict =>
      conflict.columns(['userId', 'listingId']).doUpdateSet({ userId: favourite.userId }),
    )
    .returning(FAVOURITE_SELECTION)
    .executeTakeFirstOrThrow();
}

export async function deleteFavourite(
  { database }: Context,
  key: { userId: string; listingId: string },
): Promise<void> {
  await database
    .deleteFrom('favourites')
    .where(builder => builder.and(key))
    .execute();
}

export function listFavouritesByUser(
  { database }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<FavouriteRow>> {
  const query = database
    .selectFrom('favourites')
    .innerJoin('listings', 'listings.id', 'favourites.listingId')
    .innerJoin('users as sellers', 'sellers.id', 'listings.sellerId')
    .select(LISTING_SELECTION)
    .select(FAVOURITE_SELECTION)
    .where('userId', '=', userId)
    .where('status', 'in', ['active', 'reserved', 'sold'])
    .where('sellers.suspendedAt', 'is', null)
    .where('sellerId', 'not in', selectUserIdsBlockedEitherWay(userId));
  return selectNewestFirstPage(query, {
    cursor,
    timeColumn: 'favourites.createdAt',
    idColumn: 'favourites.listingId',
    getSortKey: row => ({ time: row.savedAt, id: row.id }),
  });
}
