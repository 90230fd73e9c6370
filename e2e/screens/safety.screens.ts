import {
  createConversationWithMembers,
  createMeeting,
  sendTextMessage,
} from '@tebdila/server/test/chat-factory';
import { createCashOffer } from '@tebdila/server/test/deal-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { captureErrorAndLoading } from '../support/query-states';
import { captureScreen, failRequests, stallRequests } from '../support/screens';
import { captureSheet } from '../support/sheets';

test('blocked members', async ({ server, openPhone, t }) => {
  const user = await createUser(server);
  const blockedMember = await createUser(server, { displayName: 'Mohamed El Amine Benabderrahmane' });
  await user.put(`/blocks/${blockedMember.id}`);
  const phone = await openPhone({
    user,
    route: { name: 'BlockedMembers' },
    beforeLoad: page => failRequests(page, '/blocks'),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/blocks', 'blocked-members');
  await getButton(phone, t('block.unblock')).waitFor();
  await captureScreen(phone, 'blocked-members');

  await getButton(phone, t('block.unblock')).click();
  await getButton(phone, t('block.confirmUnblock')).waitFor();
  await captureSheet(phone, 'unblock');

  await getButton(phone, t('block.confirmUnblock')).click();
  await phone.getByText(t('block.emptyTitle')).waitFor();
  await captureScreen(phone, 'blocked-members-empty');
});

test('account deletion', async ({ server, openPhone, t }) => {
  const phone = await openPhone({ user: await createUser(server), route: { name: 'DeleteAccount' } });
  await getButton(phone, t('accountDeletion.delete')).waitFor();
  await captureScreen(phone, 'account-deletion');

  await getButton(phone, t('accountDeletion.delete')).click();
  await phone.context().setOffline(true);
  await getButton(phone, t('accountDeletion.confirm')).click();
  await phone.getByRole('dialog').getByText(t('errors.offline')).waitFor();
  await captureScreen(phone, 'account-deletion-offline');

  await phone.context().setOffline(false);
  await getButton(phone, t('accountDeletion.confirm')).click();
  await phone.getByText(t('accountDeletion.done')).waitFor();
  await captureScreen(phone, 'account-deletion-done');
});

test("a visitor's settings", async ({ openPhone, t }) => {
  const phone = await openPhone({ route: { name: 'Settings' } });
  await phone.getByText('support@tebdila.example').waitFor();
  await captureScreen(phone, 'settings-signed-out');

  for (const page of ['terms', 'privacy']) {
    await getButton(phone, t(`settings.${page}`)).click();
    await phone.getByText(t(`legal.summaries.${page}`)).waitFor();
    await captureScreen(phone, `legal-${page}`);
    await getButton(phone, t('common.back')).click();
  }
  await getButton(phone, t('settings.safetyTips')).click();
  await phone.getByText(t('safetyTips.bannerTitle')).waitFor();
  await captureScreen(phone, 'safety-tips');
});

test('member menu', async ({ server, openPhone, t }) => {
  const [user, member] = await Promise.all([createUser(server), createUser(server)]);
  const phone = await openPhone({ user, route: { name: 'MemberProfile', params: { userId: member.id } } });
  await getButton(phone, t('common.moreOptions')).click();
  await getButton(phone, t('profile.report')).click();
  await getButton(phone, t('report.send')).click();
  await phone.getByText(t('fieldErrors.reason_required')).waitFor();
  await captureScreen(phone, 'report-without-reason');

  await phone.getByRole('radio', { name: t('report.reasons.scam') }).click();
  await phone.getByRole('textbox').fill('Il demande des arrhes par BaridiMob.');
  await stallRequests(phone, '/reports');
  await getButton(phone, t('report.send')).click();
  await captureScreen(phone, 'report-submitting');

  await phone.unrouteAll();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(phone, 'report-sent');

  await getButton(phone, t('common.moreOptions')).click();
  await phone.getByRole('button', { name: t('block.confirm') }).click();
  await getButton(phone, t('common.cancel')).waitFor();
  await captureSheet(phone, 'block');

  await getButton(phone, t('block.confirm')).click();
  await phone.getByText(t('profile.blocked')).waitFor();
  await phone.getByText(t('profile.noReviewsMessage')).waitFor();
  await captureScreen(phone, 'member-blocked');
});

test('chat with a deleted member', async ({ server, openPhone, t }) => {
  const { seller, buyer, listing, conversationId } = await createConversationWithMembers(server);
  await createCashOffer(buyer, listing);
  await sendTextMessage(seller, conversationId, 'Salam');
  await createMeeting(seller, conversationId);
  await seller.delete('/me');
  const phone = await openPhone({ user: buyer, route: { name: 'Tabs', params: { screen: 'Inbox' } } });
  await phone.getByText(t('member.deleted')).first().waitFor();
  await captureScreen(phone, 'inbox-deleted-member');

  await phone.getByText(t('member.deleted')).first().click();
  await phone.getByText(t('chat.readOnly.member_deleted')).waitFor();
  await captureScreen(phone, 'chat-deleted-member');
});
