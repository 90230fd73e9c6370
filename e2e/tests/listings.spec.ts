import { expect } from '@playwright/test';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { fillListingForm, NEW_LISTING_ROUTE } from '../support/listing-form';
import { createSampleListing } from '../support/photos';
import { buildDetailRoute } from '../support/routes';

test('acceptance 2: a listing with 3 photos at 4.5 million appears in My listings as Active', async ({
  server,
  openPhone,
  t,
}) => {
  const user = await createUser(server);
  const phone = await openPhone({ user });
  await phone.getByRole('tab', { name: 'Sell' }).click();
  await fillListingForm(phone, t);

  await getButton(phone, 'Publish').click();
  await getButton(phone, 'Go to My listings').click();

  await expect(phone.getByRole('tab', { name: 'Active (1)', selected: true })).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Vintage city bicycle/ })).toHaveText(
    /4\.5 millions.*45,000\sDA.*Active/,
  );
  const { body } = await user.get('/me/listings?status=active');
  expect(body.items).toMatchObject([
    { priceDzd: 45_000, mode: 'both', photos: Array(3).fill(expect.any(String)) },
  ]);
});

test('a publish whose response is lost before a restart ends as one listing with all its photos', async ({
  server,
  openPhone,
  t,
}) => {
  const user = await createUser(server);
  const phone = await openPhone({ user, route: NEW_LISTING_ROUTE });
  await fillListingForm(phone, t);
  await phone.route(`${server.url}/listings`, route => route.fetch(), { times: 1 });
  await getButton(phone, 'Publish').click();
  await expect.poll(async () => (await user.get('/me/listing-counts')).body.active).toBe(1);

  const [retryResponse] = await Promise.all([
    phone.waitForResponse(`${server.url}/listings`),
    phone.reload(),
  ]);

  expect(retryResponse.status()).toBe(200);
  expect((await user.get('/me/listings')).body.items.map(listing => listing.photos.length)).toEqual([3]);
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar-DZ' });

  test('a drag to the right shows the next photo of a listing', async ({ server, openPhone, t }) => {
    const listing = await createSampleListing(await createUser(server), 'bicycle', { photoCount: 2 });
    const phone = await openPhone({ route: buildDetailRoute(listing) });
    const pager = phone.getByRole('slider');

    await pager.dragTo(pager, {
      sourcePosition: { x: 40, y: 220 },
      targetPosition: { x: 350, y: 220 },
      steps: 10,
    });

    await expect(pager).toHaveAccessibleName(t('photos.position', { position: 2, total: 2 }));
    await expect(
      pager.locator(`img[src="${listing.photos[1].replace('.jpg', '.card.webp')}"]`),
    ).toBeInViewport({ ratio: 0.99 });
  });
});
