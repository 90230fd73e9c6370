import { describe, expect, it } from 'vitest';

import { getItemIds, getSuccessBody } from '../../../test/api-client';
import { createCashOffer, reserveListing } from '../../../test/deal-factory';
import {
  createDealFixture,
  formatResult,
  getLastMessage,
  getOfferStatus,
  listNotificationTypes,
} from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';

const server = await setUpServer();

const COUNTER_TERMS = { type: 'cash', amountDzd: 43_000 };

async function createOfferFixture(listingOverrides = {}) {
  const fixture = await createDealFixture(server, listingOverrides);
  return { ...fixture, offer: await createCashOffer(fixture.buyer, fixture.listing) };
}

describe('an action on a pending offer of the buyer', () => {
  it.each([
    ['accept', 'buyer', '403 forbidden'],
    ['decline', 'buyer', '403 forbidden'],
    ['counter', 'buyer', '403 forbidden'],
    ['withdraw', 'seller', '403 forbidden'],
    ['accept', 'otherBuyer', '404 offer_not_found'],
  ] as const)('%s by the %s returns %s', async (action, role, expectedResult) => {
    const fixture = await createOfferFixture();

    const response = await fixture[role].post(`/offers/${fixture.offer.id}/${action}`, COUNTER_TERMS);

    expect(formatResult(response)).toBe(expectedResult);
  });
});

describe.each([
  { action: 'accept', actor: 'seller', recipient: 'buyer', status: 'accepted', code: 'offer_accepted' },
  { action: 'decline', actor: 'seller', recipient: 'buyer', status: 'declined', code: 'offer_declined' },
  { action: 'withdraw', actor: 'buyer', recipient: 'seller', status: 'withdrawn', code: 'offer_withdrawn' },
] as const)('POST /offers/:id/$action', ({ action, actor, recipient, status, code }) => {
  async function answerOffer() {
    const fixture = await createOfferFixture();
    return { ...fixture, response: await fixture[actor].post(`/offers/${fixture.offer.id}/${action}`) };
  }

  it(`sets the status to ${status}`, async () => {
    const { response } = await answerOffer();

    expect(response.body.status).toBe(status);
  });

  it(`stores a system message from the ${actor}`, async () => {
    const fixture = await answerOffer();

    expect(await getLastMessage(server, fixture.offer)).toMatchObject({
      type: 'system',
      senderId: fixture[actor].id,
      payload: { code },
    });
  });

  it(`notifies the ${recipient}`, async () => {
    const fixture = await answerOffer();

    expect(await listNotificationTypes(fixture[recipient])).toContain(code);
  });

  it('returns 409 when it is repeated', async () => {
    const fixture = await answerOffer();

    const response = await fixture[actor].post(`/offers/${fixture.offer.id}/${action}`);

    expect(formatResult(response)).toBe('409 offer_not_pending');
  });
});

describe('POST /offers/:id/counter', () => {
  it('sets the parent to countered', async () => {
    const { seller, offer } = await createOfferFixture();

    await seller.post(`/offers/${offer.id}/counter`, COUNTER_TERMS);

    expect(await getOfferStatus(seller, offer)).toBe('countered');
  });

  it('creates a pending offer from the other party with its own 72 hours', async () => {
    const { seller, buyer, offer } = await createOfferFixture();
    await server.advanceClock({ hours: 10 });

    const response = await seller.post(`/offers/${offer.id}/counter`, COUNTER_TERMS);

    expect(response.body).toMatchObject({
      status: 'pending',
      parentOfferId: offer.id,
      fromUserId: seller.id,
      buyerId: buyer.id,
      amountDzd: 43_000,
      expiresAt: '2100-01-07T19:00:00.000Z',
    });
  });

  it('notifies the author of the parent', async () => {
    const { seller, buyer, offer } = await createOfferFixture();

    await seller.post(`/offers/${offer.id}/counter`, COUNTER_TERMS);

    expect(await listNotificationTypes(buyer)).toEqual(['offer_countered']);
  });

  it.each([
    ['buyer', '201'],
    ['seller', '400 offered_item_not_owned'],
  ] as const)('by the seller with an item of the %s returns %s', async (ownerRole, expectedResult) => {
    const fixture = await createOfferFixture();
    const item = await createListing(fixture[ownerRole]);

    const response = await fixture.seller.post(`/offers/${fixture.offer.id}/counter`, {
      type: 'swap',
      offeredListingIds: [item.id],
    });

    expect(formatResult(response)).toBe(expectedResult);
  });

  it('by the seller keeps the sign of the top-up', async () => {
    const { seller, buyer, offer } = await createOfferFixture();
    const item = await createListing(buyer);
    const terms = { type: 'swap', offeredListingIds: [item.id], topUpDzd: 20_000 };

    const { body: counter } = await seller.post(`/offers/${offer.id}/counter`, terms);

    expect((await buyer.get(`/offers/${counter.id}`)).body.topUpDzd).toBe(20_000);
  });

  it('counts against the limit of 60 offers an hour', async () => {
    const { seller, offer } = await createOfferFixture();
    await server.consumeQuota('offers', seller.id, 60);

    const response = await seller.post(`/offers/${offer.id}/counter`, COUNTER_TERMS);

    expect(formatResult(response)).toBe('429 rate_limited');
  });

  it('leaves the parent pending when the mode refuses the new type', async () => {
    const { seller, buyer, offer } = await createOfferFixture({ mode: 'cash' });
    const item = await createListing(buyer);

    await seller.post(`/offers/${offer.id}/counter`, { type: 'swap', offeredListingIds: [item.id] });

    expect(await getOfferStatus(seller, offer)).toBe('pending');
  });
});

describe('an offer on a listing that is reserved for another buyer', () => {
  it.each([
    ['counter', 'countered'],
    ['decline', 'declined'],
  ])('allows the action %s', async (action, expectedStatus) => {
    const { seller, otherBuyer, listing, offer } = await createOfferFixture();
    await reserveListing(seller, otherBuyer, listing);

    await seller.post(`/offers/${offer.id}/${action}`, COUNTER_TERMS);

    expect(await getOfferStatus(seller, offer)).toBe(expectedStatus);
  });
});

describe('lists of offers', () => {
  async function createCounteredFixture() {
    const fixture = await createOfferFixture();
    const counter = await getSuccessBody(
      fixture.seller.post(`/offers/${fixture.offer.id}/counter`, COUNTER_TERMS),
    );
    return { ...fixture, counter };
  }

  it("puts a counter among the buyer's received offers", async () => {
    const { buyer, counter } = await createCounteredFixture();

    expect(getItemIds(await buyer.get('/offers?direction=received'))).toEqual([counter.id]);
  });

  it("keeps a countered offer among the buyer's sent offers", async () => {
    const { buyer, offer } = await createCounteredFixture();

    expect(getItemIds(await buyer.get('/offers?direction=sent'))).toEqual([offer.id]);
  });

  it('gives the history of one buyer, latest first', async () => {
    const { seller, otherBuyer, listing, offer, counter } = await createCounteredFixture();
    await createCashOffer(otherBuyer, listing);

    expect(getItemIds(await seller.get(`/offers/${offer.id}/history`))).toEqual([counter.id, offer.id]);
  });
});
