import { describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { reserveListing, sellListing } from '../../../test/deal-factory';
import { createListing } from '../../../test/listing-factory';
import { insertListingRows } from '../../../test/search-helpers';
import { setUpServer } from '../../../test/server-fixture';
import { createUser, insertBlockRow } from '../../../test/user-factory';

const server = await setUpServer();

const FEED_PATH = '/listings?lat=36.75&lng=3.06';

async function createListingAndViewer(overrides = {}) {
  const [seller, viewer] = await Promise.all([createUser(server), createUser(server)]);
  return { seller, viewer, listing: await createListing(seller, overrides) };
}

describe('visibility in GET /listings', () => {
  it('gives a visitor the listing with its seller', async () => {
    const { seller, listing } = await createListingAndViewer();

    const response = await server.visitor.get(FEED_PATH);

    expect(response.body.items).toMatchObject([
      { id: listing.id, seller: { id: seller.id }, isFavourite: false },
    ]);
  });

  it('includes a reserved listing', async () => {
    const { seller, viewer, listing } = await createListingAndViewer();
    await reserveListing(seller, viewer, listing);

    const response = await server.visitor.get(FEED_PATH);

    expect(response.body.items).toMatchObject([{ id: listing.id, status: 'reserved' }]);
  });

  it("omits the viewer's own listing", async () => {
    const { seller } = await createListingAndViewer();

    expect(getItemIds(await seller.get(FEED_PATH))).toEqual([]);
  });

  it.each([
    [29, 0],
    [30, 1],
  ])('%i days after a hide returns %i listings', async (days, expectedCount) => {
    const { viewer, listing } = await createListingAndViewer();
    await viewer.put(`/hides/${listing.id}`);
    await server.advanceClock({ days });

    expect(getItemIds(await viewer.get(FEED_PATH))).toHaveLength(expectedCount);
  });

  it('omits the listing of a blocked seller', async () => {
    const { seller, viewer } = await createListingAndViewer();
    await insertBlockRow(viewer, seller);

    expect(getItemIds(await viewer.get(FEED_PATH))).toEqual([]);
  });

  it('omits the listing of a seller who blocked the viewer', async () => {
    const { seller, viewer } = await createListingAndViewer();
    await insertBlockRow(seller, viewer);

    expect(getItemIds(await viewer.get(FEED_PATH))).toEqual([]);
  });

  it.each(['', '&category=phones', '&q=iphone&includeSaved=false'])(
    'omits a saved listing with "%s"',
    async filter => {
      const { viewer, listing } = await createListingAndViewer();
      await viewer.put(`/favourites/${listing.id}`);

      expect(getItemIds(await viewer.get(FEED_PATH + filter))).toEqual([]);
    },
  );

  it.each(['&q=iphone', '&category=phones&includeSaved=true'])(
    'keeps a saved listing with "%s"',
    async filter => {
      const { viewer, listing } = await createListingAndViewer();
      await viewer.put(`/favourites/${listing.id}`);

      const response = await viewer.get(FEED_PATH + filter);

      expect(response.body.items).toMatchObject([{ id: listing.id, isFavourite: true }]);
    },
  );
});

describe('text search in GET /listings', () => {
  it.each([
    ['velo', 'Vélo de course'],
    ['ثلاجه', 'الثلاجة كوندور'],
    ['iphone13', 'iPhone 13'],
    ['ايفون', 'iPhone 13'],
    ['غسالة', 'Machine à laver LG'],
    ['  COUR  vélos ', 'Vélo de course'],
    ['lampe', "Lampe d'or \\ 100% (a:b) & 🔥"],
  ])('"%s" finds "%s"', async (query, title) => {
    const { listing } = await createListingAndViewer({ title });

    const response = await server.visitor.get(`${FEED_PATH}&q=${encodeURIComponent(query)}`);

    expect(getItemIds(response)).toEqual([listing.id]);
  });

  it.each(['%', '_', "'", '😀', '\\', "x' OR 1=1 --", '!a | b:*', 'ﷺ'.repeat(100), 'iphone 1'])(
    'returns an empty page for "%s"',
    async query => {
      await createListingAndViewer();

      const response = await server.visitor.get(`${FEED_PATH}&q=${encodeURIComponent(query)}`);

      expect(response.body).toEqual({ items: [], nextCursor: null });
    },
  );

  it.each([
    ['min=0&max=100', 100],
    ['min=999&max=999', 999],
    ['min=1000&max=1000', 1000],
    ['min=500000000', 500_000_000],
    ['min=400000000&max=2147483647', 500_000_000],
  ])('finds with the selective range "%s" a listing at %i DZD', async (range, priceDzd) => {
    // The id 128 puts a listing outside the range into the sample.
    await insertListingRows(await createUser(server), [
      { id: '1', priceDzd },
      { id: '128', priceDzd: 45_000 },
    ]);

    expect(getItemIds(await server.visitor.get(`${FEED_PATH}&q=iphone&${range}`))).toEqual(['1']);
  });

  it('finds a listing by its edited title', async () => {
    const { seller, listing } = await createListingAndViewer();
    await seller.patch(`/listings/${listing.id}`, { title: 'Samsung Galaxy S21' });

    expect(getItemIds(await server.visitor.get(`${FEED_PATH}&q=s21`))).toEqual([listing.id]);
  });
});

describe('parameters of GET /listings', () => {
  it.each(['&radius=&category=&mode=&min=&max=&q=&cursor=', '&q=%20', '&min=٤٥٠٠٠', '&min=0&max=999999999'])(
    'accepts "%s"',
    async parameters => {
      const { listing } = await createListingAndViewer();

      expect(getItemIds(await server.visitor.get(FEED_PATH + parameters))).toEqual([listing.id]);
    },
  );

  it.each([
    ['lng=3', 'lat'],
    ['lat=&lng=3', 'lat'],
    ['lat=91&lng=3', 'lat'],
    ['lat=36&lng=NaN', 'lng'],
    ['lat=36&lng=3&radius=0', 'radius'],
    ['lat=36&lng=3&category=boats', 'category'],
    ['lat=36&lng=3&min=4.5', 'min'],
    ['lat=36&lng=3&max=99999999999', 'max'],
    ['lat=36&lng=3&min=2000&max=1000', 'max'],
    ['lat=36&lng=3&q=a%00', 'q'],
    [`lat=36&lng=3&q=${'a'.repeat(101)}`, 'q'],
  ])('refuses "%s" and names the field %s', async (query, field) => {
    const response = await server.visitor.get(`/listings?${query}`);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });

  it.each(['abc', '1_2', 'NaN_1_1', '1e999_1_1'])('returns 400 for cursor "%s"', async cursor => {
    const response = await server.visitor.get(`${FEED_PATH}&cursor=${cursor}`);

    expect(response.status).toBe(400);
  });
});

describe('GET /listings/:id/similar', () => {
  it('lists the same product before a nearer listing of the category', async () => {
    const { seller, listing } = await createListingAndViewer();
    const sameProduct = await createListing(seller, { title: 'ايفون 12 نقي', geo: { lat: 36.5, lng: 2.8 } });
    const sameCategory = await createListing(seller, { title: 'Redmi Note 12' });

    const response = await server.visitor.get(`/listings/${listing.id}/similar`);

    expect(getItemIds(response)).toEqual([sameProduct.id, sameCategory.id]);
  });

  it.each([
    ['of another category', { category: 'other' }],
    ['beyond 100 km', { geo: { lat: 35.7, lng: -0.63 } }],
  ])('omits a listing %s', async (_description, overrides) => {
    const { seller, listing } = await createListingAndViewer();
    await createListing(seller, overrides);

    expect(getItemIds(await server.visitor.get(`/listings/${listing.id}/similar`))).toEqual([]);
  });

  it('omits a hidden listing', async () => {
    const { seller, viewer, listing } = await createListingAndViewer();
    const hiddenListing = await createListing(seller);
    await viewer.put(`/hides/${hiddenListing.id}`);

    expect(getItemIds(await viewer.get(`/listings/${listing.id}/similar`))).toEqual([]);
  });

  it('returns at most 10 listings', async () => {
    const { seller, listing } = await createListingAndViewer();
    await insertListingRows(seller, Array(12).fill({}));

    expect(getItemIds(await server.visitor.get(`/listings/${listing.id}/similar`))).toHaveLength(10);
  });

  it('lists alternatives to a sold listing', async () => {
    const { seller, viewer, listing } = await createListingAndViewer();
    const alternative = await createListing(seller);
    await sellListing(seller, viewer, listing);

    expect(getItemIds(await server.visitor.get(`/listings/${listing.id}/similar`))).toEqual([alternative.id]);
  });

  it('returns 404 for an archived listing', async () => {
    const { seller, listing } = await createListingAndViewer();
    await seller.post(`/listings/${listing.id}/archive`);

    const response = await server.visitor.get(`/listings/${listing.id}/similar`);

    expect(response.status).toBe(404);
  });
});
