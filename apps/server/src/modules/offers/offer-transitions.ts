import type { Transaction } from '../../database/transaction';
import {
  emitOfferUpdate,
  getPartyIds,
  recordDealEvent,
  type Deal,
  type EventAudience,
} from '../reservations/deal-events';
import { updateOfferStatus } from './offer-queries';

/** How a pending offer ends without a deal, by the code of its system message. */
const OFFER_CLOSURES = {
  offer_declined: { status: 'declined', notificationType: 'offer_declined' },
  listing_sold: { status: 'declined', notificationType: 'offer_declined' },
  offer_withdrawn: { status: 'withdrawn', notificationType: 'offer_withdrawn' },
  offer_expired: { status: 'expired', notificationType: 'offer_expired' },
} as const;

type OfferClosureCode = keyof typeof OFFER_CLOSURES;

export async function closeOffer(
  transaction: Transaction,
  offer: Deal,
  code: OfferClosureCode,
  audience: EventAudience,
): Promise<void> {
  const { status, notificationType } = OFFER_CLOSURES[code];
  await updateOfferStatus(transaction, offer.id, status);
  await recordDealEvent(
    transaction,
    offer,
    { code, offerId: offer.id },
    { type: notificationType, ...audience },
  );
  emitOfferUpdate(transaction, offer, offer.id);
}

/** Closes `offers` as a side effect, and notifies each party that is not in `initiatorIds`. */
export async function closeOffers(
  transaction: Transaction,
  offers: Deal[],
  code: OfferClosureCode,
  initiatorIds: string[],
): Promise<void> {
  for (const offer of offers) {
    await closeOffer(transaction, offer, code, { recipientIds: getPartyIds(offer, initiatorIds) });
  }
}
