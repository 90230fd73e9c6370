import { expect } from '@playwright/test';
import { createListing } from '@tebdila/server/test/listing-factory';
import { createReviewer } from '@tebdila/server/test/moderation-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { waitForCode } from '../support/sent-codes';
import { takeIdentityPhoto } from '../support/verification';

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
    await takeIdentityPhoto(memberPhone, name);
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

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the web page deletes an account', async ({ server, page }) => {
    await createUser(server, { phone: '+213551234567' });
    await page.goto(`${server.url}/delete-account?lang=en`);

    await page.getByLabel('Phone number or e-mail address').fill('0551 23 45 67');
    await getButton(page, 'Send me a code').click();
    await page.getByLabel('Six-digit code').fill(await waitForCode(server.smsGateway));
    await getButton(page, 'Delete for good').click();

    await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
  });
});
