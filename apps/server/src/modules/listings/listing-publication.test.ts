import { describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { createListing, createListingBody, createPhotoRecord } from '../../../test/listing-factory';
import { uploadIdentityImage, uploadVoice } from '../../../test/media-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

async function postListing(overrides = {}) {
  const seller = await createUser(server);
  const body = await createListingBody(seller, overrides);
  return { seller, body, response: await seller.post('/listings', body) };
}

describe('POST /listings', () => {
  it('creates an active listing', async () => {
    const { seller, response } = await postListing();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ sellerId: seller.id, status: 'active', priceDzd: 45_000 });
  });

  it('keeps 8 photos in order', async () => {
    const seller = await createUser(server);
    const photos = await Promise.all(Array.from({ length: 8 }, () => createPhotoRecord(seller)));

    expect((await createListing(seller, { photos })).photos).toEqual(photos);
  });

  it('stores the centre of the geohash cell in place of the position', async () => {
    const { response } = await postListing({ geo: { lat: 36.7531, lng: 3.0581 } });

    expect(response.body.geo).toMatchObject({ lat: 36.75201416015625, lng: 3.0596923828125 });
  });

  it.each([
    [{ title: '  Ve\u0301lo \n de   ville ' }, { title: 'Vélo de ville' }],
    [{ description: '\u0007 Boxed\n\tnew\u001B' }, { description: 'Boxed\n\tnew' }],
    [{ description: undefined }, { description: '' }],
    [{ swapWishes: '  ' }, { swapWishes: null }],
    [{ wishCategories: ['home', 'sport', 'home'] }, { wishCategories: ['home', 'sport'] }],
    [{ mode: 'swap', swapWishes: 'Une guitare' }, { swapWishes: 'Une guitare' }],
    [
      { mode: 'cash', swapWishes: 'Une guitare', wishCategories: ['home'] },
      { swapWishes: null, wishCategories: [] },
    ],
    [{ status: 'sold' }, { status: 'active' }],
  ])('stores %j as %j', async (fields, expectedFields) => {
    const { response } = await postListing(fields);

    expect(response.body).toMatchObject(expectedFields);
  });

  it.each([
    ['minimum', { title: 'a'.repeat(5), priceDzd: 100 }],
    [
      'maximum',
      {
        title: 'a'.repeat(80),
        description: 'a'.repeat(2000),
        priceDzd: 500_000_000,
        wishCategories: ['home', 'sport', 'tools', 'phones', 'other'],
      },
    ],
  ])('accepts every field at its %s', async (_limit, fields) => {
    expect((await postListing(fields)).response.status).toBe(201);
  });

  it.each([
    [
      'category',
      'phones computers electronics appliances vehicles vehicle_parts home fashion children sport leisure tools other',
    ],
    ['condition', 'new like_new good fair'],
  ])('stores every %s', async (fieldName, valueList) => {
    const seller = await createUser(server);
    const values = valueList.split(' ');

    const listings = await Promise.all(values.map(value => createListing(seller, { [fieldName]: value })));

    expect(listings.map(listing => listing[fieldName])).toEqual(values);
  });

  it.each([
    ['title_too_short', 'title', ' abcd '],
    ['title_too_short', 'title', '\u0001'.repeat(5)],
    ['title_too_long', 'title', 'a'.repeat(81)],
    ['text_invalid_character', 'title', 'iPhone\u0000'],
    ['description_too_long', 'description', 'a'.repeat(2001)],
    ['category_required', 'category', 'boats'],
    ['condition_required', 'condition', undefined],
    ['price_too_low', 'priceDzd', 99],
    ['price_too_high', 'priceDzd', 500_000_001],
    ['swap_wishes_too_long', 'swapWishes', 'a'.repeat(301)],
    ['wish_categories_too_many', 'wishCategories', ['home', 'sport', 'tools', 'phones', 'other', 'fashion']],
    ['photos_required', 'photos', []],
    ['photos_too_many', 'photos', Array(9).fill('/media/a.jpg')],
    ['wilaya_unknown', 'wilaya', 59],
  ])('returns the field error %s', async (expectedCode, fieldName, value) => {
    const { response } = await postListing({ [fieldName]: value });

    expect(response.status).toBe(400);
    expect(response.body.error.fields).toEqual({ [fieldName]: expectedCode });
  });

  it.each([
    ["another member's upload", async () => createPhotoRecord(await createUser(server))],
    ['an ID image', uploadIdentityImage],
    ['a voice message', uploadVoice],
    ['a URL that is not an upload', async () => `${server.url}/photo.jpg`],
  ])('refuses %s as a photo', async (_description, createUrl) => {
    const seller = await createUser(server);
    const body = await createListingBody(seller, { photos: [await createUrl(seller)] });

    const response = await seller.post('/listings', body);

    expect(response.body.error.code).toBe('media_not_owned');
  });

  it('returns 429 after 100 listings in a day', async () => {
    const { seller } = await postListing();
    await server.pool.query('UPDATE rate_limits SET points = 100');

    const response = await seller.post('/listings', await createListingBody(seller));

    expect(response.status).toBe(429);
  });
});

describe('POST /listings with a repeated clientId', () => {
  it('returns the first listing, also at the daily limit', async () => {
    const { seller, body, response: firstResponse } = await postListing();
    await server.pool.query('UPDATE rate_limits SET points = 100');

    const response = await seller.post('/listings', body);

    expect([response.status, response.body]).toEqual([200, firstResponse.body]);
  });

  it('creates one listing from concurrent requests', async () => {
    const seller = await createUser(server);
    const body = await createListingBody(seller);

    const responses = await Promise.all(Array.from({ length: 4 }, () => seller.post('/listings', body)));

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 200, 200, 201]);
    expect(getItemIds(await seller.get('/me/listings'))).toHaveLength(1);
  });

  it('does not restore a deleted listing', async () => {
    const { seller, body, response } = await postListing();
    await seller.delete(`/listings/${response.body.id}`);

    expect((await seller.post('/listings', body)).body.error.code).toBe('listing_not_found');
  });

  it('creates a listing for another seller', async () => {
    await postListing({ clientId: 'draft-1' });

    expect((await postListing({ clientId: 'draft-1' })).response.status).toBe(201);
  });
});
