import { DomainError } from '@tebdila/domain/errors';
import type { OutgoingMessage } from '@tebdila/domain/schemas/message';
import type { MessageAcknowledgement } from '@tebdila/domain/socket-events';
import { DatabaseError } from 'pg';

import type { Context } from '../../context';
import { createLookup } from '../../database/lookup';
import { runInTransaction, type Transaction } from '../../database/transaction';
import { resolveOwnMedia } from '../media/media-ownership';
import { appendMessages } from './append-messages';
import { createNonMemberError, lockConversations, type ConversationAccess } from './conversation-queries';
import { assertConversationWritable } from './conversation-rules';
import { notifyMessageRecipients } from './message-notifications';
import { listAcknowledgements, type NewMessage } from './message-queries';

export type ClientMessage = OutgoingMessage & { senderId: string; conversationId: string };

/** The stored message's identity, or the reason for refusing it. */
export type MessageOutcome = Omit<MessageAcknowledgement, 'clientId'> | DomainError;

type AcceptedMessage = NewMessage & { senderId: string };

export function getIdempotencyKey({ senderId, clientId }: Pick<NewMessage, 'senderId' | 'clientId'>): string {
  return `${senderId}:${clientId}`;
}

/** Throws a `DomainError` when the sender may not send `message`. */
async function validateMessage(
  transaction: Transaction,
  message: ClientMessage,
  conversation: ConversationAccess | undefined,
): Promise<AcceptedMessage> {
  const { conversationId, senderId, clientId, type } = message;
  if (!conversation || (conversation.buyerId !== senderId && conversation.sellerId !== senderId)) {
    throw createNonMemberError(senderId, conversationId);
  }
  assertConversationWritable(conversation);

  const [media] =
    type === 'text'
      ? []
      : await resolveOwnMedia(transaction, { urls: [message.mediaUrl], ownerId: senderId, kind: type });
  return {
    conversationId,
    senderId,
    clientId,
    type,
    body: type === 'voice' ? null : message.body || null,
    mediaKey: media?.key ?? null,
    durationSec: media?.durationSec ?? null,
    payload: type === 'voice' ? (message.payload ?? null) : null,
  };
}

async function storeBatch(
  transaction: Transaction,
  messages: ClientMessage[],
): Promise<Map<string, MessageOutcome>> {
  const conversationIds = messages.map(message => message.conversationId);
  const conversations = await lockConversations(transaction, conversationIds);
  const conversationsById = new Map(conversations.map(conversation => [conversation.id, conversation]));

  // Read after the locks are held, so that a copy which another process has just committed is visible.
  const duplicates = await listAcknowledgements(transaction, messages);
  const outcomes = new Map<string, MessageOutcome>(duplicates.map(row => [getIdempotencyKey(row), row]));

  const acceptedByKey = new Map<string, AcceptedMessage>();
  for (const message of messages) {
    const key = getIdempotencyKey(message);
    if (outcomes.has(key) || acceptedByKey.has(key)) {
      continue;
    }
    try {
      const conversation = conversationsById.get(message.conversationId);
      acceptedByKey.set(key, await validateMessage(transaction, message, conversation));
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      outcomes.set(key, error);
    }
  }

  const acceptedMessages = [...acceptedByKey.values()];
  const getConversation = createLookup('conversations', conversations);
  for (const row of await appendMessages(transaction, acceptedMessages, getConversation)) {
    outcomes.set(getIdempotencyKey(row), row);
  }
  await notifyMessageRecipients(transaction, acceptedMessages, getConversation);
  return outcomes;
}

/**
 * Stores the messages of many senders in one transaction, in array order, and returns the outcome of each by its
 * idempotency key. A refused message does not affect the others. A repeated key gets its first outcome.
 */
export async function storeClientMessages(
  context: Context,
  messages: ClientMessage[],
): Promise<Map<string, MessageOutcome>> {
  try {
    return await runInTransaction(context, transaction => storeBatch(transaction, messages));
  } catch (error) {
    // A concurrent batch stored one of the keys in another conversation. The next attempt sees it as a duplicate.
    if (error instanceof DatabaseError && error.constraint === 'messages_idempotency_key') {
      return storeClientMessages(context, messages);
    }
    throw error;
  }
}
