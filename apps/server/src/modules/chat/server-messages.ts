import type { MessagePayload } from '@tebdila/domain/schemas/message';

import { createLookup } from '../../database/lookup';
import type { Transaction } from '../../database/transaction';
import { appendMessages } from './append-messages';
import { lockConversations } from './conversation-queries';

interface ServerMessage {
  conversationId: string;
  /** The member whose action caused the message, or null for a deadline or a side effect. */
  senderId: string | null;
  type: 'offer' | 'meeting' | 'system';
  payload: MessagePayload;
}

/** Stores a card or system message, and emits it to both members after the commit. */
export async function appendServerMessage(transaction: Transaction, message: ServerMessage): Promise<void> {
  const conversations = await lockConversations(transaction, [message.conversationId]);
  await appendMessages(
    transaction,
    [{ ...message, clientId: null, body: null, mediaKey: null, durationSec: null }],
    createLookup('conversations', conversations),
  );
}
