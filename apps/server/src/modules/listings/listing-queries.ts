import { DomainError } from '@tebdila/domain/errors';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { Listings } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';

const LISTING_COLUMNS = [
  'id',
  'sellerId',
  'title',
  'description',
  'category',
  'condition',
  'priceDzd',
  'mode',
  'swapWishes',
  'wishCategories',
  'photoKeys',
  'lat',
  'lng',
  'geohash',
  'wilaya',
  'status',
  'reservationId',
  'reservedUntil',
  'createdAt',
  'updatedAt',
] as const;

/** Every column but those that exist for indexes only. */
export const LISTING_SELECTION = LISTING_COLUMNS.map(column => `listings.${column}` as const);

export type ListingRow = Pick<Selectable<Listings>, (typeof LISTING_COLUMNS)[number]>;

export function insertListing({ database }: Context, listing: Insertable<Listings>): Promise<ListingRow> {
  return database.insertInto('listings').values(listing).returning(LISTING_COLUMNS).executeTakeFirstOrThrow();
}

/** Throws `listing_not_found` for an unknown or deleted listing. */
export async function getListingById({ database }: Context, listingId: string): Promise<ListingRow> {
  return database
    .selectFrom('listings')
    .select(LISTING_COLUMNS)
    .where('id', '=', listingId)
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow(
      () => new DomainError('listing_not_found', `Listing ${listingId} does not exist`),
    );
}

/** Includes deleted listings. */
export function listListingsByIds({ database }: Context, listingIds: string[]): Promise<ListingRow[]> {
  return database
    .selectFrom('listings')
    .select(LISTING_COLUMNS)
    .where('id', '=', sql<string>`ANY(${listingIds})`)
    .execute();
}

/** Includes deleted listings. Locks in ascending id order so that two concurrent swaps cannot deadlock. */
export function lockListings({ database }: Transaction, listingIds: string[]): Promise<ListingRow[]> {
  return database
    .selectFrom('listings')
    .select(LISTING_COLUMNS)
    .where('id', '=', sql<string>`ANY(${listingIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
