import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildFeedItem, dragCard, findListing, stubFeed } from '../../../../test/feed-stubs';
import { readStoredSlice, renderApp } from '../../../../test/render-app';
import { expectLatestQuery } from '../../../../test/request-assertions';
import { buildPage } from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';
import { App } from '../../../App';

const server = setUpStubServer();

/** Hides the cards with ids 1 to `count`, each as soon as it is mounted. */
async function hideCards(count: number) {
  await findListing(1);
  for (let id = 1; id <= count; id += 1) {
    await waitFor(() => getByGestureTestId(`swipe-${id}`), { interval: 1 });
    await act(async () => dragCard(id, [-300]));
  }
  await findListing(count + 1);
}

/** Returns the services of an app that has stored three cards and stopped. */
async function cacheCards() {
  stubFeed(server, 3);
  const services = renderApp(server);
  await waitFor(() => expect(readStoredSlice(services, 'browsing').decks.nearby.items).toHaveLength(3));
  screen.unmount();
  return services;
}

it('does not render during a drag', async () => {
  const onRender = jest.fn();
  const services = await cacheCards();
  server.stubRoute('GET /listings', () => new Promise(() => {}));
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await findListing(1);
  await waitFor(() => expect(server.getRequests('GET /listings')).toHaveLength(2));
  await act(async () => {});
  onRender.mockClear();

  await act(async () => dragCard(1, [20, 120, 300, 120, -120, -300, -20]));

  expect(services.haptics.triggerFeedback).toHaveBeenCalledTimes(2);
  expect(onRender).not.toHaveBeenCalled();
});

it('keeps three cards mounted after more than a page of swipes', async () => {
  stubFeed(server, 60);
  renderApp(server);

  await hideCards(25);

  expect(screen.getAllByTestId('deck-card', { includeHiddenElements: true })).toHaveLength(3);
});

it('requests the next page while ten cards are left', async () => {
  stubFeed(server, 40);
  renderApp(server);

  await hideCards(10);

  await expectLatestQuery(server, 'GET /listings', { cursor: '20' });
});

it('shows the cached cards before any response', async () => {
  const services = await cacheCards();
  server.stubRoute('GET /listings', () => new Promise(() => {}));

  renderApp(server, { services });

  expect(await findListing(1)).toBeOnTheScreen();
});

it('keeps the cached cards under the offline banner', async () => {
  const services = await cacheCards();
  server.dropAllRequests();

  renderApp(server, { services });

  await screen.findByText('Offline');
  expect(await findListing(1)).toBeOnTheScreen();
});

it('updates the top card in place when a reload puts another listing first', async () => {
  const services = await cacheCards();
  server.stubRoute('GET /listings', buildPage([buildFeedItem(9), buildFeedItem(1, { priceDzd: 30_000 })]));

  renderApp(server, { services });

  expect(await screen.findByRole('button', { name: /^Listing 1 · 3 millions/ })).toBeOnTheScreen();
});
