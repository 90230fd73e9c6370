import { waitFor } from '@testing-library/react-native';

import { stubChat } from '../../../test/chat-stub';
import { waitForRequest } from '../../../test/request-assertions';
import { startStore } from '../../../test/start-store';
import storedState from '../../../test/stored-state-version-1.json';
import { setUpStubServer } from '../../../test/stub-server';
import { createTestServices } from '../../../test/test-services';
import { selectFilters } from '../browsing/browsing-selectors';
import { selectIdentityPhotoFileNames } from '../identity/identity-photos-slice';
import { selectComposerText } from '../outbox/outbox-slice';
import { enqueueMessage } from '../outbox/outbox-thunks';
import { stopApp } from './lifecycle-slice';

const SCOPE = { userId: '1', conversationId: '7' };

const server = setUpStubServer();
let chat;
let services;
let store;

beforeEach(() => {
  chat = stubChat(server);
  services = createTestServices();
  for (const [key, value] of Object.entries(storedState)) {
    services.keyValueStorage.values.set(key, JSON.stringify(value));
  }
  for (const fileName of ['file-1.jpg', 'file-2.jpg', 'file-3.m4a', 'file-4.jpg']) {
    services.fileStorage.fileNames.add(fileName);
  }
});

afterEach(() => void store.dispatch(stopApp()));

describe('the state that release 1.0.0 stored', () => {
  beforeEach(async () => {
    store = await startStore(server, services);
  });

  it.each([
    ['session', state => state.session.token, 'token-1'],
    ['language', state => state.preferences.language, 'fr'],
    ['theme', state => state.preferences.theme, 'dark'],
    ['location', state => state.preferences.location.wilaya, 31],
    ['filters', state => selectFilters(state).radius, 50],
    ['deck', state => state.browsing.decks.nearby.items[0].title, 'Listing 2'],
    ['recent searches', state => state.browsing.recentSearches, ['frigo']],
    ['typed text', state => selectComposerText(state, SCOPE), 'Je passe demain'],
    ['ID photos', selectIdentityPhotoFileNames, ['file-4.jpg']],
  ])('restores the %s', (_name, selectValue, expectedValue) => {
    expect(selectValue(store.getState())).toEqual(expectedValue);
  });

  it('sends the queued swipe', async () => {
    const { headers } = await waitForRequest(server, 'PUT /favourites/1');

    expect(headers.authorization).toBe('Bearer token-1');
  });

  it('publishes the queued draft', async () => {
    const { body } = await waitForRequest(server, 'POST /listings');

    expect(body).toMatchObject({
      clientId: 'draft-1',
      title: 'Vélo de ville',
      priceDzd: 45_000,
      photos: [`${server.url}/media/file-1.jpg`],
    });
  });

  it('sends the queued messages', async () => {
    await waitFor(() =>
      expect(chat.messages).toMatchObject([
        { body: 'Salam' },
        { mediaUrl: `${server.url}/media/file-2.jpg` },
        { mediaUrl: `${server.url}/media/file-3.m4a`, durationSec: 10 },
      ]),
    );
  });
});

it('leaves the stored outbox as it is after a failed read', async () => {
  services.crashReporter.reportError.mockImplementation(() => {});
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValue(new Error('Database is locked'));
  store = await startStore(server, services);

  await Promise.allSettled([store.dispatch(enqueueMessage(SCOPE, { type: 'text', body: 'Azul' }))]);

  expect(JSON.parse(services.keyValueStorage.values.get('tebdila.outbox'))).toEqual(
    storedState['tebdila.outbox'],
  );
});
