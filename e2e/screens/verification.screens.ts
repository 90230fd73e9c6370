import { createReviewer, createVerification } from '@tebdila/server/test/moderation-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { choosePhotos } from '../support/photos';
import { captureScreen, failRequests, stallRequests } from '../support/screens';

const ROUTE = { name: 'VerifyIdentity' };

test('verification', async ({ server, openPhone, t }) => {
  const [user, reviewer] = await Promise.all([createUser(server), createReviewer(server)]);
  const phone = await openPhone({ user, route: ROUTE });
  await getButton(phone, t('verification.agree')).waitFor();
  await captureScreen(phone, 'consent');

  await getButton(phone, t('verification.agree')).click();
  await choosePhotos(getButton(phone, t('verification.images.front')), 'laptop');
  await phone.getByText(t('verification.added')).waitFor();
  await captureScreen(phone, 'photos');

  await choosePhotos(getButton(phone, t('verification.images.back')), 'camera');
  await choosePhotos(getButton(phone, t('verification.images.selfie')), 'guitar');
  await failRequests(phone, '/verifications');
  await getButton(phone, t('verification.submit')).click();
  await phone.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(phone, 'submit-failed');

  await phone.unrouteAll();
  await getButton(phone, t('verification.submit')).click();
  await phone.getByText(t('verification.pendingTitle')).waitFor();
  await captureScreen(phone, 'pending');

  const { verification } = (await user.get('/me/verification')).body;
  await reviewer.post(`/verifications/${verification.id}/reject`, { reason: 'name_mismatch' });
  await getButton(phone, t('verification.submitAgain')).waitFor();
  await captureScreen(phone, 'rejected');

  await reviewer.post(`/verifications/${(await createVerification(user)).id}/approve`);
  await phone.getByText(t('verification.approvedMessage')).waitFor();
  await captureScreen(phone, 'approved');
});

test('verification-camera-denied', async ({ server, openPhone, t }) => {
  const phone = await openPhone({
    user: await createUser(server),
    route: ROUTE,
    blockedPermissions: ['camera'],
    beforeLoad: page => failRequests(page, '/me/verification'),
  });
  await getButton(phone, t('common.retry')).waitFor();
  await captureScreen(phone, 'error');

  await phone.unrouteAll();
  await getButton(phone, t('common.retry')).click();
  await getButton(phone, t('verification.agree')).click();
  for (const type of ['front', 'back', 'selfie']) {
    await choosePhotos(getButton(phone, t(`verification.images.${type}`)), 'camera');
  }
  await stallRequests(phone, '/media');
  await getButton(phone, t('verification.submit')).click();
  await captureScreen(phone, 'submitting');
});
