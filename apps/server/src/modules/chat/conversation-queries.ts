import { DomainError } from '@tebdila/domain/errors';
import type { ReadOnlyReason } from '@tebdila/domain/schemas/conversation';
import { sql, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';

import type { Context } from '../../context';
import type { Conversations, DB } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';

export type ConversationRow = Selectable<Conversations>;

export type ConversationState = ConversationRow & { readOnlyReason: ReadOnlyReason | null };

/** What decides who may write to a conversation. */
export type ConversationAccess = Pick<
  ConversationState,
  'id' | 'listingId' | 'buyerId' | 'sellerId' | 'readOnlyReason'
>;

/** An expression over `conversations`. A block comes last, because it is the only reason that a member can lift. */
export const READ_ONLY_REASON = sql<ReadOnlyReason | null>`(
  SELECT CASE
    WHEN buyers.deleted_at IS NOT NULL OR sellers.deleted_at IS NOT NULL THEN 'member_deleted'
    WHEN buyers.suspended_at IS NOT NULL OR sellers.suspended_at IS NOT NULL THEN 'member_suspended'
    WHEN listings.status = 'deleted' THEN 'listing_deleted'
    WHEN EXISTS (
      SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((buyers.id, sellers.id), (sellers.id, buyers.id))
    ) THEN 'blocked'
  END
  FROM users AS buyers, users AS sellers, listings
  WHERE buyers.id = conversations.buyer_id
    AND sellers.id = conversations.seller_id
    AND listings.id = conversations.listing_id
)`;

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

function selectConversationStates({
  database,
}: Context): SelectQueryBuilder<DB, 'conversations', ConversationState> {
  return database.selectFrom('conversations').selectAll().select(READ_ONLY_REASON.as('readOnlyReason'));
}

export function findConversationByListing(
  context: Context,
  key: { listingId: string; buyerId: string },
): Promise<ConversationState | undefined> {
  return selectConversationStates(context)
    .where(builder => builder.and(key))
    .executeTakeFirst();
}

/** A non-member gets the same error as for an unknown id, so that ids reveal nothing. */
export function createNonMemberError(userId: string, conversationId: string): DomainError {
  return new DomainError(
    'conversation_not_found',
    `User ${userId} is not a member of conversation ${conversationId}`,
  );
}

function selectOwnConversation(
  context: Context,
  userId: string,
  conversationId: string,
): SelectQueryBuilder<DB, 'conversations', ConversationState> {
  return selectConversationStates(context)
    .where('id', '=', conversationId)
    .where(builder => builder.or({ buyerId: userId, sellerId: userId }));
}

export function getOwnConversation(
  context: Context,
  userId: string,
  conversationId: string,
): Promise<ConversationState> {
  return selectOwnConversation(context, userId, conversationId).executeTakeFirstOrThrow(() =>
    createNonMemberError(userId, conversationId),
  );
}

export function lockOwnConversation(
  transaction: Transaction,
  userId: string,
  conversationId: string,
): Promise<ConversationState> {
  return selectOwnConversation(transaction, userId, conversationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNonMemberError(userId, conversationId));
}

/** Locks in ascending id order so that the batches of two processes cannot deadlock. */
export function lockConversations(
  { database }: Transaction,
  conversationIds: string[],
): Promise<ConversationAccess[]> {
  return database
    .selectFrom('conversations')
    .select(['id', 'listingId', 'buyerId', 'sellerId', READ_ONLY_REASON.as('readOnlyReason')])
    .where('id', '=', sql<string>`ANY(${conversationIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function updateConversation(
  { database }: Transaction,
  conversationId: string,
  changes: Updateable<Conversations>,
): Promise<void> {
  await database.updateTable('conversations').set(changes).where('id', '=', conversationId).execute();
}
