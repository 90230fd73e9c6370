import { buildListing, buildListingSummary, buildPublicUser } from './response-factories';

const HOUR_MS = 60 * 60 * 1000;

export function formatTimeFromNow(hourCount: number) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

export function buildListingDetail(overrides = {}) {
  return buildListing({
    reservedFor: null,
    reservationId: null,
    waitlist: [],
    waitlistCount: 0,
    waitlistPosition: null,
    isFavourite: false,
    ...overrides,
  });
}

/** The parties of a deal on listing 10 between the default account, whose role is `role`, and Yacine. */
function buildDealFields(role: 'buyer' | 'seller') {
  const [buyerId, sellerId] = role === 'buyer' ? ['1', '2'] : ['2', '1'];
  return {
    listingId: '10',
    conversationId: '30',
    buyerId,
    sellerId,
    listing: buildListingSummary({ sellerId }),
    otherMember: buildPublicUser(),
    createdAt: formatTimeFromNow(0),
  };
}

export function buildOfferItem(overrides = {}) {
  const { id, title, priceDzd, photo } = buildListingSummary();
  return { listingId: id, title, priceDzd, photo, isAvailable: true, ...overrides };
}

/** A pending cash offer from the buyer. */
export function buildOffer(role: 'buyer' | 'seller', overrides = {}) {
  const dealFields = buildDealFields(role);
  return {
    ...dealFields,
    id: '40',
    fromUserId: dealFields.buyerId,
    parentOfferId: null,
    type: 'cash',
    amountDzd: 40_000,
    offeredListingIds: [],
    topUpDzd: 0,
    status: 'pending',
    targetItem: buildOfferItem(),
    offeredItems: [],
    reservation: null,
    historyCount: 1,
    expiresAt: formatTimeFromNow(72),
    ...overrides,
  };
}

/** The open reservation of an accepted offer. */
export function buildReservation(role: 'buyer' | 'seller', overrides = {}) {
  return {
    ...buildDealFields(role),
    id: '50',
    source: 'offer',
    offerId: '40',
    isSwap: false,
    outcome: null,
    isReviewed: false,
    reservedUntil: formatTimeFromNow(72),
    closedAt: null,
    ...overrides,
  };
}

export function buildCompletedReservation(role: 'buyer' | 'seller') {
  return buildReservation(role, { outcome: 'completed', closedAt: formatTimeFromNow(0) });
}
