import { screen, waitFor } from '@testing-library/react-native';

import { buildReservation } from '../../../../test/deal-responses';
import { renderListingDetail } from '../../../../test/listing-stubs';
import { pressControl, renderApp } from '../../../../test/render-app';
import {
  buildAccount,
  buildListingSummary,
  buildPage,
  buildPublicUser,
} from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';

const server = setUpStubServer();

describe('a reserved listing', () => {
  it('shows a member how many people are waiting', async () => {
    renderListingDetail(server, { status: 'reserved', waitlistCount: 3 });

    expect(await screen.findByText('3 people are waiting')).toBeOnTheScreen();
  });

  it('disables joining when 20 members are waiting', async () => {
    renderListingDetail(server, { status: 'reserved', waitlistCount: 20 });

    expect(await screen.findByRole('button', { name: 'Waiting list full' })).toBeDisabled();
  });

  it('lets the seller remove a waiting member', async () => {
    const member = buildPublicUser({ id: '3', displayName: 'Lina' });
    server.stubRoute('GET /listings/10/waitlist', buildPage([{ id: '60', position: 1, member }]));
    renderListingDetail(server, {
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
    renderListingDetail(server, { status: 'reserved', waitlistCount: 1, waitlistPosition: 1 });

    await pressControl('Leave the list');
    await pressControl('Give up my place');

    await waitFor(() => expect(server.getRequests('DELETE /listings/10/waitlist/1')).toHaveLength(1));
  });
});

describe('the Waiting lists tab', () => {
  function renderWaitlists({ entries = [], reservations = [] }) {
    server.stubRoute('GET /me/waitlists', buildPage(entries));
    server.stubRoute('GET /reservations', buildPage(reservations));
    const route = { name: 'Tabs', params: { screen: 'Favourites', params: { tab: 'waitlists' } } };
    renderApp(server, { account: buildAccount(), route });
  }

  it("shows the member's position", async () => {
    renderWaitlists({
      entries: [{ id: '60', position: 2, listing: buildListingSummary(), reservedUntil: null }],
    });

    expect(await screen.findByText('Number 2 in line')).toBeOnTheScreen();
  });

  it('keeps a listing in view once the member is promoted', async () => {
    renderWaitlists({ reservations: [buildReservation('buyer', { source: 'waitlist' })] });

    expect(await screen.findByText('It is your turn')).toBeOnTheScreen();
  });
});
