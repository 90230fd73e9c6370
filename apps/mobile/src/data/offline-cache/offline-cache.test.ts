import { waitFor } from '@testing-library/react-native';

import { stubChat, waitUntilConnected } from '../../../test/chat-stub';
import { buildAccount, buildListing, buildPage } from '../../../test/response-factories';
import { startStore } from '../../../test/start-store';
import { setUpStubServer, StubError } from '../../../test/stub-server';
import { createTestServices } from '../../../test/test-services';
import '../../App';
import { baseApi } from '../api/base-api';
import { selectThread } from '../api/messages-api';
import { markOffline, retryConnection } from '../connection/connection-slice';
import { endSession, expireSession, startSession } from '../session/session-slice';
import { stopApp } from '../store/lifecycle-slice';
import { OFFLINE_ENDPOINT_NAMES } from './offline-cache-listeners';
import { offlineCacheSlice, storeOfflineEntry } from './offline-cache-slice';

const { getThread, listFavourites } = baseApi.endpoints;

const server = setUpStubServer();

it('names only endpoints that the app defines', () => {
  expect(OFFLINE_ENDPOINT_NAMES.filter(name => !(name in baseApi.endpoints))).toEqual([]);
});

describe('the stored entries', () => {
  function buildStoreAction(queryCacheKey: string, dataLength = 1) {
    return storeOfflineEntry({ queryCacheKey, appVersion: '1.0.0', data: 'a'.repeat(dataLength) });
  }

  function getKeysAfter(actions) {
    return actions.reduce(offlineCacheSlice.reducer, undefined).map(entry => entry.queryCacheKey);
  }

  it('lose the least recently stored one above 300,000 characters', () => {
    const actions = ['a', 'b', 'a', 'c'].map(key => buildStoreAction(key, 100_000));

    expect(getKeysAfter(actions)).toEqual(['c', 'a']);
  });

  it('stay when a new entry alone exceeds the limit', () => {
    expect(getKeysAfter([buildStoreAction('a'), buildStoreAction('b', 300_000)])).toEqual(['a']);
  });

  it.each([endSession(), expireSession()])('are erased on $type', action => {
    expect(getKeysAfter([buildStoreAction('a'), action])).toEqual([]);
  });
});

describe('after a restart', () => {
  let chat;
  let services;
  let store;

  function waitUntilStored(text: string) {
    return waitFor(() => expect(services.keyValueStorage.values.get('tebdila.offlineCache')).toContain(text));
  }

  async function restartStore() {
    store.dispatch(stopApp());
    store = await startStore(server, services);
  }

  async function storeFavourites() {
    await store.dispatch(listFavourites.initiate());
    await store.dispatch(listFavourites.initiate(undefined, { direction: 'forward' }));
    await waitUntilStored('Page 1');
  }

  async function requestFavouriteTitles() {
    await store.dispatch(listFavourites.initiate());
    return listFavourites
      .select()(store.getState())
      .data?.pages.map(page => page.items[0].title);
  }

  async function requestMessageBodies() {
    await store.dispatch(getThread.initiate('7'));
    return selectThread(store.getState(), '7').map(message => message.body);
  }

  beforeEach(async () => {
    chat = stubChat(server);
    server.stubRoute('GET /favourites', ({ query: { cursor = '1' } }) =>
      buildPage([buildListing({ title: `Page ${cursor}` })], '2'),
    );
    services = createTestServices();
    store = await startStore(server, services);
    store.dispatch(startSession({ token: 'token-1', user: buildAccount() }));
    await waitUntilConnected(server);
  });

  afterEach(() => void store.dispatch(stopApp()));

  it('restores the first page of a list offline', async () => {
    await storeFavourites();
    server.dropAllRequests();

    await restartStore();

    expect(await requestFavouriteTitles()).toEqual(['Page 1']);
  });

  it('restores the latest 50 messages of a thread offline', async () => {
    chat.storeMessages(50);
    await requestMessageBodies();
    chat.emitMessage();
    await waitUntilStored('Message 51');
    server.dropAllRequests();

    await restartStore();

    expect(await requestMessageBodies()).toEqual(chat.messages.slice(1).map(message => message.body));
  });

  it('restores nothing when the server answers with an error', async () => {
    await storeFavourites();
    server.stubRoute('GET /favourites', new StubError(500, 'internal_error'));

    await restartStore();

    expect(await requestFavouriteTitles()).toBeUndefined();
  });

  it('restores nothing that another version of the app stored', async () => {
    await storeFavourites();
    services.config.appVersion = '2.0.0';
    server.dropAllRequests();

    await restartStore();

    expect(await requestFavouriteTitles()).toBeUndefined();
  });

  it('replaces a restored list with the response that ends the offline state', async () => {
    await storeFavourites();
    server.dropAllRequests();
    await restartStore();
    store.dispatch(markOffline());
    server.stubRoute('GET /favourites', buildPage([buildListing({ title: 'Saved later' })]));

    expect(await requestFavouriteTitles()).toEqual(['Saved later']);
  });

  it('replaces a restored list once the server answers', async () => {
    await storeFavourites();
    server.dropAllRequests();
    await restartStore();
    await requestFavouriteTitles();
    server.stubRoute('GET /health', {});
    server.stubRoute('GET /favourites', buildPage());

    store.dispatch(retryConnection());

    await waitFor(() => expect(listFavourites.select()(store.getState()).data.pages).toEqual([buildPage()]));
  });
});
