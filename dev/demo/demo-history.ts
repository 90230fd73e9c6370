import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';

import type { DemoClient } from './demo-client';
import type { DemoContext, DemoListingName } from './demo-context';
import type { DemoMemberName } from './demo-members';

interface CompletedDeal {
  listing: DemoListingName;
  buyer: DemoMemberName;
  stars: number;
  comment: string;
}

const COMPLETED_DEALS: CompletedDeal[] = [
  { listing: 'headphones', buyer: 'buyer', stars: 5, comment: 'Ponctuel, et le casque est comme décrit.' },
  { listing: 'printer', buyer: 'karim', stars: 5, comment: 'Vendeur sérieux, il m’a laissé tout tester.' },
  { listing: 'chair', buyer: 'amina', stars: 4, comment: 'إنسان ثقة، جا في الوقت. يعطيه الصحة.' },
  { listing: 'skates', buyer: 'amina', stars: 5, comment: 'السلعة نقية والتعامل مليح.' },
  { listing: 'teapot', buyer: 'karim', stars: 5, comment: 'Très bon accueil.' },
  { listing: 'toolbox', buyer: 'buyer', stars: 5, comment: 'Rien ne manque, merci !' },
];

async function completeDeal(
  { getClient, getListing, advanceClock }: DemoContext,
  deal: CompletedDeal,
): Promise<void> {
  const { listingId, priceDzd, owner } = getListing(deal.listing);
  const buyer = getClient(deal.buyer);
  const offer = await buyer.sendRequest('POST', '/offers', { listingId, type: 'cash', amountDzd: priceDzd });
  advanceClock({ minutes: 18 });
  await owner.sendRequest('POST', `/offers/${offer.id}/accept`);
  advanceClock({ hours: 5 });

  const { reservationId } = await owner.sendRequest<ListingDetail>('GET', `/listings/${listingId}`);
  await owner.sendRequest('POST', `/reservations/${String(reservationId)}/complete`);
  await buyer.sendRequest('POST', '/reviews', { listingId, stars: deal.stars, comment: deal.comment });
  await owner.sendRequest('POST', '/reviews', { listingId, stars: 5 });
}

async function submitVerification(client: DemoClient): Promise<{ id: string }> {
  const [frontUrl, backUrl, selfieUrl] = await Promise.all(
    ['identification-card', 'credit-card', 'bust-in-silhouette'].map(object =>
      client.uploadPicture({ object, hue: 220 }, '/media?purpose=identity'),
    ),
  );
  return client.sendRequest('POST', '/verifications', { frontUrl, backUrl, selfieUrl });
}

/** Gives members badges, completed deals and reviews, and leaves work in both reviewer queues. */
export async function createDemoHistory(demo: DemoContext): Promise<void> {
  const { getClient, getListing } = demo;
  for (const name of ['seller', 'amina', 'karim'] as const) {
    const verification = await submitVerification(getClient(name));
    await getClient('reviewer').sendRequest('POST', `/verifications/${verification.id}/approve`);
  }
  for (const deal of COMPLETED_DEALS) {
    await completeDeal(demo, deal);
  }

  await getClient('seller').sendRequest('POST', `/listings/${getListing('radio').listingId}/archive`);
  await submitVerification(getClient('mehdi'));
  await getClient('lina').sendRequest('POST', '/reports', {
    targetType: 'listing',
    targetId: getListing('shoes').listingId,
    reason: 'misleading',
  });
}
