import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { fillItemStep, NEW_LISTING_ROUTE } from '../support/listing-form';
import { choosePhotos, createSampleListing } from '../support/photos';
import { captureErrorAndLoading } from '../support/query-states';
import { captureScreen, failRequests, stallRequests } from '../support/screens';
import { captureSheet, closeSheet } from '../support/sheets';

test('publishing', async ({ server, openPhone, t }) => {
  const phone = await openPhone({ user: await createUser(server), route: NEW_LISTING_ROUTE });
  await getButton(phone, t('listingForm.gallery')).waitFor();
  await captureScreen(phone, 'item-empty');

  await getButton(phone, t('common.continue')).click();
  await phone.getByText(t('fieldErrors.photos_required')).waitFor();
  await captureScreen(phone, 'item-errors');

  await fillItemStep(phone, t);
  await phone
    .getByRole('textbox', { name: t('listingFields.description') })
    .fill('New tyres, basket included.');
  await captureScreen(phone, 'item-bottom');
  await phone.getByText(t('listingForm.itemHeading')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'item');

  await getButton(phone, t('common.continue')).click();
  const priceField = phone.getByRole('textbox', { name: t('listingFields.price') });
  await priceField.fill('4.5');
  await phone.getByRole('textbox', { name: t('listingForm.wishes') }).fill('A guitar or a games console');
  await phone.getByRole('checkbox', { name: t('categories.phones') }).click();
  await priceField.focus();
  await captureScreen(phone, 'terms');
  await getButton(phone, t('common.change')).click();
  await captureSheet(phone, 'listing-location');
  await closeSheet(phone);

  await getButton(phone, t('listingForm.preview')).click();
  await getButton(phone, t('listingForm.publish')).waitFor();
  await captureScreen(phone, 'preview');

  await phone.context().setOffline(true);
  await getButton(phone, t('listingForm.publish')).click();
  await phone.getByText(t('publishing.titles.queued')).waitFor();
  await captureScreen(phone, 'queued');

  await failRequests(phone, '/media');
  await phone.context().setOffline(false);
  await phone.getByText(t('publishing.titles.failed')).waitFor();
  await captureScreen(phone, 'failed');

  await phone.unrouteAll();
  await stallRequests(phone, '/media');
  const mediaUrl = `${server.url}/media`;
  await phone.route(mediaUrl, route => route.continue(), { times: 1 });
  await Promise.all([phone.waitForResponse(mediaUrl), getButton(phone, t('common.retry')).click()]);
  await captureScreen(phone, 'sending');

  await phone.unrouteAll();
  await getButton(phone, t('ownListing.swapMatches')).waitFor();
  await captureScreen(phone, 'published');
});

test('editing', async ({ server, openPhone, t }) => {
  const user = await createUser(server);
  const listing = await createSampleListing(user, 'car', {
    photoCount: 7,
    mode: 'swap',
    wishCategories: ['vehicles', 'home', 'tools', 'sport', 'other'],
  });
  const route = { name: 'ListingForm', params: { listingId: listing.id } };
  const phone = await openPhone({
    user,
    route,
    blockedPermissions: ['camera'],
    beforeLoad: page => failRequests(page, `/listings/${listing.id}`),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), `/listings/${listing.id}`, 'edit');

  await choosePhotos(getButton(phone, t('listingForm.camera')), 'scooter');
  await phone.getByText(t('photos.cameraDenied')).waitFor();
  await captureScreen(phone, 'camera-denied');

  await getButton(phone, t('photos.position', { position: 2, total: 8 })).click();
  await captureSheet(phone, 'photo-menu');
  await getButton(phone, t('listingForm.makeCover')).click();

  await getButton(phone, t('common.continue')).click();
  await phone.getByRole('textbox', { name: t('price.estimatedValue') }).fill('2850000');
  await getButton(phone, t('listingForm.preview')).click();
  await phone.getByText(t('fieldErrors.price_too_high')).waitFor();
  await captureScreen(phone, 'price-in-dinars');

  await getButton(phone, t('common.close')).click();
  await captureSheet(phone, 'exit');
});

test('stored drafts', async ({ server, openPhone, t }) => {
  const user = await createUser(server);
  const items = Array.from({ length: 20 }, (_, index) => ({
    id: `draft-${index}`,
    userId: user.id,
    listingId: null,
    status: index === 1 ? 'failed' : 'editing',
    values: { title: index === 0 ? '' : 'Guitare acoustique', photos: [] },
  }));
  const phone = await openPhone({
    user,
    route: NEW_LISTING_ROUTE,
    beforeLoad: page =>
      page.addInitScript(
        drafts => localStorage.setItem('tebdila.drafts', drafts),
        JSON.stringify({ items, publications: [] }),
      ),
  });
  await phone.getByText(t('drafts.limitTitle')).waitFor();
  await captureScreen(phone, 'draft-limit');

  await getButton(phone, t('publishing.openMyListings')).click();
  const deleteButton = getButton(phone, t('drafts.deleteNamed', { title: t('drafts.untitled') }));
  await deleteButton.waitFor();
  await captureScreen(phone, 'draft-list');
  await deleteButton.click();
  await getButton(phone, t('drafts.delete')).click();
  await getButton(phone, t('myListings.create')).first().click();
  await getButton(phone, t('drafts.resume')).waitFor();
  await captureScreen(phone, 'resume-draft');
});
