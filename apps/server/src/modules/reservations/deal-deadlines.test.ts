import { describe, expect, it } from 'vitest';

import { acceptOffer, createCashOffer, joinWaitlist, reserveManually } from '../../../test/deal-factory';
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
import { setUpServer } from '../../../test/server-fixture';

const server = await setUpServer();

describe('an offer', () => {
  it.each([
    [-1, '200'],
    [0, '409 offer_expired'],
  ])('accepted at 72 hours plus %i ms returns %s without any job', async (milliseconds, expectedResult) => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const offer = await createCashOffer(buyer, listing);
    await server.advanceClock({ hours: 72, milliseconds });

    expect(formatResult(await seller.post(`/offers/${offer.id}/accept`))).toBe(expectedResult);
  });

  it('reads as expired before its job has run', async () => {
    const { buyer, listing } = await createDealFixture(server);
    const offer = await createCashOffer(buyer, listing);

    await server.advanceClock({ hours: 72 });

    expect(await getOfferStatus(buyer, offer)).toBe('expired');
  });

  it('allows a new offer once overdue, before its job has run', async () => {
    const { buyer, listing } = await createDealFixture(server);
    await createCashOffer(buyer, listing);
    await server.advanceClock({ hours: 72 });

    expect(await createCashOffer(buyer, listing)).toMatchObject({ status: 'pending' });
  });

  it('expires through a job that survives a restart', async () => {
    const { buyer, listing } = await createDealFixture(server);
    const offer = await createCashOffer(buyer, listing);
    await server.restartServer();

    await server.runDueJobsAfter({ hours: 72 });

    expect(await getLastMessage(server, offer)).toEqual({
      type: 'system',
      senderId: null,
      payload: { code: 'offer_expired', offerId: offer.id },
    });
  });

  it('expires once when concurrent sweeps precede its job', async () => {
    const { buyer, listing } = await createDealFixture(server);
    await createCashOffer(buyer, listing);
    await server.advanceClock({ hours: 72 });

    await Promise.all([server.runScheduledJobs(), server.runScheduledJobs()]);
    await server.runDueJobs();

    expect(await listNotificationTypes(buyer)).toEqual(['offer_expired']);
  });
});

describe('a reservation', () => {
  it.each([
    [-1, 'reserved'],
    [0, 'active'],
  ])('at 72 hours plus %i ms leaves the listing %s', async (milliseconds, expectedStatus) => {
    const { seller, listing } = await createReservedFixture(server);

    await server.runDueJobsAfter({ hours: 72, milliseconds });

    expect(await getListing(seller, listing)).toMatchObject({ status: expectedStatus });
  });

  it.each([
    [-1, '200'],
    [0, '409 reservation_closed'],
  ])('completed at 72 hours plus %i ms returns %s without any job', async (milliseconds, expectedResult) => {
    const { seller, reservation } = await createReservedFixture(server);
    await server.advanceClock({ hours: 72, milliseconds });

    expect(formatResult(await seller.post(`/reservations/${reservation.id}/complete`))).toBe(expectedResult);
  });

  it('lapses through the sweep when its job does not run', async () => {
    const { seller, listing } = await createReservedFixture(server);
    await server.advanceClock({ hours: 72 });

    await server.runScheduledJobs();

    expect(await getListing(seller, listing)).toMatchObject({ status: 'active' });
  });

  it.each(['seller', 'buyer'] as const)('lapses without a cancelled deal for the %s', async role => {
    const fixture = await createReservedFixture(server);

    await server.runDueJobsAfter({ hours: 72 });

    expect(await getAccount(fixture[role])).toMatchObject({ cancelledDeals: 0 });
  });

  it.each(['seller', 'buyer'] as const)('notifies the %s of its lapse', async role => {
    const fixture = await createReservedFixture(server);

    await server.runDueJobsAfter({ hours: 72 });

    expect(await listNotificationTypes(fixture[role])).toContain('reservation_lapsed');
  });

  it('gives the next holder 24 hours from a late promotion', async () => {
    const { seller, otherBuyer, listing } = await createReservedFixture(server);
    await joinWaitlist(otherBuyer, listing);

    await server.runDueJobsAfter({ hours: 77 });

    expect(await getListing(seller, listing)).toMatchObject({
      reservedFor: otherBuyer.id,
      reservedUntil: '2100-01-08T14:00:00.000Z',
    });
  });

  it.each([
    [-1, 'reserved'],
    [0, 'active'],
  ])(
    'from the waiting list at 24 hours plus %i ms leaves the listing %s',
    async (milliseconds, expectedStatus) => {
      const { seller, otherBuyer, listing, reservation } = await createReservedFixture(server);
      await joinWaitlist(otherBuyer, listing);
      await seller.post(`/reservations/${reservation.id}/release`);

      await server.runDueJobsAfter({ hours: 24, milliseconds });

      expect(await getListing(seller, listing)).toMatchObject({ status: expectedStatus });
    },
  );

  it('ignores its first deadline after an accepted offer restarts it', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const { offer } = await reserveManually(seller, buyer, listing);
    await server.advanceClock({ hours: 24 });
    await acceptOffer(seller, offer);

    await server.runDueJobsAfter({ hours: 48 });

    expect(await getListing(seller, listing)).toMatchObject({ status: 'reserved' });
  });

  it('sends a second reminder after an accepted offer restarts it', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const { offer } = await reserveManually(seller, buyer, listing);
    await server.runDueJobsAfter({ hours: 60 });
    await acceptOffer(seller, offer);

    await server.runDueJobsAfter({ hours: 60 });

    expect(await listNotificationTypes(seller)).toEqual([
      'offer_received',
      'reservation_reminder',
      'reservation_reminder',
    ]);
  });

  it("lets the seller accept another member's offer once overdue, before its job has run", async () => {
    const { seller, otherBuyer, listing } = await createReservedFixture(server);
    await server.advanceClock({ hours: 1 });
    const otherOffer = await createCashOffer(otherBuyer, listing);
    await server.advanceClock({ hours: 71 });

    expect(await acceptOffer(seller, otherOffer)).toMatchObject({ buyerId: otherBuyer.id });
  });

  it.each(['seller', 'buyer'] as const)('reminds the %s 12 hours before its lapse', async role => {
    const fixture = await createReservedFixture(server);

    await server.runDueJobsAfter({ hours: 60 });

    expect(await listNotificationTypes(fixture[role])).toContain('reservation_reminder');
  });

  it.each([
    [-1, ['offer_accepted']],
    [0, ['offer_accepted', 'reservation_reminder']],
  ])(
    'at 60 hours plus %i ms has sent %j after the sweep and the job',
    async (milliseconds, expectedTypes) => {
      const { buyer } = await createReservedFixture(server);

      await server.runAllJobsAfter({ hours: 60, milliseconds });

      expect(await listNotificationTypes(buyer)).toEqual(expectedTypes);
    },
  );
});
