import { getSuccessBody } from './api-client';
import type { TestUser } from './user-factory';

interface Resource {
  id: string;
}

export function createCashOffer(buyer: TestUser, listing: Resource, amountDzd = 40_000) {
  return getSuccessBody(buyer.post('/offers', { listingId: listing.id, type: 'cash', amountDzd }));
}

export function createSwapOffer(buyer: TestUser, listing: Resource, items: Resource[], topUpDzd = 0) {
  const offeredListingIds = items.map(item => item.id);
  return getSuccessBody(
    buyer.post('/offers', { listingId: listing.id, type: 'swap', offeredListingIds, topUpDzd }),
  );
}

/** Resolves with the reservation that the acceptance creates. */
export async function acceptOffer(recipient: TestUser, offer: Resource) {
  const { reservation } = await getSuccessBody(recipient.post(`/offers/${offer.id}/accept`));
  return getSuccessBody(recipient.get(`/reservations/${reservation.id}`));
}

/** Reserves through an accepted cash offer. Resolves with the reservation. */
export async function reserveListing(seller: TestUser, buyer: TestUser, listing: Resource) {
  return acceptOffer(seller, await createCashOffer(buyer, listing));
}

/** Resolves with the completed reservation. */
export async function sellListing(seller: TestUser, buyer: TestUser, listing: Resource) {
  const reservation = await reserveListing(seller, buyer, listing);
  return getSuccessBody(seller.post(`/reservations/${reservation.id}/complete`));
}

export function joinWaitlist(member: TestUser, listing: Resource) {
  return getSuccessBody(member.post(`/listings/${listing.id}/waitlist`));
}

/** Reserves through "Reserve for…", for a buyer whose offer stays pending. */
export async function reserveManually(seller: TestUser, buyer: TestUser, listing: Resource) {
  const offer = await createCashOffer(buyer, listing);
  const reservation = await getSuccessBody(
    seller.post(`/listings/${listing.id}/reservations`, { buyerId: buyer.id }),
  );
  return { offer, reservation };
}
