import { getOtherPartyId } from '@tebdila/domain/offer-rules';

import type { Transaction } from '../../database/transaction';
import type { ListingRow } from '../listings/listing-queries';
import { cancelMeetingsWithNotifications } from '../meetings/meeting-cancellation';
import { listPendingOffersByItems } from '../offers/offer-queries';
import { closeOffers } from '../offers/offer-transitions';
import { clearWaitlist } from '../waitlist/waitlist-clearing';
import { deleteWaitlistEntries, listWaitlistEntries } from '../waitlist/waitlist-queries';
import {
  emitOfferUpdate,
  getActionAudience,
  getPartyIds,
  recordDealEvent,
  type EventAudience,
} from './deal-events';
import { findDealRefusal } from './deal-guards';
import { incrementDealCounter } from './deal-queries';
import { emitStatusChanges, openReservation } from './reservation-opening';
import { closeItems, updateReservation, type ReservationRow } from './reservation-queries';

/** The system message code and the notification type of each outcome. */
const OUTCOME_CODES = {
  completed: 'deal_completed',
  released: 'reservation_released',
  declined: 'reservation_declined',
  lapsed: 'reservation_lapsed',
  cancelled: 'reservation_cancelled',
} as const;

type Outcome = keyof typeof OUTCOME_CODES;

async function recordOutcome(
  transaction: Transaction,
  reservation: ReservationRow,
  outcome: Outcome,
  audience: EventAudience,
): Promise<void> {
  const code = OUTCOME_CODES[outcome];
  await updateReservation(transaction, reservation.id, {
    outcome,
    closedBy: audience.actorId,
    closedAt: transaction.now,
  });
  await recordDealEvent(
    transaction,
    reservation,
    { code, reservationId: reservation.id },
    { type: code, ...audience },
  );
  if (reservation.offerId !== null) {
    emitOfferUpdate(transaction, reservation, reservation.offerId);
  }
}

async function promoteNextWaitlistEntry(transaction: Transaction, listing: ListingRow): Promise<void> {
  for (const { userId } of await listWaitlistEntries(transaction, listing.id)) {
    await deleteWaitlistEntries(transaction, { listingId: listing.id, userId });
    // A block or a suspension removes entries, but it misses one that was inserted concurrently.
    if (!(await findDealRefusal(transaction, [userId, listing.sellerId]))) {
      await openReservation(transaction, listing, { buyerId: userId, source: 'waitlist' });
      return;
    }
  }
}

/** Ends `reservation` without a sale or a penalty. Each item goes to its own waiting list, or back to active. */
export async function endReservation(
  transaction: Transaction,
  reservation: ReservationRow,
  outcome: Exclude<Outcome, 'completed'>,
  audience: EventAudience,
): Promise<void> {
  const items = await closeItems(transaction, reservation.id, 'active');
  const itemIds = items.map(item => item.id);
  await recordOutcome(transaction, reservation, outcome, audience);
  await emitStatusChanges(transaction, itemIds);
  for (const item of items) {
    await promoteNextWaitlistEntry(transaction, item);
  }
}

export async function declineReservation(
  transaction: Transaction,
  reservation: ReservationRow,
  userId: string,
): Promise<void> {
  await endReservation(transaction, reservation, 'declined', getActionAudience(reservation, userId));
}

export async function releaseReservation(
  transaction: Transaction,
  reservation: ReservationRow,
  userId: string,
): Promise<void> {
  await endReservation(transaction, reservation, 'released', getActionAudience(reservation, userId));
  await incrementDealCounter(transaction, [userId], 'cancelledDeals');
}

export async function completeReservation(
  transaction: Transaction,
  reservation: ReservationRow,
  userId: string,
): Promise<void> {
  const partyIds = getPartyIds(reservation);
  const items = await closeItems(transaction, reservation.id, 'sold');
  const itemIds = items.map(item => item.id);

  const pendingOffers = await listPendingOffersByItems(transaction, itemIds);
  const offersOnItems = pendingOffers.filter(offer => itemIds.includes(offer.listingId));
  const offersOfItems = pendingOffers.filter(offer => !itemIds.includes(offer.listingId));
  await closeOffers(transaction, offersOnItems, 'listing_sold', partyIds);
  await closeOffers(transaction, offersOfItems, 'offer_withdrawn', partyIds);

  for (const item of items) {
    await clearWaitlist(transaction, item.id);
    // The two parties keep their meeting, because a seller can mark an item sold before handing it over.
    await cancelMeetingsWithNotifications(transaction, {
      userId: item.sellerId,
      listingId: item.id,
      excludedBuyerId: getOtherPartyId(reservation, item.sellerId),
    });
  }
  await recordOutcome(transaction, reservation, 'completed', getActionAudience(reservation, userId));
  await incrementDealCounter(transaction, partyIds, 'completedDeals');
}
