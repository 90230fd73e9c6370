import {
  RESERVATION_REMINDER_HOURS,
  RESERVATION_TTL_HOURS,
  WAITLIST_RESERVATION_TTL_HOURS,
} from '@tebdila/domain/limits';

import { addDuration } from '../../clock';
import type { Transaction } from '../../database/transaction';
import { enqueueJob } from '../../jobs/job-queue';
import { upsertConversation } from '../chat/conversation-queries';
import { emitListingUpdate } from '../listings/listing-events';
import type { ListingRow } from '../listings/listing-queries';
import { listPendingOffersByItems, type OfferRow } from '../offers/offer-queries';
import { dealDeadlineJob } from './deadline-job';
import { emitOfferUpdate, getActionAudience, recordDealEvent, type EventAudience } from './deal-events';
import {
  insertReservation,
  listOpenReservationsByItems,
  reserveItems,
  updateReservation,
  type ReservationRow,
} from './reservation-queries';

const SOURCES = {
  offer: { ttlHours: RESERVATION_TTL_HOURS, code: 'offer_accepted', notificationType: 'offer_accepted' },
  manual: {
    ttlHours: RESERVATION_TTL_HOURS,
    code: 'reservation_created',
    notificationType: 'reservation_created',
  },
  waitlist: {
    ttlHours: WAITLIST_RESERVATION_TTL_HOURS,
    code: 'waitlist_promoted',
    notificationType: 'waitlist_turn',
  },
} as const;

/** A status change also decides whether the pending offers that involve the listings can be accepted. */
export async function emitStatusChanges(transaction: Transaction, listingIds: string[]): Promise<void> {
  for (const listingId of listingIds) {
    await emitListingUpdate(transaction, listingId);
  }
  for (const offer of await listPendingOffersByItems(transaction, listingIds)) {
    emitOfferUpdate(transaction, offer, offer.id);
  }
}

async function activateReservation(
  transaction: Transaction,
  reservation: ReservationRow,
  itemIds: string[],
  audience: EventAudience,
): Promise<void> {
  const { listingId, reservedUntil } = reservation;
  await reserveItems(transaction, reservation, itemIds);

  const reminderTime = addDuration(reservedUntil, { hours: -RESERVATION_REMINDER_HOURS });
  await enqueueJob(transaction, dealDeadlineJob, { listingId }, { runAt: reminderTime });
  await enqueueJob(transaction, dealDeadlineJob, { listingId }, { runAt: reservedUntil });

  const { code, notificationType } = SOURCES[reservation.source];
  const payload = {
    code,
    reservationId: reservation.id,
    offerId: reservation.offerId ?? undefined,
    reservedUntil: reservedUntil.toISOString(),
  };
  await recordDealEvent(transaction, reservation, payload, { type: notificationType, ...audience });
  await emitStatusChanges(transaction, itemIds);
}

/** Reserves the active `listing` for a member who has no accepted offer. */
export async function openReservation(
  transaction: Transaction,
  listing: ListingRow,
  { buyerId, source }: { buyerId: string; source: 'manual' | 'waitlist' },
): Promise<ReservationRow> {
  const parties = { listingId: listing.id, sellerId: listing.sellerId, buyerId };
  const conversation = await upsertConversation(transaction, { ...parties, isAutomatic: true });
  const reservation = await insertReservation(transaction, {
    ...parties,
    conversationId: conversation.id,
    source,
    createdAt: transaction.now,
    reservedUntil: addDuration(transaction.now, { hours: SOURCES[source].ttlHours }),
  });
  const actorId = source === 'manual' ? listing.sellerId : undefined;
  await activateReservation(transaction, reservation, [listing.id], { actorId, recipientIds: [buyerId] });
  return reservation;
}

/** Reserves `itemIds` for the accepted `offer`. A reservation that its buyer already holds restarts. */
export async function openReservationForOffer(
  transaction: Transaction,
  offer: OfferRow,
  itemIds: string[],
): Promise<void> {
  const { listingId, conversationId, sellerId, buyerId } = offer;
  const agreement = {
    source: 'offer',
    offerId: offer.id,
    reservedUntil: addDuration(transaction.now, { hours: SOURCES.offer.ttlHours }),
    isReminded: false,
  } as const;
  const [heldReservation] = await listOpenReservationsByItems(transaction, [listingId]);
  const reservation = heldReservation
    ? await updateReservation(transaction, heldReservation.id, agreement)
    : await insertReservation(transaction, {
        ...agreement,
        listingId,
        conversationId,
        sellerId,
        buyerId,
        createdAt: transaction.now,
      });
  await activateReservation(transaction, reservation, itemIds, getActionAudience(offer, offer.toUserId));
}
