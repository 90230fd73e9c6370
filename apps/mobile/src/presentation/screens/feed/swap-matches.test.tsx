import { screen } from '@testing-library/react-native';

import { buildFeedItem } from '../../../../test/feed-stubs';
import { pressControl, renderApp } from '../../../../test/render-app';
import { expectLatestQuery } from '../../../../test/request-assertions';
import { buildAccount, buildListingSummary, buildPage } from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';

const server = setUpStubServer();
const account = buildAccount();

function buildMatch(overrides = {}) {
  return buildFeedItem(1, {
    offeredListingId: '50',
    offeredListing: buildListingSummary({ id: '50' }),
    suggestedTopUpDzd: 0,
    sellerWish: 'named',
    viewerWish: null,
    ...overrides,
  });
}

function openMatches({ matches = [], ownListings = [buildFeedItem(50)], params = {}, ...options } = {}) {
  server.stubRoute('GET /swap-matches', buildPage(matches));
  server.stubRoute('GET /me/listings', buildPage(ownListings));
  const route = { name: 'Tabs', params: { screen: 'Home', params: { tab: 'matches', ...params } } };
  renderApp(server, { account, route, ...options });
}

it.each([
  { fields: { sellerWish: 'named' }, expectedText: 'Yacine wants your item' },
  { fields: { sellerWish: 'category' }, expectedText: 'Yacine wants an item like yours' },
  { fields: { viewerWish: 'named' }, expectedText: 'And it is on your wish list' },
  { fields: { viewerWish: 'saved' }, expectedText: 'And it is in your favourites' },
  { fields: { suggestedTopUpDzd: 20_000 }, expectedText: 'You add 2 millions' },
  { fields: { suggestedTopUpDzd: -20_000 }, expectedText: 'You get 2 millions' },
])('says "$expectedText" for $fields', async ({ fields, expectedText }) => {
  openMatches({ matches: [buildMatch(fields)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('narrows the matches to the item that is chosen in the filter', async () => {
  openMatches();
  await pressControl('Filters');
  await pressControl('Listing 50', 'radio');

  await pressControl('Show matches');

  await expectLatestQuery(server, 'GET /swap-matches', { listingId: '50' });
});

it('narrows the matches to the item that the route names', async () => {
  openMatches({ params: { ownListingId: '50' } });

  await expectLatestQuery(server, 'GET /swap-matches', { listingId: '50' });
});

it('leads a visitor to sign in', async () => {
  openMatches({ account: undefined });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('leads a member without a swap listing to publish', async () => {
  openMatches({ ownListings: [buildFeedItem(50, { mode: 'cash' })] });

  expect(await screen.findByRole('button', { name: 'Publish a listing' })).toBeOnTheScreen();
});
