import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildListingDetail,
  buildOffer,
  buildOfferItem,
  formatTimeFromNow,
} from '../../../../test/deal-responses';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { buildAccount, buildListing, buildPage } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';

const TYPED_AMOUNTS = ['4,5', '٤٫٥', ' 4.5 '];
const BUYER_LISTINGS = [
  buildListing({ id: '21', title: 'Bicycle', priceDzd: 30_000 }),
  buildListing({ id: '22', title: 'Laptop', priceDzd: 65_000 }),
  buildListing({ id: '23', title: 'Guitar' }),
  buildListing({ id: '24', title: 'Camera' }),
];

const server = setUpStubServer();

async function waitForRequestBody(route: string) {
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  return server.getRequests(route)[0].body;
}

describe('the offer composer', () => {
  async function openComposer({ mode = 'both', ownListings = BUYER_LISTINGS } = {}) {
    server.stubRoute('GET /listings/10', buildListingDetail({ mode }));
    server.stubRoute('GET /users/1/listings', buildPage(ownListings));
    server.stubRoute('POST /offers', buildOffer('buyer'));
    const services = renderApp(server, {
      account: buildAccount(),
      route: { name: 'ListingDetail', params: { listingId: '10' } },
    });
    await pressControl('Make offer');
    return services;
  }

  it.each(TYPED_AMOUNTS)('sends the price "%s" as 45,000 DZD', async text => {
    await openComposer();

    await enterText('Your price', text);
    await pressControl('Send offer');

    expect(await waitForRequestBody('POST /offers')).toMatchObject({
      listingId: '10',
      type: 'cash',
      amountDzd: 45_000,
    });
  });

  it.each(TYPED_AMOUNTS)('sends the top-up "%s" as 45,000 DZD', async text => {
    await openComposer({ mode: 'swap' });
    await pressControl(/Bicycle/, 'checkbox');

    await enterText('Top-up amount', text);
    await pressControl('Send offer');

    expect(await waitForRequestBody('POST /offers')).toMatchObject({
      type: 'swap',
      offeredListingIds: ['21'],
      topUpDzd: 45_000,
    });
  });

  it('asks the seller for the difference when the offered item is worth more', async () => {
    await openComposer({ mode: 'swap' });

    await pressControl(/Laptop/, 'checkbox');
    await pressControl('Send offer');

    expect(await waitForRequestBody('POST /offers')).toMatchObject({ topUpDzd: -20_000 });
  });

  it('keeps a typed top-up when the items change', async () => {
    await openComposer({ mode: 'swap' });
    await pressControl(/Bicycle/, 'checkbox');
    await enterText('Top-up amount', '1');

    await pressControl(/Laptop/, 'checkbox');

    expect(screen.getByLabelText('Top-up amount')).toHaveDisplayValue('1');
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

    expect(await screen.findByRole('button', { name: 'Publish an item' })).toBeOnTheScreen();
  });

  it('refuses offline without losing the input', async () => {
    const { network } = await openComposer();
    const [reportConnectivity] = network.onConnectivityChange.mock.lastCall;
    await enterText('Your price', '4,2');

    act(() => reportConnectivity(false));

    expect(screen.getByRole('button', { name: 'Send offer' })).toBeDisabled();
    expect(screen.getByText(/be sent offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your price')).toHaveDisplayValue('4,2');
  });

  it('keeps the input when the request gets no response', async () => {
    await openComposer();
    await enterText('Your price', '4,2');
    for (const route of ['POST /offers', 'GET /health', 'GET /listings/10', 'GET /users/1/listings']) {
      server.stubRoute(route, NO_RESPONSE);
    }

    await pressControl('Send offer');

    expect(await screen.findByText(/sent offline|Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your price')).toHaveDisplayValue('4,2');
  });

  it("shows the server's refusal", async () => {
    await openComposer();
    server.stubRoute('POST /offers', new StubError(409, 'listing_closed'));

    await pressControl('4.3 millions', 'radio');
    await pressControl('Send offer');

    expect(await screen.findByText('This item is no longer for sale.')).toBeOnTheScreen();
  });
});

describe('the list of received offers', () => {
  function renderOffers(offer: object) {
    server.stubRoute('GET /offers', buildPage([offer]));
    const route = { name: 'Tabs', params: { screen: 'Inbox', params: { tab: 'offers' } } };
    renderApp(server, { account: buildAccount(), route });
  }

  it("counters a swap with another of the buyer's items", async () => {
    const offeredItems = [buildOfferItem({ listingId: '21', title: 'Bicycle', priceDzd: 30_000 })];
    server.stubRoute('GET /users/2/listings', buildPage(BUYER_LISTINGS));
    renderOffers(buildOffer('seller', { type: 'swap', amountDzd: null, offeredItems }));
    await pressControl('Counter');

    await pressControl(/Laptop/, 'checkbox');
    await pressControl('I add', 'radio');
    await enterText('Top-up amount', '3');
    await pressControl('Send counter-offer');

    expect(await waitForRequestBody('POST /offers/40/counter')).toMatchObject({
      offeredListingIds: ['21', '22'],
      topUpDzd: -30_000,
    });
  });

  it('replaces Accept with the reason while the listing is reserved', async () => {
    renderOffers(buildOffer('seller', { targetItem: buildOfferItem({ isAvailable: false }) }));

    expect(await screen.findByText(/already reserved/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('shows a pending offer as expired once its deadline has passed', async () => {
    renderOffers(buildOffer('seller', { expiresAt: formatTimeFromNow(-1) }));

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  it.each([
    ['offer:update', socket => socket.emit('offer:update', { offerId: '40' })],
    ['a socket reconnection', socket => socket.conn.close()],
  ])('refetches on %s', async (_cause, triggerCause) => {
    const connection = new Promise(resolve => server.sockets.once('connection', resolve));
    renderOffers(buildOffer('seller'));
    await screen.findByText('Pending');
    const socket = await connection;
    server.stubRoute('GET /offers', buildPage([buildOffer('seller', { status: 'withdrawn' })]));

    triggerCause(socket);

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });
});
