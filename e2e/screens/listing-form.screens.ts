import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { fillItemStep, NEW_LISTING_ROUTE } from '../support/listing-form';
import { choosePhotos, createSampleListing } from '../support/photos';
import { captureScreen, failRequests, stallRequests } from '../support/screens';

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

  await getButton(phone, t('listingForm.preview')).click();
  await getButton(phone, t('listingForm.publish')).waitFor();
  await captureScreen(phone, 'preview');

  await phone.context().setOffline(true);
  await getButton(phone, t('listingForm.publish')).click();
  await phone.getByText(t('publishing.titles.queued')).waitFor();
  await captureScreen(phone, 'queued');

  await failRequests(phone, '/listings');
  await phone.context().setOffline(false);
  await phone.getByText(t('publishing.titles.failed')).waitFor();
  await captureScreen(phone, 'failed');

  await stallRequests(phone, '/listings');
  await getButton(phone, t('common.retry')).click();
  await phone.getByText(t('publishing.titles.sending')).waitFor();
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
  await phone.getByText(t('states.errorTitle')).waitFor();
  await captureScreen(phone, 'edit-error');

  await stallRequests(phone, `/listings/${listing.id}`);
  await getButton(phone, t('common.retry')).click();
  await phone.getByRole('progressbar').waitFor();
  await captureScreen(phone, 'edit-loading');

  await phone.unrouteAll();
  await choosePhotos(getButton(phone, t('listingForm.camera')), 'scooter');
  await phone.getByText(t('listingForm.cameraDenied')).waitFor();
  await captureScreen(phone, 'camera-denied');

  await getButton(phone, t('photos.position', { position: 2, total: 8 })).click();
  await getButton(phone, t('listingForm.makeCover')).hover();
  await captureScreen(phone, 'photo-menu');
  await getButton(phone, t('listingForm.makeCover')).click();

  await getButton(phone, t('common.continue')).click();
  await phone.getByRole('textbox', { name: t('price.estimatedValue') }).fill('2850000');
  await getButton(phone, t('listingForm.preview')).click();
  await phone.getByText(t('fieldErrors.price_too_high')).waitFor();
  await captureScreen(phone, 'price-in-dinars');

  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('drafts.keep')).hover();
  await captureScreen(phone, 'exit');
});
