import { PAGE_SIZE } from '@tebdila/domain/limits';
import { idSchema, type Page } from '@tebdila/domain/schemas/common';
import type { ConversationFilter, ConversationQuery } from '@tebdila/domain/schemas/conversation';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context';
import { buildPage, cursorTimeSchema, parseCursorParts } from '../../database/cursors';
import { READ_ONLY_REASON, type ConversationState } from './conversation-queries';

/** `listingActivityAt` is the latest `lastMessageAt` among the listed conversations of the same listing. */
type ListedConversation = ConversationState & { listingActivityAt: Date };

const cursorPartsSchema = z.tuple([cursorTimeSchema, idSchema, cursorTimeSchema, idSchema]);
const SORT_ORDER = sql`listing_activity_at DESC, listing_id DESC, last_message_at DESC, id DESC`;

function buildCursorCondition(cursor: string | undefined): RawBuilder<boolean> {
  if (cursor === undefined) {
    return sql`true`;
  }
  const sortKey = sql.join(parseCursorParts(cursor, cursorPartsSchema));
  return sql`(listing_activity_at, listing_id, last_message_at, id) < (${sortKey})`;
}

function buildFilterCondition(userId: string, filter: ConversationFilter): RawBuilder<unknown> {
  const buying = sql`buyer_id = ${userId}`;
  // The seller sees a conversation from its first message.
  const selling = sql`seller_id = ${userId} AND last_sequence_number > 0`;
  const conditions = {
    buying,
    selling,
    all: sql`(${buying}) OR (${selling})`,
    unread: sql`(${buying} AND buyer_unread_count > 0) OR (${selling} AND seller_unread_count > 0)`,
  };
  return conditions[filter];
}

/** The conversations of one listing are adjacent, so a later page never adds a row to an earlier group. */
export async function listConversationsByUser(
  { database }: Context,
  userId: string,
  { filter, cursor }: ConversationQuery,
): Promise<Page<ConversationState>> {
  const { rows } = await sql<ListedConversation>`
    WITH sort_keys AS (
      SELECT id, listing_id, last_message_at,
        max(last_message_at) OVER (PARTITION BY listing_id) AS listing_activity_at
      FROM conversations
      WHERE ${buildFilterCondition(userId, filter)}
    ), page AS (
      SELECT id, listing_activity_at FROM sort_keys
      WHERE ${buildCursorCondition(cursor)}
      ORDER BY ${SORT_ORDER}
      LIMIT ${PAGE_SIZE + 1}
    )
    SELECT conversations.*, listing_activity_at, ${READ_ONLY_REASON} AS read_only_reason
    FROM page JOIN conversations USING (id)
    ORDER BY ${SORT_ORDER}
  `.execute(database);

  return buildPage(rows, row => [
    row.listingActivityAt.getTime(),
    row.listingId,
    row.lastMessageAt.getTime(),
    row.id,
  ]);
}

export async function sumUnreadCounts({ database }: Context, userId: string): Promise<number> {
  const unreadCount = sql`CASE WHEN buyer_id = ${userId} THEN buyer_unread_count ELSE seller_unread_count END`;
  const { total } = await database
    .selectFrom('conversations')
    .select(sql<number>`coalesce(sum(${unreadCount}), 0)::integer`.as('total'))
    .where(builder => builder.or({ buyerId: userId, sellerId: userId }))
    .executeTakeFirstOrThrow();
  return total;
}
