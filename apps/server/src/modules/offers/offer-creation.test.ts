import { describe, expect, it } from 'vitest';

import { getSuccessBody } from '../../../test/api-client';
import { createCashOffer, createSwapOffer, reserveListing, sellListing } from '../../../test/deal-factory';
import {
  createDealFixture,
  formatResult,
  getLastMessage,
  listNotificationTypes,
  markSuspended,
} from '../../../test/deal-fixture';
import { createListing, createPhotoRecord } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import { createUser, insertBlockRow } from '../../../test/user-factory';

const server = await setUpServer();

describe('a cash offer', () => {
  it('is pending for 72 hours', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);

    const response = await buyer.post('/offers', { listingId: listing.id, type: 'cash', amountDzd: 40_000 });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      listingId: listing.id,
      buyerId: buyer.id,
      sellerId: seller.id,
      fromUserId: buyer.id,
      type: 'cash',
      amountDzd: 40_000,
      offeredListingIds: [],
      topUpDzd: 0,
      status: 'pending',
      parentOfferId: null,
      expiresAt: '2100-01-07T09:00:00.000Z',
    });
  });

  it('adds an offer card to the conversation', async () => {
    const { buyer, listing } = await createDealFixture(server);

    const offer = await createCashOffer(buyer, listing);

    expect(await getLastMessage(server, offer)).toEqual({
      type: 'offer',
      senderId: buyer.id,
      payload: { offerId: offer.id },
    });
  });

  it('notifies the seller', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);

    await createCashOffer(buyer, listing);

    expect(await listNotificationTypes(seller)).toEqual(['offer_received']);
  });

  it('emits offer:update to the seller', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const pendingEvent = waitForEvent(await connectSocket(seller), 'offer:update');

    const offer = await createCashOffer(buyer, listing);

    expect(await pendingEvent).toEqual({ offerId: offer.id });
  });

  it('keeps the title and price that the listing had', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const offer = await createCashOffer(buyer, listing);
    await getSuccessBody(seller.patch(`/listings/${listing.id}`, { title: 'Broken iPhone', priceDzd: 9000 }));

    const response = await buyer.get(`/offers/${offer.id}`);

    expect(response.body.targetItem).toMatchObject({ title: 'iPhone 13 128 Go', priceDzd: 45_000 });
  });

  it.each([
    [{ amountDzd: 100 }, '201'],
    [{ amountDzd: 500_000_000 }, '201'],
    [{ amountDzd: 40_000, offeredListingIds: [], topUpDzd: 0 }, '201'],
    [{ amountDzd: 99 }, '400 invalid_request'],
    [{ amountDzd: 500_000_001 }, '400 invalid_request'],
    [{ amountDzd: 400.5 }, '400 invalid_request'],
    [{ amountDzd: 40_000, topUpDzd: 5000 }, '400 invalid_request'],
    [{}, '400 invalid_request'],
  ])('with the terms %j returns %s', async (terms, expectedResult) => {
    const { buyer, listing } = await createDealFixture(server);

    const response = await buyer.post('/offers', { listingId: listing.id, type: 'cash', ...terms });

    expect(formatResult(response)).toBe(expectedResult);
  });
});

describe('a swap offer', () => {
  it.each([20_000, -20_000, 0])('keeps the top-up %i', async topUpDzd => {
    const { buyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer);

    const offer = await createSwapOffer(buyer, listing, [item], topUpDzd);

    expect(offer).toMatchObject({ type: 'swap', amountDzd: null, offeredListingIds: [item.id], topUpDzd });
  });

  it('keeps the snapshot of an offered item that is edited', async () => {
    const { buyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer, { title: 'MacBook Air', priceDzd: 120_000 });
    const offer = await createSwapOffer(buyer, listing, [item]);
    const changes = { title: 'Broken MacBook', priceDzd: 9000, photos: [await createPhotoRecord(buyer)] };
    await getSuccessBody(buyer.patch(`/listings/${item.id}`, changes));

    const response = await buyer.get(`/offers/${offer.id}`);

    expect(response.body.offeredItems).toMatchObject([
      { title: 'MacBook Air', priceDzd: 120_000, photo: item.photos[0] },
    ]);
  });

  it.each([
    [0, '400 invalid_request'],
    [3, '201'],
    [4, '400 invalid_request'],
  ])('with %i items returns %s', async (itemCount, expectedResult) => {
    const { buyer, listing } = await createDealFixture(server);
    const items = await Promise.all(Array.from({ length: itemCount }, () => createListing(buyer)));

    const response = await buyer.post('/offers', {
      listingId: listing.id,
      type: 'swap',
      offeredListingIds: items.map(item => item.id),
    });

    expect(formatResult(response)).toBe(expectedResult);
  });

  it('cannot hold one item twice', async () => {
    const { buyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer);

    await expect(createSwapOffer(buyer, listing, [item, item])).rejects.toThrow('invalid_request');
  });

  it("cannot hold another member's item", async () => {
    const { buyer, otherBuyer, listing } = await createDealFixture(server);
    const item = await createListing(otherBuyer);

    await expect(createSwapOffer(buyer, listing, [item])).rejects.toThrow('offered_item_not_owned');
  });

  it('cannot hold a reserved item', async () => {
    const { buyer, otherBuyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer);
    await reserveListing(buyer, otherBuyer, item);

    await expect(createSwapOffer(buyer, listing, [item])).rejects.toThrow('offered_item_unavailable');
  });
});

describe('POST /offers', () => {
  it('refuses a swap on a cash listing', async () => {
    const { buyer, listing } = await createDealFixture(server, { mode: 'cash' });
    const item = await createListing(buyer);

    await expect(createSwapOffer(buyer, listing, [item])).rejects.toThrow('offer_type_not_allowed');
  });

  it('refuses cash on a swap listing', async () => {
    const { buyer, listing } = await createDealFixture(server, { mode: 'swap' });

    await expect(createCashOffer(buyer, listing)).rejects.toThrow('offer_type_not_allowed');
  });

  it('refuses a second pending offer of one buyer', async () => {
    const { buyer, listing } = await createDealFixture(server);
    await createCashOffer(buyer, listing);

    await expect(createCashOffer(buyer, listing)).rejects.toThrow('offer_already_pending');
  });

  it("refuses an offer while the seller's counter is pending", async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const offer = await createCashOffer(buyer, listing);
    await getSuccessBody(seller.post(`/offers/${offer.id}/counter`, { type: 'cash', amountDzd: 43_000 }));

    await expect(createCashOffer(buyer, listing)).rejects.toThrow('offer_already_pending');
  });

  it('refuses the seller', async () => {
    const { seller, listing } = await createDealFixture(server);

    await expect(createCashOffer(seller, listing)).rejects.toThrow('deal_on_own_listing');
  });

  it('refuses a blocked buyer', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    await insertBlockRow(seller, buyer);

    await expect(createCashOffer(buyer, listing)).rejects.toThrow('user_blocked');
  });

  it.each([
    ['buyer', 'account_suspended'],
    ['seller', 'deal_partner_unavailable'],
  ] as const)('refuses when the %s is suspended', async (role, expectedCode) => {
    const fixture = await createDealFixture(server);
    await markSuspended(fixture[role]);

    await expect(createCashOffer(fixture.buyer, fixture.listing)).rejects.toThrow(expectedCode);
  });

  it('allows an offer on a reserved listing', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await reserveListing(seller, buyer, listing);

    expect(await createCashOffer(otherBuyer, listing)).toMatchObject({ status: 'pending' });
  });

  it('refuses an offer on a sold listing', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await sellListing(seller, buyer, listing);

    await expect(createCashOffer(otherBuyer, listing)).rejects.toThrow('listing_closed');
  });

  it('refuses an unknown listing', async () => {
    await expect(createCashOffer(await createUser(server), { id: '999999' })).rejects.toThrow(
      'listing_not_found',
    );
  });

  it('refuses the 61st offer in an hour', async () => {
    const { buyer, listing } = await createDealFixture(server);
    await server.consumeQuota('offers', buyer.id, 60);

    await expect(createCashOffer(buyer, listing)).rejects.toThrow('rate_limited');
  });
});
