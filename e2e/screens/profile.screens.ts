import { expect } from '@playwright/test';
import { reserveListing, sellListing } from '@tebdila/server/test/deal-factory';
import { createListing } from '@tebdila/server/test/listing-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { createSampleListing } from '../support/photos';
import { captureScreen, failRequests, stallRequests } from '../support/screens';

const PROFILE_TAB = { name: 'Tabs', params: { screen: 'Profile' } };
const LONGEST_NAME = 'Mohamed Abderrahmane Ait Ali Benmokhtari';
const REVIEWS = [
  { displayName: 'Karim', stars: 5 },
  { displayName: LONGEST_NAME, stars: 4, comment: 'Bon vendeur, un peu en retard au rendez-vous.' },
  { displayName: 'أمينة', stars: 5, comment: 'إنسان ثقة، السلعة كيما في التصاور. يعطيه الصحة.' },
];

async function createEstablishedSeller(server) {
  const seller = await createUser(server, {
    verified: 'approved',
    completedDeals: 27,
    cancelledDeals: 1,
    avgReplyMinutes: 18,
  });
  for (const { displayName, ...review } of REVIEWS) {
    const [buyer, listing] = await Promise.all([createUser(server, { displayName }), createListing(seller)]);
    await sellListing(seller, buyer, listing);
    await buyer.post('/reviews', { listingId: listing.id, ...review });
  }
  await createSampleListing(seller, 'car', { priceDzd: 500_000_000 });
  await reserveListing(seller, await createUser(server), await createSampleListing(seller, 'shoes'));
  await createSampleListing(seller, 'phone');
  return seller;
}

async function captureSheet(phone, t, buttonName, screenName) {
  await getButton(phone, buttonName).click();
  await expect(getButton(phone.getByRole('dialog'), t('common.close'))).toBeInViewport();
  await captureScreen(phone, screenName);
  await getButton(phone.getByRole('dialog'), t('common.close')).click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
}

test('own profile', async ({ openPhone, server, t }) => {
  const phone = await openPhone({ user: await createEstablishedSeller(server), route: PROFILE_TAB });
  await phone.getByRole('button', { name: 'iPhone' }).waitFor();
  await captureScreen(phone, 'own-profile');
  await captureSheet(phone, t, t('member.reliability.high'), 'reliability');
  await captureSheet(phone, t, t('settings.language'), 'language-sheet');
  await captureSheet(phone, t, t('settings.signOut'), 'sign-out');

  await getButton(phone, t('settings.title')).click();
  await phone.getByText('support@tebdila.example').waitFor();
  await captureScreen(phone, 'settings');
  await captureSheet(phone, t, t('settings.theme'), 'theme');
  await captureSheet(phone, t, t('settings.hiddenListings'), 'clear-hides');
  await phone.getByRole('switch', { name: t('settings.alerts.priceDrops') }).click();
  await phone.getByText('1.0.0').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');

  await getButton(phone, t('profile.edit')).click();
  await phone.getByRole('textbox', { name: t('profile.displayName') }).fill('Yacine B.');
  await captureScreen(phone, 'edit-profile');
  await captureSheet(phone, t, t('common.save'), 'rename-warning');
  await captureSheet(phone, t, t('common.back'), 'discard-changes');
});

test('own profile states', async ({ openPhone, server, t }) => {
  const visitorPhone = await openPhone({ route: PROFILE_TAB });
  await getButton(visitorPhone, t('common.signIn')).waitFor();
  await captureScreen(visitorPhone, 'signed-out');

  const reviewer = await createUser(server, {
    displayName: LONGEST_NAME,
    email: 'a@example.com',
    role: 'reviewer',
  });
  const reviewerPhone = await openPhone({ user: reviewer, route: PROFILE_TAB });
  await getButton(reviewerPhone, t('profile.sellSomething')).waitFor();
  await captureScreen(reviewerPhone, 'new-reviewer');

  const suspendedPhone = await openPhone({
    user: await createUser(server, { suspendedAt: new Date(), completedDeals: 1, cancelledDeals: 3 }),
    route: PROFILE_TAB,
    beforeLoad: page => page.route(`${server.url}/**`, route => route.abort()),
  });
  await suspendedPhone.getByText(t('errors.offline')).waitFor();
  await captureScreen(suspendedPhone, 'suspended-offline');

  await suspendedPhone.getByRole('tab', { name: t('tabs.sell') }).click();
  await suspendedPhone.getByText(t('listingForm.suspendedTitle')).waitFor();
  await captureScreen(suspendedPhone, 'suspended-form');
});

test('member profile', async ({ openPhone, server, t }) => {
  const seller = await createEstablishedSeller(server);
  const phone = await openPhone({
    user: await createUser(server),
    route: { name: 'MemberProfile', params: { userId: seller.id } },
    beforeLoad: page => failRequests(page, `/users/${seller.id}`),
  });
  await getButton(phone, t('common.retry')).waitFor();
  await captureScreen(phone, 'member-error');

  await phone.unrouteAll();
  await getButton(phone, t('common.retry')).click();
  await phone.getByRole('button', { name: 'iPhone' }).first().waitFor();
  await captureScreen(phone, 'member-listings');
  await captureSheet(phone, t, t('common.moreOptions'), 'member-menu');

  await phone.getByRole('tab', { name: t('profile.reviews') }).click();
  await phone.getByText(REVIEWS[1].comment).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'member-reviews');

  await phone.getByRole('button', { name: 'أمينة' }).click();
  await phone.getByText(t('profile.noListings')).waitFor();
  await captureScreen(phone, 'member-empty');

  await phone.getByRole('tab', { name: t('profile.reviews') }).click();
  await phone.getByText(t('profile.noReviewsMessage')).waitFor();
  await captureScreen(phone, 'member-no-reviews');

  await getButton(phone, t('common.back')).click();
  const { body: reviews } = await seller.get(`/users/${seller.id}/reviews`);
  await stallRequests(phone, `/users/${reviews.items[1].authorId}`);
  await phone.getByRole('button', { name: LONGEST_NAME }).click();
  await captureScreen(phone, 'member-loading');

  const visitorPhone = await openPhone({ route: { name: 'MemberProfile', params: { userId: '999' } } });
  await visitorPhone.getByText(t('errors.user_not_found')).waitFor();
  await captureScreen(visitorPhone, 'member-deleted');
});
