import { screen, waitFor } from '@testing-library/react-native';
import { AppState, Image } from 'react-native';

import { buildListingDetail } from '../../../../test/deal-responses';
import { buildFeedItem, dragCard, findListing, stubFeed } from '../../../../test/feed-stubs';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { expectLatestQuery } from '../../../../test/request-assertions';
import { buildAccount, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();
const account = buildAccount();

async function openDeck(options = { account }) {
  stubFeed(server, 3);
  const services = renderApp(server, options);
  await findListing(1);
  return services;
}

function openFeedWith(items: object[], options = {}) {
  server.stubRoute('GET /listings', buildPage(items));
  renderApp(server, options);
}

function expectOneRequest(route: string) {
  return waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
}

describe('gestures', () => {
  it.each([
    { name: 'a drag to the right by a third', offset: 250, velocity: 0, expectedRoute: 'PUT /favourites/1' },
    { name: 'a drag to the left by a third', offset: -250, velocity: 0, expectedRoute: 'PUT /hides/1' },
    { name: 'a short flick', offset: 60, velocity: 1200, expectedRoute: 'PUT /favourites/1' },
  ])('sends $expectedRoute for $name', async ({ offset, velocity, expectedRoute }) => {
    await openDeck();

    dragCard(1, [offset], velocity);

    await expectOneRequest(expectedRoute);
  });

  it.each([
    { name: 'a slow drag below a third', offset: 249, velocity: 0 },
    { name: 'a flick back towards the centre', offset: 300, velocity: -1200 },
  ])('does not save after $name', async ({ offset, velocity }) => {
    await openDeck();

    dragCard(1, [offset], velocity);

    // Swipes are sent in order, so a save would arrive before this hide.
    dragCard(1, [-300]);
    await expectOneRequest('PUT /hides/1');
    expect(server.getRequests('PUT /favourites/1')).toEqual([]);
  });

  it('gives one haptic signal when a drag passes the commit distance', async () => {
    const { haptics } = await openDeck();

    dragCard(1, [100, 260, 300, 0]);

    await waitFor(() => expect(haptics.triggerFeedback.mock.calls).toEqual([['selection']]));
  });
});

describe('buttons', () => {
  it('brings the last card back on undo', async () => {
    await openDeck();
    await pressControl('Hide');
    await findListing(2);

    await pressControl('Undo the last swipe');

    expect(await findListing(1)).toBeOnTheScreen();
  });

  it('says why the server refused a save', async () => {
    await openDeck();
    server.stubRoute('PUT /favourites/1', new StubError(404, 'not_found'));

    await pressControl('Save');

    expect(await screen.findByText('Not saved. This is no longer available.')).toBeOnTheScreen();
  });

  it('stops the carousel at the last photo', async () => {
    openFeedWith([buildFeedItem(1, { photos: [...buildFeedItem(1).photos, ...buildFeedItem(2).photos] })]);

    await pressControl('Next photo');

    await screen.findByRole('button', { name: 'Previous photo' });
    expect(screen.queryByRole('button', { name: 'Next photo' })).toBeNull();
  });
});

describe('cards', () => {
  it.each([
    { fields: { mode: 'swap' }, expectedText: 'Estimated value' },
    { fields: { status: 'reserved' }, expectedText: 'Reserved' },
    { fields: { mode: 'cash' }, expectedText: 'Cash' },
    { fields: { geo: { lat: 36.47, lng: 2.83 }, wilaya: 9 }, expectedText: '37 km · Blida' },
    { fields: { seller: buildPublicUser({ reliability: 'high' }) }, expectedText: 'High reliability' },
    { fields: { priceDzd: 8500 }, expectedText: '8,500 DA' },
  ])('shows "$expectedText"', async ({ fields, expectedText }) => {
    openFeedWith([buildFeedItem(1, fields)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['1200x1600', 'cover'],
    ['1600x1200', 'contain'],
  ])('draws a photo of %s with the resize mode %s', async (size, expectedMode) => {
    openFeedWith([buildFeedItem(1, { photos: [`https://tebdila.example/media/1-${size}-808080.jpg`] })]);

    await findListing(1);

    expect(screen.UNSAFE_getAllByType(Image).at(-1).props.resizeMode).toBe(expectedMode);
  });

  it('leaves out the loaded cards of a blocked seller', async () => {
    openFeedWith([buildFeedItem(1, { sellerId: '9' }), buildFeedItem(2)], {
      account: buildAccount({ blockedIds: ['9'] }),
    });

    expect(await findListing(2)).toBeOnTheScreen();
  });

  it('prefetches the photo of the first card that is not mounted', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch').mockClear();

    await openDeck();

    const expectedUri = 'https://tebdila.example/media/3-1200x1600-808080.card.webp';
    await waitFor(() => expect(prefetch).toHaveBeenCalledWith(expectedUri));
  });

  it("keeps a visitor's hide across a restart", async () => {
    const services = await openDeck({});
    await pressControl('Hide');
    await waitFor(() => expect(readStoredSlice(services, 'browsing').swipes.queue).toHaveLength(1));
    screen.unmount();

    openFeedWith([buildFeedItem(1), buildFeedItem(2, { status: 'reserved' }), buildFeedItem(4)], {
      services,
    });
    await screen.findByText('Reserved');
    await pressControl('Hide');

    expect(await findListing(4)).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('widens the radius from an empty deck', async () => {
    openFeedWith([]);

    await pressControl('Widen to 50 km');

    await expectLatestQuery(server, 'GET /listings', { radius: '50' });
  });

  it('offers to reset the filters that emptied the deck', async () => {
    openFeedWith([]);
    await pressControl('Filters');
    await pressControl('Vehicles', 'radio');

    await pressControl('Show listings');

    expect(await screen.findByRole('button', { name: 'Reset filters' })).toBeOnTheScreen();
  });

  it('shows the end of the deck after the last card', async () => {
    openFeedWith([buildFeedItem(1)]);

    await pressControl('Hide');

    expect(await screen.findByText('You have seen them all')).toBeOnTheScreen();
  });

  it('reloads the deck when the app returns after 15 minutes', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    openFeedWith([]);
    await screen.findByText('No listings nearby');
    stubFeed(server, 1);
    const laterTimeMs = Date.now() + 15 * 60 * 1000;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(laterTimeMs);

    addListener.mock.calls.forEach(([, listener]) => listener('active'));

    clock.mockRestore();
    expect(await findListing(1)).toBeOnTheScreen();
  });

  it('loads the deck on Retry after an error', async () => {
    server.stubRoute('GET /listings', new StubError(500, 'internal_error'));
    renderApp(server);
    await screen.findByText('That didn’t load');
    stubFeed(server, 1);

    await pressControl('Retry');

    expect(await findListing(1)).toBeOnTheScreen();
  });

  it('loads the listings of a wilaya that is chosen in the header', async () => {
    await openDeck();
    server.stubRoute('GET /listings', ({ query }) => buildPage(query.lng < 0 ? [buildFeedItem(31)] : []));
    await pressControl('Change location: Algiers · 25 km');
    await enterText('Name or number', 'oran');

    await pressControl('31 Oran', 'radio');

    expect(await screen.findByText('Listing 31', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('a card whose detail was opened', () => {
  async function visitDetail(detailResponse: object, expectedText: string | RegExp) {
    await openDeck();
    server.stubRoute('GET /listings/1', detailResponse);
    await pressControl(/^Listing 1 ·/);
    await screen.findByText(expectedText);
    await pressControl('Back');
  }

  it.each([
    ['deleted', new StubError(404, 'listing_not_found'), 'This listing is gone'],
    ['sold', buildListingDetail({ id: '1', status: 'sold' }), /has been sold/],
  ])('leaves the deck when the listing is %s', async (_status, detailResponse, expectedText) => {
    await visitDetail(detailResponse, expectedText);

    expect(await findListing(2)).toBeOnTheScreen();
  });

  it('shows the new price of the listing', async () => {
    await visitDetail(buildListingDetail({ id: '1', priceDzd: 30_000, description: 'Reduced' }), 'Reduced');

    expect(await screen.findByRole('button', { name: /· 3 millions ·/ })).toBeOnTheScreen();
  });
});
