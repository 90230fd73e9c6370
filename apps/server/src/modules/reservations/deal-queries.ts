import type { Page } from '@tebdila/domain/schemas/common';
import type { OwnListing } from '@tebdila/domain/schemas/listing';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { selectNewestFirstPage } from '../../database/pagination';
import { selectUserIdsBlockedEitherWay } from '../blocks/block-queries';
import type { ListingRow } from '../listings/listing-queries';
import type { UserRow } from '../users/user-queries';

const MAX_SWEEP_LISTING_COUNT = 1000;

type SellerDealState = Pick<
  OwnListing,
  'id' | 'reservationId' | 'reservedFor' | 'waitlist' | 'pendingOfferCount'
>;

/**
 * Returns `listingIds`, the other items of their open reservations, and the targets of the pending offers that
 * involve any of those. A transition on one of `listingIds` changes no deal outside this set.
 */
export async function listRelatedListingIds({ database }: Context, listingIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    WITH deal_listings AS (
      SELECT unnest(${listingIds}::bigint[]) AS id
      UNION
      SELECT other_item.listing_id
      FROM reservation_items item JOIN reservation_items other_item USING (reservation_id)
      WHERE item.listing_id = ANY(${listingIds}) AND item.is_open
    )
    SELECT id FROM deal_listings
    UNION
    SELECT offers.listing_id
    FROM offer_items JOIN offers ON offers.id = offer_items.offer_id
    WHERE offer_items.listing_id IN (SELECT id FROM deal_listings) AND offers.status = 'pending'
  `.execute(database);
  return rows.map(row => row.id);
}

/** Chat messages are stored in batches that lock conversations in id order, so a deal has to use that order too. */
export async function lockConversationsOfListings(
  { database }: Context,
  listingIds: string[],
): Promise<void> {
  await database
    .selectFrom('conversations')
    .select('id')
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** The open listings of `userId`, and those on which `userId` offers, waits or holds a reservation. */
export async function listDealListingIdsByUser({ database }: Context, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM listings WHERE seller_id = ${userId} AND status IN ('active', 'reserved')
    UNION SELECT listing_id FROM offers WHERE ${userId} IN (from_user_id, to_user_id) AND status = 'pending'
    UNION SELECT listing_id FROM reservations WHERE buyer_id = ${userId} AND outcome IS NULL
    UNION SELECT listing_id FROM waitlist_entries WHERE user_id = ${userId}
  `.execute(database);
  return rows.map(row => row.id);
}

/** `reminderCutoff` is the latest `reservedUntil` whose reminder is due. */
export async function listListingIdsWithDueDeadlines(
  { database }: Context,
  { now, reminderCutoff }: { now: Date; reminderCutoff: Date },
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT listing_id AS id FROM offers WHERE status = 'pending' AND expires_at <= ${now}
    UNION
    SELECT listing_id FROM reservations
    WHERE outcome IS NULL AND reserved_until <= ${reminderCutoff} AND (reserved_until <= ${now} OR NOT is_reminded)
    LIMIT ${MAX_SWEEP_LISTING_COUNT}
  `.execute(database);
  return rows.map(row => row.id);
}

export async function hasInactiveUser({ database }: Context, userIds: string[]): Promise<boolean> {
  const rows = await database
    .selectFrom('users')
    .select(['suspendedAt', 'deletedAt'])
    .where('id', 'in', userIds)
    .execute();
  return rows.some(row => row.suspendedAt !== null || row.deletedAt !== null);
}

/** Locks in ascending id order, so that two deals between the same members cannot deadlock. */
export async function incrementDealCounter(
  { database }: Context,
  userIds: string[],
  counter: 'completedDeals' | 'cancelledDeals',
): Promise<void> {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await database
    .updateTable('users')
    .set(counter, builder => builder(counter, '+', 1))
    .where('id', 'in', userIds)
    .execute();
}

export async function hasConversation(
  { database }: Context,
  key: { listingId: string; buyerId: string },
): Promise<boolean> {
  const row = await database
    .selectFrom('conversations')
    .select('id')
    .where(builder => builder.and(key))
    .executeTakeFirst();
  return row !== undefined;
}

/** Every member who wrote, offered or reached the front of the waiting list has a conversation with a message. */
export function listInterestedBuyersByListing(
  { database }: Context,
  listing: ListingRow,
  cursor: string | undefined,
): Promise<Page<UserRow & { lastMessageAt: Date }>> {
  const query = database
    .selectFrom('conversations')
    .innerJoin('users', 'users.id', 'conversations.buyerId')
    .selectAll('users')
    .select('lastMessageAt')
    .where('listingId', '=', listing.id)
    .where('lastSequenceNumber', '>', 0)
    .where('suspendedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .where('buyerId', 'not in', selectUserIdsBlockedEitherWay(listing.sellerId));
  return selectNewestFirstPage(query, {
    cursor,
    timeColumn: 'lastMessageAt',
    idColumn: 'users.id',
    getSortKey: row => ({ time: row.lastMessageAt, id: row.id }),
  });
}

/** Returns what only the seller of the listings may see. An offered item is reserved for the swap's other party. */
export async function listSellerDealStates(
  { database }: Context,
  listingIds: string[],
): Promise<SellerDealState[]> {
  const { rows } = await sql<SellerDealState>`
    SELECT listings.id, reservation_id,
      CASE buyer_id WHEN listings.seller_id THEN reservations.seller_id ELSE buyer_id END AS reserved_for,
      ARRAY(SELECT user_id::text FROM waitlist_entries WHERE listing_id = listings.id ORDER BY id) AS waitlist,
      (SELECT count(*)::integer FROM offers WHERE listing_id = listings.id AND status = 'pending') AS pending_offer_count
    FROM listings LEFT JOIN reservations ON reservations.id = reservation_id
    WHERE listings.id = ANY(${listingIds})
  `.execute(database);
  return rows;
}
