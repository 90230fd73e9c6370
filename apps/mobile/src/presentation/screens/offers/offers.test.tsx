import { act, screen, waitFor } from '@testing-library/react-native';

import { stubChat } from '../../../../test/chat-stub';
import {
  buildListingDetail,
  buildOffer,
  buildOfferItem,
  buildReservation,
  formatTimeFromNow,
} from '../../../../test/deal-responses';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { waitForRequest } from '../../../../test/request-assertions';
import { buildAccount, buildListing, buildPage } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';

const BUYER_LISTINGS = [
  buildListing({ id: '21', title: 'Bicycle', priceDzd: 30_000 }),
  buildListing({ id: '22', title: 'Laptop', priceDzd: 65_000 }),
  buildListing({ id: '23', title: 'Guitar' }),
  buildListing({ id: '24', title: 'Camera' }),
];

const server = setUpStubServer();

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

    expect((await waitForRequest(server, 'POST /offers/40/counter')).body).toMatchObject({
      offeredListingIds: ['21', '22'],
      topUpDzd: -30_000,
    });
  });

  it('replaces Accept with the reason while the listing is reserved', async () => {
    renderOffers(buildOffer('seller', { targetItem: buildOfferItem({ isAvailable: false }) }));

    expect(await screen.findByText(/already reserved/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('opens the review of a completed deal from its reminder', async () => {
    const reservation = buildReservation('seller', { outcome: 'completed', closedAt: formatTimeFromNow(-1) });
    server.stubRoute('GET /reservations', buildPage([reservation]));
    renderOffers(buildOffer('seller'));

    await pressControl('Leave a review');

    expect(await screen.findByLabelText('Publish review')).toBeOnTheScreen();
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

describe('an offer card in a chat', () => {
  function renderOfferCard(offer: object) {
    stubChat(server).storeMessage({ type: 'offer', body: null, payload: { offerId: '40' } });
    server.stubRoute('GET /offers/40', offer);
    renderApp(server, { account: buildAccount(), route: { name: 'Chat', params: { conversationId: '7' } } });
  }

  it('shows the top-up of a countered swap', async () => {
    const swapTerms = { type: 'swap', amountDzd: null, offeredItems: [buildOfferItem()], topUpDzd: 20_000 };

    renderOfferCard(buildOffer('buyer', { ...swapTerms, status: 'countered' }));

    expect(await screen.findByText('You add 2 millions')).toBeOnTheScreen();
  });

  it('accepts a counter-offer after a confirmation', async () => {
    renderOfferCard(buildOffer('buyer', { fromUserId: '2' }));

    await pressControl('Accept');
    await pressControl('Accept and reserve');

    await waitFor(() => expect(server.getRequests('POST /offers/40/accept')).toHaveLength(1));
  });
});
