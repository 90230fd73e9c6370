import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { createSampleListing } from '../support/photos';
import { captureScreen } from '../support/screens';

/** Runs in the page. The app shows the splash until its storage has been read. */
function stallStorageReads() {
  Object.defineProperty(window, 'previewServices', {
    set(services) {
      services.keyValueStorage.getItem = () => new Promise(() => undefined);
    },
  });
}

test('splash', async ({ openPhone }) => {
  const phone = await openPhone({ beforeLoad: page => page.addInitScript(stallStorageReads) });
  await phone.getByRole('img').first().waitFor();
  await captureScreen(phone, 'splash');
});

test('onboarding', async ({ openPhone, server, t }) => {
  const listing = await createSampleListing(await createUser(server), 'scooter', { photoCount: 2 });
  const phone = await openPhone({ isNewInstall: true, blockedPermissions: ['location'] });
  await phone.getByRole('radio', { name: t('language.name') }).click();
  await captureScreen(phone, 'language');

  await getButton(phone, t('common.continue')).click();
  await getButton(phone, t('onboarding.allowLocation')).waitFor();
  await captureScreen(phone, 'location');

  await getButton(phone, t('onboarding.allowLocation')).click();
  await phone.getByText(t('location.denied')).waitFor();
  await captureScreen(phone, 'wilaya-location-denied');

  await phone.getByRole('textbox').fill('1');
  await phone.getByRole('radio', { name: '13' }).click();
  await captureScreen(phone, 'wilaya-selected');

  await phone.getByRole('textbox').fill('Paris');
  await captureScreen(phone, 'wilaya-no-match');

  await phone.getByRole('textbox').fill('16');
  await phone.getByRole('radio', { name: '16' }).click();
  await phone.getByRole('button').last().click();
  await phone.getByText(t('deck.swipeHint')).waitFor();
  await captureScreen(phone, 'first-card');

  // A listing without fields makes the detail screen throw. The report of that error is expected.
  await phone.route(`${server.url}/listings/${listing.id}`, route => route.fulfill({ json: {} }));
  await phone.evaluate(() => {
    window.reportError = () => undefined;
  });
  await phone.getByRole('button', { name: listing.title }).click();
  await phone.getByText(t('states.crashTitle')).waitFor();
  await captureScreen(phone, 'crash');
});
