import type { Context } from '../../context';
import type { ListingStatus } from '../../database/generated-types';
import type { MessageRow } from '../chat/message-queries';

/** The other types hold codes and ids that the server wrote. */
export const MEMBER_MESSAGE_TYPES = ['text', 'photo', 'voice'] as const;

export const REMOVED_MESSAGE_COLUMNS = {
  body: null,
  mediaKey: null,
  durationSec: null,
  payload: null,
  isRemoved: true,
};

export function getMessageById({ database }: Context, messageId: string): Promise<MessageRow> {
  return database.selectFrom('messages').selectAll().where('id', '=', messageId).executeTakeFirstOrThrow();
}

/** Returns the members of the message's conversation. */
export function markMessageRemoved(
  { database }: Context,
  messageId: string,
): Promise<{ buyerId: string; sellerId: string }> {
  return database
    .updateTable('messages')
    .set(REMOVED_MESSAGE_COLUMNS)
    .from('conversations')
    .whereRef('conversations.id', '=', 'messages.conversationId')
    .where('messages.id', '=', messageId)
    .returning(['buyerId', 'sellerId'])
    .executeTakeFirstOrThrow();
}

export async function lockListingIdsBySeller(
  { database }: Context,
  sellerId: string,
  statuses: readonly ListingStatus[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('listings')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where('status', 'in', statuses)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map(row => row.id);
}
