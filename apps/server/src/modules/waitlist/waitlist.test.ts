import { describe, expect, it } from 'vitest';

import { getSuccessBody } from '../../../test/api-client';
import { acceptOffer, createSwapOffer, joinWaitlist } from '../../../test/deal-factory';
import {
  createDealFixture,
  createReservedFixture,
  createUsers,
  formatResult,
  getAccount,
  getLastMessage,
  getListing,
  listNotificationTypes,
  markSuspended,
} from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser, insertBlockRow } from '../../../test/user-factory';

const server = await setUpServer();

async function createWaitlistFixture() {
  const fixture = await createReservedFixture(server);
  return { ...fixture, path: `/listings/${fixture.listing.id}/waitlist` };
}

/** `otherBuyer` waits at position 1, and `lastBuyer` at position 2. */
async function createFixtureWithTwoWaiting() {
  const fixture = await createWaitlistFixture();
  const lastBuyer = await createUser(server);
  await joinWaitlist(fixture.otherBuyer, fixture.listing);
  await joinWaitlist(lastBuyer, fixture.listing);
  return { ...fixture, lastBuyer };
}

describe('POST /listings/:id/waitlist', () => {
  it('gives the first member position 1', async () => {
    const { otherBuyer, path } = await createWaitlistFixture();

    expect(await otherBuyer.post(path)).toMatchObject({ status: 201, body: { position: 1 } });
  });

  it('keeps the position of a member who joins twice', async () => {
    const { otherBuyer, path } = await createFixtureWithTwoWaiting();

    expect(await otherBuyer.post(path)).toMatchObject({ status: 200, body: { position: 1 } });
  });

  it.each([
    [19, '201'],
    [20, '409 waitlist_full'],
  ])('with %i members waiting returns %s', async (waitingCount, expectedResult) => {
    const { otherBuyer, listing, path } = await createWaitlistFixture();
    const members = await createUsers(server, waitingCount);
    await Promise.all(members.map(member => joinWaitlist(member, listing)));

    expect(formatResult(await otherBuyer.post(path))).toBe(expectedResult);
  });

  it.each([
    ['seller', '403 deal_on_own_listing'],
    ['buyer', '409 reservation_already_held'],
  ] as const)('refuses the %s of the reservation', async (role, expectedResult) => {
    const fixture = await createWaitlistFixture();

    expect(formatResult(await fixture[role].post(fixture.path))).toBe(expectedResult);
  });

  it('refuses the member who receives the item in a swap', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer);
    await acceptOffer(seller, await createSwapOffer(buyer, listing, [item]));

    await expect(joinWaitlist(seller, item)).rejects.toThrow('reservation_already_held');
  });

  it('refuses an active listing', async () => {
    const { buyer, listing } = await createDealFixture(server);

    await expect(joinWaitlist(buyer, listing)).rejects.toThrow('listing_not_reserved');
  });

  it('refuses a blocked member', async () => {
    const { seller, otherBuyer, path } = await createWaitlistFixture();
    await insertBlockRow(seller, otherBuyer);

    expect(formatResult(await otherBuyer.post(path))).toBe('403 user_blocked');
  });
});

describe('DELETE /listings/:id/waitlist/:userId', () => {
  it.each([
    ['otherBuyer', 1],
    ['seller', 1],
    ['lastBuyer', 2],
  ] as const)(
    'of the first entry by the %s leaves the second at position %i',
    async (role, expectedPosition) => {
      const fixture = await createFixtureWithTwoWaiting();

      await fixture[role].delete(`${fixture.path}/${fixture.otherBuyer.id}`);

      expect(await getListing(fixture.lastBuyer, fixture.listing)).toMatchObject({
        waitlistPosition: expectedPosition,
      });
    },
  );

  it('costs the member who leaves no cancelled deal', async () => {
    const { otherBuyer, path } = await createFixtureWithTwoWaiting();

    await getSuccessBody(otherBuyer.delete(`${path}/${otherBuyer.id}`));

    expect(await getAccount(otherBuyer)).toMatchObject({ cancelledDeals: 0 });
  });
});

describe('the view of a waiting list', () => {
  it('gives the seller the members in order', async () => {
    const { seller, otherBuyer, lastBuyer, path } = await createFixtureWithTwoWaiting();

    expect((await seller.get(path)).body.items).toMatchObject([
      { position: 1, member: { id: otherBuyer.id } },
      { position: 2, member: { id: lastBuyer.id } },
    ]);
  });

  it('gives a member only the count and their own position', async () => {
    const { lastBuyer, listing } = await createFixtureWithTwoWaiting();

    expect(await getListing(lastBuyer, listing)).toMatchObject({
      waitlist: [],
      waitlistCount: 2,
      waitlistPosition: 2,
    });
  });

  it('lists the entry in GET /me/waitlists', async () => {
    const { lastBuyer, listing } = await createFixtureWithTwoWaiting();

    expect((await lastBuyer.get('/me/waitlists')).body.items).toMatchObject([
      { position: 2, listing: { id: listing.id }, reservedUntil: '2100-01-07T09:00:00.000Z' },
    ]);
  });
});

describe('a promotion', () => {
  it('reserves for the first member for 24 hours', async () => {
    const { seller, otherBuyer, lastBuyer, listing, reservation } = await createFixtureWithTwoWaiting();

    await seller.post(`/reservations/${reservation.id}/release`);

    expect(await getListing(seller, listing)).toMatchObject({
      reservedFor: otherBuyer.id,
      reservedUntil: '2100-01-05T09:00:00.000Z',
      waitlist: [lastBuyer.id],
    });
  });

  it('notifies the new holder', async () => {
    const { seller, otherBuyer, reservation } = await createFixtureWithTwoWaiting();

    await seller.post(`/reservations/${reservation.id}/release`);

    expect(await listNotificationTypes(otherBuyer)).toEqual(['waitlist_turn']);
  });

  it('opens a conversation with a system message', async () => {
    const { seller, otherBuyer, listing, reservation } = await createFixtureWithTwoWaiting();

    await seller.post(`/reservations/${reservation.id}/release`);

    const { reservation: nextReservation } = await getListing(otherBuyer, listing);
    expect(await getLastMessage(server, nextReservation)).toMatchObject({
      senderId: null,
      payload: { code: 'waitlist_promoted' },
    });
  });

  it('passes to the next member when its holder declines', async () => {
    const { seller, otherBuyer, lastBuyer, listing, reservation } = await createFixtureWithTwoWaiting();
    await seller.post(`/reservations/${reservation.id}/release`);
    const { reservationId } = await getListing(otherBuyer, listing);

    await otherBuyer.post(`/reservations/${reservationId}/decline`);

    expect(await getListing(seller, listing)).toMatchObject({ reservedFor: lastBuyer.id });
  });

  it('skips a suspended member', async () => {
    const { seller, otherBuyer, lastBuyer, listing, reservation } = await createFixtureWithTwoWaiting();
    await markSuspended(otherBuyer);

    await seller.post(`/reservations/${reservation.id}/release`);

    expect(await getListing(seller, listing)).toMatchObject({ reservedFor: lastBuyer.id });
  });
});
