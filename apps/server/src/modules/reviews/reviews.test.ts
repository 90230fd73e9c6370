import { describe, expect, it } from 'vitest';

import { getItemIds, getSuccessBody } from '../../../test/api-client';
import { acceptOffer, createSwapOffer, reserveListing, sellListing } from '../../../test/deal-factory';
import {
  createDealFixture,
  formatResult,
  getAccount,
  listNotificationTypes,
} from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';

const server = await setUpServer();

async function createSoldFixture() {
  const fixture = await createDealFixture(server);
  const reservation = await sellListing(fixture.seller, fixture.buyer, fixture.listing);
  return { ...fixture, reservation, review: { listingId: fixture.listing.id, stars: 5 } };
}

describe('POST /reviews', () => {
  it.each([
    ['buyer', 'seller'],
    ['seller', 'buyer'],
  ] as const)('by the %s rates the %s', async (authorRole, targetRole) => {
    const fixture = await createSoldFixture();

    await fixture[authorRole].post('/reviews', fixture.review);

    expect(await getAccount(fixture[targetRole])).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it('sets ratingAvg to the mean of all stars', async () => {
    const { seller, buyer, review } = await createSoldFixture();
    const secondListing = await createListing(seller);
    await sellListing(seller, buyer, secondListing);
    await buyer.post('/reviews', review);

    await buyer.post('/reviews', { listingId: secondListing.id, stars: 2 });

    expect(await getAccount(seller)).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
  });

  it('notifies the target', async () => {
    const { seller, buyer, review } = await createSoldFixture();

    await buyer.post('/reviews', review);

    expect(await listNotificationTypes(seller)).toContain('review_received');
  });

  it('refuses a second review by one side', async () => {
    const { buyer, review } = await createSoldFixture();
    await buyer.post('/reviews', review);

    expect(formatResult(await buyer.post('/reviews', review))).toBe('409 review_exists');
  });

  it('refuses a second review through the other item of a swap', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer);
    const reservation = await acceptOffer(seller, await createSwapOffer(buyer, listing, [item]));
    await seller.post(`/reservations/${reservation.id}/complete`);
    await buyer.post('/reviews', { listingId: item.id, stars: 5 });

    expect(formatResult(await buyer.post('/reviews', { listingId: listing.id, stars: 5 }))).toBe(
      '409 review_exists',
    );
  });

  it.each([
    [0, '201'],
    [1, '409 review_window_closed'],
  ])('at 30 days plus %i ms returns %s', async (milliseconds, expectedResult) => {
    const { buyer, review } = await createSoldFixture();
    await server.advanceClock({ days: 30, milliseconds });

    expect(formatResult(await buyer.post('/reviews', review))).toBe(expectedResult);
  });

  it('refuses a member who took no part in the deal', async () => {
    const { otherBuyer, review } = await createSoldFixture();

    expect(formatResult(await otherBuyer.post('/reviews', review))).toBe('403 forbidden');
  });

  it('refuses a listing that is only reserved', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    await reserveListing(seller, buyer, listing);

    expect(formatResult(await buyer.post('/reviews', { listingId: listing.id, stars: 5 }))).toBe(
      '409 listing_not_sold',
    );
  });

  it('stays open after the seller deletes the sold listing', async () => {
    const { seller, buyer, listing, review } = await createSoldFixture();
    await getSuccessBody(seller.delete(`/listings/${listing.id}`));

    expect(formatResult(await buyer.post('/reviews', review))).toBe('201');
  });

  it('refuses a review of a deleted account', async () => {
    const { seller, buyer, review } = await createSoldFixture();
    await seller.delete('/me');

    expect(formatResult(await buyer.post('/reviews', review))).toBe('409 deal_partner_unavailable');
  });

  it.each([
    [0, '400 invalid_request'],
    [1, '201'],
    [4.5, '400 invalid_request'],
    [6, '400 invalid_request'],
  ])('with %d stars returns %s', async (stars, expectedResult) => {
    const { buyer, review } = await createSoldFixture();

    expect(formatResult(await buyer.post('/reviews', { ...review, stars }))).toBe(expectedResult);
  });

  it.each([
    [500, '201'],
    [501, '400 invalid_request'],
  ])('with a comment of %i characters returns %s', async (length, expectedResult) => {
    const { buyer, review } = await createSoldFixture();

    expect(formatResult(await buyer.post('/reviews', { ...review, comment: 'ب'.repeat(length) }))).toBe(
      expectedResult,
    );
  });

  it('stores a blank comment as null', async () => {
    const { buyer, review } = await createSoldFixture();

    expect((await buyer.post('/reviews', { ...review, comment: ' \n' })).body.comment).toBeNull();
  });
});

describe('GET /users/:id/reviews', () => {
  it('shows a visitor the received reviews with their authors', async () => {
    const { seller, buyer, review } = await createSoldFixture();
    await buyer.post('/reviews', { ...review, comment: 'On time' });
    await seller.post('/reviews', review);

    const response = await server.visitor.get(`/users/${seller.id}/reviews`);

    expect(response.body.items).toMatchObject([{ stars: 5, comment: 'On time', author: { id: buyer.id } }]);
  });

  it('returns 404 for an unknown member', async () => {
    expect(formatResult(await server.visitor.get('/users/999999/reviews'))).toBe('404 user_not_found');
  });
});

describe('GET /reservations', () => {
  it('lists a completed deal only for the side that has not reviewed it', async () => {
    const { seller, buyer, reservation, review } = await createSoldFixture();

    await buyer.post('/reviews', review);

    expect(getItemIds(await seller.get('/reservations'))).toEqual([reservation.id]);
    expect(getItemIds(await buyer.get('/reservations'))).toEqual([]);
  });

  it('omits a completed deal after the review window', async () => {
    const { seller } = await createSoldFixture();

    await server.advanceClock({ days: 30, milliseconds: 1 });

    expect(getItemIds(await seller.get('/reservations'))).toEqual([]);
  });
});
