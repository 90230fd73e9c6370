import { expect, type Page } from '@playwright/test';
import { createCashOffer, joinWaitlist, reserveListing } from '@tebdila/server/test/deal-factory';
import { createDealFixture, formatResult, getAccount, getListing } from '@tebdila/server/test/deal-fixture';
import { createListing } from '@tebdila/server/test/listing-factory';

import { getButton, test } from '../support/fixtures';
import { buildChatRoute, buildDetailRoute } from '../support/routes';

const DAY_MS = 24 * 60 * 60 * 1000;

async function waitForSocketConnection(page: Page) {
  const socket = await page.waitForEvent('websocket');
  // "40" starts the Socket.IO CONNECT packet.
  await socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40'));
}

/** Resolves once the phone's socket is connected, so that it receives the events that follow. */
async function openConnectedPhone(openPhone, options) {
  let connection;
  const phone = await openPhone({
    ...options,
    async beforeLoad(page: Page) {
      connection = waitForSocketConnection(page);
    },
  });
  await connection;
  return phone;
}

test('acceptance 3: the Swap tab is disabled on a cash listing', async ({ server, openPhone }) => {
  const { buyer, listing } = await createDealFixture(server, { mode: 'cash' });
  const phone = await openPhone({ user: buyer, route: buildDetailRoute(listing) });

  await getButton(phone, 'Make offer').click();

  await expect(phone.getByRole('dialog').getByRole('tab', { name: 'Swap' })).toBeDisabled();
  await expect(phone.getByText('This listing takes cash offers only.')).toBeVisible();
});

test('acceptance 4: a swap offer reaches the seller as a notification and a card', async ({
  server,
  openPhone,
}) => {
  const { seller, buyer, listing } = await createDealFixture(server);
  await createListing(buyer, { title: 'City bicycle', priceDzd: 30_000 });
  const [sellerPhone, buyerPhone] = await Promise.all([
    openPhone({ user: seller, route: { name: 'Notifications' } }),
    openPhone({ user: buyer, route: buildDetailRoute(listing) }),
  ]);

  await getButton(buyerPhone, 'Make offer').click();
  await buyerPhone.getByRole('dialog').getByRole('tab', { name: 'Swap' }).click();
  await buyerPhone.getByRole('checkbox', { name: 'City bicycle' }).click();
  await buyerPhone.getByLabel('Top-up amount').fill('2');
  await getButton(buyerPhone, 'Send offer').click();

  // The row stays in the list. A banner with the same text is shown for a few seconds only.
  await sellerPhone.getByText('Yacine made an offer on iPhone 13 128 Go.').first().click();
  await expect(sellerPhone.getByRole('link', { name: 'City bicycle' })).toBeVisible();
  await expect(sellerPhone.getByText('2 millions', { exact: true })).toBeVisible();
  await expect(getButton(sellerPhone, 'Accept')).toBeVisible();
});

test('acceptance 5: a counter replaces the offer on the phone of the buyer', async ({
  server,
  openPhone,
}) => {
  const { seller, buyer, listing } = await createDealFixture(server);
  const route = buildChatRoute(await createCashOffer(buyer, listing, 35_000));
  const [sellerPhone, buyerPhone] = await Promise.all(
    [seller, buyer].map(user => openPhone({ user, route })),
  );
  await getButton(buyerPhone, 'Withdraw').waitFor();

  await getButton(sellerPhone, 'Counter').click();
  await sellerPhone.getByLabel('Your price').fill('4');
  await getButton(sellerPhone, 'Send counter-offer').click();

  await expect(buyerPhone.getByText('Countered', { exact: true })).toBeVisible();
  await expect(buyerPhone.getByText('4 millions', { exact: true })).toBeVisible();
  await expect(getButton(buyerPhone, 'Accept')).toBeVisible();
});

test('acceptance 6: another member joins the waiting list at position 1', async ({ server, openPhone }) => {
  const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
  await reserveListing(seller, buyer, listing);
  const phone = await openPhone({ user: otherBuyer, route: buildDetailRoute(listing) });
  await expect(phone.getByText('Reserved', { exact: true }).filter({ visible: true })).toBeVisible();

  await getButton(phone, 'Join waiting list').click();

  await expect(phone.getByText('You are number 1. On your turn')).toBeVisible();
});

test('acceptance 7: a release passes the listing to the waiting member for 24 hours', async ({
  server,
  openPhone,
}) => {
  const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
  await reserveListing(seller, buyer, listing);
  await joinWaitlist(otherBuyer, listing);
  const route = buildDetailRoute(listing);
  const [sellerPhone, waitingPhone] = await Promise.all(
    [seller, otherBuyer].map(user => openConnectedPhone(openPhone, { user, route })),
  );

  await getButton(sellerPhone, 'Release').click();
  await getButton(sellerPhone, 'Release reservation').click();

  await expect(waitingPhone.getByText('It is your turn!')).toBeVisible();
  await expect(waitingPhone.getByText('Reserved for you', { exact: true })).toBeVisible();
  const { reservedFor, reservedUntil, reservation } = await getListing(seller, listing);
  expect(reservedFor).toBe(otherBuyer.id);
  expect(Date.parse(reservedUntil) - Date.parse(reservation.createdAt)).toBe(DAY_MS);
});

test('acceptance 8: both parties review a sale once', async ({ server, openPhone }) => {
  const { seller, buyer, listing } = await createDealFixture(server);
  const route = buildChatRoute(await reserveListing(seller, buyer, listing));
  const [sellerPhone, buyerPhone] = await Promise.all(
    [seller, buyer].map(user => openConnectedPhone(openPhone, { user, route })),
  );
  await getButton(sellerPhone, 'Mark sold').click();
  await getButton(sellerPhone, 'Confirm the sale').click();

  for (const phone of [sellerPhone, buyerPhone]) {
    await phone.getByRole('radio', { name: '5 stars' }).click();
    await getButton(phone, 'Publish review').click();
    await expect(phone.getByText('Your review is published.')).toBeVisible();
  }

  expect(await getAccount(seller)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  expect(formatResult(await buyer.post('/reviews', { listingId: listing.id, stars: 5 }))).toBe(
    '409 review_exists',
  );
});
