import { getOtherPartyId } from '@tebdila/domain/offer-rules';
import type { DealState } from '@tebdila/domain/schemas/deal-state';
import type { Reservation } from '@tebdila/domain/schemas/reservation';

import type { Context } from '../../context';
import type { ListingRow } from '../listings/listing-queries';
import { findPendingOffer } from '../offers/offer-queries';
import { listWaitlistEntries } from '../waitlist/waitlist-queries';
import { listSellerDealStates } from './deal-queries';
import { findReservationOfParty } from './reservation-queries';
import { buildReservation } from './reservation-responses';

async function loadOwnReservation(
  context: Context,
  listing: ListingRow,
  viewerId: string,
): Promise<Reservation | undefined> {
  if (listing.reservationId === null) {
    return undefined;
  }
  const row = await findReservationOfParty(context, viewerId, listing.reservationId);
  return row && buildReservation(context, viewerId, row);
}

export async function loadDealState(
  context: Context,
  listing: ListingRow,
  viewerId: string | null,
): Promise<DealState> {
  const isSeller = viewerId === listing.sellerId;
  const entries = listing.status === 'reserved' ? await listWaitlistEntries(context, listing.id) : [];
  const waitlistState = {
    waitlist: isSeller ? entries.map(entry => entry.userId) : [],
    waitlistCount: entries.length,
    waitlistPosition: entries.find(entry => entry.userId === viewerId)?.position ?? null,
  };
  if (viewerId === null) {
    return { ...waitlistState, reservedFor: null, reservationId: null };
  }

  const reservation = await loadOwnReservation(context, listing, viewerId);
  const pendingOffer = await findPendingOffer(context, { listingId: listing.id, buyerId: viewerId });
  const [sellerState] = isSeller ? await listSellerDealStates(context, [listing.id]) : [];
  return {
    ...waitlistState,
    reservation,
    reservationId: reservation?.id ?? null,
    // An offered item of a swap is reserved for the seller of the target listing.
    reservedFor: reservation ? getOtherPartyId(reservation, listing.sellerId) : null,
    pendingOfferId: pendingOffer?.id,
    pendingOfferCount: sellerState?.pendingOfferCount,
  };
}
