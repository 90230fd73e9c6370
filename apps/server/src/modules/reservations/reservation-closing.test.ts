import { describe, expect, it } from 'vitest';

import { getItemIds, getSuccessBody } from '../../../test/api-client';
import {
  acceptOffer,
  createCashOffer,
  createSwapOffer,
  joinWaitlist,
  reserveManually,
  sellListing,
} from '../../../test/deal-factory';
import {
  createDealFixture,
  createReservedFixture,
  formatResult,
  getAccount,
  getLastMessage,
  getListing,
  getOfferStatus,
  listNotificationTypes,
} from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

async function createReservedSwapFixture() {
  const fixture = await createDealFixture(server);
  const item = await createListing(fixture.buyer);
  const reservation = await acceptOffer(
    fixture.seller,
    await createSwapOffer(fixture.buyer, fixture.listing, [item]),
  );
  return { ...fixture, item, path: `/reservations/${reservation.id}` };
}

describe('an action on the reservation of an accepted offer', () => {
  it.each([
    ['complete', 'buyer', '403 forbidden'],
    ['decline', 'seller', '403 forbidden'],
    ['decline', 'buyer', '409 reservation_agreed'],
    ['release', 'otherBuyer', '404 reservation_not_found'],
  ] as const)('%s by the %s returns %s', async (action, role, expectedResult) => {
    const fixture = await createReservedFixture(server);

    expect(formatResult(await fixture[role].post(`${fixture.path}/${action}`))).toBe(expectedResult);
  });

  const EVENT_CODES = [
    ['release', 'reservation_released'],
    ['complete', 'deal_completed'],
  ];

  it.each(EVENT_CODES)('%s stores the system message %s', async (action, code) => {
    const { seller, reservation, path } = await createReservedFixture(server);

    await seller.post(`${path}/${action}`);

    expect(await getLastMessage(server, reservation)).toEqual({
      type: 'system',
      senderId: seller.id,
      payload: { code, reservationId: reservation.id },
    });
  });

  it.each(EVENT_CODES)('%s sends the other party the notification %s', async (action, code) => {
    const { seller, buyer, path } = await createReservedFixture(server);

    await seller.post(`${path}/${action}`);

    expect(await listNotificationTypes(buyer)).toEqual(['offer_accepted', code]);
  });
});

describe('POST /reservations/:id/release', () => {
  it('returns the listing to active when nobody is waiting', async () => {
    const { seller, listing, path } = await createReservedFixture(server);

    await seller.post(`${path}/release`);

    expect(await getListing(seller, listing)).toMatchObject({
      status: 'active',
      reservedFor: null,
      reservedUntil: null,
    });
  });

  it.each([
    ['seller', [1, 0]],
    ['buyer', [0, 1]],
  ] as const)('counts as a cancelled deal for the %s who releases', async (role, expectedCounts) => {
    const fixture = await createReservedFixture(server);

    await fixture[role].post(`${fixture.path}/release`);

    const accounts = [await getAccount(fixture.seller), await getAccount(fixture.buyer)];
    expect(accounts.map(account => account.cancelledDeals)).toEqual(expectedCounts);
  });

  it('does not release the next holder when it is repeated', async () => {
    const { seller, otherBuyer, listing, path } = await createReservedFixture(server);
    await joinWaitlist(otherBuyer, listing);
    await seller.post(`${path}/release`);

    const response = await seller.post(`${path}/release`);

    expect(formatResult(response)).toBe('409 reservation_closed');
    expect(await getListing(seller, listing)).toMatchObject({ reservedFor: otherBuyer.id });
  });

  it('frees each item of a swap to its own waiting list', async () => {
    const { seller, buyer, otherBuyer, listing, item, path } = await createReservedSwapFixture();
    await joinWaitlist(otherBuyer, item);

    await seller.post(`${path}/release`);

    expect(await getListing(seller, listing)).toMatchObject({ status: 'active' });
    expect(await getListing(buyer, item)).toMatchObject({ status: 'reserved', reservedFor: otherBuyer.id });
  });
});

describe('POST /reservations/:id/decline', () => {
  async function declineManualReservation() {
    const fixture = await createDealFixture(server);
    const { reservation } = await reserveManually(fixture.seller, fixture.buyer, fixture.listing);
    await getSuccessBody(fixture.buyer.post(`/reservations/${reservation.id}/decline`));
    return fixture;
  }

  it('returns the listing to active', async () => {
    const { seller, listing } = await declineManualReservation();

    expect(await getListing(seller, listing)).toMatchObject({ status: 'active' });
  });

  it('does not count as a cancelled deal', async () => {
    const { buyer } = await declineManualReservation();

    expect(await getAccount(buyer)).toMatchObject({ cancelledDeals: 0 });
  });

  it('notifies the seller', async () => {
    const { seller } = await declineManualReservation();

    expect(await listNotificationTypes(seller)).toContain('reservation_declined');
  });
});

describe('POST /reservations/:id/complete', () => {
  it('marks every item of a swap sold', async () => {
    const { seller, buyer, listing, item, path } = await createReservedSwapFixture();

    await seller.post(`${path}/complete`);

    expect(await getListing(seller, listing)).toMatchObject({ status: 'sold' });
    expect(await getListing(buyer, item)).toMatchObject({ status: 'sold' });
  });

  it('refuses the owner of an offered item', async () => {
    const { buyer, path } = await createReservedSwapFixture();

    expect(formatResult(await buyer.post(`${path}/complete`))).toBe('403 forbidden');
  });

  it.each(['seller', 'buyer'] as const)('counts a swap as one completed deal for the %s', async role => {
    const fixture = await createReservedSwapFixture();

    await fixture.seller.post(`${fixture.path}/complete`);

    expect(await getAccount(fixture[role])).toMatchObject({ completedDeals: 1 });
  });

  it.each(['listing', 'item'] as const)("declines the other offers on the swap's %s", async itemName => {
    const fixture = await createReservedSwapFixture();
    const otherOffer = await createCashOffer(fixture.otherBuyer, fixture[itemName]);

    await fixture.seller.post(`${fixture.path}/complete`);

    expect(await getOfferStatus(fixture.otherBuyer, otherOffer)).toBe('declined');
  });

  it('withdraws the swap offers that include the sold item', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    const swapOffer = await createSwapOffer(seller, await createListing(otherBuyer), [listing]);

    await sellListing(seller, buyer, listing);

    expect(await getOfferStatus(seller, swapOffer)).toBe('withdrawn');
  });

  it('clears the waiting list', async () => {
    const { seller, otherBuyer, listing, path } = await createReservedFixture(server);
    await joinWaitlist(otherBuyer, listing);

    await seller.post(`${path}/complete`);

    expect(getItemIds(await otherBuyer.get('/me/waitlists'))).toEqual([]);
  });

  it('notifies the waiting members', async () => {
    const { seller, otherBuyer, listing, path } = await createReservedFixture(server);
    await joinWaitlist(otherBuyer, listing);

    await seller.post(`${path}/complete`);

    expect(await listNotificationTypes(otherBuyer)).toEqual(['waitlist_closed']);
  });
});

describe('the reliability level after a sale', () => {
  it.each([
    [1, 'new'],
    [2, 'high'],
  ])('of a member with %i earlier deals is %s', async (completedDeals, expectedLevel) => {
    const { seller, listing } = await createDealFixture(server);
    const buyer = await createUser(server, { completedDeals });

    await sellListing(seller, buyer, listing);

    expect(await getAccount(buyer)).toMatchObject({ reliability: expectedLevel });
  });
});
