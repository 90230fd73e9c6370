import { describe, expect, it } from 'vitest';

import { getItemIds, getSuccessBody } from '../../../test/api-client';
import { createConversation, sendTextMessage } from '../../../test/chat-factory';
import {
  acceptOffer,
  createCashOffer,
  createSwapOffer,
  joinWaitlist,
  reserveListing,
  reserveManually,
} from '../../../test/deal-factory';
import {
  createDealFixture,
  createReservedFixture,
  formatResult,
  getListing,
  getOfferStatus,
  listNotificationTypes,
  markSuspended,
} from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import { insertBlockRow } from '../../../test/user-factory';

const server = await setUpServer();

describe('accepting an offer', () => {
  it('reserves the listing for the buyer for 72 hours', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);

    await reserveListing(seller, buyer, listing);

    expect(await getListing(buyer, listing)).toMatchObject({
      status: 'reserved',
      reservedFor: buyer.id,
      reservedUntil: '2100-01-07T09:00:00.000Z',
    });
  });

  it("reserves for the buyer when the buyer accepts the seller's counter", async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const offer = await createCashOffer(buyer, listing);
    const counter = await getSuccessBody(
      seller.post(`/offers/${offer.id}/counter`, { type: 'cash', amountDzd: 43_000 }),
    );

    await acceptOffer(buyer, counter);

    expect(await getListing(seller, listing)).toMatchObject({ reservedFor: buyer.id });
  });

  it('hides the holder from other members', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await reserveListing(seller, buyer, listing);

    const { reservedFor, reservationId, reservation } = await getListing(otherBuyer, listing);

    expect([reservedFor, reservationId, reservation]).toEqual([null, null, undefined]);
  });

  it('leaves the other offers pending', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    const otherOffer = await createCashOffer(otherBuyer, listing);

    await reserveListing(seller, buyer, listing);

    expect(await getOfferStatus(seller, otherOffer)).toBe('pending');
  });

  it('emits listing:update to the other buyers', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await createCashOffer(otherBuyer, listing);
    const pendingEvent = waitForEvent(await connectSocket(otherBuyer), 'listing:update');

    await reserveListing(seller, buyer, listing);

    expect(await pendingEvent).toEqual({ listingId: listing.id });
  });

  it.each(['buyer', 'otherBuyer'] as const)('is refused for the %s once an offer is accepted', async role => {
    const fixture = await createDealFixture(server);
    await reserveListing(fixture.seller, fixture.buyer, fixture.listing);
    const secondOffer = await createCashOffer(fixture[role], fixture.listing);

    const response = await fixture.seller.post(`/offers/${secondOffer.id}/accept`);

    expect(formatResult(response)).toBe('409 listing_reserved');
  });

  it('restarts the reservation of a holder who has no accepted offer', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const { offer, reservation } = await reserveManually(seller, buyer, listing);
    await server.advanceClock({ hours: 10 });

    expect(await acceptOffer(seller, offer)).toMatchObject({
      id: reservation.id,
      source: 'offer',
      reservedUntil: '2100-01-07T19:00:00.000Z',
    });
  });

  it('is refused when the buyer is suspended', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const offer = await createCashOffer(buyer, listing);
    await markSuspended(buyer);

    await expect(acceptOffer(seller, offer)).rejects.toThrow('deal_partner_unavailable');
  });
});

describe('accepting a swap', () => {
  it('reserves the offered item for the seller', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer);

    const reservation = await acceptOffer(seller, await createSwapOffer(buyer, listing, [item]));

    expect(await getListing(buyer, item)).toMatchObject({
      status: 'reserved',
      reservedFor: seller.id,
      reservationId: reservation.id,
    });
  });

  it('leaves another offer of the same item pending', async () => {
    const { seller, buyer, otherBuyer: otherSeller, listing } = await createDealFixture(server);
    const item = await createListing(buyer);
    const otherOffer = await createSwapOffer(buyer, await createListing(otherSeller), [item]);

    await acceptOffer(seller, await createSwapOffer(buyer, listing, [item]));

    expect(await getOfferStatus(buyer, otherOffer)).toBe('pending');
  });

  it('is refused while an offered item is reserved', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer);
    const offer = await createSwapOffer(buyer, listing, [item]);
    await reserveListing(buyer, otherBuyer, item);

    const response = await seller.post(`/offers/${offer.id}/accept`);

    expect(formatResult(response)).toBe('409 offered_item_unavailable');
  });
});

describe('POST /listings/:id/reservations', () => {
  async function createInterestFixture() {
    const fixture = await createDealFixture(server);
    await createCashOffer(fixture.buyer, fixture.listing);
    return { ...fixture, path: `/listings/${fixture.listing.id}/reservations` };
  }

  it('reserves for 72 hours', async () => {
    const { seller, buyer, path } = await createInterestFixture();

    const response = await seller.post(path, { buyerId: buyer.id });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      source: 'manual',
      buyerId: buyer.id,
      reservedUntil: '2100-01-07T09:00:00.000Z',
    });
  });

  it('notifies the holder', async () => {
    const { seller, buyer, path } = await createInterestFixture();

    await seller.post(path, { buyerId: buyer.id });

    expect(await listNotificationTypes(buyer)).toEqual(['reservation_created']);
  });

  it('refuses a member who never contacted the seller', async () => {
    const { seller, otherBuyer, path } = await createInterestFixture();

    expect(formatResult(await seller.post(path, { buyerId: otherBuyer.id }))).toBe(
      '409 buyer_not_interested',
    );
  });

  it('refuses a blocked member', async () => {
    const { seller, buyer, path } = await createInterestFixture();
    await insertBlockRow(buyer, seller);

    expect(formatResult(await seller.post(path, { buyerId: buyer.id }))).toBe('403 user_blocked');
  });

  it('refuses a suspended member', async () => {
    const { seller, buyer, path } = await createInterestFixture();
    await markSuspended(buyer);

    expect(formatResult(await seller.post(path, { buyerId: buyer.id }))).toBe('409 deal_partner_unavailable');
  });

  it('refuses a reserved listing', async () => {
    const { seller, buyer, otherBuyer, listing, path } = await createInterestFixture();
    await reserveListing(seller, otherBuyer, listing);

    expect(formatResult(await seller.post(path, { buyerId: buyer.id }))).toBe('409 listing_reserved');
  });
});

describe('GET /listings/:id/buyers', () => {
  it('lists the members who made contact, without blocked ones', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await createCashOffer(buyer, listing);
    await createCashOffer(otherBuyer, listing);
    await insertBlockRow(otherBuyer, seller);

    expect(getItemIds(await seller.get(`/listings/${listing.id}/buyers`))).toEqual([buyer.id]);
  });

  it('lists the buyer of a chat from its first message', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await sendTextMessage(buyer, (await createConversation(buyer, listing)).id, 'Salam');
    await createConversation(otherBuyer, listing);

    expect(getItemIds(await seller.get(`/listings/${listing.id}/buyers`))).toEqual([buyer.id]);
  });

  it('lists a member whose turn on the waiting list has lapsed', async () => {
    const { seller, otherBuyer, listing, path } = await createReservedFixture(server);
    await joinWaitlist(otherBuyer, listing);
    await seller.post(`${path}/release`);
    await server.runDueJobsAfter({ hours: 24 });

    expect(getItemIds(await seller.get(`/listings/${listing.id}/buyers`))).toContain(otherBuyer.id);
  });
});
