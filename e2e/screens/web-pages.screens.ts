import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { createSampleListing } from '../support/photos';
import { captureScreen } from '../support/screens';
import { waitForCode } from '../support/sent-codes';

test('web pages', async ({ page, server, language, t }) => {
  const seller = await createUser(server, {
    phone: '+213551234567',
    verified: 'approved',
    ratingSum: 132,
    ratingCount: 27,
  });
  const listing = await createSampleListing(seller, 'phone', {
    photoCount: 2,
    description: 'Batterie 91 %.\nAvec boîte et chargeur.',
    swapWishes: 'MacBook Air',
    wishCategories: ['computers'],
  });
  const longListing = await createSampleListing(seller, 'car', {
    title: 'Peugeot 208 GT Line 2019, toutes options, première main, jamais accidentée, Oran',
    priceDzd: 500_000_000,
    mode: 'swap',
  });
  const pathsByName = {
    'long-listing': `/l/${longListing.id}`,
    'not-found': '/l/999',
    privacy: '/privacy',
    listing: `/l/${listing.id}`,
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(`${server.url}${path}?lang=${language}`);
    await captureScreen(page, `web-${name}`);
  }
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'web-listing-end');

  await page.getByRole('link', { name: t('accountDeletion.title') }).click();
  await page.getByLabel(t('web.contactLabel')).fill('021 23 45 67');
  await getButton(page, t('web.sendCode')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'web-deletion-invalid');

  await page.getByLabel(t('web.contactLabel')).fill('0551 23 45 67');
  await getButton(page, t('web.sendCode')).click();
  await page.getByLabel(t('web.codeLabel')).fill(await waitForCode(server.smsGateway));
  await captureScreen(page, 'web-deletion-code');

  await getButton(page, t('accountDeletion.confirm')).click();
  await page.getByText(t('web.deletedMessage')).waitFor();
  await captureScreen(page, 'web-deletion-done');
});
