import type { ErrorCode } from './errors';
import { MAX_WAITLIST_SIZE, REVIEW_WINDOW_DAYS } from './limits';
import type { DealActor } from './offer-rules';
import type { ListingDetail } from './schemas/listing-detail';
import type { Reservation } from './schemas/reservation';

const MS_PER_DAY = 86_400_000;

const RESERVATION_ACTIONS = ['complete', 'release', 'decline', 'review'] as const;
export type ReservationAction = (typeof RESERVATION_ACTIONS)[number];

function findReviewRefusal(reservation: Reservation, nowMs: number): ErrorCode | undefined {
  if (reservation.outcome !== 'completed' || reservation.closedAt === null) {
    return 'listing_not_sold';
  }
  if (reservation.isReviewed) {
    return 'review_exists';
  }
  if (nowMs > Date.parse(reservation.closedAt) + REVIEW_WINDOW_DAYS * MS_PER_DAY) {
    return 'review_window_closed';
  }
  return reservation.otherMember.isDeleted ? 'deal_partner_unavailable' : undefined;
}

/** Returns the error code that refuses `action`, or undefined when it is allowed. */
export function findReservationRefusal(
  reservation: Reservation,
  action: ReservationAction,
  { userId, nowMs }: DealActor,
): ErrorCode | undefined {
  if (action === 'review') {
    return findReviewRefusal(reservation, nowMs);
  }

  const isSeller = userId === reservation.sellerId;
  if ((action === 'complete' && !isSeller) || (action === 'decline' && isSeller)) {
    return 'forbidden';
  }
  if (reservation.outcome !== null || nowMs >= Date.parse(reservation.reservedUntil)) {
    return 'reservation_closed';
  }
  // Declining is free of penalty, so it is only for a holder who never agreed to a deal.
  return action === 'decline' && reservation.source === 'offer' ? 'reservation_agreed' : undefined;
}

export function getAllowedReservationActions(
  reservation: Reservation,
  actor: DealActor,
): ReservationAction[] {
  return RESERVATION_ACTIONS.filter(
    action => findReservationRefusal(reservation, action, actor) === undefined,
  );
}

/** Returns the error code that refuses a new waiting-list entry for the buyer `userId`, or undefined. */
export function findWaitlistRefusal(
  listing: Pick<ListingDetail, 'reservedFor' | 'waitlistCount'> & { status: string },
  userId: string | null,
): ErrorCode | undefined {
  if (listing.status !== 'reserved') {
    return 'listing_not_reserved';
  }
  if (userId !== null && listing.reservedFor === userId) {
    return 'reservation_already_held';
  }
  return listing.waitlistCount >= MAX_WAITLIST_SIZE ? 'waitlist_full' : undefined;
}
