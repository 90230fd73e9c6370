import { act, screen } from '@testing-library/react-native';

import { stubChat } from '../../../../test/chat-stub';
import { buildListingDetail, buildOffer } from '../../../../test/deal-responses';
import { stubFeed } from '../../../../test/feed-stubs';
import { renderListingDetail } from '../../../../test/listing-stubs';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { waitForRequest } from '../../../../test/request-assertions';
import { buildAccount, buildListing, buildPage } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const BUYER_LISTINGS = [
  buildListing({ id: '21', title: 'Bicycle', priceDzd: 30_000 }),
  buildListing({ id: '22', title: 'Laptop', priceDzd: 65_000 }),
  buildListing({ id: '23', title: 'Guitar' }),
  buildListing({ id: '24', title: 'Camera' }),
];

const server = setUpStubServer();

async function openComposer({ mode = 'both', ownListings = BUYER_LISTINGS } = {}) {
  server.stubRoute('GET /users/1/listings', buildPage(ownListings));
  server.stubRoute('POST /offers', buildOffer('buyer', { conversationId: '7' }));
  const services = renderListingDetail(server, { mode });
  await pressControl('Make offer');
  return services;
}

it('sends a price in Arabic-Indic digits as dinars', async () => {
  await openComposer();

  await enterText('Your price', ' ٤٫٥ ');
  await pressControl('Send offer');

  expect((await waitForRequest(server, 'POST /offers')).body).toMatchObject({
    listingId: '10',
    type: 'cash',
    amountDzd: 45_000,
  });
});

it('sends a top-up with a decimal comma as dinars', async () => {
  await openComposer({ mode: 'swap' });
  await pressControl(/Bicycle/, 'checkbox');

  await enterText('Top-up amount', ' 4,5 ');
  await pressControl('Send offer');

  expect((await waitForRequest(server, 'POST /offers')).body).toMatchObject({
    type: 'swap',
    offeredListingIds: ['21'],
    topUpDzd: 45_000,
  });
});

it('asks the seller for the difference when the offered item is worth more', async () => {
  await openComposer({ mode: 'swap' });

  await pressControl(/Laptop/, 'checkbox');
  await pressControl('Send offer');

  expect((await waitForRequest(server, 'POST /offers')).body).toMatchObject({ topUpDzd: -20_000 });
});

it('keeps a typed top-up when the items change', async () => {
  await openComposer({ mode: 'swap' });
  await pressControl(/Bicycle/, 'checkbox');
  await enterText('Top-up amount', '1');

  await pressControl(/Laptop/, 'checkbox');

  expect(screen.getByLabelText('Top-up amount')).toHaveDisplayValue('1');
});

it('keeps a typed top-up when the items change after a visit to the Cash tab', async () => {
  await openComposer();
  await pressControl('Swap', 'tab');
  await pressControl(/Bicycle/, 'checkbox');
  await enterText('Top-up amount', '1');
  await pressControl('Cash', 'tab');
  await pressControl('Swap', 'tab');

  await pressControl(/Laptop/, 'checkbox');

  expect(screen.getByLabelText('Top-up amount')).toHaveDisplayValue('1');
});

it('requires an item for a swap', async () => {
  await openComposer({ mode: 'swap' });

  await pressControl('Send offer');

  expect(await screen.findByText('Choose 1 to 3 items.')).toBeOnTheScreen();
});

describe('a selected item that becomes unavailable', () => {
  beforeEach(async () => {
    await openComposer({ mode: 'swap' });
    await pressControl(/Bicycle/, 'checkbox');
    server.stubRoute('GET /users/1/listings', buildPage(BUYER_LISTINGS.slice(1)));
    server.stubRoute('POST /offers', new StubError(409, 'offered_item_unavailable'));
    await pressControl('Send offer');
  });

  it('can still be deselected', async () => {
    expect(await screen.findByRole('checkbox', { name: 'Bicycle · Unavailable' })).toBeEnabled();
  });

  it('disables Send', async () => {
    await screen.findByText('Deselect the unavailable item to send your offer.');

    expect(screen.getByRole('button', { name: 'Send offer' })).toBeDisabled();
  });
});

it('disables a fourth item', async () => {
  await openComposer({ mode: 'swap' });

  for (const name of [/Bicycle/, /Laptop/, /Guitar/]) {
    await pressControl(name, 'checkbox');
  }

  expect(screen.getByRole('checkbox', { name: /Camera/ })).toBeDisabled();
});

it('disables the Cash tab on a swap listing', async () => {
  await openComposer({ mode: 'swap' });

  expect(await screen.findByRole('tab', { name: 'Cash' })).toBeDisabled();
});

it('offers publishing to a buyer without an active listing', async () => {
  await openComposer({ mode: 'swap', ownListings: [buildListing({ id: '21', status: 'reserved' })] });

  expect(await screen.findByRole('button', { name: 'Publish a listing' })).toBeOnTheScreen();
});

describe('offline', () => {
  /** Returns the function that goes offline. Call it right before the assertion, since any response ends that state. */
  async function typePrice() {
    const { network } = await openComposer();
    const [reportConnectivity] = network.onConnectivityChange.mock.lastCall;
    await enterText('Your price', '4,2');
    return () => act(() => reportConnectivity(false));
  }

  it('disables Send', async () => {
    const disconnectNetwork = await typePrice();

    disconnectNetwork();

    expect(screen.getByRole('button', { name: 'Send offer' })).toBeDisabled();
  });

  it('says why Send is disabled', async () => {
    const disconnectNetwork = await typePrice();

    disconnectNetwork();

    expect(screen.getByText(/be sent offline/)).toBeOnTheScreen();
  });
});

it('keeps the input when the request gets no response', async () => {
  await openComposer();
  await enterText('Your price', '4,2');
  server.dropAllRequests();

  await pressControl('Send offer');

  await screen.findByText(/sent offline|Check your connection/);
  expect(screen.getByLabelText('Your price')).toHaveDisplayValue('4,2');
});

it("shows the server's refusal", async () => {
  await openComposer();
  server.stubRoute('POST /offers', new StubError(409, 'listing_closed'));

  await pressControl('4.3 millions', 'radio');
  await pressControl('Send offer');

  expect(await screen.findByText('This item is no longer for sale.')).toBeOnTheScreen();
});

it('opens the chat once the offer is sent', async () => {
  stubChat(server).storeMessage({ body: 'Still available' });
  await openComposer();
  await enterText('Your price', '4');

  await pressControl('Send offer');

  expect(await screen.findByText(/^Still available/)).toBeOnTheScreen();
});

it('asks before discarding a typed price', async () => {
  await openComposer();
  await enterText('Your price', '4');

  await pressControl('Close');

  expect(await screen.findByText('Close and lose what you typed?')).toBeOnTheScreen();
});

it.each([
  [{ status: 'sold' }, /has been sold/],
  [{ status: 'reserved' }, /^Reserved for someone else/],
  [{ sellerId: '1' }, 'This is your own listing.'],
  [{ pendingOfferId: '40' }, /already waiting for an answer/],
])('explains a listing that has %j since its deck card was loaded', async (overrides, expectedText) => {
  stubFeed(server, 1);
  server.stubRoute('GET /listings/1', buildListingDetail(overrides));
  server.stubRoute('GET /offers/40', buildOffer('buyer'));
  renderApp(server, { account: buildAccount() });

  await pressControl(/offer/i);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
