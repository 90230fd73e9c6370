import { DomainError } from '@tebdila/domain/errors';
import type { Page } from '@tebdila/domain/schemas/common';
import type { ReservationListQuery } from '@tebdila/domain/schemas/reservation';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { Context } from '../../context';
import type { Reservations } from '../../database/generated-types';
import { CREATION_ORDER, selectNewestFirstPage } from '../../database/pagination';
import type { Transaction } from '../../database/transaction';
import { LISTING_SELECTION, type ListingRow } from '../listings/listing-queries';

export type ReservationRow = Selectable<Reservations>;

export function insertReservation(
  { database }: Context,
  reservation: Insertable<Reservations>,
): Promise<ReservationRow> {
  return database.insertInto('reservations').values(reservation).returningAll().executeTakeFirstOrThrow();
}

export function updateReservation(
  { database }: Context,
  reservationId: string,
  changes: Updateable<Reservations>,
): Promise<ReservationRow> {
  return database
    .updateTable('reservations')
    .set(changes)
    .where('id', '=', reservationId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Adds the listings to `reservation` and copies its deadline to them. */
export async function reserveItems(
  { database, now }: Transaction,
  { id: reservationId, reservedUntil }: ReservationRow,
  listingIds: string[],
): Promise<void> {
  await database
    .insertInto('reservationItems')
    .values(listingIds.map(listingId => ({ reservationId, listingId })))
    .onConflict(conflict => conflict.columns(['reservationId', 'listingId']).doNothing())
    .execute();
  await database
    .updateTable('listings')
    .set({ status: 'reserved', reservationId, reservedUntil, updatedAt: now })
    .where('id', 'in', listingIds)
    .execute();
}

/** Gives every listing of the reservation the new `status`, and returns them. */
export async function closeItems(
  { database, now }: Transaction,
  reservationId: string,
  status: 'active' | 'sold',
): Promise<ListingRow[]> {
  const items = await database
    .updateTable('reservationItems')
    .set({ isOpen: false })
    .where('reservationId', '=', reservationId)
    .returning('listingId')
    .execute();
  const listingIds = items.map(item => item.listingId);
  return database
    .updateTable('listings')
    .set({
      status,
      reservationId: status === 'sold' ? reservationId : null,
      reservedUntil: null,
      updatedAt: now,
    })
    .where('id', 'in', listingIds)
    .returning(LISTING_SELECTION)
    .execute();
}

export function findReservationOfParty(
  { database }: Context,
  userId: string,
  reservationId: string,
): Promise<ReservationRow | undefined> {
  return database
    .selectFrom('reservations')
    .selectAll()
    .where('id', '=', reservationId)
    .where(builder => builder.or({ buyerId: userId, sellerId: userId }))
    .executeTakeFirst();
}

/** Throws `reservation_not_found` unless `userId` is the buyer or the seller. */
export async function getReservationOfParty(
  context: Context,
  userId: string,
  reservationId: string,
): Promise<ReservationRow> {
  const reservation = await findReservationOfParty(context, userId, reservationId);
  if (!reservation) {
    throw new DomainError('reservation_not_found', `User ${userId} has no reservation ${reservationId}`);
  }
  return reservation;
}

/** Reads `reservation_items` and not the listing, so that deleting a sold listing does not end review rights. */
export function findCompletedReservation(
  { database }: Context,
  listingId: string,
): Promise<ReservationRow | undefined> {
  const reservationIds = database
    .selectFrom('reservationItems')
    .select('reservationId')
    .where('listingId', '=', listingId);
  return database
    .selectFrom('reservations')
    .selectAll()
    .where('id', 'in', reservationIds)
    .where('outcome', '=', 'completed')
    .executeTakeFirst();
}

export function listOpenReservationsByItems(
  { database }: Context,
  listingIds: string[],
): Promise<ReservationRow[]> {
  const reservationIds = database
    .selectFrom('reservationItems')
    .select('reservationId')
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .where('isOpen', '=', true);
  return database
    .selectFrom('reservations')
    .selectAll()
    .where('id', 'in', reservationIds)
    .orderBy('id')
    .execute();
}

export function listReservationsByOffers(
  { database }: Context,
  offerIds: string[],
): Promise<ReservationRow[]> {
  return database
    .selectFrom('reservations')
    .selectAll()
    .where('offerId', '=', sql<string>`ANY(${offerIds})`)
    .execute();
}

/** The reservations of `userId` that are open, or were completed since `completedSince` and have no review by `userId`. */
export function listActionableReservationsByUser(
  { database }: Context,
  userId: string,
  { listingId, cursor, completedSince }: ReservationListQuery & { completedSince: Date },
): Promise<Page<ReservationRow>> {
  const isActionable = sql<boolean>`(outcome IS NULL OR (
    outcome = 'completed' AND closed_at >= ${completedSince}
    AND NOT EXISTS (SELECT FROM reviews WHERE reservation_id = reservations.id AND author_id = ${userId})
  ))`;
  const query = database
    .selectFrom('reservations')
    .selectAll()
    .where(builder => builder.or({ buyerId: userId, sellerId: userId }))
    .where(isActionable);
  return selectNewestFirstPage(listingId ? query.where('listingId', '=', listingId) : query, {
    ...CREATION_ORDER,
    cursor,
  });
}

export function listReservationFlags(
  { database }: Context,
  viewerId: string,
  reservationIds: string[],
): Promise<{ id: string; isSwap: boolean; isReviewed: boolean }[]> {
  return database
    .selectFrom('reservations')
    .select([
      'id',
      sql<boolean>`EXISTS (SELECT FROM offers WHERE offers.id = offer_id AND type = 'swap')`.as('isSwap'),
      sql<boolean>`EXISTS (SELECT FROM reviews WHERE reservation_id = reservations.id AND author_id = ${viewerId})`.as(
        'isReviewed',
      ),
    ])
    .where('id', '=', sql<string>`ANY(${reservationIds})`)
    .execute();
}
