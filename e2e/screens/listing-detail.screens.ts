import {
  createCashOffer,
  joinWaitlist,
  reserveListing,
  sellListing,
} from '@tebdila/server/test/deal-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { fillItemStep } from '../support/listing-form';
import { TRUSTED_SELLER } from '../support/members';
import { createSampleListing } from '../support/photos';
import { captureErrorAndLoading } from '../support/query-states';
import { buildDetailRoute } from '../support/routes';
import { captureScreen, failRequests } from '../support/screens';
import { captureSheet, closeSheet } from '../support/sheets';

const LONGEST_FIELDS = {
  title: 'Toyota Fortuner 2.8 D-4D boîte automatique toutes options première main, 2021 TB',
  priceDzd: 500_000_000,
};

test('listing detail', async ({ server, openPhone, t }) => {
  const seller = await createUser(server, TRUSTED_SELLER);
  await createSampleListing(await createUser(server), 'phone', { title: 'Google Pixel 7 Pro' });
  const listing = await createSampleListing(seller, 'phone', {
    photoCount: 8,
    condition: 'like_new',
    swapWishes: 'A laptop or a recent console',
    wishCategories: ['computers', 'electronics'],
    description:
      'Bought last year, always in a case.\nBattery at 94%. Comes with its box, cable and receipt.',
  });
  const phone = await openPhone({ route: buildDetailRoute(listing) });
  await phone.getByText(t('grid.similar')).waitFor();
  await captureScreen(phone, 'visitor');

  await getButton(phone, t('photos.openFullScreen')).click();
  await phone.getByRole('tab', { name: t('photos.position', { position: 3, total: 8 }) }).click();
  await captureScreen(phone, 'viewer');
  await getButton(phone, t('photos.zoomIn')).click();
  await captureScreen(phone, 'viewer-zoomed');
  await getButton(phone, t('common.close')).click();

  await phone.getByText('Google Pixel 7 Pro').last().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'scrolled');

  await getButton(phone, t('common.moreOptions')).click();
  await captureSheet(phone, 'detail-menu');
});

test('listing detail of a deal', async ({ server, openPhone, t }) => {
  const [seller, buyer, user] = await Promise.all([
    createUser(server, TRUSTED_SELLER),
    createUser(server),
    createUser(server),
  ]);
  const reservedListing = await createSampleListing(seller, 'sofa');
  await reserveListing(seller, buyer, reservedListing);
  await joinWaitlist(await createUser(server), reservedListing);
  const soldListing = await createSampleListing(seller, 'car', { ...LONGEST_FIELDS, wilaya: 34 });
  await sellListing(seller, buyer, soldListing);

  for (const [name, listing] of Object.entries({ reserved: reservedListing, sold: soldListing })) {
    const phone = await openPhone({ user, route: buildDetailRoute(listing) });
    await getButton(phone, t('photos.openFullScreen')).waitFor();
    await captureScreen(phone, name);
  }
});

test('listing detail without content', async ({ openPhone, t }) => {
  const phone = await openPhone({
    route: buildDetailRoute({ id: '1' }),
    beforeLoad: page => failRequests(page, '/listings/1'),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/listings/1', 'detail');
  await phone.getByText(t('listingDetail.unavailableTitle')).waitFor();
  await captureScreen(phone, 'deleted');
});

test('my listings', async ({ server, openPhone, t }) => {
  const [user, buyer] = await Promise.all([createUser(server), createUser(server)]);
  await createSampleListing(user, 'car', LONGEST_FIELDS);
  await createSampleListing(user, 'shoes');
  const listing = await createSampleListing(user, 'laptop', { swapWishes: 'iPhone 14' });
  await createCashOffer(buyer, listing);
  const reservedListing = await createSampleListing(user, 'sofa');
  await reserveListing(user, buyer, reservedListing);
  const archivedListing = await createSampleListing(user, 'scooter', { mode: 'swap' });
  await user.post(`/listings/${archivedListing.id}/archive`);
  const phone = await openPhone({ user, route: { name: 'MyListings', params: {} } });
  await getButton(phone, t('myListings.create')).click();
  await fillItemStep(phone, t, { photoCount: 1 });
  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('drafts.keep')).click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(phone, 'my-listings');

  await getButton(phone, t('myListings.openMenu', { title: listing.title })).click();
  await captureSheet(phone, 'owner-menu');
  await getButton(phone, t('common.delete')).click();
  await getButton(phone, t('ownListing.delete.confirm')).waitFor();
  await captureSheet(phone, 'delete');
  await closeSheet(phone);

  await getButton(phone, t('myListings.openMenu', { title: listing.title })).click();
  await getButton(phone, t('ownListing.archive.action')).click();
  await getButton(phone, t('ownListing.archive.confirm')).waitFor();
  await captureSheet(phone, 'archive');
  await closeSheet(phone);

  await getButton(phone, t('drafts.deleteNamed', { title: 'Vintage city bicycle' })).click();
  await captureSheet(phone, 'delete-draft');
  await closeSheet(phone);

  await phone.getByRole('button', { name: listing.title }).first().click();
  await getButton(phone, t('ownListing.swapMatches')).waitFor();
  await captureScreen(phone, 'owner-detail');
  await getButton(phone, t('common.back')).click();

  await phone.getByRole('tab', { name: t('myListings.tabs.reserved') }).click();
  await phone.getByText(reservedListing.title).waitFor();
  await captureScreen(phone, 'my-listings-reserved');

  await failRequests(phone, '/me/listings');
  await phone.getByRole('tab', { name: t('myListings.tabs.sold') }).click();
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/me/listings', 'my-listings');
  await phone.getByText(t('myListings.emptyTitles.sold')).waitFor();
  await captureScreen(phone, 'my-listings-empty');

  await phone.getByRole('tab', { name: t('myListings.tabs.archived') }).click();
  await phone.getByText(archivedListing.title).waitFor();
  await phone.context().setOffline(true);
  await getButton(phone, t('common.retry')).waitFor();
  await captureScreen(phone, 'my-listings-offline');
  await phone.getByText(archivedListing.title).click();
  await phone.getByText(t('listingDetail.offlineCopy')).waitFor();
  await captureScreen(phone, 'archived-offline');
});
