import { getOfferStatus, getOtherPartyId } from '@tebdila/domain/offer-rules';
import type { Offer, OfferItem } from '@tebdila/domain/schemas/offer';

import type { Context } from '../../context';
import { createLookup } from '../../database/lookup';
import { loadListingSummaries } from '../listings/listing-responses';
import { buildMediaUrl } from '../media/media-urls';
import { listReservationsByOffers } from '../reservations/reservation-queries';
import { loadPublicUsers } from '../users/user-responses';
import { countOffersByConversation, listOfferItems, type OfferItemRow, type OfferRow } from './offer-queries';

function buildOfferItem(
  context: Context,
  { listingId, title, priceDzd, photoKey, isAvailable }: OfferItemRow,
): OfferItem {
  return {
    listingId,
    title,
    priceDzd,
    isAvailable,
    photo: photoKey ? buildMediaUrl(context, photoKey) : null,
  };
}

export async function buildOffers(context: Context, viewerId: string, rows: OfferRow[]): Promise<Offer[]> {
  const offerIds = rows.map(row => row.id);
  const itemRows = await listOfferItems(context, offerIds);
  const reservations = await listReservationsByOffers(context, offerIds);
  const historyCounts = await countOffersByConversation(
    context,
    rows.map(row => row.conversationId),
  );
  const getListing = await loadListingSummaries(
    context,
    rows.map(row => row.listingId),
  );
  const getUser = await loadPublicUsers(
    context,
    rows.map(row => getOtherPartyId(row, viewerId)),
  );
  const nowMs = context.clock.getNow().getTime();

  return rows.map(row => {
    const [targetItem, ...offeredItems] = itemRows
      .filter(item => item.offerId === row.id)
      .map(item => buildOfferItem(context, item));
    if (!targetItem) {
      throw new Error(`Offer ${row.id} has no row in offer_items`);
    }
    const reservation = reservations.find(({ offerId }) => offerId === row.id);
    const expiresAt = row.expiresAt.toISOString();
    return {
      ...row,
      status: getOfferStatus({ status: row.status, expiresAt }, nowMs),
      targetItem,
      offeredItems,
      offeredListingIds: offeredItems.map(item => item.listingId),
      listing: getListing(row.listingId),
      otherMember: getUser(getOtherPartyId(row, viewerId)),
      reservation: reservation
        ? { ...reservation, reservedUntil: reservation.reservedUntil.toISOString() }
        : null,
      historyCount: historyCounts.get(row.conversationId) ?? 0,
      createdAt: row.createdAt.toISOString(),
      expiresAt,
    };
  });
}

export async function buildOffer(context: Context, viewerId: string, row: OfferRow): Promise<Offer> {
  const getOffer = createLookup('offers', await buildOffers(context, viewerId, [row]));
  return getOffer(row.id);
}
