import type { ErrorCode } from './errors';
import type { ListingMode } from './schemas/listing';
import type { Offer, OfferStatus, OfferType } from './schemas/offer';

const OFFER_ACTIONS = ['accept', 'decline', 'counter', 'withdraw'] as const;
export type OfferAction = (typeof OFFER_ACTIONS)[number];

/** The buyer or the seller of a deal, at a time on the server's clock. */
export interface DealActor {
  userId: string;
  nowMs: number;
}

export function isOfferTypeAllowed(mode: ListingMode, type: OfferType): boolean {
  return mode === 'both' || mode === type;
}

export function getOtherPartyId(deal: { buyerId: string; sellerId: string }, userId: string): string {
  return userId === deal.buyerId ? deal.sellerId : deal.buyerId;
}

/** A pending offer is expired from `expiresAt` on, even before the job has stored that status. */
export function getOfferStatus(offer: Pick<Offer, 'status' | 'expiresAt'>, nowMs: number): OfferStatus {
  return offer.status === 'pending' && nowMs >= Date.parse(offer.expiresAt) ? 'expired' : offer.status;
}

/** Returns the error code that refuses `action`, or undefined when it is allowed. */
export function findOfferRefusal(offer: Offer, action: OfferAction, actor: DealActor): ErrorCode | undefined {
  const isAuthor = actor.userId === offer.fromUserId;
  const isAuthorAction = action === 'withdraw';
  if (isAuthor !== isAuthorAction) {
    return 'forbidden';
  }

  const status = getOfferStatus(offer, actor.nowMs);
  if (status !== 'pending') {
    return status === 'expired' ? 'offer_expired' : 'offer_not_pending';
  }
  if (action === 'accept' && !offer.targetItem.isAvailable) {
    return 'listing_reserved';
  }
  if (action === 'accept' && offer.offeredItems.some(item => !item.isAvailable)) {
    return 'offered_item_unavailable';
  }
  return undefined;
}

export function getAllowedOfferActions(offer: Offer, actor: DealActor): OfferAction[] {
  return OFFER_ACTIONS.filter(action => findOfferRefusal(offer, action, actor) === undefined);
}
