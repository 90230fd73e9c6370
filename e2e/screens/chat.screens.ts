import {
  createConversation,
  createMeeting,
  sendMessage,
  sendTextMessage,
} from '@tebdila/server/test/chat-factory';
import { createCashOffer } from '@tebdila/server/test/deal-factory';
import { uploadVoice } from '@tebdila/server/test/media-factory';
import type { TestServer } from '@tebdila/server/test/test-server';
import { createUser } from '@tebdila/server/test/user-factory';

import { holdRecordButton } from '../support/chat';
import { getButton, test } from '../support/fixtures';
import { choosePhotos, createSampleListing, uploadSamplePhoto } from '../support/photos';
import { captureErrorAndLoading } from '../support/query-states';
import { buildChatRoute } from '../support/routes';
import { captureScreen, failRequests } from '../support/screens';
import { captureSheet, closeSheet } from '../support/sheets';

const VOICE_LEVELS = Array.from(
  { length: 28 },
  (_, index) => 0.2 + 0.8 * Math.abs(Math.sin(index * 1.9)) ** 2,
);

async function createChat(server: TestServer) {
  const seller = await createUser(server, { displayName: 'Sara', verified: 'approved', avgReplyMinutes: 20 });
  const buyer = await createUser(server);
  const listing = await createSampleListing(seller, 'phone');
  const { id: conversationId } = await createConversation(buyer, listing);
  return { seller, buyer, listing, conversationId, route: buildChatRoute({ conversationId }) };
}

test('thread and meeting', async ({ server, openPhone, t }) => {
  const { seller, buyer, listing, conversationId, route } = await createChat(server);
  const phone = await openPhone({ user: buyer, route });
  await phone.getByText(t('chat.safetyTip')).waitFor();
  await captureScreen(phone, 'chat-empty');

  await getButton(phone, t('chat.quickReplies.isAvailable')).click();
  await phone.getByRole('img', { name: t('chat.delivery.sent') }).waitFor();
  await sendTextMessage(seller, conversationId, 'إيه مازال كاين، الباتري 91%');
  await sendTextMessage(
    seller,
    conversationId,
    'Il est vendu avec sa boîte, le câble et la facture. Aucune rayure.',
  );
  const offer = await createCashOffer(buyer, listing);
  await getButton(phone, t('offers.actions.withdraw')).waitFor();
  await captureScreen(phone, 'chat-offer');

  await seller.post(`/offers/${offer.id}/accept`);
  const voice = { type: 'voice', mediaUrl: await uploadVoice(seller), payload: { levels: VOICE_LEVELS } };
  await sendMessage(seller, { conversationId, ...voice });
  await sendMessage(seller, {
    conversationId,
    type: 'photo',
    mediaUrl: await uploadSamplePhoto(seller, 'laptop'),
  });
  await createMeeting(seller, conversationId, { place: 'Grande Poste, main steps' });
  await getButton(phone, t('meeting.accept')).waitFor();
  await phone.getByRole('slider').click();
  await getButton(phone, t('voice.pause')).click();
  await captureScreen(phone, 'chat-media');

  await getButton(phone, t('meeting.accept')).click();
  await holdRecordButton(getButton(phone, t('voice.record')), /0:0[1-9]/);
  await captureScreen(phone, 'chat-recording');
  await phone.mouse.move(180, 600, { steps: 5 });
  await phone.mouse.up();

  await getButton(phone, t('meeting.cancel')).click();
  await captureSheet(phone, 'meeting-cancellation');
  await getButton(phone, t('meeting.confirmCancel')).click();

  await getButton(phone, t('meeting.propose')).click();
  await captureSheet(phone, 'meeting-form');
  const sheet = phone.getByRole('dialog');
  await sheet.getByRole('button', { name: t('meeting.date') }).click();
  await sheet.getByLabel(t('meeting.date'), { exact: true }).fill('2020-01-01');
  await getButton(sheet, t('meeting.send')).click();
  await captureScreen(phone, 'meeting-form-invalid');

  await sheet.getByLabel(t('meeting.date'), { exact: true }).fill('2099-09-23');
  await sheet.getByLabel(t('meeting.place'), { exact: true }).fill('Jardin d’Essai, entrée principale');
  await getButton(sheet, t('meeting.send')).click();
  await sheet.waitFor({ state: 'detached' });
  await captureScreen(phone, 'meeting-proposed');

  await phone.route(`${server.url}/**`, request => request.abort());
  await phone.routeWebSocket(/socket\.io/, socket => socket.close());
  await phone.reload();
  await phone.getByRole('tab', { name: t('tabs.inbox') }).click();
  await phone.getByRole('button', { name: /^Sara/ }).click();
  await getButton(phone, t('meeting.cancel')).waitFor();
  await captureScreen(phone, 'chat-after-offline-restart');
});

test('outbox and menus', async ({ server, openPhone, t }) => {
  const { seller, buyer, listing, conversationId, route } = await createChat(server);
  await sendTextMessage(seller, conversationId, 'Send me a deposit first');
  const phone = await openPhone({ user: buyer, route });

  await phone.getByText('Send me a deposit first').click({ delay: 800 });
  await captureSheet(phone, 'chat-message-options');
  await closeSheet(phone);
  await getButton(phone, t('common.moreOptions')).click();
  await captureSheet(phone, 'chat-menu');
  await closeSheet(phone);
  await getButton(phone, t('chat.add')).click();
  await captureSheet(phone, 'chat-add-menu');
  await closeSheet(phone);

  await getButton(phone, t('voice.record')).click();
  await phone.getByText(/^0:0[2-9]$/).waitFor();
  await captureScreen(phone, 'chat-recording-hands-free');
  await getButton(phone, t('voice.send')).click();
  await phone.getByRole('img', { name: t('chat.delivery.sent') }).waitFor();

  await phone.getByRole('textbox').fill('Lorem ipsum dolor. '.repeat(106));
  await captureScreen(phone, 'chat-text-too-long');

  await phone.context().setOffline(true);
  await choosePhotos(getButton(phone, t('chat.sendPhoto')), 'laptop');
  await phone.getByRole('textbox').fill('I will bring the box.');
  await getButton(phone, t('chat.send')).click();
  await getButton(phone, t('chat.photo')).waitFor();
  await captureScreen(phone, 'chat-offline');

  await seller.delete(`/listings/${listing.id}`);
  await phone.context().setOffline(false);
  await phone.getByText(t('chat.delivery.failed')).nth(1).waitFor();
  await captureScreen(phone, 'chat-not-sent');
});

test('chat states', async ({ server, openPhone, t }) => {
  const { seller, buyer, conversationId, route } = await createChat(server);
  await sendTextMessage(seller, conversationId, 'Send me a deposit first');
  await server.pool.query('UPDATE messages SET is_removed = true, body = NULL');
  const messagesPath = `/conversations/${conversationId}/messages`;
  const phone = await openPhone({
    user: buyer,
    route,
    blockedPermissions: ['microphone'],
    beforeLoad: page => failRequests(page, messagesPath),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), messagesPath, 'chat');
  await phone.getByText(t('voice.denied')).waitFor();
  await captureScreen(phone, 'chat-microphone-denied');

  await getButton(phone, t('common.moreOptions')).click();
  await getButton(phone, t('block.confirm')).click();
  await getButton(
    phone.getByRole('dialog', { name: t('block.title', { name: 'Sara' }) }),
    t('block.confirm'),
  ).click();
  await getButton(phone, t('block.unblock')).waitFor();
  await captureScreen(phone, 'chat-blocked');
});
