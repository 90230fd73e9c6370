import { DomainError } from '@tebdila/domain/errors';
import { OFFER_TTL_HOURS } from '@tebdila/domain/limits';
import { isOfferTypeAllowed } from '@tebdila/domain/offer-rules';
import type { OfferTerms } from '@tebdila/domain/schemas/offer';

import { addDuration } from '../../clock';
import type { Transaction } from '../../database/transaction';
import { enqueueJob } from '../../jobs/job-queue';
import { upsertConversation } from '../chat/conversation-queries';
import { appendServerMessage } from '../chat/server-messages';
import { getListingById, listListingsByIds, type ListingRow } from '../listings/listing-queries';
import { dealDeadlineJob } from '../reservations/deadline-job';
import { emitOfferUpdate, getActionAudience, notifyParties } from '../reservations/deal-events';
import { assertBuyerCanDeal } from '../reservations/deal-guards';
import { findPendingOffer, insertOffer, insertOfferItems, type OfferRow } from './offer-queries';

interface OfferOrigin {
  listingId: string;
  buyerId: string;
  fromUserId: string;
  parentOfferId?: string;
}

async function assertOfferAllowed(
  transaction: Transaction,
  listing: ListingRow,
  buyerId: string,
  { type }: OfferTerms,
): Promise<void> {
  await assertBuyerCanDeal(transaction, listing, buyerId);
  if (!isOfferTypeAllowed(listing.mode, type)) {
    throw new DomainError(
      'offer_type_not_allowed',
      `Listing ${listing.id} has mode "${listing.mode}", expected "${type}" or "both"`,
    );
  }
  const pendingOffer = await findPendingOffer(transaction, { listingId: listing.id, buyerId });
  if (pendingOffer) {
    throw new DomainError(
      'offer_already_pending',
      `Buyer ${buyerId} already has pending offer ${pendingOffer.id} on listing ${listing.id}`,
    );
  }
}

/** Returns the listings in the order of `listingIds`. Throws unless each is an active listing of `buyerId`. */
async function getOfferedListings(
  transaction: Transaction,
  buyerId: string,
  listingIds: string[],
): Promise<ListingRow[]> {
  const listings = await listListingsByIds(transaction, listingIds);
  return listingIds.map(listingId => {
    const listing = listings.find(({ id }) => id === listingId);
    if (listing?.sellerId !== buyerId) {
      throw new DomainError(
        'offered_item_not_owned',
        `Offered listing ${listingId} does not belong to buyer ${buyerId}`,
      );
    }
    if (listing.status !== 'active') {
      throw new DomainError(
        'offered_item_unavailable',
        `Offered listing ${listingId} has status "${listing.status}", expected "active"`,
      );
    }
    return listing;
  });
}

async function announceOffer(transaction: Transaction, offer: OfferRow): Promise<void> {
  const { id: offerId, conversationId, fromUserId } = offer;
  await appendServerMessage(transaction, {
    conversationId,
    senderId: fromUserId,
    type: 'offer',
    payload: { offerId },
  });
  await notifyParties(transaction, offer, {
    type: offer.parentOfferId === null ? 'offer_received' : 'offer_countered',
    offerId,
    ...getActionAudience(offer, fromUserId),
  });
  emitOfferUpdate(transaction, offer, offerId);
}

/** Stores a pending offer. The caller has locked the target listing and the offered ones. */
export async function sendOffer(
  transaction: Transaction,
  origin: OfferOrigin,
  terms: OfferTerms,
): Promise<OfferRow> {
  const { listingId, buyerId } = origin;
  const listing = await getListingById(transaction, listingId);
  await assertOfferAllowed(transaction, listing, buyerId, terms);
  const offeredListings = await getOfferedListings(transaction, buyerId, terms.offeredListingIds);

  const { sellerId } = listing;
  const conversation = await upsertConversation(transaction, {
    listingId,
    buyerId,
    sellerId,
    isAutomatic: false,
  });
  const offer = await insertOffer(transaction, {
    ...origin,
    sellerId,
    conversationId: conversation.id,
    type: terms.type,
    amountDzd: terms.amountDzd,
    topUpDzd: terms.topUpDzd,
    createdAt: transaction.now,
    expiresAt: addDuration(transaction.now, { hours: OFFER_TTL_HOURS }),
  });
  const items = [listing, ...offeredListings].map(({ id, title, priceDzd, photoKeys }, itemIndex) => ({
    offerId: offer.id,
    itemIndex,
    listingId: id,
    title,
    priceDzd,
    photoKey: photoKeys[0],
  }));
  await insertOfferItems(transaction, items);
  await enqueueJob(transaction, dealDeadlineJob, { listingId }, { runAt: offer.expiresAt });
  await announceOffer(transaction, offer);
  return offer;
}
