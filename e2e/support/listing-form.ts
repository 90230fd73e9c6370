import type { Page } from '@playwright/test';
import type { getTranslator } from '@tebdila/locales/translator';

import { getButton } from './fixtures';
import { choosePhotos } from './photos';

type Translator = ReturnType<typeof getTranslator>;

export const NEW_LISTING_ROUTE = { name: 'ListingForm', params: {} };

export async function fillItemStep(phone: Page, t: Translator, { photoCount = 3 } = {}) {
  await choosePhotos(getButton(phone, t('listingForm.gallery')), 'bicycle', photoCount);
  await getButton(phone, t('photos.position', { position: 1, total: photoCount })).waitFor();
  await phone.getByRole('textbox', { name: t('listingFields.title') }).fill('Vintage city bicycle');
  await phone.getByRole('radio', { name: t('categories.sport') }).click();
  await phone.getByRole('radio', { name: t('conditions.good') }).click();
}

/** Fills both steps with a bicycle at 4.5 million in mode both, and stops on the preview. */
export async function fillListingForm(phone: Page, t: Translator) {
  await fillItemStep(phone, t);
  await getButton(phone, t('common.continue')).click();
  await phone.getByRole('radio', { name: t('modes.both') }).click();
  await phone.getByRole('textbox', { name: t('listingFields.price') }).fill('4.5');
  await getButton(phone, t('listingForm.preview')).click();
}
