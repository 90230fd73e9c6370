import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildListing, buildPage } from './response-factories';

const PAGE_SIZE = 20;

export function buildFeedItem(id: number, overrides = {}) {
  return buildListing({
    id: String(id),
    title: `Listing ${id}`,
    photos: [`https://tebdila.example/media/${id}-1200x1600-808080.jpg`],
    distanceKm: 0,
    isFavourite: false,
    ...overrides,
  });
}

/** Serves the listings with ids 1 to `listingCount` in pages, and accepts every swipe on them. */
export function stubFeed(server, listingCount: number) {
  const items = Array.from({ length: listingCount }, (_, index) => buildFeedItem(index + 1));
  server.stubRoute('GET /listings', ({ query }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return buildPage(items.slice(startIndex, endIndex), endIndex < listingCount ? String(endIndex) : null);
  });
  for (const { id } of items) {
    for (const route of ['PUT /hides', 'DELETE /hides', 'PUT /favourites', 'DELETE /favourites']) {
      server.stubRoute(`${route}/${id}`, {});
    }
  }
}

/** Finds the top card, or the tile, of a listing from `buildFeedItem`. */
export function findListing(id: number) {
  return screen.findByRole('button', { name: new RegExp(`^Listing ${id} ·`) });
}

/** Drags a card through `offsets`, and releases it at the last one. The test window is 750 points wide. */
export function dragCard(id: number, offsets: number[], velocityX = 0) {
  fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    ...offsets.map(translationX => ({ state: State.ACTIVE, translationX })),
    { state: State.END, translationX: offsets.at(-1), velocityX },
  ]);
}
