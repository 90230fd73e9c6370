import { expect } from '@playwright/test';
import { createConversationWithMembers, sendTextMessage } from '@tebdila/server/test/chat-factory';

import { holdRecordButton } from '../support/chat';
import { getButton, test } from '../support/fixtures';
import { choosePhotos } from '../support/photos';
import { buildChatRoute } from '../support/routes';

test('acceptance 9: a 10-second voice message and a photo play and display on the other device', async ({
  server,
  openPhone,
}) => {
  const { seller, buyer, conversationId } = await createConversationWithMembers(server);
  const route = buildChatRoute({ conversationId });
  const [sellerPhone, buyerPhone] = await Promise.all(
    [seller, buyer].map(user => openPhone({ user, route })),
  );

  await holdRecordButton(getButton(buyerPhone, 'Record a voice message'), /0:1\d/);
  await buyerPhone.mouse.up();
  await choosePhotos(getButton(buyerPhone, 'Send a photo'), 'laptop');

  await getButton(sellerPhone, 'Play the voice message').click();
  await expect(sellerPhone.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:0[1-9] \/ 0:1[01]$/);
  const photo = getButton(sellerPhone, 'Photo').locator('img');
  await expect(photo).toHaveAttribute('src', /-(1024x\d+|\d+x1024)-/);
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('acceptance 10: a text sent in airplane mode is pending, then delivered after reconnecting', async ({
  server,
  openPhone,
}) => {
  const { seller, buyer, conversationId } = await createConversationWithMembers(server);
  const buyerPhone = await openPhone({ user: buyer, route: buildChatRoute({ conversationId }) });
  await buyerPhone.getByRole('textbox', { name: 'Message' }).fill('I will bring the box.');

  await buyerPhone.context().setOffline(true);
  await expect(buyerPhone.getByText('Offline').filter({ visible: true })).toBeVisible();
  await getButton(buyerPhone, 'Send').click();

  await expect(buyerPhone.getByText('Pending')).toBeVisible();
  expect((await seller.get(`/conversations/${conversationId}/messages`)).body.items).toEqual([]);

  await buyerPhone.context().setOffline(false);

  await expect(buyerPhone.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect((await seller.get(`/conversations/${conversationId}/messages`)).body.items).toMatchObject([
    { body: 'I will bring the box.' },
  ]);
});

test('messages sent during a server restart arrive once in both directions', async ({
  server,
  openPhone,
}) => {
  const { seller, buyer, conversationId } = await createConversationWithMembers(server);
  const buyerPhone = await openPhone({ user: buyer, route: buildChatRoute({ conversationId }) });
  await buyerPhone.getByRole('textbox', { name: 'Message' }).fill('From the buyer');

  await Promise.all([server.restartServer(), getButton(buyerPhone, 'Send').click()]);
  await sendTextMessage(seller, conversationId, 'From the seller');

  await expect(buyerPhone.getByText('From the seller')).toHaveCount(1);
  await expect(buyerPhone.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect((await seller.get(`/conversations/${conversationId}/messages`)).body.items).toHaveLength(2);
});
