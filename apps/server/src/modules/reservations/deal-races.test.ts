import { afterEach, expect, it, onTestFinished } from 'vitest';

import { createCashOffer, createSwapOffer, reserveListing, sellListing } from '../../../test/deal-factory';
import {
  createDealFixture,
  createUsers,
  formatResult,
  getAccount,
  getOfferStatus,
} from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';

const server = await setUpServer();

/** Each race between two requests runs on this many independent fixtures at once. */
const FIXTURE_COUNT = 4;

async function collectSortedResults(requests: ReturnType<typeof server.visitor.get>[]) {
  return (await Promise.all(requests)).map(formatResult).sort();
}

function runOnFixtures(race: (fixture: Awaited<ReturnType<typeof createDealFixture>>) => Promise<void>) {
  return Promise.all(
    Array.from({ length: FIXTURE_COUNT }, async () => race(await createDealFixture(server))),
  );
}

async function beginTransaction() {
  const client = await server.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  return client;
}

function waitForBlockedRequests(expectedCount: number) {
  const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return expect
    .poll(async () => (await server.pool.query(query)).rowCount, { timeout: 30_000 })
    .toBe(expectedCount);
}

afterEach(() => {
  expect(server.logLines.filter(line => line.includes('deadlock'))).toEqual([]);
});

it('accepts one of 20 offers on one listing', async () => {
  const { seller, listing } = await createDealFixture(server);
  const buyers = await createUsers(server, 20);
  const offers = await Promise.all(buyers.map(buyer => createCashOffer(buyer, listing)));

  const results = await collectSortedResults(offers.map(offer => seller.post(`/offers/${offer.id}/accept`)));

  expect(results).toEqual(['200', ...Array(19).fill('409 listing_reserved')]);
});

it('lets one of two sellers accept the same offered item', () =>
  runOnFixtures(async ({ seller, buyer, otherBuyer: otherSeller, listing }) => {
    const item = await createListing(buyer);
    const offer = await createSwapOffer(buyer, listing, [item]);
    const otherOffer = await createSwapOffer(buyer, await createListing(otherSeller), [item]);

    const results = await collectSortedResults([
      seller.post(`/offers/${offer.id}/accept`),
      otherSeller.post(`/offers/${otherOffer.id}/accept`),
    ]);

    expect(results).toEqual(['200', '409 offered_item_unavailable']);
  }));

it("lets one of two members accept a swap for the other's listing", () =>
  runOnFixtures(async ({ seller, buyer, listing }) => {
    const item = await createListing(buyer);
    const offer = await createSwapOffer(buyer, listing, [item]);
    const reverseOffer = await createSwapOffer(seller, item, [listing]);

    const results = await collectSortedResults([
      seller.post(`/offers/${offer.id}/accept`),
      buyer.post(`/offers/${reverseOffer.id}/accept`),
    ]);

    expect(results).toEqual(['200', '409 listing_reserved']);
  }));

it('applies either an acceptance or a withdrawal', () =>
  runOnFixtures(async ({ seller, buyer, listing }) => {
    const offer = await createCashOffer(buyer, listing);

    const results = await collectSortedResults([
      seller.post(`/offers/${offer.id}/accept`),
      buyer.post(`/offers/${offer.id}/withdraw`),
    ]);

    expect(results).toEqual(['200', '409 offer_not_pending']);
  }));

it('applies either a sale or a release', () =>
  runOnFixtures(async ({ seller, buyer, listing }) => {
    const { id } = await reserveListing(seller, buyer, listing);

    const results = await collectSortedResults([
      seller.post(`/reservations/${id}/complete`),
      buyer.post(`/reservations/${id}/release`),
    ]);

    expect(results).toEqual(['200', '409 reservation_closed']);
  }));

it('stores one of two identical offers', () =>
  runOnFixtures(async ({ buyer, listing }) => {
    const body = { listingId: listing.id, type: 'cash', amountDzd: 40_000 };

    const results = await collectSortedResults([buyer.post('/offers', body), buyer.post('/offers', body)]);

    expect(results).toEqual(['201', '409 offer_already_pending']);
  }));

it('stores one of two reviews by the same side', () =>
  runOnFixtures(async ({ seller, buyer, listing }) => {
    await sellListing(seller, buyer, listing);
    const body = { listingId: listing.id, stars: 5 };

    const results = await collectSortedResults([buyer.post('/reviews', body), buyer.post('/reviews', body)]);

    expect(results).toEqual(['201', '409 review_exists']);
    expect(await getAccount(seller)).toMatchObject({ ratingCount: 1 });
  }));

it('counts two opposite sales between the same members', () =>
  runOnFixtures(async ({ seller, buyer, listing }) => {
    const sale = await reserveListing(seller, buyer, listing);
    const oppositeSale = await reserveListing(buyer, seller, await createListing(buyer));

    await Promise.all([
      seller.post(`/reservations/${sale.id}/complete`),
      buyer.post(`/reservations/${oppositeSale.id}/complete`),
    ]);

    expect(await getAccount(seller)).toMatchObject({ completedDeals: 2 });
  }));

it('deletes two listings that are offered for each other', () =>
  runOnFixtures(async ({ seller, buyer, listing }) => {
    const item = await createListing(buyer);
    await createSwapOffer(buyer, listing, [item]);
    await createSwapOffer(seller, item, [listing]);

    const results = await collectSortedResults([
      seller.delete(`/listings/${listing.id}`),
      buyer.delete(`/listings/${item.id}`),
    ]);

    expect(results).toEqual(['204', '204']);
  }));

it('withdraws an offer that commits while the deletion of its item waits for the lock', async () => {
  const { buyer, listing } = await createDealFixture(server);
  const item = await createListing(buyer);
  const lockHolder = await beginTransaction();
  await lockHolder.query('SELECT FROM listings WHERE id = $1 FOR NO KEY UPDATE', [item.id]);
  const pendingOffer = createSwapOffer(buyer, listing, [item]);
  await waitForBlockedRequests(1);
  const pendingDeletion = buyer.delete(`/listings/${item.id}`);
  await waitForBlockedRequests(2);

  await lockHolder.query('COMMIT');
  await pendingDeletion;

  expect(await getOfferStatus(buyer, await pendingOffer)).toBe('withdrawn');
});

it('completes a sale while a batch of chat messages locks its conversations in id order', async () => {
  const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
  const reservation = await reserveListing(seller, buyer, listing);
  const otherOffer = await createCashOffer(otherBuyer, listing);
  const lockQuery = 'SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE';
  const batch = await beginTransaction();
  await batch.query(lockQuery, [reservation.conversationId]);
  const pendingSale = seller.post(`/reservations/${reservation.id}/complete`);
  await waitForBlockedRequests(1);

  await batch.query(lockQuery, [otherOffer.conversationId]);
  await batch.query('COMMIT');

  expect(formatResult(await pendingSale)).toBe('200');
});

it('deletes an account while another transaction locks the items of its swap in id order', async () => {
  const { buyer, listing } = await createDealFixture(server);
  const item = await createListing(buyer);
  await createSwapOffer(buyer, listing, [item]);
  const lockQuery = 'SELECT FROM listings WHERE id = $1 FOR NO KEY UPDATE';
  const lockHolder = await beginTransaction();
  await lockHolder.query(lockQuery, [listing.id]);
  const pendingDeletion = buyer.delete('/me');
  await waitForBlockedRequests(1);

  await lockHolder.query(lockQuery, [item.id]);
  await lockHolder.query('COMMIT');

  expect(formatResult(await pendingDeletion)).toBe('204');
});

it('fills positions 1 to 20 from 30 simultaneous joins', async () => {
  const { seller, buyer, listing } = await createDealFixture(server);
  await reserveListing(seller, buyer, listing);
  const members = await createUsers(server, 30);

  const responses = await Promise.all(members.map(member => member.post(`/listings/${listing.id}/waitlist`)));

  const positions = responses
    .flatMap(response => response.body.position ?? [])
    .sort((first, second) => first - second);
  expect(positions).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
  expect(responses.filter(response => formatResult(response) === '409 waitlist_full')).toHaveLength(10);
});
