import { sql, type Expression } from 'kysely';

import type { Context } from '../../context';
import { selectUserIdsBlockedEitherWay } from '../blocks/block-queries';
import type { Condition } from '../feed/feed-conditions';
import type { ListingRow } from '../listings/listing-queries';

type AlertSetting = 'hasSwapMatchAlerts' | 'hasSavedSearchAlerts' | 'hasPriceDropAlerts';

interface Alert {
  setting: AlertSetting;
  listing: Pick<ListingRow, 'id' | 'sellerId'>;
}

/** True when the user `userId` has turned `setting` on, and would see `listing` in a search. */
export function buildRecipientCondition(
  { clock }: Context,
  userId: Expression<string>,
  { setting, listing }: Alert,
): Condition {
  return sql`EXISTS (
    SELECT FROM users
    WHERE users.id = ${userId} AND ${sql.ref(setting)} AND suspended_at IS NULL AND deleted_at IS NULL
      AND users.id <> ${listing.sellerId}
      AND users.id NOT IN ${selectUserIdsBlockedEitherWay(listing.sellerId)}
      AND NOT EXISTS (
        SELECT FROM hides WHERE user_id = users.id AND listing_id = ${listing.id} AND until > ${clock.getNow()}
      )
  )`;
}

/** Records an alert for each member of `userIds` who can receive it and has not yet, and returns their ids. */
export async function recordSwapMatchAlerts(
  context: Context,
  userIds: string[],
  listing: Alert['listing'],
): Promise<string[]> {
  const isRecipient = buildRecipientCondition(context, sql.ref('recipientId'), {
    setting: 'hasSwapMatchAlerts',
    listing,
  });
  // Inserts in ascending id order so that two jobs for one listing cannot deadlock.
  const { rows } = await sql<{ userId: string }>`
    INSERT INTO swap_match_alerts (user_id, listing_id)
    SELECT recipient_id, ${listing.id} FROM unnest(${userIds}::bigint[]) AS recipient_id
    WHERE ${isRecipient}
    ORDER BY recipient_id
    ON CONFLICT DO NOTHING
    RETURNING user_id
  `.execute(context.database);
  return rows.map(row => row.userId);
}

/**
 * Records an alert for up to `limit` members who saved `listing`, and returns their ids. The price must be below both
 * the one that they saved it at and the one of their last alert, so raising and lowering it again alerts nobody.
 */
export async function recordPriceDropAlerts(
  context: Context,
  listing: ListingRow,
  limit: number,
): Promise<string[]> {
  const isRecipient = buildRecipientCondition(context, sql.ref('favourites.userId'), {
    setting: 'hasPriceDropAlerts',
    listing,
  });
  const { rows } = await sql<{ userId: string }>`
    INSERT INTO price_drop_alerts (user_id, listing_id, price_dzd)
    SELECT user_id, listing_id, ${listing.priceDzd}
    FROM favourites LEFT JOIN price_drop_alerts AS last_alert USING (user_id, listing_id)
    WHERE listing_id = ${listing.id} AND ${listing.priceDzd} < least(saved_price_dzd, last_alert.price_dzd)
      AND ${isRecipient}
    LIMIT ${limit}
    ON CONFLICT (user_id, listing_id) DO UPDATE SET price_dzd = excluded.price_dzd
      WHERE excluded.price_dzd < price_drop_alerts.price_dzd
    RETURNING user_id
  `.execute(context.database);
  return rows.map(row => row.userId);
}
