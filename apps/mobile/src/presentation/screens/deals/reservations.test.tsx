import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMessage, stubChat, waitUntilConnected } from '../../../../test/chat-stub';
import {
  buildCompletedReservation,
  buildListingDetail,
  buildReservation,
} from '../../../../test/deal-responses';
import { renderListingDetail } from '../../../../test/listing-stubs';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { expectRequestBodies } from '../../../../test/request-assertions';
import { buildAccount, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();

it('reserves a listing for the buyer whom the seller picks', async () => {
  server.stubRoute('GET /listings/10/buyers', buildPage([buildPublicUser()]));
  renderListingDetail(server, { sellerId: '1' });
  await pressControl('Reserve for…');

  await pressControl('Yacine');
  await pressControl('Reserve');

  await expectRequestBodies(server, 'POST /listings/10/reservations', [{ buyerId: '2' }]);
});

describe('Mark sold without a reservation', () => {
  async function openBuyerPicker() {
    server.stubRoute('GET /listings/10/buyers', buildPage([buildPublicUser()]));
    server.stubRoute('POST /listings/10/reservations', buildReservation('seller', { source: 'manual' }));
    renderListingDetail(server, { sellerId: '1' });
    await pressControl('Mark sold');
  }

  it('leads from the buyer picker to the review prompt', async () => {
    server.stubRoute('POST /reservations/50/complete', buildCompletedReservation('seller'));
    server.stubRoute('GET /reservations/50', buildCompletedReservation('seller'));
    await openBuyerPicker();

    await pressControl('Yacine');
    await pressControl('Confirm the sale');

    expect(await screen.findByText('How was your deal with Yacine?')).toBeOnTheScreen();
  });

  it('reuses its reservation when a failed sale is retried', async () => {
    server.stubRoute('POST /reservations/50/complete', new StubError(500, 'internal_error'));
    await openBuyerPicker();
    await pressControl('Yacine');
    await pressControl('Confirm the sale');
    await screen.findByText(/Something went wrong/);

    await pressControl('Confirm the sale');

    await waitFor(() => expect(server.getRequests('POST /reservations/50/complete')).toHaveLength(2));
    expect(server.getRequests('POST /listings/10/reservations')).toHaveLength(1);
  });

  it('reuses a reservation whose response was lost when the sale is retried', async () => {
    await openBuyerPicker();
    server.stubRoute('POST /listings/10/reservations', () => {
      const reservation = buildReservation('seller', { source: 'manual' });
      server.stubRoute(
        'GET /listings/10',
        buildListingDetail({ sellerId: '1', status: 'reserved', reservation }),
      );
      return NO_RESPONSE;
    });
    await pressControl('Yacine');
    await pressControl('Confirm the sale');
    await screen.findByText('Reserved for Yacine', { includeHiddenElements: true });
    // The sheet receives the refetched listing through its portal, one effect later.
    await act(async () => undefined);

    await pressControl('Confirm the sale');

    await waitFor(() => expect(server.getRequests('POST /reservations/50/complete')).toHaveLength(1));
  });

  it('archives a listing that was sold elsewhere', async () => {
    await openBuyerPicker();

    await pressControl('Sold elsewhere');
    await pressControl('Archive the listing');

    await waitFor(() => expect(server.getRequests('POST /listings/10/archive')).toHaveLength(1));
  });
});

describe('a reservation that the member holds', () => {
  function renderHeldListing(source) {
    renderListingDetail(server, { status: 'reserved', reservation: buildReservation('buyer', { source }) });
  }

  it.each([
    ['offer', 'Release', 'Release reservation', 'POST /reservations/50/release'],
    ['waitlist', 'Not interested', 'Decline reservation', 'POST /reservations/50/decline'],
  ])('with source %s is ended by "%s"', async (source, name, confirmationName, expectedRoute) => {
    renderHeldListing(source);

    await pressControl(name);
    await pressControl(confirmationName);

    await waitFor(() => expect(server.getRequests(expectedRoute)).toHaveLength(1));
  });

  it('tells a holder without an accepted offer what to do next', async () => {
    renderHeldListing('waitlist');

    expect(await screen.findByText(/^Make an offer, or agree on a meeting with Yacine/)).toBeOnTheScreen();
  });

  it('warns that a release counts as a cancelled deal', async () => {
    renderHeldListing('offer');

    await pressControl('Release');

    expect(await screen.findByText(/counts as a cancelled deal for you/)).toBeOnTheScreen();
  });

  it('shows the listing as available again after listing:update', async () => {
    renderHeldListing('offer');
    await screen.findByText('Reserved for you');
    await waitUntilConnected(server);
    server.stubRoute('GET /listings/10', buildListingDetail());

    server.sockets.emit('listing:update', { listingId: '10' });

    expect(await screen.findByRole('button', { name: 'Make offer' })).toBeOnTheScreen();
  });
});

describe('a system message', () => {
  async function emitSystemMessage(code: string) {
    await waitUntilConnected(server);
    server.sockets.emit(
      'message:new',
      buildMessage(1, { type: 'system', payload: { code, reservationId: '50' } }),
    );
  }

  it.each([
    ['1', 'You withdrew your offer'],
    ['2', 'Yacine withdrew the offer'],
    [null, 'Offer withdrawn: this deal is no longer possible'],
  ])('with senderId %s reads "%s"', async (senderId, expectedText) => {
    stubChat(server).storeMessage({ type: 'system', senderId, payload: { code: 'offer_withdrawn' } });

    renderApp(server, { account: buildAccount(), route: { name: 'Chat', params: { conversationId: '7' } } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('triggers a success haptic when a deal is agreed', async () => {
    const { haptics } = renderListingDetail(server);

    await emitSystemMessage('offer_accepted');

    await waitFor(() => expect(haptics.triggerFeedback).toHaveBeenCalledWith('success'));
  });

  it("opens the buyer's review prompt when a deal is completed", async () => {
    server.stubRoute('GET /reservations/50', buildCompletedReservation('buyer'));
    renderListingDetail(server);

    await emitSystemMessage('deal_completed');

    expect(await screen.findByText('Deal done!')).toBeOnTheScreen();
  });
});

describe('the review sheet', () => {
  async function openReviewSheet() {
    renderListingDetail(server, { status: 'sold', reservation: buildCompletedReservation('buyer') });
    await pressControl('Leave a review');
  }

  it('requires stars', async () => {
    await openReviewSheet();

    await pressControl('Publish review');

    expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('restores the comment after it was closed', async () => {
    await openReviewSheet();
    await enterText('Comment (optional)', 'On time');
    await pressControl('Close');
    await waitFor(() => expect(screen.queryByLabelText('Comment (optional)')).toBeNull());

    await pressControl('Leave a review');

    expect(await screen.findByLabelText('Comment (optional)')).toHaveDisplayValue('On time');
  });
});
