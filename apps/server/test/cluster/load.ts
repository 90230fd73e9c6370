import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { createConversationWithMembers } from '../chat-factory';

const SENDER_COUNT = 100;
const MESSAGES_PER_SENDER = 20;
const RESEND_DELAY_MS = 300;

export const MESSAGE_COUNT = SENDER_COUNT * MESSAGES_PER_SENDER;

/** Sends as the phone's outbox does: in order, repeating a `clientId` until it is acknowledged, on any server. */
async function sendOutbox({ buyer, conversationId }, servers, onAcknowledgement) {
  let socket;
  for (let index = 1; index <= MESSAGES_PER_SENDER;) {
    if (!socket?.connected) {
      const { url } = servers.find(server => server.isRunning());
      const newSocket = io(url, {
        auth: { token: buyer.token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      onTestFinished(() => void newSocket.close());
      socket = newSocket;
    }
    const acknowledgement = await new Promise(resolve => {
      socket.off().on('message:ack', resolve);
      for (const eventName of ['message:error', 'disconnect', 'connect_error']) {
        socket.on(eventName, () => setTimeout(resolve, RESEND_DELAY_MS));
      }
      socket.emit('message:send', {
        conversationId,
        clientId: `message-${index}`,
        type: 'text',
        body: String(index),
      });
    });
    if (acknowledgement) {
      onAcknowledgement();
      index += 1;
    }
  }
}

/** Sends `MESSAGE_COUNT` messages, each with its position in the chat as its text. `injectFault` runs part-way. */
export async function sendMessageLoad(servers, injectFault: () => unknown) {
  const chats = await Promise.all(
    Array.from({ length: SENDER_COUNT }, () => createConversationWithMembers(servers[1])),
  );
  let acknowledgedCount = 0;

  function countAcknowledgement() {
    acknowledgedCount += 1;
    if (acknowledgedCount === Math.floor(MESSAGE_COUNT / 7)) {
      injectFault();
    }
  }

  await Promise.all(chats.map(chat => sendOutbox(chat, servers, countAcknowledgement)));
}

export async function countStoredMessages(pool) {
  const { rows } = await pool.query(`
    SELECT count(*)::int AS "totalCount", count(*) FILTER (WHERE body::int = sequence_number)::int AS "inOrderCount"
    FROM messages`);
  return rows[0];
}
