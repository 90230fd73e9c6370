import { DomainError } from '@tebdila/domain/errors';
import type { Page } from '@tebdila/domain/schemas/common';
import type { OfferStatus } from '@tebdila/domain/schemas/offer';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { OfferItems, Offers } from '../../database/generated-types';
import { CREATION_ORDER, selectNewestFirstPage } from '../../database/pagination';

export type OfferRow = Selectable<Offers>;
export type OfferItemRow = Selectable<OfferItems> & { isAvailable: boolean };

export function insertOffer({ database }: Context, offer: Insertable<Offers>): Promise<OfferRow> {
  return database.insertInto('offers').values(offer).returningAll().executeTakeFirstOrThrow();
}

export async function insertOfferItems(
  { database }: Context,
  items: Insertable<OfferItems>[],
): Promise<void> {
  await database.insertInto('offerItems').values(items).execute();
}

export function updateOfferStatus(
  { database }: Context,
  offerId: string,
  status: OfferStatus,
): Promise<OfferRow> {
  return database
    .updateTable('offers')
    .set({ status })
    .where('id', '=', offerId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Throws `offer_not_found` unless `userId` is the buyer or the seller. */
export function getOfferOfParty({ database }: Context, userId: string, offerId: string): Promise<OfferRow> {
  return database
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', offerId)
    .where(builder => builder.or({ buyerId: userId, sellerId: userId }))
    .executeTakeFirstOrThrow(
      () => new DomainError('offer_not_found', `User ${userId} has no offer ${offerId}`),
    );
}

export function findPendingOffer(
  { database }: Context,
  key: { listingId: string; buyerId: string },
): Promise<OfferRow | undefined> {
  return database
    .selectFrom('offers')
    .selectAll()
    .where(builder => builder.and({ ...key, status: 'pending' }))
    .executeTakeFirst();
}

/** The pending offers that have one of `listingIds` as their target or among their offered items. */
export function listPendingOffersByItems({ database }: Context, listingIds: string[]): Promise<OfferRow[]> {
  const offerIds = database
    .selectFrom('offerItems')
    .select('offerId')
    .where('listingId', '=', sql<string>`ANY(${listingIds})`);
  return database
    .selectFrom('offers')
    .selectAll()
    .where('id', 'in', offerIds)
    .where('status', '=', 'pending')
    .orderBy('id')
    .execute();
}

export function listPendingOffersByUser({ database }: Context, userId: string): Promise<OfferRow[]> {
  return database
    .selectFrom('offers')
    .selectAll()
    .where(builder => builder.or({ fromUserId: userId, toUserId: userId }))
    .where('status', '=', 'pending')
    .orderBy('id')
    .execute();
}

export function listOffersByFilter(
  { database }: Context,
  filter: Partial<Pick<OfferRow, 'fromUserId' | 'toUserId' | 'conversationId'>>,
  cursor: string | undefined,
): Promise<Page<OfferRow>> {
  const query = database
    .selectFrom('offers')
    .selectAll()
    .where(builder => builder.and(filter));
  return selectNewestFirstPage(query, { ...CREATION_ORDER, cursor });
}

export function listOfferItems({ database }: Context, offerIds: string[]): Promise<OfferItemRow[]> {
  // A reserved target stays available to its holder until the holder has an accepted offer.
  const isAvailable = sql<boolean>`listings.status = 'active' OR EXISTS (
    SELECT FROM reservations
    WHERE reservations.id = listings.reservation_id AND reservations.outcome IS NULL
      AND reservations.source <> 'offer' AND reservations.buyer_id = offers.buyer_id
  )`;
  return database
    .selectFrom('offerItems')
    .innerJoin('offers', 'offers.id', 'offerItems.offerId')
    .innerJoin('listings', 'listings.id', 'offerItems.listingId')
    .selectAll('offerItems')
    .select(isAvailable.as('isAvailable'))
    .where('offerId', '=', sql<string>`ANY(${offerIds})`)
    .orderBy('itemIndex')
    .execute();
}

export async function countOffersByConversation(
  { database }: Context,
  conversationIds: string[],
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('offers')
    .select(['conversationId', sql<number>`count(*)::integer`.as('offerCount')])
    .where('conversationId', '=', sql<string>`ANY(${conversationIds})`)
    .groupBy('conversationId')
    .execute();
  return new Map(rows.map(row => [row.conversationId, row.offerCount]));
}
