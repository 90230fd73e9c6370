import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFeedItem, findListing, stubFeed } from '../../../../test/feed-stubs';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { expectLatestQuery, waitForRequest } from '../../../../test/request-assertions';
import { buildAccount, buildPage } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const PRICE_LABELS = { min: 'Lowest price, in millions', max: 'Highest price, in millions' };
const SAVED_SEARCH = {
  id: '4',
  q: 'frigo',
  lat: 35.7,
  lng: -0.63,
  wilaya: 31,
  radius: 50,
  category: 'appliances',
  mode: null,
  min: null,
  max: 60_000,
};

const server = setUpStubServer();
const account = buildAccount();

function openSearch(params?: object) {
  stubFeed(server, 1);
  renderApp(server, { account, route: { name: 'Search', params } });
}

function openFavourites(tab: string) {
  renderApp(server, { account, route: { name: 'Tabs', params: { screen: 'Favourites', params: { tab } } } });
}

describe('filter sheet', () => {
  beforeEach(async () => {
    stubFeed(server, 0);
    renderApp(server);
    await pressControl('Filters');
  });

  it.each(['4,5', '٤٫٥', ' 4.5 '])('reads "%s" as 45,000 DZD in both price fields', async text => {
    await enterText(PRICE_LABELS.min, text);
    await enterText(PRICE_LABELS.max, text);

    await pressControl('Show listings');

    await expectLatestQuery(server, 'GET /listings', { min: '45000', max: '45000' });
  });

  it('shows the dinars under a price', async () => {
    await enterText(PRICE_LABELS.min, '1.13');

    expect(await screen.findByText('11,300 DA')).toBeOnTheScreen();
  });

  it.each(['min', 'max'])('corrects dinars in the %s field with one tap', async name => {
    await enterText(PRICE_LABELS[name], '45 000');

    await pressControl('Yes');

    await waitFor(() => expect(screen.getByLabelText(PRICE_LABELS[name])).toHaveDisplayValue('4.5'));
  });

  it.each([
    { min: '15', max: '2', expectedError: 'The lowest price is above the highest.' },
    { min: '0', max: '4.5.1', expectedError: 'Use digits and one decimal mark, like 4.5.' },
  ])('names the error in the range $min to $max', async ({ min, max, expectedError }) => {
    await enterText(PRICE_LABELS.min, min);
    await enterText(PRICE_LABELS.max, max);

    await pressControl('Show listings');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  });

  it('sends the selected options', async () => {
    await pressControl('10 km', 'radio');
    await pressControl('Phones', 'radio');
    await pressControl('Swap', 'tab');

    await pressControl('Show listings');

    await expectLatestQuery(server, 'GET /listings', { radius: '10', category: 'phones', mode: 'swap' });
  });

  it('sends no radius for the whole country', async () => {
    await pressControl('All Algeria', 'radio');

    await pressControl('Show listings');

    await waitFor(() =>
      expect(Object.keys(server.getRequests('GET /listings').at(-1).query)).toEqual(['lat', 'lng']),
    );
  });

  it('counts the active filters on the button', async () => {
    await pressControl('Phones', 'radio');
    await enterText(PRICE_LABELS.max, '15');

    await pressControl('Show listings');

    expect(await screen.findByLabelText('Filters (2)')).toBeOnTheScreen();
  });

  it('empties the form on Reset', async () => {
    await enterText(PRICE_LABELS.max, '15');

    await pressControl('Reset');

    await waitFor(() => expect(screen.getByLabelText(PRICE_LABELS.max)).toHaveDisplayValue(''));
  });
});

describe('search', () => {
  it('searches for the typed words, saved listings included', async () => {
    openSearch();

    await enterText('Search', '  ايفون   13 ');

    await expectLatestQuery(server, 'GET /listings', { q: 'ايفون 13', radius: '25', includeSaved: 'true' });
  });

  it('searches a category from its tile', async () => {
    openSearch();

    await pressControl('Vehicles', 'radio');

    await expectLatestQuery(server, 'GET /listings', { category: 'vehicles', includeSaved: 'true' });
  });

  it('offers a submitted query as a recent search', async () => {
    openSearch();
    await enterText('Search', 'frigo');
    fireEvent(await screen.findByDisplayValue('frigo'), 'blur');

    await pressControl('Clear the search');

    expect(await screen.findByRole('button', { name: 'frigo' })).toBeOnTheScreen();
  });

  it('restores the heart of a result when saving fails', async () => {
    openSearch();
    server.stubRoute('PUT /favourites/1', new StubError(500, 'internal_error'));
    await pressControl('Phones', 'radio');

    await pressControl('Add to favourites');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });
});

describe('saved searches', () => {
  beforeEach(() => server.stubRoute('GET /saved-searches', buildPage([SAVED_SEARCH])));

  it('saves the criteria that are set', async () => {
    openSearch();
    await enterText('Search', 'vélo');

    await pressControl('Save this search');

    const { body } = await waitForRequest(server, 'POST /saved-searches');
    expect(body).toEqual({
      q: 'vélo',
      radius: 25,
      wilaya: 16,
      lat: expect.closeTo(36.76, 1),
      lng: expect.closeTo(3.05, 1),
    });
  });

  it('runs a saved search at its own location', async () => {
    openFavourites('searches');

    await pressControl('frigo · Oran · 50 km · Appliances · up to 6 millions');

    const expectedQuery = { q: 'frigo', lat: '35.7', lng: '-0.63', radius: '50', max: '60000' };
    await expectLatestQuery(server, 'GET /listings', expectedQuery);
  });

  it('marks a search that is already saved', async () => {
    openSearch({ savedSearchId: '4' });

    expect(await screen.findByRole('button', { name: 'Search saved' })).toBeOnTheScreen();
  });

  it('starts a new search when the saved one no longer exists', async () => {
    openSearch({ savedSearchId: '5' });

    expect(await screen.findByText('Browse by category')).toBeOnTheScreen();
  });

  it('removes a deleted search from the list', async () => {
    server.stubRoute('DELETE /saved-searches/4', () => server.stubRoute('GET /saved-searches', buildPage()));
    openFavourites('searches');

    await pressControl('Delete the search frigo');

    expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  function stubFavourites(items: object[]) {
    server.stubRoute('GET /favourites', buildPage(items));
    server.stubRoute('PUT /favourites/1', () => stubFavourites([buildFeedItem(1)]));
    server.stubRoute('DELETE /favourites/1', () => stubFavourites([]));
  }

  it.each([
    { fields: { hasPriceDropped: true }, expectedTag: 'Price dropped' },
    { fields: { status: 'sold' }, expectedTag: 'Sold' },
  ])('shows the tag "$expectedTag" for $fields', async ({ fields, expectedTag }) => {
    stubFavourites([buildFeedItem(1, fields)]);

    openFavourites('listings');

    expect(await screen.findByText(expectedTag)).toBeOnTheScreen();
  });

  it('brings a removed favourite back on Undo', async () => {
    stubFavourites([buildFeedItem(1)]);
    openFavourites('listings');
    await pressControl('Remove from favourites');
    await screen.findByText('Nothing saved yet');

    await pressControl('Undo');

    expect(await findListing(1)).toBeOnTheScreen();
  });

  it('shows a listing that was saved in the deck after the tab was first opened', async () => {
    stubFeed(server, 1);
    stubFavourites([]);
    openFavourites('listings');
    await pressControl('Browse listings');
    await pressControl('Save');

    await pressControl('Favourites', 'tab');

    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });
});
