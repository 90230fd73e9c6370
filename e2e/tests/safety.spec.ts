import { expect } from '@playwright/test';
import { createListing } from '@tebdila/server/test/listing-factory';
import { createReviewer } from '@tebdila/server/test/moderation-factory';
import { getLastCode } from '@tebdila/server/test/sent-codes';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { choosePhotos } from '../support/photos';

test('acceptance 11: an approved verification puts the badge on the profile and on feed cards', async ({
  server,
  openPhone,
}) => {
  const member = await createUser(server);
  await createListing(member);
  const memberPhone = await openPhone({
    user: member,
    route: { name: 'Tabs', params: { screen: 'Profile' } },
  });
  await getButton(memberPhone, 'Verify identity').click();
  await getButton(memberPhone, 'Agree and continue').click();
  for (const name of ['Front of your ID', 'Back of your ID', 'Selfie']) {
    await choosePhotos(getButton(memberPhone, name), 'phone');
  }
  await getButton(memberPhone, 'Submit for review').click();
  await getButton(memberPhone, 'Done').click();

  const reviewerPhone = await openPhone({ user: await createReviewer(server), route: { name: 'Reviewer' } });
  await expect(getButton(reviewerPhone, 'Enlarge: Selfie')).toBeEnabled();
  await getButton(reviewerPhone, 'Approve').click();
  await getButton(reviewerPhone, 'Give the badge').click();

  await expect(memberPhone.getByRole('img', { name: 'Verified identity' })).toBeVisible();
  const visitorPhone = await openPhone();
  await expect(visitorPhone.getByRole('img', { name: 'Verified identity' })).toBeVisible();
});

test('Share passes the title, the price and the address of the listing page', async ({
  server,
  openPhone,
}) => {
  const listing = await createListing(await createUser(server));
  const phone = await openPhone({ route: { name: 'ListingDetail', params: { listingId: listing.id } } });
  // The preview's stand-in for the share sheet writes to the clipboard.
  await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await getButton(phone, 'Share').click();

  await expect
    .poll(() => phone.evaluate(() => navigator.clipboard.readText()))
    .toBe(`iPhone 13 128 Go, 4.5 millions on Tebdila ${server.url}/l/${listing.id}`);
});

test('a shared link opens its listing after onboarding on a new install', async ({ server, openPhone }) => {
  const listing = await createListing(await createUser(server), { description: 'Battery at 91%' });
  const phone = await openPhone({ isNewInstall: true, deepLink: `${server.url}/l/${listing.id}` });

  await getButton(phone, 'Continue').click();
  await getButton(phone, 'Choose my wilaya').click();
  await phone.getByRole('radio', { name: 'Adrar' }).click();
  await getButton(phone, 'Show listings in Adrar').click();

  await expect(phone.getByText('Battery at 91%')).toBeVisible();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the web page deletes an account', async ({ server, page }) => {
    await createUser(server, { phone: '+213551234567' });
    await page.goto(`${server.url}/delete-account?lang=en`);

    await page.getByLabel('Phone number or e-mail address').fill('0551 23 45 67');
    await getButton(page, 'Send me a code').click();
    await expect.poll(() => server.smsGateway.sentMessages).toHaveLength(1);
    await page.getByLabel('Six-digit code').fill(getLastCode(server.smsGateway));
    await getButton(page, 'Delete for good').click();

    await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
  });
});
