import { createReviewer, createVerification } from '@tebdila/server/test/moderation-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { captureErrorAndLoading } from '../support/query-states';
import { captureScreen, failRequests, stallRequests } from '../support/screens';
import { takeIdentityPhoto } from '../support/verification';

const ROUTE = { name: 'VerifyIdentity' };

test('verification', async ({ server, openPhone, t }) => {
  const [user, reviewer] = await Promise.all([createUser(server), createReviewer(server)]);
  const phone = await openPhone({ user, route: ROUTE });
  await getButton(phone, t('verification.agree')).waitFor();
  await captureScreen(phone, 'verification-consent');

  await getButton(phone, t('verification.agree')).click();
  await takeIdentityPhoto(phone, t('verification.images.front'));
  await captureScreen(phone, 'verification-photos');

  await takeIdentityPhoto(phone, t('verification.images.back'));
  await takeIdentityPhoto(phone, t('verification.images.selfie'));
  await failRequests(phone, '/verifications');
  await getButton(phone, t('verification.submit')).click();
  await phone.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(phone, 'verification-submit-failed');

  await phone.unrouteAll();
  await getButton(phone, t('verification.submit')).click();
  await phone.getByText(t('verification.pendingTitle')).waitFor();
  await captureScreen(phone, 'verification-pending');

  const { verification } = (await user.get('/me/verification')).body;
  await reviewer.post(`/verifications/${verification.id}/reject`, { reason: 'name_mismatch' });
  await getButton(phone, t('verification.submitAgain')).waitFor();
  await captureScreen(phone, 'verification-rejected');

  await reviewer.post(`/verifications/${(await createVerification(user)).id}/approve`);
  await phone.getByText(t('verification.approvedMessage')).waitFor();
  await captureScreen(phone, 'verification-approved');
});

test('verification without a camera', async ({ server, openPhone, t }) => {
  const phone = await openPhone({
    user: await createUser(server),
    route: ROUTE,
    blockedPermissions: ['camera'],
    beforeLoad: page => failRequests(page, '/me/verification'),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/me/verification', 'verification');
  await getButton(phone, t('verification.agree')).click();
  await takeIdentityPhoto(phone, t('verification.images.front'));
  await captureScreen(phone, 'verification-camera-denied');

  await takeIdentityPhoto(phone, t('verification.images.back'));
  await takeIdentityPhoto(phone, t('verification.images.selfie'));
  await phone.context().setOffline(true);
  await getButton(phone, t('verification.submit')).click();
  await phone.getByText(t('errors.offline')).waitFor();
  await captureScreen(phone, 'verification-offline');

  await phone.context().setOffline(false);
  await phone.getByText(t('common.offline'), { exact: true }).last().waitFor({ state: 'hidden' });
  await stallRequests(phone, '/media');
  await getButton(phone, t('verification.submit')).click();
  await captureScreen(phone, 'verification-submitting');
});
