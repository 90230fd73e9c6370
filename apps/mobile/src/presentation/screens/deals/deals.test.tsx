import { screen, waitFor } from '@testing-library/react-native';

import { buildMessage, waitUntilConnected } from '../../../../test/chat-stub';
import { buildListingDetail, buildReservation, formatTimeFromNow } from '../../../../test/deal-responses';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { buildAccount, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();

function renderListing(overrides: object) {
  server.stubRoute('GET /listings/10', buildListingDetail(overrides));
  return renderApp(server, {
    account: buildAccount(),
    route: { name: 'ListingDetail', params: { listingId: '10' } },
  });
}

function buildCompletedReservation(role: 'buyer' | 'seller', overrides = {}) {
  return buildReservation(role, { outcome: 'completed', closedAt: formatTimeFromNow(0), ...overrides });
}

async function emitSystemMessage(code: string) {
  await waitUntilConnected(server);
  server.sockets.emit(
    'message:new',
    buildMessage(1, { type: 'system', payload: { code, reservationId: '50' } }),
  );
}

describe('Mark sold without a reservation', () => {
  async function openBuyerPicker() {
    server.stubRoute('GET /listings/10/buyers', buildPage([buildPublicUser()]));
    server.stubRoute('POST /listings/10/reservations', buildReservation('seller', { source: 'manual' }));
    renderListing({ sellerId: '1' });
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

  it('archives a listing that was sold elsewhere', async () => {
    await openBuyerPicker();

    await pressControl('Sold elsewhere');
    await pressControl('Archive the listing');

    await waitFor(() => expect(server.getRequests('POST /listings/10/archive')).toHaveLength(1));
  });
});

describe('a reserved listing', () => {
  it.each([
    ['offer', 'Release'],
    ['waitlist', 'Not interested'],
  ])('gives the holder of a reservation with source %s the button "%s"', async (source, expectedName) => {
    renderListing({ status: 'reserved', reservation: buildReservation('buyer', { source }) });

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('disables joining when 20 members are waiting', async () => {
    renderListing({ status: 'reserved', waitlistCount: 20 });

    expect(await screen.findByRole('button', { name: 'Waiting list full' })).toBeDisabled();
  });

  it('lets the seller remove a waiting member', async () => {
    const member = buildPublicUser({ id: '3', displayName: 'Lina' });
    server.stubRoute('GET /listings/10/waitlist', buildPage([{ id: '60', position: 1, member }]));
    renderListing({
      sellerId: '1',
      status: 'reserved',
      reservation: buildReservation('seller'),
      waitlistCount: 1,
    });
    await pressControl('1 person is waiting');

    await pressControl('Remove Lina');
    await pressControl('Remove from the list');

    await waitFor(() => expect(server.getRequests('DELETE /listings/10/waitlist/3')).toHaveLength(1));
  });

  it('lets a waiting member leave', async () => {
    renderListing({ status: 'reserved', waitlistCount: 1, waitlistPosition: 1 });

    await pressControl('Leave the list');
    await pressControl('Give up my place');

    await waitFor(() => expect(server.getRequests('DELETE /listings/10/waitlist/1')).toHaveLength(1));
  });
});

describe('the Waiting lists tab', () => {
  it('keeps a listing in view once the member is promoted', async () => {
    server.stubRoute('GET /me/waitlists', buildPage());
    server.stubRoute('GET /reservations', buildPage([buildReservation('buyer', { source: 'waitlist' })]));
    const route = { name: 'Tabs', params: { screen: 'Favourites', params: { tab: 'waitlists' } } };

    renderApp(server, { account: buildAccount(), route });

    expect(await screen.findByText('It is your turn')).toBeOnTheScreen();
  });
});

describe('a system message', () => {
  it('triggers a success haptic when a deal is agreed', async () => {
    const { haptics } = renderListing({});

    await emitSystemMessage('offer_accepted');

    await waitFor(() => expect(haptics.triggerFeedback).toHaveBeenCalledWith('success'));
  });

  it("opens the buyer's review prompt when a deal is completed", async () => {
    server.stubRoute('GET /reservations/50', buildCompletedReservation('buyer'));
    renderListing({});

    await emitSystemMessage('deal_completed');

    expect(await screen.findByText('Deal done!')).toBeOnTheScreen();
  });
});

describe('the review sheet', () => {
  async function openReviewSheet() {
    renderListing({ status: 'sold', reservation: buildCompletedReservation('buyer') });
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
