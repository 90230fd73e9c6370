import { fireEvent, screen } from '@testing-library/react-native';

import { stubFeed } from '../../../../test/feed-stubs';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { expectLatestQuery, waitForRequest } from '../../../../test/request-assertions';
import { buildAccount, buildPage } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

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

function openSavedSearches() {
  renderApp(server, {
    account,
    route: { name: 'Tabs', params: { screen: 'Favourites', params: { tab: 'searches' } } },
  });
}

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

  it('marks a search as saved while its results are still loading', async () => {
    server.stubRoute('GET /saved-searches', buildPage());
    server.stubRoute('POST /saved-searches', ({ body }) =>
      server.stubRoute(
        'GET /saved-searches',
        buildPage([{ ...SAVED_SEARCH, category: null, max: null, ...body }]),
      ),
    );
    openSearch();
    server.stubRoute('GET /listings', () => new Promise(() => {}));
    await enterText('Search', 'vélo');

    await pressControl('Save this search');

    expect(await screen.findByRole('button', { name: 'Search saved' })).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('runs a saved search at its own location', async () => {
    openSavedSearches();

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
    openSavedSearches();

    await pressControl('Delete the search frigo');

    expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
  });
});
