import { REPLY_SAMPLE_COUNT } from '@tebdila/domain/limits';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { READ_ONLY_REASON } from './conversation-queries';

/**
 * Stores `reply_minutes` for up to `limit` conversations that the seller has answered or that have reached the cap.
 * Returns the seller of each.
 */
export async function recordReplySamples({ database, now }: Transaction, limit: number): Promise<string[]> {
  const { rows } = await sql<{ sellerId: string }>`
    WITH samples AS (
      SELECT id FROM conversations WHERE reply_sample_at <= ${now}
      ORDER BY reply_sample_at
      LIMIT ${limit}
      FOR NO KEY UPDATE SKIP LOCKED
    )
    UPDATE conversations
    SET reply_minutes = extract(epoch FROM reply_sample_at - buyer_opened_at) / 60, reply_sample_at = NULL
    FROM samples WHERE samples.id = conversations.id
    RETURNING seller_id
  `.execute(database);
  return rows.map(row => row.sellerId);
}

export async function updateAverageReplyTimes({ database }: Context, sellerIds: string[]): Promise<void> {
  await sql`
    WITH averages AS MATERIALIZED (
      SELECT user_id, (
        SELECT avg(reply_minutes) FROM (
          SELECT reply_minutes FROM conversations
          WHERE seller_id = user_id AND reply_minutes IS NOT NULL AND ${READ_ONLY_REASON} IS NULL
          ORDER BY buyer_opened_at DESC, id DESC
          LIMIT ${REPLY_SAMPLE_COUNT}
        ) AS samples
      ) AS minutes
      FROM unnest(${[...new Set(sellerIds)]}::bigint[]) AS user_id
    )
    UPDATE users SET avg_reply_minutes = minutes
    FROM averages WHERE id = user_id AND avg_reply_minutes IS DISTINCT FROM minutes
  `.execute(database);
}

/** Returns ids in ascending order. */
export async function listSampledSellerIds(
  { database }: Context,
  { afterId, limit }: { afterId: string; limit: number },
): Promise<string[]> {
  const rows = await database
    .selectFrom('conversations')
    .select('sellerId')
    .distinct()
    .where('sellerId', '>', afterId)
    .where('replyMinutes', 'is not', null)
    .orderBy('sellerId')
    .limit(limit)
    .execute();
  return rows.map(row => row.sellerId);
}
