import { getButton, test } from '../support/fixtures';
import { captureScreen } from '../support/screens';

test('onboarding', async ({ openPhone, t }) => {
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
});
