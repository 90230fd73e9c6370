import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { captureScreen, stallRequests } from '../support/screens';
import { waitForCode } from '../support/sent-codes';

test('sign-in by SMS', async ({ openPhone, server, t }) => {
  const phone = await openPhone({ route: { name: 'SignIn', params: { reason: 'offer' } } });
  const numberField = phone.getByRole('textbox', { name: t('auth.mobileNumber') });
  const codeField = phone.getByRole('textbox', { name: t('auth.code') });
  await numberField.waitFor();
  await captureScreen(phone, 'sign-in');

  await numberField.fill('021 23 45 67');
  await getButton(phone, t('auth.sendCode')).click();
  await captureScreen(phone, 'sign-in-landline');

  await numberField.fill('551 23 45 67');
  await getButton(phone, t('auth.sendCode')).click();
  await codeField.fill('482');
  await captureScreen(phone, 'code');

  await getButton(phone, t('common.change')).click();
  await getButton(phone, t('auth.sendCode')).click();
  await getButton(phone, t('auth.haveCode')).waitFor();
  await captureScreen(phone, 'sign-in-rate-limited');

  await getButton(phone, t('auth.haveCode')).click();
  await codeField.fill('000000');
  await phone.getByText(t('errors.code_incorrect')).waitFor();
  await captureScreen(phone, 'code-incorrect');

  await phone.context().setOffline(true);
  await codeField.fill(await waitForCode(server.smsGateway));
  await phone.getByText(t('errors.offline')).waitFor();
  await captureScreen(phone, 'code-offline');

  await phone.context().setOffline(false);
  await getButton(phone, t('common.continue')).click();
  await phone.getByRole('textbox', { name: t('profile.displayName') }).fill('Yacine');
  await stallRequests(phone, '/auth/sms/register');
  await getButton(phone, t('auth.createMyAccount')).click();
  await captureScreen(phone, 'registration-submitting');
});

test('sign-in by e-mail', async ({ openPhone, t }) => {
  const phone = await openPhone({ route: { name: 'SignIn', params: { reason: 'expired' } } });
  await phone.getByRole('tab', { name: t('auth.emailTab') }).click();
  await phone.getByRole('textbox', { name: t('auth.email') }).fill('sara.benali@example.com');
  await phone.getByRole('textbox', { name: t('auth.password') }).fill('wrong password');
  await getButton(phone, t('common.signIn')).click();
  await phone.getByText(t('errors.credentials_incorrect')).waitFor();
  await captureScreen(phone, 'email-sign-in-refused');

  await getButton(phone, t('auth.createAccount')).click();
  await getButton(phone, t('auth.createMyAccount')).click();
  await captureScreen(phone, 'email-registration-invalid');

  await getButton(phone, t('common.back')).click();
  await getButton(phone, t('auth.forgotPassword')).click();
  await phone.context().setOffline(true);
  await getButton(phone, t('auth.sendCode')).click();
  await phone.getByRole('alert').waitFor();
  await captureScreen(phone, 'reset-offline');

  await phone.context().setOffline(false);
  await getButton(phone, t('auth.sendCode')).click();
  await phone.getByRole('textbox', { name: t('auth.code') }).fill('482913');
  await captureScreen(phone, 'reset-new-password');
});

test('e-mail confirmation', async ({ openPhone, server, t }) => {
  const user = await createUser(server, { displayName: 'Sara', phone: null, email: 'sara@example.com' });
  const phone = await openPhone({ user, route: { name: 'Tabs', params: { screen: 'Profile' } } });
  await getButton(phone, t('profile.confirmEmail')).click();
  await getButton(phone, t('auth.sendCode')).waitFor();
  await captureScreen(phone, 'confirm-email');

  await getButton(phone, t('auth.sendCode')).click();
  await phone.getByRole('textbox', { name: t('auth.code') }).waitFor();
  await captureScreen(phone, 'confirm-email-code');

  await phone.getByRole('textbox', { name: t('auth.code') }).fill(await waitForCode(server.mailer));
  await phone.getByText(t('auth.emailConfirmed')).waitFor();
  await captureScreen(phone, 'confirm-email-done');
});
