import { waitFor } from '@testing-library/react-native';

import { stubChat } from '../../../test/chat-stub';
import { buildAccount } from '../../../test/response-factories';
import { startStore } from '../../../test/start-store';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../test/stub-server';
import { createTestServices } from '../../../test/test-services';
import { baseApi } from '../api/base-api';
import { selectThread } from '../api/messages-api';
import { markOffline, retryConnection } from '../connection/connection-slice';
import { endSession, startSession } from '../session/session-slice';
import { createSocketClient } from '../socket/socket-client';
import { enterForeground, stopApp } from '../store/lifecycle-slice';
import { enqueueMessage } from './outbox-thunks';

const server = setUpStubServer();
const SCOPE = { userId: '1', conversationId: '7' };

let chat;
let services;
let store;

function getSocketClient() {
  return store.dispatch((_dispatch, _getState, { socketClient }) => socketClient);
}

function getOutbox() {
  return store.getState().outbox.messages;
}

function getBodies(messages) {
  return messages.map(message => message.body);
}

function signInUser(userId) {
  store.dispatch(startSession({ token: `token-${userId}`, user: buildAccount({ id: userId }) }));
}

function sendText(body, scope = SCOPE) {
  return store.dispatch(enqueueMessage(scope, { type: 'text', body }));
}

async function sendPhoto() {
  const fileName = await services.fileStorage.importFile('file:///cache/photo.jpg', 'jpg');
  await store.dispatch(enqueueMessage(SCOPE, { type: 'photo', fileName, width: 768, height: 1024 }));
}

function closeTransports() {
  server.sockets.sockets.sockets.forEach(socket => socket.conn.close());
}

function waitUntilOutboxIsEmpty() {
  return waitFor(() => expect(getOutbox()).toEqual([]));
}

function waitUntilThreadIsComplete() {
  return waitFor(() =>
    expect(getBodies(selectThread(store.getState(), '7'))).toEqual(getBodies(chat.messages)),
  );
}

function refuseNextHandshake(code) {
  const getRefusal = jest.fn().mockReturnValueOnce(Object.assign(new Error(code), { data: { code } }));
  server.sockets.use((_socket, next) => next(getRefusal()));
}

beforeEach(async () => {
  chat = stubChat(server);
  services = createTestServices();
  services.keyValueStorage.values.set(
    'tebdila.session',
    JSON.stringify({ token: 'token-1', account: buildAccount() }),
  );
  store = await startStore(server, services);
  await waitFor(() => expect(getSocketClient().isConnected()).toBe(true));
  await store.dispatch(baseApi.endpoints.getThread.initiate('7'));
});

afterEach(() => void store.dispatch(stopApp()));

describe('the outbox', () => {
  it('persists a message before sending it', async () => {
    const storedAtSend = new Promise(resolve =>
      chat.handleSend.mockImplementationOnce(() =>
        resolve(services.keyValueStorage.values.get('tebdila.outbox')),
      ),
    );

    await sendText('Salam');

    expect(JSON.parse(await storedAtSend).messages).toMatchObject([{ content: { body: 'Salam' } }]);
  });

  it('sends an offline queue in order once the server answers', async () => {
    store.dispatch(markOffline());
    await sendPhoto();
    await sendText('After the photo');

    store.dispatch(retryConnection());

    await waitUntilOutboxIsEmpty();
    expect(chat.messages).toMatchObject([
      { mediaUrl: `${server.url}/media/file-1.jpg` },
      { body: 'After the photo' },
    ]);
  });

  it('sends the queued messages after an app restart', async () => {
    store.dispatch(markOffline());
    await sendText('First');
    await sendText('Second');
    store.dispatch(stopApp());

    store = await startStore(server, services);

    await waitFor(() => expect(getBodies(chat.messages)).toEqual(['First', 'Second']));
  });

  it('repeats a send with the same clientId after a lost acknowledgement', async () => {
    chat.handleSend.mockImplementationOnce((_socket, payload) => {
      chat.storeMessage({ ...payload, senderId: '1' });
      closeTransports();
    });

    await sendText('Salam');

    await waitUntilOutboxIsEmpty();
    expect(chat.sendEvents).toEqual([chat.sendEvents[0], chat.sendEvents[0]]);
    expect(getBodies(selectThread(store.getState(), '7'))).toEqual(['Salam']);
  });

  it('holds later messages back while it retries a recoverable error', async () => {
    chat.refuseNextSend('service_unavailable');

    await Promise.all([sendText('First'), sendText('Second')]);

    await waitUntilOutboxIsEmpty();
    expect(getBodies(chat.sendEvents)).toEqual(['First', 'First', 'Second']);
  });

  it('sends later messages after a permanent refusal', async () => {
    chat.refuseNextSend('media_not_owned');

    await sendPhoto();
    await sendText('After the photo');

    await waitFor(() => expect(getOutbox()).toMatchObject([{ errorCode: 'media_not_owned' }]));
    expect(getBodies(chat.messages)).toEqual(['After the photo']);
  });

  it('uploads a file once when its send is retried', async () => {
    chat.refuseNextSend('rate_limited');

    await sendPhoto();

    await waitUntilOutboxIsEmpty();
    expect(server.getRequests('POST /media')).toHaveLength(1);
  });

  it('retries an upload that got no response', async () => {
    const url = `${server.url}/media/second-attempt.jpg`;
    server.stubRoute('POST /media', jest.fn().mockReturnValueOnce(NO_RESPONSE).mockReturnValue({ url }));

    await sendPhoto();

    await waitFor(() => expect(chat.messages).toMatchObject([{ mediaUrl: url }]));
  });

  it('deletes the file of a delivered message', async () => {
    await sendPhoto();

    await waitFor(() => expect([...services.fileStorage.fileNames]).toEqual([]));
  });

  it('is erased with its files on sign-out', async () => {
    store.dispatch(markOffline());
    await sendPhoto();

    store.dispatch(endSession());

    await waitFor(() => expect([...services.fileStorage.fileNames]).toEqual([]));
    expect(getOutbox()).toEqual([]);
  });
});

describe('after a 401, a queued message', () => {
  beforeEach(async () => {
    const handleUpload = jest.fn().mockReturnValue({ url: `${server.url}/media/photo.jpg` });
    server.stubRoute('POST /media', handleUpload.mockReturnValueOnce(new StubError(401, 'unauthorized')));
    await sendPhoto();
    await waitFor(() => expect(store.getState().session.token).toBeNull());
  });

  it('is sent when the same user signs in', async () => {
    signInUser('1');

    await waitFor(() => expect(chat.messages).toMatchObject([{ type: 'photo' }]));
  });

  it('is not sent when another user signs in', async () => {
    signInUser('2');

    await sendText('From user 2', { ...SCOPE, userId: '2' });

    await waitFor(() => expect(getOutbox()).toMatchObject([{ userId: '1' }]));
    expect(getBodies(chat.sendEvents)).toEqual(['From user 2']);
  });
});

describe('a loaded thread', () => {
  it('catches up on a gap of several pages after a reconnection', async () => {
    chat.storeMessages(120);

    closeTransports();

    await waitUntilThreadIsComplete();
    expect(selectThread(store.getState(), '7')).toHaveLength(120);
  });

  it('fetches from the highest contiguous message when message:new reveals a gap', async () => {
    chat.emitMessage();
    chat.storeMessage();

    chat.emitMessage();

    await waitUntilThreadIsComplete();
    expect(server.getRequests('GET /conversations/7/messages').at(-1).query).toEqual({ after: '1' });
  });

  it('replaces a message that the server emits again as removed', async () => {
    const message = chat.emitMessage();

    server.sockets.emit('message:new', { ...message, body: null, isRemoved: true });

    await waitFor(() => expect(selectThread(store.getState(), '7')).toMatchObject([{ isRemoved: true }]));
  });
});

describe('the socket client', () => {
  it('expires the session when the handshake after a server disconnect refuses the token', async () => {
    refuseNextHandshake('unauthorized');

    server.sockets.disconnectSockets(true);

    await waitFor(() => expect(store.getState().session.hasExpired).toBe(true));
  });

  it('retries a handshake that was refused for another reason', async () => {
    refuseNextHandshake('service_unavailable');

    getSocketClient().reconnect();

    await waitFor(() => expect(getSocketClient().isConnected()).toBe(true));
  });

  it('skips the backoff on return to the foreground', async () => {
    closeTransports();
    await waitFor(() => expect(getSocketClient().isConnected()).toBe(false));
    const reconnect = jest.spyOn(getSocketClient(), 'reconnect');

    store.dispatch(enterForeground());

    expect(reconnect).toHaveBeenCalledTimes(1);
  });

  it('replaces a connection that does not answer a send', async () => {
    const client = createSocketClient(server.url, 50);
    const onConnect = jest.fn();
    client.connect('token-1', { onConnect, onEvent: jest.fn(), onUnauthorized: jest.fn() });
    await waitFor(() => expect(client.isConnected()).toBe(true));
    chat.handleSend.mockImplementationOnce(() => {});

    const result = await client.sendMessage({ clientId: 'client-1', type: 'text', body: 'Salam' });

    expect(result.error.code).toBe('offline');
    await waitFor(() => expect(onConnect).toHaveBeenCalledTimes(2));
    client.disconnect();
  });
});
