import { expect } from '@playwright/test';
import { getItemIds } from '@tebdila/server/test/api-client';
import { createListing } from '@tebdila/server/test/listing-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { dragTopCard } from '../support/deck';
import { getButton, test } from '../support/fixtures';
import { waitForCode } from '../support/sent-codes';

const MATCHES_ROUTE = { name: 'Tabs', params: { screen: 'Home', params: { tab: 'matches' } } };

async function swipeRight(phone, title: string) {
  await phone.getByRole('button', { name: title }).waitFor();
  await dragTopCard(phone, 200);
  await phone.mouse.up();
}

/** Sara and Yacine each want the other's item. A third member wants both, at closer values. */
async function createCrossingWishes(server) {
  const [sara, yacine, karim] = await Promise.all(
    ['Sara', 'Yacine', 'Karim'].map(displayName => createUser(server, { displayName })),
  );
  const laptop = await createListing(sara, {
    title: 'MacBook Air 13',
    category: 'computers',
    priceDzd: 125_000,
    swapWishes: 'نحوس على ايفون',
  });
  await createListing(yacine, {
    title: 'iPhone 14 Pro',
    priceDzd: 145_000,
    swapWishes: 'Je cherche un MacBook',
  });
  await createListing(karim, {
    title: 'Vélo électrique',
    category: 'sport',
    priceDzd: 135_000,
    swapWishes: 'Un iPhone ou un MacBook',
  });
  return { sara, yacine, laptop };
}

test('acceptance 1: a new install in French without location opens an empty feed', async ({ openPhone }) => {
  const phone = await openPhone({ isNewInstall: true, blockedPermissions: ['location'] });
  await phone.getByRole('radio', { name: 'Français' }).click();
  await getButton(phone, 'Continuer').click();
  await getButton(phone, 'Autoriser la position').click();
  await phone.getByRole('textbox').fill('16');
  await phone.getByRole('radio', { name: '16 Alger' }).click();

  await getButton(phone, 'Voir les annonces à Alger').click();

  await expect(phone.getByText('Aucune annonce à proximité')).toBeVisible();
  await expect(getButton(phone, 'Élargir à 50 km')).toBeVisible();
});

test("a visitor's right swipe saves the listing after sign-in", async ({ openPhone, server }) => {
  const listing = await createListing(await createUser(server));
  const member = await createUser(server, { phone: '+213551234567' });
  const phone = await openPhone();

  await swipeRight(phone, listing.title);
  await phone.getByRole('textbox', { name: 'Mobile number' }).fill('0551234567');
  await getButton(phone, 'Send code').click();
  await phone.getByRole('textbox', { name: 'Six-digit code' }).fill(await waitForCode(server.smsGateway));

  await expect.poll(async () => getItemIds(await member.get('/favourites'))).toEqual([listing.id]);
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar-DZ', contextOptions: { reducedMotion: 'no-preference' } });

  test('a swipe to the physical right saves the listing', async ({ openPhone, server }) => {
    const listing = await createListing(await createUser(server));
    const user = await createUser(server);
    const phone = await openPhone({ user });

    await swipeRight(phone, listing.title);

    await expect.poll(async () => getItemIds(await user.get('/favourites'))).toEqual([listing.id]);
  });
});

test('two members whose wishes cross each see the other first', async ({ openPhone, server }) => {
  const { sara, yacine } = await createCrossingWishes(server);

  const saraPhone = await openPhone({ user: sara, route: MATCHES_ROUTE });
  const yacinePhone = await openPhone({ user: yacine, route: MATCHES_ROUTE });

  await expect(saraPhone.getByRole('button', { name: /^iPhone 14 Pro/ })).toBeVisible();
  await expect(yacinePhone.getByRole('button', { name: /^MacBook Air 13/ })).toBeVisible();
});

test('a member sends the prefilled offer of a match in two taps', async ({ openPhone, server }) => {
  const { sara, yacine, laptop } = await createCrossingWishes(server);
  const phone = await openPhone({ user: sara, route: MATCHES_ROUTE });

  await getButton(phone, 'Offer').click();
  await getButton(phone, 'Send offer').click();

  await expect
    .poll(async () => (await yacine.get('/offers?direction=received')).body.items)
    .toMatchObject([{ type: 'swap', status: 'pending', offeredListingIds: [laptop.id], topUpDzd: 20_000 }]);
});
