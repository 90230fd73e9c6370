import type { Offer } from '@tebdila/domain/schemas/offer';

import type { DemoContext } from './demo-context';

async function createSellerInbox({ getClient, getListing, advanceClock }: DemoContext): Promise<void> {
  const [seller, buyer, lina] = [getClient('seller'), getClient('buyer'), getClient('lina')];
  const { listingId } = getListing('iphone');

  const question = await lina.sendRequest('POST', '/conversations', { listingId });
  await lina.sendText(question.id, 'Bonjour, la batterie tient bien ?');
  advanceClock({ minutes: 12 });
  await seller.markEverythingRead();
  await seller.sendText(question.id, 'Bonjour ! Oui, elle est à 91 %.');
  await getClient('mehdi').sendRequest('POST', '/offers', {
    listingId: getListing('bicycle').listingId,
    type: 'cash',
    amountDzd: 40_000,
  });

  const negotiation = await buyer.sendRequest('POST', '/conversations', { listingId });
  await buyer.sendText(negotiation.id, 'سلام، مازال كاين؟');
  advanceClock({ minutes: 8 });
  await seller.sendText(negotiation.id, 'وعليكم السلام، إيه كاين.');
  const firstOffer = await buyer.sendRequest('POST', '/offers', {
    listingId,
    type: 'cash',
    amountDzd: 120_000,
  });
  advanceClock({ minutes: 5 });
  const counterOffer = await seller.sendRequest('POST', `/offers/${firstOffer.id}/counter`, {
    type: 'cash',
    amountDzd: 140_000,
  });
  advanceClock({ minutes: 7 });
  await buyer.sendRequest('POST', `/offers/${counterOffer.id}/counter`, {
    type: 'swap',
    offeredListingIds: [getListing('macbook').listingId],
    topUpDzd: 20_000,
  });
}

async function createReservations({ getClient, getListing, advanceClock }: DemoContext): Promise<void> {
  const buyer = getClient('buyer');
  const sofa = getListing('sofa');
  const sofaOffer = await getClient('lina').sendRequest('POST', '/offers', {
    listingId: sofa.listingId,
    type: 'cash',
    amountDzd: 65_000,
  });
  await sofa.owner.sendRequest('POST', `/offers/${sofaOffer.id}/accept`);
  await buyer.sendRequest('POST', `/listings/${sofa.listingId}/waitlist`);
  await getClient('seller').sendRequest('POST', `/listings/${sofa.listingId}/waitlist`);

  const { listingId, owner } = getListing('television');
  const { id, conversationId } = await buyer.sendRequest<Offer>('POST', '/offers', {
    listingId,
    type: 'cash',
    amountDzd: 35_000,
  });
  advanceClock({ minutes: 20 });
  await owner.sendRequest('POST', `/offers/${id}/accept`);
  await getClient('karim').sendRequest('POST', `/listings/${listingId}/waitlist`);

  const tomorrowAfternoon = new Date();
  tomorrowAfternoon.setUTCDate(tomorrowAfternoon.getUTCDate() + 1);
  tomorrowAfternoon.setUTCHours(14, 0, 0, 0);
  await owner.sendRequest('POST', '/meetings', {
    conversationId,
    at: tomorrowAfternoon,
    place: 'Grande Poste, devant les marches',
  });
}

async function createSavedItems({ getClient, getListing }: DemoContext): Promise<void> {
  for (const client of [getClient('seller'), getClient('buyer')]) {
    for (const name of ['piano', 'galaxy', 'coat', 'telescope'] as const) {
      await client.sendRequest('PUT', `/favourites/${getListing(name).listingId}`);
    }
    await client.sendRequest('POST', '/saved-searches', {
      q: 'PlayStation',
      ...client.member.geo,
      radius: 25,
    });
  }
  const { listingId, owner } = getListing('piano');
  await owner.sendRequest('PATCH', `/listings/${listingId}`, { priceDzd: 38_000 });
}

/** Gives the seller and buyer logins open chats, offers, reservations, favourites and saved searches. */
export async function createDemoActivity(demo: DemoContext): Promise<void> {
  await createSavedItems(demo);
  await createReservations(demo);
  // An unread acceptance would be sent by mail as soon as the server starts.
  await demo.getClient('lina').markEverythingRead();
  await demo.getClient('buyer').sendRequest('POST', '/notifications/read');
  await createSellerInbox(demo);
}
