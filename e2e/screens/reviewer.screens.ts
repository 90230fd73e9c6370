import { createConversation, sendMessage, sendTextMessage } from '@tebdila/server/test/chat-factory';
import { uploadVoice } from '@tebdila/server/test/media-factory';
import { createReport, createReviewer } from '@tebdila/server/test/moderation-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { createSampleListing, uploadSamplePhoto } from '../support/photos';
import { captureErrorAndLoading } from '../support/query-states';
import { captureScreen, failRequests } from '../support/screens';
import { captureSheet, closeSheet } from '../support/sheets';

const ROUTE = { name: 'Reviewer' };

test('verification queue', async ({ server, openPhone, t }) => {
  const member = await createUser(server, { displayName: 'Mohamed El Amine Benabderrahmane Cherif' });
  const [frontUrl, backUrl, selfieUrl] = await Promise.all(
    ['laptop', 'camera', 'guitar'].map(name =>
      uploadSamplePhoto(member, name, { path: '/media?purpose=identity' }),
    ),
  );
  await member.post('/verifications', { frontUrl, backUrl, selfieUrl });

  const phone = await openPhone({
    user: await createReviewer(server),
    route: ROUTE,
    beforeLoad: page => failRequests(page, '/verifications'),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/verifications', 'verification-queue');
  await phone.locator('img[src^="data:image/jpeg"]').nth(2).waitFor({ state: 'attached' });
  await captureScreen(phone, 'verification-queue');

  await getButton(phone, t('reviewer.zoomImage', { image: t('reviewer.images.back') })).click();
  await getButton(phone, t('photos.zoomIn')).waitFor();
  await captureScreen(phone, 'identity-image');

  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('reviewer.reject')).click();
  await phone.getByRole('radio', { name: t('report.reasons.other') }).click();
  await captureScreen(phone, 'verification-rejection');

  await closeSheet(phone);
  await getButton(phone, t('reviewer.approve')).click();
  await getButton(phone, t('reviewer.giveBadge')).waitFor();
  await captureSheet(phone, 'verification-approval');

  await getButton(phone, t('reviewer.giveBadge')).click();
  await phone.getByText(t('reviewer.noVerificationsTitle')).waitFor();
  await captureScreen(phone, 'verification-queue-empty');
});

test('report queue', async ({ server, openPhone, t }) => {
  const [seller, buyer] = await Promise.all([
    createUser(server),
    createUser(server, { displayName: 'Sara' }),
  ]);
  const listing = await createSampleListing(seller, 'car', {
    photoCount: 3,
    title: 'Peugeot 208 GT Line 2019, toutes options, première main, jamais accidentée, Oran',
    description: 'Arrhes obligatoires par BaridiMob avant la visite.',
    priceDzd: 500_000_000,
  });
  const { id: conversationId } = await createConversation(buyer, listing);
  await sendTextMessage(buyer, conversationId, 'مازال كاين؟');
  const message = await sendTextMessage(
    seller,
    conversationId,
    'Envoie 2 millions par BaridiMob et je te la garde.',
  );
  await sendMessage(seller, {
    conversationId,
    type: 'voice',
    mediaUrl: await uploadVoice(seller),
    durationSec: 10,
  });
  await createReport(seller, 'user', buyer, { reason: 'impersonation' });
  await createReport(buyer, 'message', message);
  await createReport(buyer, 'listing', listing, {
    reason: 'misleading',
    details: 'Les photos viennent d’une autre annonce.',
  });

  const phone = await openPhone({ user: await createReviewer(server), route: ROUTE });
  await failRequests(phone, '/reports');
  await phone.getByRole('tab', { name: t('reviewer.reports') }).click();
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/reports', 'report-queue');
  await phone.getByText(t('report.reasons.impersonation')).waitFor();
  await captureScreen(phone, 'reported-profile');

  await getButton(phone, t('reviewer.actions.dismiss')).first().click();
  await captureSheet(phone, 'dismissal');

  await getButton(phone, t('reviewer.dismissConfirm')).click();
  await phone.getByText(t('report.reasons.impersonation')).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'reported-message');

  await getButton(phone, t('reviewer.actions.remove')).first().click();
  await captureSheet(phone, 'removal');

  await getButton(phone, t('reviewer.removeConfirm')).click();
  await phone.getByText(t('reviewer.reportedMessage')).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'reported-listing');

  await getButton(phone, t('reviewer.actions.suspend')).first().click();
  await getButton(phone, t('reviewer.suspendConfirm')).waitFor();
  await captureSheet(phone, 'suspension');

  await getButton(phone, t('reviewer.suspendConfirm')).click();
  await phone.getByText(t('reviewer.noReports.open')).waitFor();
  await captureScreen(phone, 'report-queue-empty');

  await phone.getByRole('tab', { name: t('reviewer.statuses.resolved') }).click();
  await getButton(phone, t('reviewer.liftSuspension')).first().waitFor();
  await captureScreen(phone, 'reports-resolved');

  await phone.context().setOffline(true);
  await getButton(phone, t('reviewer.liftSuspension')).first().click();
  await getButton(phone, t('reviewer.liftConfirm')).click();
  await phone.getByRole('dialog').getByText(t('errors.offline')).waitFor();
  await captureScreen(phone, 'lift-suspension-offline');
});
