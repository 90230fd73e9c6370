import { MAX_REPLY_SAMPLE_HOURS } from '@tebdila/domain/limits';
import type { MessageAcknowledgement } from '@tebdila/domain/socket-events';
import { sql, type Selectable } from 'kysely';

import { addDuration } from '../../clock';
import type { Context } from '../../context';
import type { Messages } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';

export type MessageRow = Selectable<Messages>;

export type NewMessage = Omit<MessageRow, 'id' | 'sequenceNumber' | 'isRemoved' | 'sentAt'>;

export interface MessageRange {
  direction: 'after' | 'before';
  /** The exclusive bound. */
  sequenceNumber: number;
}

// Conditions within `insertMessages`.
const COUNTS_AS_REPLY = sql`type <> 'system' OR payload->>'code' IN ('offer_accepted', 'offer_declined')`;
const IS_OPENED_BY_BUYER = sql`last_sequence_number = 0 AND sender_ids[1] = buyer_id AND NOT is_automatic`;

/**
 * Appends `messages` to their conversations in array order, and counts each as unread for every member but its
 * sender. The update locks each conversation until commit, so sequence numbers have no gaps and commit in order.
 */
export async function insertMessages(
  { database, now }: Transaction,
  messages: NewMessage[],
): Promise<MessageRow[]> {
  const inputs = messages.map((message, index) => ({ index, ...message }));
  const conversationIds = messages.map(message => message.conversationId);
  const replyDeadline = addDuration(now, { hours: MAX_REPLY_SAMPLE_HOURS });
  // The planner assumes 100 rows in any JSON array. Without the condition on conversationIds it can scan the table.
  const { rows } = await sql<Pick<MessageRow, 'id' | 'sequenceNumber'>>`
    WITH inputs AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(inputs)}) AS input (
        index integer, "conversationId" bigint, "senderId" bigint, "clientId" text, type message_type,
        body text, "mediaKey" text, "durationSec" integer, payload jsonb
      )
    ), senders AS (
      SELECT "conversationId", array_agg("senderId" ORDER BY index) AS sender_ids,
        array_agg("senderId") FILTER (WHERE ${COUNTS_AS_REPLY}) AS replier_ids
      FROM inputs GROUP BY "conversationId"
    ), updated_conversations AS (
      UPDATE conversations SET
        last_sequence_number = last_sequence_number + cardinality(sender_ids),
        buyer_unread_count = buyer_unread_count + cardinality(array_remove(sender_ids, buyer_id)),
        seller_unread_count = seller_unread_count + cardinality(array_remove(sender_ids, seller_id)),
        last_message_at = ${now},
        buyer_opened_at = CASE WHEN ${IS_OPENED_BY_BUYER} THEN ${now} ELSE buyer_opened_at END,
        reply_sample_at = CASE WHEN reply_sample_at IS NOT NULL OR (${IS_OPENED_BY_BUYER}) THEN least(
          reply_sample_at,
          CASE WHEN seller_id = ANY(replier_ids) THEN ${now}::timestamptz ELSE ${replyDeadline} END
        ) END
      FROM senders WHERE id = "conversationId" AND id = ANY(${conversationIds})
      RETURNING "conversationId", last_sequence_number - cardinality(sender_ids) AS previous_sequence_number
    )
    INSERT INTO messages (
      conversation_id, sender_id, client_id, type, body, media_key, duration_sec, payload, sent_at,
      sequence_number
    )
    SELECT "conversationId", "senderId", "clientId", type, body, "mediaKey", "durationSec", payload, ${now},
      previous_sequence_number + row_number() OVER (PARTITION BY "conversationId" ORDER BY index)
    FROM inputs JOIN updated_conversations USING ("conversationId")
    ORDER BY index
    RETURNING id, sequence_number
  `.execute(database);

  return messages.map((message, index) => {
    const generatedColumns = rows[index];
    if (!generatedColumns) {
      throw new Error(`Inserted ${rows.length} messages, expected ${messages.length}`);
    }
    // The spread comes last, because Node 20 is several times slower to add properties after one.
    const { id, sequenceNumber } = generatedColumns;
    return { id, sequenceNumber, isRemoved: false, sentAt: now, ...message };
  });
}

/** Returns the stored messages among `keys`. */
export async function listAcknowledgements(
  { database }: Context,
  keys: { senderId: string; clientId: string }[],
): Promise<(MessageAcknowledgement & { senderId: string })[]> {
  const { rows } = await sql<MessageAcknowledgement & { senderId: string }>`
    SELECT id, sequence_number, sender_id, client_id
    FROM unnest(${keys.map(key => key.senderId)}::bigint[], ${keys.map(key => key.clientId)}::text[])
      AS keys (sender_id, client_id)
    -- LIMIT keeps this an index lookup for each key. For a plain join the planner can choose to scan the table.
    CROSS JOIN LATERAL (
      SELECT id, sequence_number FROM messages
      WHERE sender_id = keys.sender_id AND client_id = keys.client_id
      LIMIT 1
    ) AS stored
  `.execute(database);
  return rows;
}

/** Returns the messages nearest to the bound of `range` first. */
export function listMessagesInRange(
  { database }: Context,
  conversationId: string,
  range: MessageRange & { limit: number },
): Promise<MessageRow[]> {
  const isForward = range.direction === 'after';
  return database
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('sequenceNumber', isForward ? '>' : '<', range.sequenceNumber)
    .orderBy('sequenceNumber', isForward ? 'asc' : 'desc')
    .limit(range.limit)
    .execute();
}

export function listLastMessages({ database }: Context, conversationIds: string[]): Promise<MessageRow[]> {
  return database
    .selectFrom('conversations')
    .innerJoin('messages', join =>
      join
        .onRef('conversationId', '=', 'conversations.id')
        .onRef('sequenceNumber', '=', 'lastSequenceNumber'),
    )
    .selectAll('messages')
    .where('conversations.id', '=', sql<string>`ANY(${conversationIds})`)
    .execute();
}

/** Counts the messages after `sequenceNumber` that `userId` did not send. */
export async function countUnreadMessages(
  { database }: Context,
  marker: { userId: string; conversationId: string; sequenceNumber: number },
): Promise<number> {
  const { count } = await database
    .selectFrom('messages')
    .select(sql<number>`count(*)::integer`.as('count'))
    .where('conversationId', '=', marker.conversationId)
    .where('sequenceNumber', '>', marker.sequenceNumber)
    .where('senderId', 'is distinct from', marker.userId)
    .executeTakeFirstOrThrow();
  return count;
}
