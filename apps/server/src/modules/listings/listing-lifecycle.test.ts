import { beforeEach, describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { createConversation } from '../../../test/chat-factory';
import {
  acceptOffer,
  createCashOffer,
  createSwapOffer,
  joinWaitlist,
  reserveListing,
  sellListing,
} from '../../../test/deal-factory';
import { createListing, createPhotoRecord } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import { createUser, insertBlockRow } from '../../../test/user-factory';
import { updateUser } from '../users/user-queries';

const server = await setUpServer();
let seller, buyer, listing, path;

beforeEach(async () => {
  [seller, buyer] = await Promise.all([createUser(server), createUser(server)]);
  listing = await createListing(seller, {
    priceDzd: 10_050,
    description: 'Boxed',
    swapWishes: 'PS5',
    wishCategories: ['home'],
  });
  path = `/listings/${listing.id}`;
});

const STATUS_SETUPS = {
  active: async () => undefined,
  reserved: () => reserveListing(seller, buyer, listing),
  sold: () => sellListing(seller, buyer, listing),
  archived: () => seller.post(`${path}/archive`),
  deleted: () => seller.delete(path),
};

describe('GET /listings/:id', () => {
  it.each([
    ['active', 200, 200],
    ['reserved', 200, 200],
    ['sold', 200, 200],
    ['archived', 404, 200],
    ['deleted', 404, 404],
  ])('answers status %s with %i for a visitor, %i for the seller', async (status, ...expectedStatuses) => {
    await STATUS_SETUPS[status]();

    const responses = [await server.visitor.get(path), await seller.get(path)];

    expect(responses.map(response => response.status)).toEqual(expectedStatuses);
  });

  it('has the time of its reservation as updatedAt', async () => {
    await server.advanceClock({ hours: 1 });

    await STATUS_SETUPS.reserved();

    expect((await buyer.get(path)).body.updatedAt).toBe('2100-01-04T10:00:00.000Z');
  });

  it('has the time of its sale as updatedAt', async () => {
    const reservation = await STATUS_SETUPS.reserved();
    await server.advanceClock({ hours: 1 });

    await seller.post(`/reservations/${reservation.id}/complete`);

    expect((await buyer.get(path)).body.updatedAt).toBe('2100-01-04T10:00:00.000Z');
  });

  it('tells the viewer that they saved the listing', async () => {
    await buyer.put(`/favourites/${listing.id}`);

    expect((await buyer.get(path)).body.isFavourite).toBe(true);
  });
});

describe('the feed', () => {
  it.each(['sold', 'archived', 'deleted'])('omits a listing once it is %s', async status => {
    await STATUS_SETUPS[status]();

    expect(getItemIds(await server.visitor.get('/listings?lat=36.75&lng=3.06'))).toEqual([]);
  });
});

describe.each([
  ['blocked the viewer', () => insertBlockRow(seller, buyer)],
  ['is blocked by the viewer', () => insertBlockRow(buyer, seller)],
  ['is suspended', () => updateUser(server.context, seller.id, { suspendedAt: new Date(0) })],
])('a seller who %s', (_description, hideSeller) => {
  beforeEach(async () => void (await hideSeller()));

  it('has no listing detail', async () => {
    expect((await buyer.get(path)).body.error.code).toBe('listing_not_found');
  });

  it('has no listings on their profile', async () => {
    expect(getItemIds(await buyer.get(`/users/${seller.id}/listings`))).toEqual([]);
  });
});

describe('PATCH /listings/:id', () => {
  it('leaves every other field of a 10,050 DZD listing when the title changes', async () => {
    await server.advanceClock({ hours: 1 });

    const response = await seller.patch(path, { title: 'iPhone 13 blanc' });

    expect(response.body).toEqual({
      ...listing,
      title: 'iPhone 13 blanc',
      priceDzd: 10_050,
      updatedAt: '2100-01-04T10:00:00.000Z',
    });
  });

  it('makes the new title searchable at the new position', async () => {
    await seller.patch(path, { title: 'Vélo de ville', geo: { lat: 35.7, lng: -0.63 } });

    expect(getItemIds(await buyer.get('/listings?lat=35.7&lng=-0.63&radius=5&q=velo'))).toEqual([listing.id]);
  });

  it('clears the wishes when the mode becomes cash', async () => {
    const response = await seller.patch(path, { mode: 'cash' });

    expect(response.body).toMatchObject({ swapWishes: null, wishCategories: [] });
  });

  it.each([
    ['swap', 'declined'],
    ['cash', 'pending'],
  ])('with mode %s leaves a cash offer %s', async (mode, expectedStatus) => {
    const offer = await createCashOffer(buyer, listing);

    await seller.patch(path, { mode });

    expect((await buyer.get(`/offers/${offer.id}`)).body.status).toBe(expectedStatus);
  });

  it('with mode cash keeps a swap offer that gives the listing', async () => {
    const offer = await createSwapOffer(seller, await createListing(buyer), [listing]);

    await seller.patch(path, { mode: 'cash' });

    expect((await buyer.get(`/offers/${offer.id}`)).body.status).toBe('pending');
  });

  it("refuses another member's upload as a photo", async () => {
    const response = await seller.patch(path, { photos: [await createPhotoRecord(buyer)] });

    expect(response.body.error.code).toBe('media_not_owned');
  });

  it('emits listing:update to a chat partner', async () => {
    await createConversation(buyer, listing);
    const event = waitForEvent(await connectSocket(buyer), 'listing:update');

    await seller.patch(path, { priceDzd: 9000 });

    expect(await event).toEqual({ listingId: listing.id });
  });
});

describe('commands', () => {
  const COMMANDS = {
    edit: () => seller.patch(path, { title: 'Another title' }),
    archive: () => seller.post(`${path}/archive`),
    republish: () => seller.post(`${path}/republish`),
    delete: () => seller.delete(path),
  };

  it.each([
    ['edit', 'archived', 'archived'],
    ['archive', 'active', 'archived'],
    ['archive', 'reserved', 'archived'],
    ['archive', 'archived', 'archived'],
    ['republish', 'archived', 'active'],
    ['republish', 'active', 'active'],
  ])('%s takes status %s to %s', async (command, status, expectedStatus) => {
    await STATUS_SETUPS[status]();

    expect((await COMMANDS[command]()).body.status).toBe(expectedStatus);
  });

  it.each([
    ['edit', 'reserved', 'listing_not_editable'],
    ['edit', 'sold', 'listing_not_editable'],
    ['archive', 'sold', 'listing_not_archivable'],
    ['republish', 'reserved', 'listing_not_archived'],
    ['republish', 'sold', 'listing_not_archived'],
    ['republish', 'deleted', 'listing_not_found'],
  ])('%s refuses status %s with %s', async (command, status, expectedCode) => {
    await STATUS_SETUPS[status]();

    expect((await COMMANDS[command]()).body.error.code).toBe(expectedCode);
  });

  it('keeps createdAt on republishing', async () => {
    await COMMANDS.archive();
    await server.advanceClock({ days: 1 });

    expect((await COMMANDS.republish()).body.createdAt).toBe('2100-01-04T09:00:00.000Z');
  });

  it.each([
    ['archive', null],
    ['delete', 'listing_deleted'],
  ])('%s gives a chat the readOnlyReason %s', async (command, expectedReason) => {
    const conversation = await createConversation(buyer, listing);

    await COMMANDS[command]();

    expect((await buyer.get(`/conversations/${conversation.id}`)).body.readOnlyReason).toBe(expectedReason);
  });

  describe.each(['archive', 'delete'])('%s', command => {
    it.each([
      ['on the listing', () => createCashOffer(buyer, listing)],
      ['that offers the listing', async () => createSwapOffer(seller, await createListing(buyer), [listing])],
    ])('withdraws an offer %s', async (_description, createOffer) => {
      const offer = await createOffer();

      await COMMANDS[command]();

      expect((await buyer.get(`/offers/${offer.id}`)).body.status).toBe('withdrawn');
    });

    it('counts a reservation as cancelled by the seller', async () => {
      await STATUS_SETUPS.reserved();

      await COMMANDS[command]();

      expect((await seller.get('/me')).body.cancelledDeals).toBe(1);
    });

    it('clears the waiting list', async () => {
      await STATUS_SETUPS.reserved();
      await joinWaitlist(await createUser(server), listing);

      await COMMANDS[command]();

      expect(await server.context.database.selectFrom('waitlistEntries').selectAll().execute()).toEqual([]);
    });
  });
});

describe("a seller's lists", () => {
  it.each(['active', 'reserved', 'sold', 'archived'])(
    'lists a listing under its status %s only',
    async status => {
      await STATUS_SETUPS[status]();

      const idsByStatus = {};
      for (const filter of ['active', 'reserved', 'sold', 'archived']) {
        idsByStatus[filter] = getItemIds(await seller.get(`/me/listings?status=${filter}`));
      }

      expect(idsByStatus).toEqual({
        active: [],
        reserved: [],
        sold: [],
        archived: [],
        [status]: [listing.id],
      });
    },
  );

  it('omits a deleted listing', async () => {
    await STATUS_SETUPS.deleted();

    expect(getItemIds(await seller.get('/me/listings'))).toEqual([]);
  });

  it('shows the reservation state of a reserved listing', async () => {
    const reservation = await STATUS_SETUPS.reserved();
    const waitingMember = await createUser(server);
    await joinWaitlist(waitingMember, listing);

    const { body } = await seller.get('/me/listings');

    expect(body.items).toMatchObject([
      { reservedFor: buyer.id, reservationId: reservation.id, waitlist: [waitingMember.id] },
    ]);
  });

  it("shows an offered item as reserved for the swap's other party", async () => {
    await acceptOffer(seller, await createSwapOffer(buyer, listing, [await createListing(buyer)]));

    expect((await buyer.get('/me/listings')).body.items).toMatchObject([{ reservedFor: seller.id }]);
  });

  it('returns 404 for the listings of an unknown member', async () => {
    expect((await server.visitor.get('/users/999999999/listings')).status).toBe(404);
  });

  it('counts the pending offers of each listing, newest first', async () => {
    await createListing(seller);
    await createCashOffer(buyer, listing);

    const { body } = await seller.get('/me/listings');

    expect(body.items.map(item => item.pendingOfferCount)).toEqual([0, 1]);
  });

  it.each([
    { role: 'seller', expectedCount: 1 },
    { role: 'buyer', expectedCount: undefined },
  ])(
    'returns to the $role a detail with pendingOfferCount $expectedCount',
    async ({ role, expectedCount }) => {
      const viewer = { seller, buyer }[role];
      await createCashOffer(buyer, listing);

      const { body } = await viewer.get(`/listings/${listing.id}`);

      expect(body.pendingOfferCount).toBe(expectedCount);
    },
  );

  it('counts the listings of each status', async () => {
    await Promise.all([
      createListing(seller),
      createListing(seller),
      createListing(buyer),
      STATUS_SETUPS.sold(),
    ]);

    const response = await seller.get('/me/listing-counts');

    expect(response.body).toEqual({ active: 2, reserved: 0, sold: 1, archived: 0 });
  });

  it.each([
    ['active', 1],
    ['reserved', 1],
    ['sold', 0],
    ['archived', 0],
  ])('with status %s shows %i listing on the profile', async (status, expectedCount) => {
    await STATUS_SETUPS[status]();

    expect(getItemIds(await server.visitor.get(`/users/${seller.id}/listings`))).toHaveLength(expectedCount);
  });
});
