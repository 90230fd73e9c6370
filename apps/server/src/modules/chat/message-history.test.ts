import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { ApiResponse } from '../../../test/api-client';
import {
  createConversation,
  createConversationWithMembers,
  createMeeting,
  sendTextMessage,
} from '../../../test/chat-factory';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import type { TestUser } from '../../../test/user-factory';
import { storeClientMessages } from './client-messages';

const server = await setUpServer();

function buildRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function buildTextMessage(sender: TestUser, conversationId: string) {
  return {
    senderId: sender.id,
    conversationId,
    clientId: randomUUID(),
    type: 'text' as const,
    body: 'Salam',
  };
}

/** The buyer sends every message. */
async function createThread(messageCount: number) {
  const { seller, buyer, conversationId } = await createConversationWithMembers(server);
  const messages = Array.from({ length: messageCount }, () => buildTextMessage(buyer, conversationId));
  await storeClientMessages(server.context, messages);
  return { seller, buyer, conversationId, path: `/conversations/${conversationId}/messages` };
}

function getSequenceNumbers(response: ApiResponse) {
  return response.body.items.map((message: { sequenceNumber: number }) => message.sequenceNumber);
}

async function markRead(reader: TestUser, conversationId: string, sequenceNumber: number) {
  const socket = await connectSocket(reader);
  socket.emit('read', { conversationId, sequenceNumber });
  return waitForEvent(socket, 'read');
}

describe('GET /conversations/:id/messages', () => {
  it.each([
    ['', 71, 120],
    ['?before=71', 21, 70],
    ['?after=0', 1, 50],
    ['?after=115', 116, 120],
  ])('with query "%s" returns messages %i to %i of 120', async (query, first, last) => {
    const { seller, path } = await createThread(120);

    expect(getSequenceNumbers(await seller.get(path + query))).toEqual(buildRange(first, last));
  });

  it.each([
    ['', 1, 10],
    ['?after=0', 51, 60],
  ])('continues query "%s" through nextCursor with messages %i to %i of 60', async (query, first, last) => {
    const { seller, path } = await createThread(60);
    const firstPage = await seller.get(path + query);

    const secondPage = await seller.get(`${path}?cursor=${firstPage.body.nextCursor}`);

    expect(getSequenceNumbers(secondPage)).toEqual(buildRange(first, last));
    expect(secondPage.body.nextCursor).toBeNull();
  });

  it.each(['after=abc', 'after=-1', 'before=99999999999', 'after=1&before=5', 'cursor=5'])(
    'returns 400 for %s',
    async query => {
      const { seller, path } = await createThread(1);

      expect((await seller.get(`${path}?${query}`)).status).toBe(400);
    },
  );
});

describe('storeClientMessages', () => {
  it('stores one copy of a message that a batch holds twice', async () => {
    const { buyer, conversationId, path } = await createThread(0);
    const message = buildTextMessage(buyer, conversationId);

    await storeClientMessages(server.context, [message, message]);

    expect(getSequenceNumbers(await buyer.get(path))).toEqual([1]);
  });

  it('stores one copy when concurrent batches use a clientId in two conversations', async () => {
    const [{ buyer, conversationId }, { seller: otherSeller }] = [
      await createThread(0),
      await createThread(0),
    ];
    const otherConversation = await createConversation(buyer, await createListing(otherSeller));
    const message = buildTextMessage(buyer, conversationId);

    await Promise.all([
      storeClientMessages(server.context, [message]),
      storeClientMessages(server.context, [{ ...message, conversationId: otherConversation.id }]),
    ]);

    expect((await server.pool.query('SELECT FROM messages')).rowCount).toBe(1);
  });

  it('leaves no gap for a refused message', async () => {
    const { buyer, conversationId, path } = await createThread(0);
    const { buyer: nonMember } = await createThread(0);
    const messages = [buyer, nonMember, buyer].map(sender => buildTextMessage(sender, conversationId));

    await storeClientMessages(server.context, messages);

    expect(getSequenceNumbers(await buyer.get(path))).toEqual([1, 2]);
  });

  it('numbers the interleaved conversations of a batch separately', async () => {
    const [first, second] = [await createThread(5), await createThread(0)];
    const messages = [second, first, second, first].map(thread =>
      buildTextMessage(thread.buyer, thread.conversationId),
    );

    const outcomes = await storeClientMessages(server.context, messages);

    expect([...outcomes.values()]).toMatchObject([1, 6, 2, 7].map(sequenceNumber => ({ sequenceNumber })));
  });

  it('leaves no gap between concurrent batches and server messages', async () => {
    const { seller, buyer, conversationId, path } = await createThread(0);

    await Promise.all(
      buildRange(1, 5).flatMap(() => [
        storeClientMessages(server.context, [buildTextMessage(buyer, conversationId)]),
        createMeeting(seller, conversationId),
      ]),
    );

    expect(getSequenceNumbers(await buyer.get(path))).toEqual(buildRange(1, 10));
  });
});

describe('the read event', () => {
  it('reaches the sender', async () => {
    const { seller, buyer, conversationId } = await createThread(3);
    const event = waitForEvent(await connectSocket(buyer), 'read');

    await markRead(seller, conversationId, 3);

    expect(await event).toEqual({ conversationId, userId: seller.id, sequenceNumber: 3, unreadCount: 0 });
  });

  it('stores the marker for the sender', async () => {
    const { seller, buyer, conversationId } = await createThread(3);

    await markRead(seller, conversationId, 2);

    expect((await buyer.get(`/conversations/${conversationId}`)).body.otherReadSequenceNumber).toBe(2);
  });

  it('leaves later received messages unread', async () => {
    const { seller, conversationId } = await createThread(3);
    await sendTextMessage(seller, conversationId, 'Yes');

    await markRead(seller, conversationId, 2);

    expect((await seller.get(`/conversations/${conversationId}`)).body.unreadCount).toBe(1);
  });

  it('does not move the marker back', async () => {
    const { seller, conversationId } = await createThread(3);
    await markRead(seller, conversationId, 3);

    expect(await markRead(seller, conversationId, 1)).toMatchObject({ sequenceNumber: 3 });
  });

  it('does not move the marker past the last message', async () => {
    const { seller, conversationId } = await createThread(3);

    expect(await markRead(seller, conversationId, 999)).toMatchObject({ sequenceNumber: 3 });
  });
});

describe('the message notification', () => {
  async function listNotifications(user: TestUser) {
    return (await user.get('/notifications')).body.items;
  }

  it('exists once for several unread messages', async () => {
    const { seller, buyer, conversationId } = await createThread(3);

    await sendTextMessage(buyer, conversationId, 'Hello?');

    expect(await listNotifications(seller)).toMatchObject([
      { type: 'message', conversationId, isRead: false },
    ]);
  });

  it('is cleared by reading the last message', async () => {
    const { seller, conversationId } = await createThread(3);

    await markRead(seller, conversationId, 3);

    expect(await listNotifications(seller)).toMatchObject([{ isRead: true }]);
  });

  it('stays unread while a message is unread', async () => {
    const { seller, conversationId } = await createThread(3);

    await markRead(seller, conversationId, 2);

    expect(await listNotifications(seller)).toMatchObject([{ isRead: false }]);
  });
});
