import { describe, expect, it } from 'vitest';

import { createListing } from '../../../test/listing-factory';
import { listAlertedListingIds } from '../../../test/search-helpers';
import { setUpServer } from '../../../test/server-fixture';
import { createUser, insertBlockRow } from '../../../test/user-factory';

const server = await setUpServer();

/** The buyer saves the listing at 45,000 DZD. */
async function createFavourite() {
  const [seller, buyer] = await Promise.all([createUser(server), createUser(server)]);
  const listing = await createListing(seller, { priceDzd: 45_000, mode: 'cash' });
  await buyer.put(`/favourites/${listing.id}`);

  async function changePrice(priceDzd: number) {
    await seller.patch(`/listings/${listing.id}`, { priceDzd });
    await server.runDueJobs();
  }
  return { seller, buyer, listing, changePrice };
}

describe('price drop alerts', () => {
  it.each([
    { prices: [40_000], expectedCount: 1 },
    { prices: [40_000, 35_000], expectedCount: 2 },
    { prices: [50_000], expectedCount: 0 },
    { prices: [60_000, 50_000], expectedCount: 0 },
    { prices: [40_000, 45_000, 40_000], expectedCount: 1 },
  ])('sends $expectedCount for the prices $prices', async ({ prices, expectedCount }) => {
    const { buyer, listing, changePrice } = await createFavourite();

    for (const priceDzd of prices) {
      await changePrice(priceDzd);
    }

    expect(await listAlertedListingIds(buyer, 'price_drop')).toEqual(Array(expectedCount).fill(listing.id));
  });

  it('sends none to a member who turned the alert off', async () => {
    const { buyer, changePrice } = await createFavourite();
    await buyer.patch('/me', { alerts: { priceDrops: false } });

    await changePrice(40_000);

    expect(await listAlertedListingIds(buyer, 'price_drop')).toEqual([]);
  });

  it('sends none across a block', async () => {
    const { seller, buyer, changePrice } = await createFavourite();
    await insertBlockRow(buyer, seller);

    await changePrice(40_000);

    expect(await listAlertedListingIds(buyer, 'price_drop')).toEqual([]);
  });

  it('sends none for a listing that is archived before the job runs', async () => {
    const { seller, buyer, listing } = await createFavourite();
    await seller.patch(`/listings/${listing.id}`, { priceDzd: 40_000 });
    await seller.post(`/listings/${listing.id}/archive`);

    await server.runDueJobs();

    expect(await listAlertedListingIds(buyer, 'price_drop')).toEqual([]);
  });

  it('sends one when a listing is republished at a lower price', async () => {
    const { seller, buyer, listing, changePrice } = await createFavourite();
    await seller.post(`/listings/${listing.id}/archive`);
    await changePrice(40_000);

    await seller.post(`/listings/${listing.id}/republish`);
    await server.runDueJobs();

    expect(await listAlertedListingIds(buyer, 'price_drop')).toEqual([listing.id]);
  });

  it('sets hasPriceDropped on the favourite', async () => {
    const { buyer, changePrice } = await createFavourite();

    await changePrice(40_000);

    expect((await buyer.get('/favourites')).body.items).toMatchObject([{ hasPriceDropped: true }]);
  });
});
