import type { Selectable } from 'kysely';

import type { Conversations } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';

export type ConversationRow = Selectable<Conversations>;

interface NewConversation {
  listingId: string;
  buyerId: string;
  sellerId: string;
  /** True when a reservation opens the conversation, and not the buyer. */
  isAutomatic: boolean;
}

/** Returns the existing conversation of the listing and buyer, or a new one. Either way the row is locked. */
export function upsertConversation(
  { database, now }: Transaction,
  conversation: NewConversation,
): Promise<ConversationRow> {
  return database
    .insertInto('conversations')
    .values({ ...conversation, lastMessageAt: now, createdAt: now })
    .onConflict(conflict =>
      conflict.columns(['listingId', 'buyerId']).doUpdateSet({ sellerId: conversation.sellerId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The update locks the row until commit, so sequence numbers have no gaps and commit in order. */
export function incrementSequenceNumber(
  { database, now }: Transaction,
  conversationId: string,
): Promise<ConversationRow> {
  return database
    .updateTable('conversations')
    .set(builder => ({ lastSequenceNumber: builder('lastSequenceNumber', '+', 1), lastMessageAt: now }))
    .where('id', '=', conversationId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
