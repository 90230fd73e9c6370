import { describe, expect, it } from 'vitest';

import { createConversationWithMembers, sendTextMessage } from '../../test/chat-factory';
import { createCashOffer } from '../../test/deal-factory';
import { createDealFixture } from '../../test/deal-fixture';
import { createListing, createListingBody } from '../../test/listing-factory';
import { setUpServer } from '../../test/server-fixture';
import { createUser } from '../../test/user-factory';

const server = await setUpServer();

async function postRawBody(user, path, contentType, body?) {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': contentType };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

describe('a request body', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'may be empty with Content-Type %s',
    async contentType => {
      const { seller, buyer, listing } = await createDealFixture(server);
      const offer = await createCashOffer(buyer, listing);

      const response = await postRawBody(seller, `/offers/${offer.id}/accept`, contentType);

      expect(response.body.status).toBe('accepted');
    },
  );

  it.each([
    ['application/json', '', 400],
    ['application/json', '{"listingId":', 400],
    ['application/json', '[]', 400],
    ['application/json', 'null', 400],
    ['text/plain', '{"listingId":"1"}', 415],
  ])(
    'of type %s with the text %j is refused with %i where an object is required',
    async (contentType, body, expectedStatus) => {
      const response = await postRawBody(await createUser(server), '/conversations', contentType, body);

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('null in a body', () => {
  it('omits the swap terms of a cash offer', async () => {
    const { buyer, listing } = await createDealFixture(server);
    const terms = { type: 'cash', amountDzd: 40_000, offeredListingIds: null, topUpDzd: null };

    const response = await buyer.post('/offers', { listingId: listing.id, ...terms });

    expect(response.body).toMatchObject({ offeredListingIds: [], topUpDzd: 0 });
  });

  it('omits the optional fields of a listing', async () => {
    const seller = await createUser(server);
    const body = await createListingBody(seller, { description: null, wishCategories: null });

    const response = await seller.post('/listings', body);

    expect(response.body).toMatchObject({ description: '', wishCategories: [] });
  });

  it('omits the criteria of a saved search', async () => {
    const member = await createUser(server);

    const response = await member.post('/saved-searches', { lat: 36.75, lng: 3.06, radius: null, q: null });

    expect(response.status).toBe(201);
  });

  it('is refused for a required field', async () => {
    const member = await createUser(server);

    const response = await member.post('/conversations', { listingId: null });

    expect(Object.keys(response.body.error.fields)).toEqual(['listingId']);
  });

  it('clears a field in a PATCH', async () => {
    const seller = await createUser(server);
    const listing = await createListing(seller, { swapWishes: 'PS5' });

    const response = await seller.patch(`/listings/${listing.id}`, { swapWishes: null });

    expect(response.body.swapWishes).toBeNull();
  });
});

describe('a query parameter without a value', () => {
  it.each([
    '/favourites?cursor=',
    '/conversations?cursor=&filter=',
    '/me/listings?status',
    '/offers?direction=',
    '/swap-matches?lat=36.75&lng=3.06&radius&listingId',
  ])('is accepted in %s', async path => {
    const member = await createUser(server);

    expect((await member.get(path)).status).toBe(200);
  });

  it('is not read as the number 0', async () => {
    const { buyer, conversationId } = await createConversationWithMembers(server);
    await sendTextMessage(buyer, conversationId, 'Salam');

    const response = await buyer.get(`/conversations/${conversationId}/messages?before=`);

    expect(response.body.items).toMatchObject([{ body: 'Salam' }]);
  });
});
