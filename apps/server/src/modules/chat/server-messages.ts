import type { MessagePayload } from '@tebdila/domain/schemas/message';

import type { Transaction } from '../../database/transaction';
import { incrementSequenceNumber } from './conversation-queries';
import { insertMessage } from './message-queries';
import { buildMessage } from './message-responses';

interface ServerMessage {
  conversationId: string;
  /** The member whose action caused the message, or null for a deadline or a side effect. */
  senderId: string | null;
  type: 'offer' | 'meeting' | 'system';
  payload: MessagePayload;
}

/** Stores a card or system message, and emits it to both members after the commit. */
export async function appendServerMessage(transaction: Transaction, message: ServerMessage): Promise<void> {
  const { buyerId, sellerId, lastSequenceNumber } = await incrementSequenceNumber(
    transaction,
    message.conversationId,
  );
  const row = await insertMessage(transaction, {
    ...message,
    sequenceNumber: lastSequenceNumber,
    sentAt: transaction.now,
  });
  transaction.runAfterCommit(() =>
    transaction.events.emitToUsers([buyerId, sellerId], 'message:new', buildMessage(transaction, row)),
  );
}
