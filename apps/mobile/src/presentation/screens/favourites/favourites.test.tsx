import { screen } from '@testing-library/react-native';

import { buildFeedItem, findListing, stubFeed } from '../../../../test/feed-stubs';
import { pressControl, renderApp } from '../../../../test/render-app';
import { buildAccount, buildPage } from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';

const server = setUpStubServer();

function openFavourites() {
  renderApp(server, { account: buildAccount(), route: { name: 'Tabs', params: { screen: 'Favourites' } } });
}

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

  openFavourites();

  expect(await screen.findByText(expectedTag)).toBeOnTheScreen();
});

it('brings a removed favourite back on Undo', async () => {
  stubFavourites([buildFeedItem(1)]);
  openFavourites();
  await pressControl('Remove from favourites');
  await screen.findByText('Nothing saved yet');

  await pressControl('Undo');

  expect(await findListing(1)).toBeOnTheScreen();
});

it('shows a listing that was saved in the deck after the tab was first opened', async () => {
  stubFeed(server, 1);
  stubFavourites([]);
  openFavourites();
  await pressControl('Browse listings');
  await pressControl('Save');

  await pressControl('Favourites', 'tab');

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});
