import { expect } from '@playwright/test';
import { getTranslator } from '@tebdila/locales/translator';
import { createConversationWithMembers, sendTextMessage } from '@tebdila/server/test/chat-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { waitForCode } from '../support/sent-codes';

const translateToArabic = getTranslator('ar-DZ');

function getTab(phone, name) {
  return phone.getByRole('tab', { name: translateToArabic(`tabs.${name}`), exact: true }).last();
}

async function switchToArabic(openPhone, server) {
  const user = await createUser(server, { displayName: 'سارة' });
  const phone = await openPhone({ user, route: { name: 'Tabs', params: { screen: 'Profile' } } });
  await getButton(phone, 'Language').click();
  await Promise.all([phone.waitForEvent('load'), phone.getByRole('radio', { name: 'العربية' }).click()]);
  return phone;
}

/** Covers visible text, accessible names and placeholders. */
async function listLatinWords(phone) {
  await expect(phone.getByRole('progressbar')).toHaveCount(0);
  const texts = await phone.evaluate(() => [
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label], [placeholder]')].flatMap(element => [
      element.getAttribute('aria-label'),
      element.getAttribute('placeholder'),
    ]),
  ]);
  return texts.join(' ').match(/[a-z]+/gi) ?? [];
}

test('acceptance 12: switching to Arabic lays the app out right to left', async ({ openPhone, server }) => {
  const phone = await switchToArabic(openPhone, server);

  const homeTab = await getTab(phone, 'home').boundingBox();
  const profileTab = await getTab(phone, 'profile').boundingBox();

  expect(homeTab.x).toBeGreaterThan(profileTab.x);
});

test('acceptance 12: switching to Arabic translates every label of the tabs', async ({
  openPhone,
  server,
}) => {
  const phone = await switchToArabic(openPhone, server);

  for (const tabName of ['profile', 'inbox', 'favourites', 'home', 'sell']) {
    await getTab(phone, tabName).click();

    expect(await listLatinWords(phone), `Latin words on the ${tabName} tab`).toEqual([]);
  }
});

test('a visitor who registers by SMS returns to the action that asked for it', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  await getButton(phone, 'Notifications').click();
  await phone.getByRole('textbox', { name: 'Mobile number' }).fill('0551 23 45 67');
  await getButton(phone, 'Send code').click();
  await phone
    .getByRole('textbox', { name: 'Six-digit code' })
    .pressSequentially(await waitForCode(server.smsGateway));
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Sara');

  await getButton(phone, 'Create my account').click();

  await expect(phone.getByText('Nothing new yet')).toBeVisible();
});

test("the banner of a new message opens the sender's chat", async ({ openPhone, server }) => {
  const { seller, buyer, conversationId } = await createConversationWithMembers(server);
  const phone = await openPhone({ user: seller });
  // The push token is registered once the socket has connected.
  await expect.poll(async () => (await server.pool.query('SELECT FROM push_tokens')).rowCount).toBe(1);
  await sendTextMessage(buyer, conversationId, 'Mazal kayen?');

  await getButton(phone, 'Sara wrote to you about iPhone 13 128 Go.').click();

  await expect(phone.getByText('Mazal kayen?')).toBeVisible();
});
