import { waitFor } from '@testing-library/react-native';

import { buildFeedItem, stubFeed } from '../../../test/feed-stubs';
import { readStoredSlice } from '../../../test/render-app';
import { waitForRequest } from '../../../test/request-assertions';
import { buildAccount, buildPage } from '../../../test/response-factories';
import { startStore } from '../../../test/start-store';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../test/stub-server';
import { createTestServices } from '../../../test/test-services';
import { offersApi } from '../api/offers-api';
import { markOffline, retryConnection } from '../connection/connection-slice';
import { updatePreferences } from '../preferences/preferences-slice';
import { endSession, expireSession, startSession } from '../session/session-slice';
import { enterForeground, stopApp } from '../store/lifecycle-slice';
import { clearHides, commitSwipe, receiveDeckPage, undoLastSwipe } from './swipe-thunks';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpStubServer();
let services;
let store;

function signInUser(id: string) {
  store.dispatch(startSession({ token: `token-${id}`, user: buildAccount({ id }) }));
}

function swipeListing(id: number, type: string) {
  store.dispatch(commitSwipe('nearby', { item: buildFeedItem(id), type }));
}

function receivePage(ids: number[]) {
  const page = buildPage(ids.map(id => buildFeedItem(id)));
  store.dispatch(receiveDeckPage({ deckName: 'nearby', criteriaKey: 'algiers', cursor: null, page }));
}

const getQueue = () => store.getState().browsing.swipes.queue;
const getDeckIds = () => store.getState().browsing.decks.nearby.items.map(item => item.id);
const waitForEmptyQueue = () => waitFor(() => expect(getQueue()).toEqual([]));

beforeEach(async () => {
  stubFeed(server, 5);
  server.stubRoute('GET /health', {});
  services = createTestServices();
  store = await startStore(server, services);
});

afterEach(() => {
  store.dispatch(stopApp());
});

describe('swipe queue', () => {
  it('sends offline swipes in order on reconnect', async () => {
    const sentRoutes = [];
    for (const route of ['PUT /hides/1', 'PUT /favourites/2', 'PUT /hides/3']) {
      server.stubRoute(route, () => void sentRoutes.push(route));
    }
    signInUser('1');
    store.dispatch(markOffline());
    swipeListing(3, 'hide');
    swipeListing(2, 'save');
    swipeListing(1, 'hide');

    store.dispatch(retryConnection());

    await waitForEmptyQueue();
    expect(sentRoutes).toEqual(['PUT /hides/3', 'PUT /favourites/2', 'PUT /hides/1']);
  });

  it('sends an unconfirmed swipe after a restart', async () => {
    server.stubRoute('PUT /favourites/1', NO_RESPONSE);
    signInUser('1');
    swipeListing(1, 'save');
    await waitFor(() => expect(readStoredSlice(services, 'browsing').swipes.queue).toHaveLength(1));
    store.dispatch(stopApp());
    const acceptSave = jest.fn();
    server.stubRoute('PUT /favourites/1', acceptSave);

    store = await startStore(server, services);

    await waitFor(() => expect(acceptSave).toHaveBeenCalled());
  });

  it('retries a swipe after the delay that the server asks for', async () => {
    const rateLimitError = new StubError(429, 'rate_limited', { headers: { 'retry-after': '1' } });
    server.stubRoute('PUT /hides/1', jest.fn().mockReturnValueOnce(rateLimitError));
    signInUser('1');

    swipeListing(1, 'hide');

    await waitForEmptyQueue();
    expect(server.getRequests('PUT /hides/1')).toHaveLength(2);
  });

  it('continues after a swipe that the server refuses', async () => {
    server.stubRoute('PUT /hides/1', new StubError(404, 'listing_not_found'));
    signInUser('1');

    swipeListing(1, 'hide');
    swipeListing(2, 'hide');

    await waitForEmptyQueue();
    expect(server.getRequests('PUT /hides/2')).toHaveLength(1);
  });

  it('sends the undo of a swipe that is still in flight', async () => {
    signInUser('1');
    swipeListing(1, 'save');

    store.dispatch(undoLastSwipe('nearby'));

    await waitForEmptyQueue();
    expect(server.getRequests('DELETE /favourites/1')).toHaveLength(1);
  });

  it('keeps an earlier favourite when its swipe is undone', async () => {
    signInUser('1');
    store.dispatch(commitSwipe('matches', { item: buildFeedItem(1, { isFavourite: true }), type: 'save' }));

    store.dispatch(undoLastSwipe('matches'));

    await waitForEmptyQueue();
    expect(server.getRequests('DELETE /favourites/1')).toEqual([]);
  });
});

describe('sessions', () => {
  async function expireSessionDuringSwipe() {
    server.stubRoute('PUT /hides/1', jest.fn().mockReturnValueOnce(new StubError(401, 'unauthorized')));
    signInUser('1');
    swipeListing(1, 'hide');
    await waitFor(() => expect(store.getState().session.token).toBeNull());
  }

  it("sends a visitor's hides at sign-in", async () => {
    swipeListing(1, 'hide');

    signInUser('7');

    expect((await waitForRequest(server, 'PUT /hides/1')).headers.authorization).toBe('Bearer token-7');
  });

  it('keeps a swipe through a 401 for the same member', async () => {
    await expireSessionDuringSwipe();

    signInUser('1');

    await waitForEmptyQueue();
    expect(server.getRequests('PUT /hides/1')).toHaveLength(2);
  });

  it("never sends one member's swipe to another account", async () => {
    await expireSessionDuringSwipe();

    signInUser('7');
    swipeListing(2, 'hide');

    await waitForRequest(server, 'PUT /hides/2');
    expect(server.getRequests('PUT /hides/1').map(({ headers }) => headers.authorization)).toEqual([
      'Bearer token-1',
    ]);
  });

  it('erases the queued swipes of a member who signs out', () => {
    signInUser('1');
    store.dispatch(markOffline());
    swipeListing(1, 'save');

    store.dispatch(endSession());

    expect(getQueue()).toEqual([]);
  });

  it.each([endSession(), expireSession()])('clears the cached cards on $type', action => {
    signInUser('1');
    receivePage([1, 2]);

    store.dispatch(action);

    expect(getDeckIds()).toEqual([]);
  });
});

describe('hides', () => {
  it.each([
    { elapsedDays: 29.9, expectedCount: 1 },
    { elapsedDays: 30.1, expectedCount: 0 },
  ])(
    "holds $expectedCount of a visitor's hides after $elapsedDays days",
    ({ elapsedDays, expectedCount }) => {
      swipeListing(1, 'hide');
      const laterTimeMs = Date.now() + elapsedDays * DAY_MS;
      const clock = jest.spyOn(Date, 'now').mockReturnValue(laterTimeMs);

      store.dispatch(enterForeground());

      clock.mockRestore();
      expect(getQueue()).toHaveLength(expectedCount);
    },
  );

  it("drops the oldest of a visitor's hides above 1,000", async () => {
    const queue = Array.from({ length: 1000 }, (_, index) => {
      const id = String(index + 1);
      return { id, listingId: id, userId: null, type: 'hide', isUndo: false, createdAtMs: Date.now() };
    });
    const storedSlice = { ...store.getState().browsing, swipes: { queue, saveError: null } };
    store.dispatch(stopApp());
    services = createTestServices();
    services.keyValueStorage.values.set('tebdila.browsing', JSON.stringify(storedSlice));
    store = await startStore(server, services);

    swipeListing(1001, 'hide');

    expect([getQueue().length, getQueue()[0].listingId]).toEqual([1000, '2']);
  });

  it("shows a visitor's hidden listings again after clearHides", async () => {
    swipeListing(1, 'hide');

    await store.dispatch(clearHides());

    receivePage([1, 2]);
    expect(getDeckIds()).toEqual(['1', '2']);
  });

  it('rejects clearHides with the error of the request', async () => {
    server.stubRoute('DELETE /hides', new StubError(500, 'internal_error'));
    signInUser('1');

    await expect(store.dispatch(clearHides())).rejects.toMatchObject({ code: 'internal_error' });
  });
});

it('leaves a confirmed swipe out of a late response that still holds it', async () => {
  signInUser('1');
  receivePage([1, 2]);
  swipeListing(1, 'hide');
  await waitForEmptyQueue();

  receivePage([1, 2]);

  expect(getDeckIds()).toEqual(['2']);
});

it('moves the deck past a listing that the member made an offer on', async () => {
  server.stubRoute('POST /offers', {});
  signInUser('1');
  receivePage([1, 2]);

  await store.dispatch(offersApi.endpoints.createOffer.initiate({ listingId: '1' }));

  expect(getDeckIds()).toEqual(['2']);
});

it('follows the device to its new position when the app returns after a day', async () => {
  store.dispatch(updatePreferences({ location: { source: 'device', wilaya: 31, lat: 35.7, lng: -0.63 } }));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);

  store.dispatch(enterForeground());

  clock.mockRestore();
  await waitFor(() => expect(store.getState().preferences.location.wilaya).toBe(16));
});
