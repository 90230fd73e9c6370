import { expect } from '@playwright/test';
import { getTranslator } from '@tebdila/locales/translator';
import {
  createConversationWithMembers,
  createMeeting,
  sendTextMessage,
} from '@tebdila/server/test/chat-factory';
import { createCashOffer } from '@tebdila/server/test/deal-factory';
import { createListing } from '@tebdila/server/test/listing-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { waitForCode } from '../support/sent-codes';

const PROFILE_TAB = { name: 'Tabs', params: { screen: 'Profile' } };
const EMAIL_ADDRESS = /\S+@\S+/g;

const translateToArabic = getTranslator('ar-DZ');

function getTab(phone, name) {
  return phone.getByRole('tab', { name: translateToArabic(`tabs.${name}`), exact: true }).last();
}

async function switchToArabic(openPhone, server) {
  const user = await createUser(server, { displayName: 'سارة' });
  const phone = await openPhone({ user, route: PROFILE_TAB });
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
  return (
    texts
      .join(' ')
      .replace(EMAIL_ADDRESS, '')
      .match(/[a-z]+/gi) ?? []
  );
}

/** Presses each button in turn. Each one opens or closes a screen, which hides that button. */
async function collectLatinWords(phone, buttonNames) {
  const words = [];
  for (const name of buttonNames) {
    const button = await phone.getByRole('button', { name }).first().elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
    words.push(...(await listLatinWords(phone)));
  }
  return words;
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

test.describe('in Arabic', () => {
  test.use({ language: 'ar-DZ' });

  test('acceptance 12: every label of sign-in is translated', async ({ openPhone, t }) => {
    const phone = await openPhone({ route: PROFILE_TAB });

    const latinWords = await collectLatinWords(phone, [t('common.signIn'), t('settings.terms')]);

    expect(latinWords).toEqual([]);
  });

  test('acceptance 12: every label of the account screens is translated', async ({
    openPhone,
    server,
    t,
  }) => {
    const user = await createUser(server, { displayName: 'سارة' });
    await createListing(user, { title: 'دراجة هوائية' });
    const phone = await openPhone({ user, route: PROFILE_TAB });

    const latinWords = await collectLatinWords(phone, [
      t('common.seeAll'),
      t('common.back'),
      t('profile.verifyIdentity'),
      t('verification.agree'),
      t('common.back'),
      t('profile.edit'),
      t('common.back'),
      t('settings.title'),
      t('settings.deleteAccount'),
    ]);

    expect(latinWords).toEqual([]);
  });

  test('acceptance 12: every label of the deal screens is translated', async ({ openPhone, server, t }) => {
    const seller = await createUser(server, { displayName: 'ياسين' });
    const buyer = await createUser(server, { displayName: 'سارة' });
    const listing = await createListing(seller, { title: 'دراجة هوائية' });
    const { conversationId } = await createCashOffer(buyer, listing);
    await createMeeting(seller, conversationId, { place: 'البريد المركزي' });
    const phone = await openPhone({ user: buyer });

    const latinWords = await collectLatinWords(phone, [
      t('search.title'),
      t('common.back'),
      t('notifications.title'),
      t('common.back'),
      listing.title,
      'ياسين',
      t('common.back'),
      t('listingDetail.viewOffer'),
    ]);

    expect(latinWords).toEqual([]);
  });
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
