import { isOfferTypeAllowed } from '@tebdila/domain/offer-rules';

import type { Transaction } from '../../database/transaction';
import { emitListingUpdate } from '../listings/listing-events';
import { listListingsByIds, type ListingRow } from '../listings/listing-queries';
import { listPendingOffersByItems, listPendingOffersByUser, type OfferRow } from '../offers/offer-queries';
import { closeOffers } from '../offers/offer-transitions';
import { clearWaitlist, removeWaitlistEntry } from '../waitlist/waitlist-clearing';
import { deleteWaitlistEntries, listWaitlistEntriesBetween } from '../waitlist/waitlist-queries';
import { getPartyIds } from './deal-events';
import { lockDeals } from './deal-locks';
import { listDealListingIdsByUser } from './deal-queries';
import { endReservation, releaseReservation } from './reservation-closing';
import { listOpenReservationsByItems } from './reservation-queries';

/**
 * Withdraws the offers that involve the listing, clears its waiting list and ends its reservation, which counts
 * as a release when the owner is the cause. The caller has locked the listing, and then sets its status.
 */
export async function closeDealsOfListing(
  transaction: Transaction,
  { id: listingId, sellerId }: ListingRow,
  cause: 'owner' | 'moderation',
): Promise<void> {
  const offers = await listPendingOffersByItems(transaction, [listingId]);
  await closeOffers(transaction, offers, 'offer_withdrawn', [sellerId]);
  await clearWaitlist(transaction, listingId);

  const [reservation] = await listOpenReservationsByItems(transaction, [listingId]);
  if (!reservation) {
    return;
  }
  if (cause === 'owner') {
    await releaseReservation(transaction, reservation, sellerId);
  } else {
    await endReservation(transaction, reservation, 'cancelled', {
      recipientIds: getPartyIds(reservation, [sellerId]),
    });
  }
}

/** The caller has locked the listing. The offers that give it in a swap stay, because any mode allows that. */
export async function declineOffersNotAllowedByMode(
  transaction: Transaction,
  { id: listingId, sellerId, mode }: ListingRow,
): Promise<void> {
  const offers = await listPendingOffersByItems(transaction, [listingId]);
  const disallowedOffers = offers.filter(
    offer => offer.listingId === listingId && !isOfferTypeAllowed(mode, offer.type),
  );
  await closeOffers(transaction, disallowedOffers, 'offer_declined', [sellerId]);
}

async function listPendingOffersBetween(
  transaction: Transaction,
  [userId, otherUserId]: [string, string],
): Promise<OfferRow[]> {
  const offers = await listPendingOffersByUser(transaction, userId);
  return offers.filter(offer => getPartyIds(offer).includes(otherUserId));
}

/** For a block. An open reservation between the two members stays. */
export async function closeDealsBetweenUsers(
  transaction: Transaction,
  userIds: [string, string],
): Promise<void> {
  const entries = await listWaitlistEntriesBetween(transaction, userIds);
  const offersBeforeLock = await listPendingOffersBetween(transaction, userIds);
  const listingIds = [...entries, ...offersBeforeLock].map(({ listingId }) => listingId);
  await lockDeals(transaction, listingIds);

  const offers = await listPendingOffersBetween(transaction, userIds);
  const lockedOffers = offers.filter(offer => listingIds.includes(offer.listingId));
  await closeOffers(transaction, lockedOffers, 'offer_withdrawn', userIds);
  for (const entry of entries) {
    await removeWaitlistEntry(transaction, entry);
  }
}

/** For a deletion or a suspension. No reservation counts as a cancelled deal. */
export async function closeDealsOfUser(transaction: Transaction, userId: string): Promise<void> {
  const listingIds = await listDealListingIdsByUser(transaction, userId);
  await lockDeals(transaction, listingIds);

  const offers = await listPendingOffersByUser(transaction, userId);
  const lockedOffers = offers.filter(offer => listingIds.includes(offer.listingId));
  await closeOffers(transaction, lockedOffers, 'offer_withdrawn', [userId]);

  for (const { listingId } of await deleteWaitlistEntries(transaction, { userId })) {
    await emitListingUpdate(transaction, listingId);
  }
  for (const listing of await listListingsByIds(transaction, listingIds)) {
    if (listing.sellerId === userId && listing.status === 'reserved') {
      await clearWaitlist(transaction, listing.id);
    }
  }
  for (const reservation of await listOpenReservationsByItems(transaction, listingIds)) {
    if (getPartyIds(reservation).includes(userId)) {
      await endReservation(transaction, reservation, 'cancelled', {
        recipientIds: getPartyIds(reservation, [userId]),
      });
    }
  }
}
