import { describe, expect, it } from 'vitest';

import { createCashOffer, joinWaitlist, reserveListing } from '../../../test/deal-factory';
import { createListing } from '../../../test/listing-factory';
import { notifyUser } from '../../../test/notification-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer({ settings: { smsDailyLimit: 4 } });

async function createSellerWithListing() {
  const seller = await createUser(server, { displayName: 'Karim' });
  return { seller, listing: await createListing(seller) };
}

async function receiveCounter(buyer) {
  const { seller, listing } = await createSellerWithListing();
  const offer = await createCashOffer(buyer, listing);
  await seller.post(`/offers/${offer.id}/counter`, { type: 'cash', amountDzd: 43_000 });
}

async function receiveAcceptance(buyer) {
  const { seller, listing } = await createSellerWithListing();
  return { seller, listing, reservation: await reserveListing(seller, buyer, listing) };
}

async function receiveWaitlistTurn(member) {
  const previousHolder = await createUser(server);
  const { listing, reservation } = await receiveAcceptance(previousHolder);
  await previousHolder.post('/notifications/read');
  await joinWaitlist(member, listing);
  await previousHolder.post(`/reservations/${reservation.id}/release`);
}

describe('push', () => {
  async function createBuyerWithDevice() {
    const buyer = await createUser(server, { language: 'fr' });
    await buyer.put('/me/push-token', { token: 'device-1' });
    return buyer;
  }

  async function receivePushes(buyer) {
    const { seller, listing } = await createSellerWithListing();
    await notifyUser(buyer, { type: 'offer_countered', actorId: seller.id, listingId: listing.id });
    await server.runDueJobs();
    return server.pushGateway.sentMessages;
  }

  it("sends the sentence in the member's language", async () => {
    const pushes = await receivePushes(await createBuyerWithDevice());

    expect(pushes).toMatchObject([
      { token: 'device-1', title: 'Tebdila', body: 'Karim a fait une contre-offre pour iPhone 13 128 Go.' },
    ]);
  });

  it('carries the notification as JSON', async () => {
    const buyer = await createBuyerWithDevice();

    const [{ data }] = await receivePushes(buyer);

    expect(data.userId).toBe(buyer.id);
    expect([JSON.parse(data.notification)]).toEqual((await buyer.get('/notifications')).body.items);
  });

  it("uses the session's latest token", async () => {
    const buyer = await createBuyerWithDevice();
    await buyer.put('/me/push-token', { token: 'device-2' });

    expect(await receivePushes(buyer)).toMatchObject([{ token: 'device-2' }]);
  });

  it('stops after sign-out', async () => {
    const buyer = await createBuyerWithDevice();
    await buyer.post('/auth/logout');

    expect(await receivePushes(buyer)).toEqual([]);
  });

  it('stops when another account registers the device', async () => {
    const buyer = await createBuyerWithDevice();
    const otherMember = await createUser(server);
    await otherMember.put('/me/push-token', { token: 'device-1' });

    expect(await receivePushes(buyer)).toEqual([]);
  });
});

describe('fallback', () => {
  it.each(['release', 'complete'])('does not text after the seller called %s', async action => {
    const { seller, reservation } = await receiveAcceptance(await createUser(server));
    await seller.post(`/reservations/${reservation.id}/${action}`);

    await server.runDueJobsAfter({ minutes: 10 });

    expect(server.smsGateway.sentMessages).toEqual([]);
  });

  it('texts only the new holder after the reservation passes to the waiting list', async () => {
    const { seller, listing, reservation } = await receiveAcceptance(await createUser(server));
    await joinWaitlist(await createUser(server, { phone: '+213551234567' }), listing);
    await seller.post(`/reservations/${reservation.id}/release`);

    await server.runDueJobsAfter({ minutes: 10 });

    expect(server.smsGateway.sentMessages).toMatchObject([{ to: '+213551234567' }]);
  });

  it.each([
    ['acceptance', 'en', receiveAcceptance, 'Karim accepted your offer on iPhone 13 128 Go. Open Tebdila'],
    [
      'waiting-list turn',
      'fr',
      receiveWaitlistTurn,
      'Votre tour est arrivé. iPhone 13 128 Go vous est réservé pendant 24 heures.',
    ],
  ])(
    'texts an unread %s in language %s after 10 minutes',
    async (_event, language, receiveEvent, expectedText) => {
      await receiveEvent(await createUser(server, { phone: '+213551234567', language }));

      await server.runDueJobsAfter({ minutes: 10 });

      expect(server.smsGateway.sentMessages).toEqual([
        { to: '+213551234567', text: expect.stringContaining(expectedText) },
      ]);
    },
  );

  it.each([
    ['an acceptance', 9, receiveAcceptance],
    ['a counter', 10, receiveCounter],
  ])('does not text %s after %i minutes', async (_event, minutes, receiveEvent) => {
    await receiveEvent(await createUser(server));

    await server.runDueJobsAfter({ minutes });

    expect(server.smsGateway.sentMessages).toEqual([]);
  });

  it('does not text a notification that has been read', async () => {
    const buyer = await createUser(server);
    await receiveAcceptance(buyer);
    await buyer.post('/notifications/read');

    await server.runDueJobsAfter({ minutes: 10 });

    expect(server.smsGateway.sentMessages).toEqual([]);
  });

  it.each([
    ['mails a confirmed address', new Date(), ['sara@example.com']],
    ['does not mail an unconfirmed address', null, []],
  ])('%s', async (_description, emailConfirmedAt, expectedRecipients) => {
    const buyer = await createUser(server, { phone: null, email: 'sara@example.com', emailConfirmedAt });
    await receiveAcceptance(buyer);

    await server.runDueJobsAfter({ minutes: 10 });

    expect(server.mailer.sentMessages.map(mail => mail.to)).toEqual(expectedRecipients);
  });

  async function deliverFourFallbacks() {
    const buyer = await createUser(server);
    await Promise.all(Array.from({ length: 4 }, () => receiveAcceptance(buyer)));
    await server.runDueJobsAfter({ minutes: 10 });
  }

  it('uses at most half of SMS_DAILY_LIMIT', async () => {
    await deliverFourFallbacks();

    expect(server.smsGateway.sentMessages).toHaveLength(2);
  });

  it('leaves the other half of SMS_DAILY_LIMIT to codes', async () => {
    await deliverFourFallbacks();

    const responses = await Promise.all(
      ['0551000001', '0551000002', '0551000003'].map(phone =>
        server.visitor.post('/auth/sms/request', { phone }),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 429]);
  });
});
