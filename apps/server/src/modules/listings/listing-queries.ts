import { DomainError } from '@tebdila/domain/errors';
import type { Page } from '@tebdila/domain/schemas/common';
import type { ListingCounts, ListingStatus } from '@tebdila/domain/schemas/listing';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { Context } from '../../context';
import type { Listings } from '../../database/generated-types';
import { CREATION_ORDER, selectNewestFirstPage } from '../../database/pagination';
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

export function updateListing(
  { database, now }: Transaction,
  listingId: string,
  changes: Updateable<Listings>,
): Promise<ListingRow> {
  return database
    .updateTable('listings')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', listingId)
    .returning(LISTING_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Includes deleted listings. */
export async function findListingIdByClientId(
  { database }: Context,
  key: { sellerId: string; clientId: string },
): Promise<string | undefined> {
  const row = await database
    .selectFrom('listings')
    .select('id')
    .where(builder => builder.and(key))
    .executeTakeFirst();
  return row?.id;
}

export function listListingsBySeller(
  { database }: Context,
  sellerId: string,
  { statuses, cursor }: { statuses: readonly ListingStatus[]; cursor: string | undefined },
): Promise<Page<ListingRow>> {
  const query = database
    .selectFrom('listings')
    .select(LISTING_COLUMNS)
    .where('sellerId', '=', sellerId)
    .where('status', 'in', statuses);
  return selectNewestFirstPage(query, { ...CREATION_ORDER, cursor });
}

export async function countListingsByStatus({ database }: Context, sellerId: string): Promise<ListingCounts> {
  const rows = await database
    .selectFrom('listings')
    .select(['status', sql<number>`count(*)::integer`.as('listingCount')])
    .where('sellerId', '=', sellerId)
    .where('status', '<>', 'deleted')
    .groupBy('status')
    .execute();
  const counts = Object.fromEntries(rows.map(row => [row.status, row.listingCount]));
  return { active: 0, reserved: 0, sold: 0, archived: 0, ...counts };
}

/** Returns the ids of the seller, the members who have a chat about the listing, and those who wait for it. */
export async function listListingParticipantIds({ database }: Context, listingId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('listings')
    .select('sellerId as userId')
    .where('id', '=', listingId)
    .union(
      database.selectFrom('conversations').select('buyerId as userId').where('listingId', '=', listingId),
    )
    .union(database.selectFrom('waitlistEntries').select('userId').where('listingId', '=', listingId))
    .execute();
  return rows.map(row => row.userId);
}

export async function isListingSaved(
  { database }: Context,
  key: { userId: string; listingId: string },
): Promise<boolean> {
  const row = await database
    .selectFrom('favourites')
    .select('listingId')
    .where(builder => builder.and(key))
    .executeTakeFirst();
  return row !== undefined;
}
