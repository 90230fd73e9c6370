import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction';
import { getListingById, lockListings, type ListingRow } from '../listings/listing-queries';
import { listPendingOffersByItems } from '../offers/offer-queries';
import { closeOffers } from '../offers/offer-transitions';
import { getPartyIds } from './deal-events';
import { listRelatedListingIds, lockConversationsOfListings } from './deal-queries';
import { endReservation } from './reservation-closing';
import { listOpenReservationsByItems } from './reservation-queries';

// The row lock of a listing protects its offers, its reservation and its waiting list. To rule out deadlocks, a
// transaction locks all its listings at once in id order, then conversations, then users in id order.

/** Returns the ids of the locked listings. */
async function lockRelatedListings(transaction: Transaction, listingIds: string[]): Promise<string[]> {
  let relatedIds = await listRelatedListingIds(transaction, listingIds);
  await sql`SAVEPOINT before_listing_locks`.execute(transaction.database);
  for (;;) {
    const lockedIds = new Set(relatedIds);
    await lockListings(transaction, relatedIds);
    relatedIds = await listRelatedListingIds(transaction, listingIds);
    if (relatedIds.every(listingId => lockedIds.has(listingId))) {
      await sql`RELEASE SAVEPOINT before_listing_locks`.execute(transaction.database);
      return relatedIds;
    }
    // The set grew during the wait. Locking only the new listings would break the id order, so release every lock.
    await sql`ROLLBACK TO SAVEPOINT before_listing_locks`.execute(transaction.database);
  }
}

async function expireDueOffers(transaction: Transaction, lockedIds: string[]): Promise<void> {
  const offers = await listPendingOffersByItems(transaction, lockedIds);
  const dueOffers = offers.filter(
    offer => offer.expiresAt <= transaction.now && lockedIds.includes(offer.listingId),
  );
  await closeOffers(transaction, dueOffers, 'offer_expired', []);
}

async function lapseDueReservations(transaction: Transaction, listingIds: string[]): Promise<void> {
  for (const reservation of await listOpenReservationsByItems(transaction, listingIds)) {
    if (reservation.reservedUntil <= transaction.now) {
      await endReservation(transaction, reservation, 'lapsed', { recipientIds: getPartyIds(reservation) });
    }
  }
}

/** Locks `listingIds` with their related listings, then applies the deadlines that are due. */
export async function lockDeals(transaction: Transaction, listingIds: string[]): Promise<void> {
  const lockedIds = await lockRelatedListings(transaction, listingIds);
  await lockConversationsOfListings(transaction, lockedIds);
  await expireDueOffers(transaction, lockedIds);
  await lapseDueReservations(transaction, listingIds);
}

/** `lockDeals` for one listing. Throws `listing_not_found` for an unknown or deleted one. */
export async function lockListingWithDeals(transaction: Transaction, listingId: string): Promise<ListingRow> {
  await lockDeals(transaction, [listingId]);
  return getListingById(transaction, listingId);
}
