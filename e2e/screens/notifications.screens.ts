import { notifyUser } from '@tebdila/server/test/notification-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { createSampleListing } from '../support/photos';
import { captureErrorAndLoading } from '../support/query-states';
import { captureScreen, failRequests } from '../support/screens';

const LONGEST_TITLE = 'Canapé trois places en velours vert, pieds en bois massif, très peu servi, Alger';

test('notifications', async ({ openPhone, server, t }) => {
  const user = await createUser(server);
  const sara = await createUser(server, { displayName: 'Sara' });
  const amine = await createUser(server, { displayName: 'أمين' });
  const phoneListing = await createSampleListing(user, 'phone');
  const sofa = await createSampleListing(sara, 'sofa', { title: LONGEST_TITLE });
  const scooter = await createSampleListing(amine, 'scooter');

  const phone = await openPhone({
    user,
    route: { name: 'Notifications' },
    beforeLoad: page => failRequests(page, '/notifications'),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/notifications', 'notifications');
  await phone.getByText(t('notifications.emptyTitle')).waitFor();
  await captureScreen(phone, 'notifications-empty');

  await notifyUser(user, { type: 'verification_approved' });
  await notifyUser(user, { type: 'price_drop', listingId: sofa.id });
  await notifyUser(user, { type: 'review_received', actorId: sara.id });
  await server.pool.query(
    `UPDATE notifications SET is_read = true, created_at = created_at - interval '1 day'`,
  );
  await notifyUser(user, { type: 'meeting_accepted', actorId: amine.id, listingId: scooter.id });
  await notifyUser(user, { type: 'waitlist_turn', listingId: sofa.id });
  await notifyUser(user, { type: 'offer_received', actorId: sara.id, listingId: phoneListing.id });
  await phone.getByRole('button', { name: phoneListing.title }).nth(1).waitFor();
  await getButton(phone, t('notifications.dismiss')).click();
  await captureScreen(phone, 'notifications');

  await getButton(phone, t('common.back')).click();
  await notifyUser(user, { type: 'offer_countered', actorId: sara.id, listingId: phoneListing.id });
  await getButton(phone, t('notifications.dismiss')).waitFor();
  await captureScreen(phone, 'notification-banner');

  await getButton(phone, t('notifications.dismiss')).click();
  await phone.getByRole('button', { name: t('notifications.title') }).click();
  await phone.getByRole('button', { name: phoneListing.title }).nth(1).waitFor();
  await phone.context().setOffline(true);
  await getButton(phone, t('notifications.markAllRead')).click();
  await phone.getByText(t('errors.offline')).first().waitFor();
  await captureScreen(phone, 'notifications-offline');
});
