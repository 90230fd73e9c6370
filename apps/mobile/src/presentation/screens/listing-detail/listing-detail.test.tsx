import { screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDraft, buildListingDetail, createServicesWithDrafts } from '../../../../test/listing-stubs';
import { pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount, buildListing, buildPage } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();

const DETAIL_ROUTE = { name: 'ListingDetail', params: { listingId: '10' } };
const PHOTO_URLS = ['file:///a.jpg', 'file:///b.jpg'];

function openDetail(overrides = {}) {
  server.stubRoute('GET /listings/10', buildListingDetail(overrides));
  return renderApp(server, { account: buildAccount(), route: DETAIL_ROUTE });
}

function openOwnDetail(overrides = {}) {
  return openDetail({ sellerId: '1', ...overrides });
}

describe('listing detail', () => {
  const ACTION_NAMES = [
    'Chat',
    'Make offer',
    'Join waiting list',
    'Edit',
    'Delete',
    'Mark sold',
    'Republish',
  ];

  it.each([
    ['an active listing', {}, ['Chat', 'Make offer']],
    [
      'a reserved listing',
      { status: 'reserved', reservedUntil: '2100-01-01T00:00:00.000Z' },
      ['Chat', 'Make offer', 'Join waiting list'],
    ],
    ['a sold listing', { status: 'sold' }, []],
    ['an own active listing', { sellerId: '1' }, ['Edit', 'Delete', 'Mark sold']],
    ['an own archived listing', { sellerId: '1', status: 'archived' }, ['Edit', 'Delete', 'Republish']],
  ])('shows the actions of %s', async (_description, overrides, expectedNames) => {
    openDetail(overrides);

    await screen.findByText('iPhone 13 128 Go');

    expect(ACTION_NAMES.filter(name => screen.queryByRole('button', { name }))).toEqual(expectedNames);
  });

  it.each([
    ['10,050 DA', { priceDzd: 10_050 }],
    ['Estimated value', { mode: 'swap' }],
    ['A guitar', { swapWishes: 'A guitar' }],
    ['Leisure', { wishCategories: ['leisure'] }],
  ])('shows "%s" for %j', async (expectedText, overrides) => {
    openDetail(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that a deleted listing is gone', async () => {
    server.stubRoute('GET /listings/10', new StubError(404, 'listing_not_found'));

    renderApp(server, { route: DETAIL_ROUTE });

    expect(await screen.findByText('This listing is gone')).toBeOnTheScreen();
  });

  it('asks a visitor to sign in before an offer', async () => {
    server.stubRoute('GET /listings/10', buildListingDetail());
    renderApp(server, { route: DETAIL_ROUTE });

    await pressControl('Make offer');

    expect(await screen.findByText(/^Sign in to .* offer/)).toBeOnTheScreen();
  });

  it('says why a reserved listing cannot be edited', async () => {
    openOwnDetail({ status: 'reserved' });

    await pressControl('Edit');

    expect(await screen.findByText(/Release the reservation first/)).toBeOnTheScreen();
  });

  it('warns that deleting a reserved listing counts as a cancelled deal', async () => {
    openOwnDetail({ status: 'reserved' });

    await pressControl('Delete');

    expect(await screen.findByText(/counts as a deal that you cancelled/)).toBeOnTheScreen();
  });

  it('deletes after confirmation', async () => {
    server.stubRoute('DELETE /listings/10', {});
    openOwnDetail();
    await pressControl('Delete');

    await pressControl('Delete listing');

    expect(await screen.findByText('Listing deleted')).toBeOnTheScreen();
  });

  it('leads the owner to the pending offers', async () => {
    server.stubRoute('GET /me/listings', buildPage([buildListing({ sellerId: '1', pendingOfferCount: 2 })]));
    openOwnDetail();

    await pressControl('2 pending offers');

    expect(await screen.findByRole('tab', { name: /^Offers/, selected: true })).toBeOnTheScreen();
  });

  it("opens the swap matches of the owner's listing", async () => {
    server.stubRoute('GET /me/listings', buildPage([buildListing({ sellerId: '1' })]));
    openOwnDetail();

    await pressControl('What can I get for this?');

    await waitFor(() => expect(server.getRequests('GET /swap-matches').at(-1)?.query.listingId).toBe('10'));
  });
});

describe('my listings', () => {
  function openMyListings(services?) {
    server.stubRoute('GET /me/listing-counts', { active: 1, reserved: 0, sold: 0, archived: 1 });
    server.stubRoute('GET /me/listings', ({ query }) =>
      buildPage([
        buildListing({
          sellerId: '1',
          title: `My ${query.status} item`,
          status: query.status,
          pendingOfferCount: 2,
        }),
      ]),
    );
    return renderApp(server, {
      account: buildAccount(),
      route: { name: 'MyListings', params: {} },
      services,
    });
  }

  it('shows the pending offers of a listing', async () => {
    openMyListings();

    expect(await screen.findByText('2 offers')).toBeOnTheScreen();
  });

  it('updates the list after archiving', async () => {
    openMyListings();
    server.stubRoute('POST /listings/10/archive', () => server.stubRoute('GET /me/listings', buildPage()));

    await pressControl(/^Options for/);
    await pressControl('Archive');
    await pressControl('Archive listing');

    expect(await screen.findByText('No active listings')).toBeOnTheScreen();
  });

  it('republishes from the Archived tab', async () => {
    openMyListings();
    server.stubRoute('POST /listings/10/republish', {});

    await pressControl(/Archived/, 'tab');
    await pressControl(/^Options for .?My archived item/);
    await pressControl('Republish');

    expect(await screen.findByText('Your listing is live again')).toBeOnTheScreen();
  });

  it('deletes a draft after confirmation', async () => {
    const services = openMyListings(createServicesWithDrafts(buildDraft()));

    await pressControl(/^Delete the draft/);
    await pressControl('Delete draft');

    await waitFor(() => expect(readStoredSlice(services, 'drafts').items).toEqual([]));
  });

  it('deletes the unsent changes of a deleted listing', async () => {
    const services = openMyListings(createServicesWithDrafts(buildDraft({ listingId: '10' })));
    server.stubRoute('DELETE /listings/10', {});

    await pressControl(/^Options for/);
    await pressControl('Delete');
    await pressControl('Delete listing');

    await waitFor(() => expect(readStoredSlice(services, 'drafts').items).toEqual([]));
  });

  it("opens the detail offline from the list's copy", async () => {
    openMyListings();
    server.stubRoute('GET /listings/10', NO_RESPONSE);

    await pressControl(/^My active item/);

    expect(await screen.findByText('Offline. These details may have changed.')).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  async function openViewer() {
    renderApp(server, { route: { name: 'PhotoViewer', params: { urls: PHOTO_URLS, initialIndex: 1 } } });
    await screen.findByRole('slider', { name: 'Photo 2 of 2' });
  }

  it('shows the previous photo after a drag to the right', async () => {
    await openViewer();

    fireGestureHandler(getByGestureTestId('photo-pager'), [{ translationX: 500 }]);

    expect(await screen.findByRole('slider', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });

  it.each([
    ['photo-double-tap', []],
    ['photo-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]],
  ])('zooms in on the gesture %s', async (gestureId, events) => {
    await openViewer();

    fireGestureHandler(getByGestureTestId(gestureId), events);

    expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });
});
