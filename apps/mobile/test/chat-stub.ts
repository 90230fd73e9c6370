import { waitFor } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { buildAccount, buildListingSummary, buildPage, buildPublicUser } from './response-factories';
import type { setUpStubServer } from './stub-server';

const PAGE_SIZE = 50;
const SENT_AT = '2026-03-04T09:00:00.000Z';

/** By default a text from Yacine, the seller. */
export function buildMessage(sequenceNumber: number, overrides = {}) {
  return {
    id: String(1000 + sequenceNumber),
    conversationId: '7',
    sequenceNumber,
    clientId: null,
    senderId: '2',
    type: 'text',
    body: `Message ${sequenceNumber}`,
    mediaUrl: null,
    durationSec: null,
    payload: null,
    isRemoved: false,
    sentAt: SENT_AT,
    ...overrides,
  };
}

/** By default as user 1, the buyer, sees it. */
export function buildConversation(overrides = {}) {
  return {
    id: '7',
    listingId: '10',
    buyerId: '1',
    sellerId: '2',
    memberIds: ['1', '2'],
    channelUrl: 'conversation:7',
    listing: buildListingSummary(),
    otherMember: buildPublicUser(),
    lastMessage: null,
    lastMessageAt: SENT_AT,
    unreadCount: 0,
    otherReadSequenceNumber: 0,
    readOnlyReason: null,
    ...overrides,
  };
}

/** Renders the app on conversation 7, and returns its services. */
export function openChat(server: ReturnType<typeof setUpStubServer>, services?) {
  const route = { name: 'Chat', params: { conversationId: '7' } };
  return renderApp(server, { account: buildAccount(), route, services });
}

export function waitUntilConnected(server: ReturnType<typeof setUpStubServer>) {
  return waitFor(() => expect(server.sockets.sockets.sockets.size).toBe(1));
}

/** Serves conversation 7 from `server`, with paging and deduplication by `clientId`. */
export function stubChat(server: ReturnType<typeof setUpStubServer>, conversationOverrides = {}) {
  const chat = {
    messages: [],
    /** The payload of every `message:send`, repeats included. */
    sendEvents: [],
    readEvents: [],

    /** Stores without emitting `message:new`. */
    storeMessage(fields = {}) {
      chat.messages.push(buildMessage(chat.messages.length + 1, fields));
      return chat.messages.at(-1);
    },

    storeMessages(count: number) {
      return Array.from({ length: count }, () => chat.storeMessage());
    },

    emitMessage(fields = {}) {
      const message = chat.storeMessage(fields);
      server.sockets.emit('message:new', message);
      return message;
    },

    /** A test injects a fault with `mockImplementationOnce`. */
    handleSend: jest.fn((socket, payload) => {
      const { id, clientId, sequenceNumber } =
        chat.messages.find(message => message.clientId === payload.clientId) ??
        chat.emitMessage({ body: null, ...payload, senderId: '1' });
      socket.emit('message:ack', { id, clientId, sequenceNumber });
    }),

    refuseNextSend(code: string) {
      chat.handleSend.mockImplementationOnce((socket, { clientId }) =>
        socket.emit('message:error', { clientId, code }),
      );
    },
  };

  server.stubRoute('GET /health', {});
  server.stubRoute('GET /conversations/7', buildConversation(conversationOverrides));
  server.stubRoute('POST /media', ({ body: fileName }) => ({ url: `${server.url}/media/${fileName}` }));
  server.stubRoute('GET /conversations/7/messages', ({ query }) => {
    if (query.after === undefined) {
      const end = query.before ? Number(query.before) - 1 : chat.messages.length;
      return buildPage(chat.messages.slice(0, end).slice(-PAGE_SIZE), end > PAGE_SIZE ? 'older' : null);
    }
    const start = Number(query.cursor ?? query.after);
    const end = start + PAGE_SIZE;
    return buildPage(chat.messages.slice(start, end), end < chat.messages.length ? String(end) : null);
  });
  server.sockets.on('connection', socket => {
    socket.on('read', marker => chat.readEvents.push(marker));
    socket.on('message:send', payload => {
      chat.sendEvents.push(payload);
      chat.handleSend(socket, payload);
    });
  });
  return chat;
}
