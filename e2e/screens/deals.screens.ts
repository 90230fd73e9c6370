import { expect } from '@playwright/test';
import { getSuccessBody } from '@tebdila/server/test/api-client';
import {
  acceptOffer,
  createCashOffer,
  createSwapOffer,
  joinWaitlist,
  reserveListing,
  sellListing,
} from '@tebdila/server/test/deal-factory';
import type { TestServer } from '@tebdila/server/test/test-server';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { TRUSTED_SELLER } from '../support/members';
import { createSampleListing } from '../support/photos';
import { captureErrorAndLoading } from '../support/query-states';
import { buildChatRoute, buildDetailRoute } from '../support/routes';
import { captureScreen, failRequests, stallRequests } from '../support/screens';
import { captureSheet, closeSheet } from '../support/sheets';

const LONGEST_TITLE = 'Peugeot 208 GT Line 1.2 PureTech 130, toutes options, première main, 00 peinture';
const EXTREME_FIELDS = { title: LONGEST_TITLE, priceDzd: 500_000_000 };
const OFFERS_ROUTE = { name: 'Tabs', params: { screen: 'Inbox', params: { tab: 'offers' } } };

async function createSampleDeal(server: TestServer) {
  const seller = await createUser(server, { displayName: 'Yacine', ...TRUSTED_SELLER });
  const buyer = await createUser(server, { displayName: 'Sara', ...TRUSTED_SELLER, ratingSum: 124 });
  const otherBuyer = await createUser(server, { displayName: 'Mehdi' });
  const listing = await createSampleListing(seller, 'phone');
  return { seller, buyer, otherBuyer, listing, route: buildDetailRoute(listing) };
}

test('offer composer', async ({ server, openPhone, t }) => {
  const { buyer, route } = await createSampleDeal(server);
  const phone = await openPhone({ user: buyer, route });
  const sheet = phone.getByRole('dialog');
  await getButton(phone, t('listingDetail.makeOffer')).click();
  await getButton(phone, t('offerForm.send')).click();
  await captureSheet(phone, 'composer-cash-invalid');
  await sheet.getByRole('tab', { name: t('modes.swap') }).click();
  await captureSheet(phone, 'composer-nothing-to-swap');
  await closeSheet(phone);

  await createSampleListing(buyer, 'shoes');
  await createSampleListing(buyer, 'bicycle');
  await createSampleListing(buyer, 'camera');
  const guitar = await createSampleListing(buyer, 'guitar');
  await createSampleListing(buyer, 'laptop');
  await getButton(phone, t('listingDetail.makeOffer')).click();
  await sheet.getByRole('radio').nth(1).click();
  await captureSheet(phone, 'composer-cash');
  await sheet.getByRole('tab', { name: t('modes.swap') }).click();
  await sheet.getByRole('checkbox').first().click();
  await captureSheet(phone, 'composer-swap');
  await sheet.getByRole('checkbox', { name: guitar.title }).click();
  await buyer.post(`/listings/${guitar.id}/archive`);
  await sheet.getByText(t('offerForm.deselectUnavailable')).waitFor();
  await captureSheet(phone, 'composer-item-unavailable');
  await sheet.getByRole('checkbox', { name: guitar.title }).click();
  await sheet.getByRole('checkbox').nth(1).click();
  await sheet.getByRole('checkbox').nth(2).click();
  await phone.context().setOffline(true);
  await phone.getByText(t('offerForm.offline')).waitFor();
  await captureSheet(phone, 'composer-offline');
  await phone.context().setOffline(false);
  await failRequests(phone, '/offers');
  await getButton(phone, t('offerForm.send')).click();
  await phone.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(phone, 'composer-error');
  await stallRequests(phone, '/offers');
  await getButton(phone, t('offerForm.send')).click();
  await captureScreen(phone, 'composer-submitting');

  await phone.unrouteAll();
  await getButton(phone, t('offers.actions.withdraw')).waitFor();
  await sheet.waitFor({ state: 'detached' });
  await captureScreen(phone, 'offer-sent');
  await getButton(phone, t('offers.actions.withdraw')).click();
  await captureSheet(phone, 'withdraw-confirmation');
  await closeSheet(phone);
  await getButton(phone, t('common.back')).click();
  await getButton(phone, t('listingDetail.viewOffer')).waitFor();
  await captureScreen(phone, 'detail-with-pending-offer');
});

test('offer composer on a reserved cash listing', async ({ server, openPhone, t }) => {
  const { seller, buyer, otherBuyer } = await createSampleDeal(server);
  const car = await createSampleListing(seller, 'car', { ...EXTREME_FIELDS, mode: 'cash' });
  await reserveListing(seller, otherBuyer, car);
  const phone = await openPhone({ user: buyer, route: buildDetailRoute(car) });
  await getButton(phone, t('waitlist.join')).waitFor();
  await captureScreen(phone, 'reserved-for-another-buyer');
  await getButton(phone, t('listingDetail.makeOffer')).click();
  // Focusing a field that is still below the window would scroll the page.
  await expect(phone.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await phone.getByRole('textbox').fill('45000');
  await captureSheet(phone, 'composer-cash-only');
  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('common.discard')).waitFor();
  await captureSheet(phone, 'composer-discard-question');
  await getButton(phone, t('common.discard')).click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });

  await getButton(phone, t('listingDetail.makeOffer')).click();
  await createCashOffer(buyer, car);
  await getButton(phone, t('offers.seeOffer')).waitFor();
  await captureSheet(phone, 'composer-offer-already-pending');
});

test('negotiation, sale and review', async ({ server, openPhone, t }) => {
  const { seller, buyer, listing } = await createSampleDeal(server);
  const laptop = await createSampleListing(buyer, 'laptop');
  const offer = await createCashOffer(buyer, listing, 120_000);
  const counter = await getSuccessBody(
    seller.post(`/offers/${offer.id}/counter`, { type: 'cash', amountDzd: 140_000 }),
  );
  const swapTerms = { type: 'swap', offeredListingIds: [laptop.id], topUpDzd: 20_000 };
  const swapOffer = await getSuccessBody(buyer.post(`/offers/${counter.id}/counter`, swapTerms));
  const phone = await openPhone({
    user: seller,
    route: buildChatRoute(offer),
    beforeLoad: page => failRequests(page, `/offers/${swapOffer.id}`),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), `/offers/${swapOffer.id}`, 'offer-card');
  await getButton(phone, t('offers.actions.accept')).waitFor();
  await captureScreen(phone, 'swap-offer-received');
  await phone.getByRole('button', { name: t('offers.history') }).click();
  await phone.getByRole('dialog').getByText(t('offers.statuses.pending')).waitFor();
  await captureSheet(phone, 'offer-history');
  for (const action of ['counter', 'decline', 'accept'] as const) {
    await closeSheet(phone);
    await getButton(phone, t(`offers.actions.${action}`)).click();
    await captureSheet(phone, `${action}-sheet`);
  }

  await phone.context().setOffline(true);
  await getButton(phone, t('offers.accept.confirm')).click();
  await phone.getByRole('dialog').getByText(t('errors.offline')).waitFor();
  await captureSheet(phone, 'accept-offline');
  await phone.context().setOffline(false);
  await getButton(phone, t('offers.accept.confirm')).click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await getButton(phone, t('deals.actions.complete')).waitFor();
  await captureScreen(phone, 'deal-agreed');
  await getButton(phone, t('deals.actions.complete')).click();
  await captureSheet(phone, 'mark-sold-confirmation');
  await getButton(phone, t('deals.complete.confirm')).click();
  await phone.getByText(t('review.dealDone')).waitFor();
  await captureSheet(phone, 'review-prompt');
  await phone.getByRole('radio').nth(3).click();
  await phone.getByLabel(t('review.comment')).fill('À l’heure, et le MacBook est comme décrit.');
  await stallRequests(phone, '/reviews');
  await getButton(phone, t('review.submit')).click();
  await captureSheet(phone, 'review-submitting');

  await phone.unrouteAll();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.getByText(listing.title).filter({ visible: true }).first().click();
  await phone.getByText(t('deals.completedWith', { name: 'Sara' })).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'sold-as-seller');
});

test('offers list', async ({ server, openPhone, t }) => {
  const { seller, buyer, otherBuyer, listing } = await createSampleDeal(server);
  await sellListing(seller, otherBuyer, await createSampleListing(seller, 'sofa'));
  const car = await createSampleListing(seller, 'car', EXTREME_FIELDS);
  await acceptOffer(seller, await createCashOffer(buyer, car, 500_000_000));
  await createCashOffer(otherBuyer, car, 499_999_999);
  await createSwapOffer(buyer, listing, [await createSampleListing(buyer, 'laptop')], 20_000);

  const phone = await openPhone({
    user: seller,
    route: OFFERS_ROUTE,
    beforeLoad: page => failRequests(page, '/offers'),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/offers', 'offers');
  await phone.getByRole('tab', { name: t('offers.directions.sent') }).click();
  await phone.getByText(t('offers.empty.sent.title')).waitFor();
  await captureScreen(phone, 'offers-empty');
  await phone.getByRole('tab', { name: t('offers.directions.received') }).click();
  await getButton(phone, t('offers.actions.accept')).waitFor();
  await captureScreen(phone, 'offers-received');
  await phone.getByRole('link', { name: LONGEST_TITLE }).first().click();
  await phone.getByText(t('offers.kinds.cash'), { exact: true }).waitFor();
  await captureScreen(phone, 'highest-cash-offer-on-reserved-listing');

  await getButton(phone, t('common.back')).click();
  await phone.context().setOffline(true);
  await phone.getByText(t('common.offline')).filter({ visible: true }).waitFor();
  await captureScreen(phone, 'offers-offline');
});

test('reservation as the seller', async ({ server, openPhone, t }) => {
  const { seller, buyer, otherBuyer, listing, route } = await createSampleDeal(server);
  const phone = await openPhone({ user: seller, route });
  await failRequests(phone, `/listings/${listing.id}/buyers`);
  await getButton(phone, t('deals.actions.complete')).click();
  await captureErrorAndLoading(
    getButton(phone, t('common.retry')),
    `/listings/${listing.id}/buyers`,
    'buyer-picker',
  );
  await phone.getByText(t('deals.picker.empty')).waitFor();
  await captureSheet(phone, 'buyer-picker-empty');
  await getButton(phone, t('deals.soldElsewhere.title')).click();
  await getButton(phone, t('deals.soldElsewhere.confirm')).waitFor();
  await captureSheet(phone, 'sold-elsewhere');
  await closeSheet(phone);

  for (const user of [otherBuyer, buyer]) {
    await createCashOffer(user, listing, 130_000);
    await getButton(phone, t('notifications.dismiss')).click();
  }
  await getButton(phone, t('deals.actions.reserve')).click();
  await getButton(phone, 'Sara').waitFor();
  await captureSheet(phone, 'buyer-picker');
  await getButton(phone, 'Sara').click();
  await getButton(phone, t('deals.reserve.confirm')).waitFor();
  await captureSheet(phone, 'reserve-confirmation');
  await getButton(phone, t('deals.reserve.confirm')).click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });

  await joinWaitlist(otherBuyer, listing);
  await joinWaitlist(
    await createUser(server, { displayName: 'لينا بن علي', completedDeals: 7, cancelledDeals: 2 }),
    listing,
  );
  const waitlistButton = getButton(phone, t('waitlist.count', { count: 2 }));
  await waitlistButton.scrollIntoViewIfNeeded();
  await captureScreen(phone, 'reserved-as-seller');
  await waitlistButton.click();
  await phone.getByRole('link', { name: 'Mehdi' }).waitFor();
  await captureSheet(phone, 'waiting-members');
  await getButton(phone, t('waitlist.removal.label', { name: 'Mehdi' })).click();
  await getButton(phone, t('waitlist.removal.confirm')).waitFor();
  await captureSheet(phone, 'waiting-member-removal');
  await getButton(phone, t('waitlist.removal.confirm')).click();
  await getButton(phone, t('waitlist.removal.confirm')).waitFor({ state: 'detached' });
  await closeSheet(phone);
  await getButton(phone, t('deals.actions.release')).click();
  await captureSheet(phone, 'release-confirmation');
});

test('waiting as a buyer', async ({ server, openPhone, t }) => {
  const { seller, buyer, otherBuyer, listing } = await createSampleDeal(server);
  const car = await createSampleListing(seller, 'car', EXTREME_FIELDS);
  const reservation = await reserveListing(seller, otherBuyer, listing);
  await reserveListing(seller, otherBuyer, car);
  await joinWaitlist(await createUser(server), car);
  const phone = await openPhone({
    user: buyer,
    route: { name: 'Tabs', params: { screen: 'Favourites', params: { tab: 'waitlists' } } },
    beforeLoad: page => failRequests(page, '/me/waitlists'),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/me/waitlists', 'own-waitlists');
  await phone.getByText(t('waitlist.emptyTitle')).waitFor();
  await captureScreen(phone, 'own-waitlists-empty');

  await joinWaitlist(buyer, car);
  await joinWaitlist(buyer, listing);
  await phone.getByText(t('waitlist.next')).waitFor();
  await captureScreen(phone, 'own-waitlists');
  await phone.getByRole('link', { name: listing.title }).click();
  await phone.getByText(t('waitlist.count', { count: 1 })).waitFor();
  await captureScreen(phone, 'detail-while-waiting');
  await getButton(phone, t('waitlist.leave')).click();
  await captureSheet(phone, 'leave-confirmation');
  await closeSheet(phone);

  await seller.post(`/reservations/${reservation.id}/release`);
  await getButton(phone, t('notifications.dismiss')).click();
  await phone
    .getByText(t('deals.reservedFor.viewer'), { exact: true })
    .evaluate(title => title.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'waitlist-turn');
  await getButton(phone, t('common.back')).click();
  await phone.getByText(t('waitlist.yourTurn'), { exact: true }).waitFor();
  await captureScreen(phone, 'own-waitlists-turn');
  await getButton(phone, t('deals.openChat')).click();
  await phone.getByRole('textbox').waitFor();
  await getButton(phone, t('deals.actions.decline')).waitFor();
  await captureScreen(phone, 'waitlist-turn-chat');
  await getButton(phone, t('deals.actions.decline')).click();
  await captureSheet(phone, 'decline-reservation');
});
