import type { Lookup } from '../../database/lookup';
import type { Transaction } from '../../database/transaction';
import type { ConversationAccess } from './conversation-queries';
import { insertMessages, type MessageRow, type NewMessage } from './message-queries';
import { buildMessage } from './message-responses';

/** Stores `messages`, and emits each to both members of its conversation after the commit. */
export async function appendMessages(
  transaction: Transaction,
  messages: NewMessage[],
  getConversation: Lookup<ConversationAccess>,
): Promise<MessageRow[]> {
  const rows = await insertMessages(transaction, messages);
  transaction.runAfterCommit(() => {
    for (const row of rows) {
      const { buyerId, sellerId } = getConversation(row.conversationId);
      transaction.events.emitToUsers([buyerId, sellerId], 'message:new', buildMessage(transaction, row));
    }
  });
  return rows;
}
