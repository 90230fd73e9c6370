import { reserveListing, sellListing } from '@tebdila/server/test/deal-factory';
import { createListing } from '@tebdila/server/test/listing-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { fillListingForm } from '../support/listing-form';
import { createSampleListing } from '../support/photos';
import { captureErrorAndLoading } from '../support/query-states';
import { captureScreen, failRequests } from '../support/screens';
import { captureSheet, closeSheet } from '../support/sheets';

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

async function captureSheetOfButton(phone, buttonName, screenName) {
  await getButton(phone, buttonName).click();
  await captureSheet(phone, screenName);
  await closeSheet(phone);
}

test('own profile', async ({ openPhone, server, t }) => {
  const phone = await openPhone({ user: await createEstablishedSeller(server), route: PROFILE_TAB });
  await phone.getByText(t('listingStatuses.reserved')).waitFor();
  await captureScreen(phone, 'own-profile');
  await captureSheetOfButton(phone, t('member.reliability.high'), 'reliability');
  await captureSheetOfButton(phone, t('settings.language'), 'language-sheet');
  await captureSheetOfButton(phone, t('settings.signOut'), 'sign-out');

  await getButton(phone, t('settings.title')).click();
  await phone.getByText('support@tebdila.example').waitFor();
  await captureScreen(phone, 'settings');
  await captureSheetOfButton(phone, t('settings.theme'), 'theme');
  await captureSheetOfButton(phone, t('settings.hiddenListings'), 'clear-hides');
  await phone.getByRole('switch', { name: t('settings.alerts.priceDrops') }).click();
  await phone.getByText(/\d+\.\d+\.\d+/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');

  await getButton(phone, t('profile.edit')).click();
  await phone.getByRole('textbox', { name: t('profile.displayName') }).fill('Yacine ✓');
  await getButton(phone, t('common.save')).click();
  await phone.getByText(t('fieldErrors.name_imitates_badge')).waitFor();
  await captureScreen(phone, 'edit-profile-invalid');

  await phone.getByRole('textbox', { name: t('profile.displayName') }).fill('Yacine B.');
  await captureScreen(phone, 'edit-profile');
  await phone.getByRole('button', { name: t('wilaya.label') }).click();
  await captureSheet(phone, 'edit-profile-wilaya');
  await closeSheet(phone);
  await captureSheetOfButton(phone, t('common.save'), 'rename-warning');
  await captureSheetOfButton(phone, t('common.back'), 'discard-changes');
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
  const reviewerPhone = await openPhone({
    user: reviewer,
    route: PROFILE_TAB,
    beforeLoad: page => failRequests(page, '/me/listings'),
  });
  await captureErrorAndLoading(getButton(reviewerPhone, t('common.retry')), '/me/listings', 'own-profile');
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

test('own profile with a failed draft', async ({ openPhone, server, t }) => {
  const user = await createUser(server);
  await createSampleListing(user, 'sofa');
  const phone = await openPhone({ user, route: PROFILE_TAB });
  await getButton(phone, t('profile.sellSomething')).click();
  await fillListingForm(phone, t);
  await failRequests(phone, '/media');
  await getButton(phone, t('listingForm.publish')).click();
  await phone.getByText(t('publishing.titles.failed')).waitFor();
  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('common.view')).waitFor();
  await captureScreen(phone, 'own-profile-failed-draft');
  await captureSheetOfButton(phone, t('settings.signOut'), 'sign-out-with-draft');

  await getButton(phone, t('profile.edit')).click();
  await phone.context().setOffline(true);
  await getButton(phone, t('common.save')).click();
  await phone.getByText(t('errors.offline')).waitFor();
  await captureScreen(phone, 'edit-profile-offline');
});

test('member profile', async ({ openPhone, server, t }) => {
  const seller = await createEstablishedSeller(server);
  const phone = await openPhone({
    user: await createUser(server),
    route: { name: 'MemberProfile', params: { userId: seller.id } },
    beforeLoad: page => failRequests(page, `/users/${seller.id}`),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), `/users/${seller.id}`, 'member');
  await phone.getByRole('button', { name: 'iPhone' }).first().waitFor();
  await captureScreen(phone, 'member-listings');
  await captureSheetOfButton(phone, t('common.moreOptions'), 'member-menu');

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
  await phone.context().setOffline(true);
  await phone.getByRole('button', { name: LONGEST_NAME }).click();
  await phone.getByText(t('states.offlineTitle')).waitFor();
  await captureScreen(phone, 'member-offline');

  const visitorPhone = await openPhone({ route: { name: 'MemberProfile', params: { userId: '999' } } });
  await visitorPhone.getByText(t('errors.user_not_found')).waitFor();
  await captureScreen(visitorPhone, 'member-deleted');
});
