import { screen, waitFor } from '@testing-library/react-native';

import { stubChat } from '../../../../test/chat-stub';
import {
  buildCompletedReservation,
  buildOffer,
  buildOfferItem,
  formatTimeFromNow,
} from '../../../../test/deal-responses';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { waitForRequest } from '../../../../test/request-assertions';
import { buildAccount, buildListing, buildPage } from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';

const SWAP_TERMS = {
  type: 'swap',
  amountDzd: null,
  offeredItems: [buildOfferItem({ listingId: '21', title: 'Bicycle', priceDzd: 30_000 })],
};

const server = setUpStubServer();

describe('the list of offers', () => {
  function renderOffers(offer: object) {
    server.stubRoute('GET /offers', buildPage([offer]));
    const route = { name: 'Tabs', params: { screen: 'Inbox', params: { tab: 'offers' } } };
    renderApp(server, { account: buildAccount(), route });
  }

  it("counters a swap with another of the buyer's items", async () => {
    const buyerListings = [
      buildListing({ id: '21', title: 'Bicycle' }),
      buildListing({ id: '22', title: 'Laptop' }),
    ];
    server.stubRoute('GET /users/2/listings', buildPage(buyerListings));
    renderOffers(buildOffer('seller', SWAP_TERMS));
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

  it('counters a swap with cash', async () => {
    renderOffers(buildOffer('seller', SWAP_TERMS));
    await pressControl('Counter');

    await pressControl('Cash', 'tab');
    await enterText('Your price', '4');
    await pressControl('Send counter-offer');

    expect((await waitForRequest(server, 'POST /offers/40/counter')).body).toEqual({
      type: 'cash',
      amountDzd: 40_000,
      offeredListingIds: [],
      topUpDzd: 0,
    });
  });

  it('loads the sent offers on the Sent tab', async () => {
    renderOffers(buildOffer('seller'));
    await screen.findByText('Pending');
    server.stubRoute('GET /offers', ({ query }) =>
      buildPage(query.direction === 'sent' ? [buildOffer('buyer')] : []),
    );

    await pressControl('Sent', 'tab');

    expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
  });

  it('replaces Accept with the reason while the listing is reserved', async () => {
    renderOffers(buildOffer('seller', { targetItem: buildOfferItem({ isAvailable: false }) }));

    expect(await screen.findByText(/already reserved/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('opens the review of a completed deal from its reminder', async () => {
    server.stubRoute('GET /reservations', buildPage([buildCompletedReservation('seller')]));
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

  it.each([
    ['buyer', 20_000, 'You add'],
    ['buyer', -20_000, 'Yacine adds'],
    ['seller', 20_000, 'Yacine adds'],
    ['seller', -20_000, 'You add'],
  ])('tells the %s who pays a top-up of %i DZD', async (role, topUpDzd, expectedText) => {
    renderOfferCard(buildOffer(role, { ...SWAP_TERMS, topUpDzd }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the top-up of a countered swap', async () => {
    renderOfferCard(buildOffer('buyer', { ...SWAP_TERMS, topUpDzd: 20_000, status: 'countered' }));

    expect(await screen.findByText('You add 2 millions')).toBeOnTheScreen();
  });

  it('shows the dinars that two decimals would lose', async () => {
    renderOfferCard(buildOffer('buyer', { amountDzd: 40_050 }));

    expect(await screen.findByText('40,050 DA')).toBeOnTheScreen();
  });

  it.each([
    ['Accept', '2', 'Accept and reserve', 'POST /offers/40/accept'],
    ['Decline', '2', 'Decline offer', 'POST /offers/40/decline'],
    ['Withdraw', '1', 'Withdraw offer', 'POST /offers/40/withdraw'],
  ])(
    'sends %s for an offer from user %s after a confirmation',
    async (name, fromUserId, confirmationName, expectedRoute) => {
      renderOfferCard(buildOffer('buyer', { fromUserId }));

      await pressControl(name);
      await pressControl(confirmationName);

      await waitFor(() => expect(server.getRequests(expectedRoute)).toHaveLength(1));
    },
  );

  it('names both sides of a swap in its confirmation', async () => {
    renderOfferCard(buildOffer('seller', SWAP_TERMS));

    await pressControl('Accept');

    expect(await screen.findByText('Bicycle for iPhone 13 128 Go')).toBeOnTheScreen();
  });

  it('opens the history of the negotiation', async () => {
    const firstOffer = buildOffer('buyer', { id: '39', amountDzd: 31_000, status: 'countered' });
    server.stubRoute('GET /offers/40/history', buildPage([buildOffer('buyer'), firstOffer]));
    renderOfferCard(buildOffer('buyer', { historyCount: 2 }));

    await pressControl('Offer history (2)');

    expect(await screen.findByText('3.1 millions')).toBeOnTheScreen();
  });
});
