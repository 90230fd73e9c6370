import type { Page } from '@tebdila/domain/schemas/common';
import type { NotificationType } from '@tebdila/domain/schemas/notification';
import { sql, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { Notifications } from '../../database/generated-types';
import { CREATION_ORDER, selectNewestFirstPage } from '../../database/pagination';
import type { Transaction } from '../../database/transaction';

export type NotificationRow = Selectable<Notifications>;

export interface NewNotification {
  userId: string;
  type: NotificationType;
  actorId?: string;
  listingId?: string;
  conversationId?: string;
  offerId?: string;
  savedSearchId?: string;
}

/**
 * Returns the rows that it wrote. A user has one `message` notification per conversation: while that is unread
 * nothing is written, and once it is read the next one replaces it under a new id. `notifications` must not hold
 * two of them for one user and conversation.
 */
export async function upsertNotifications(
  { database, now }: Transaction,
  notifications: NewNotification[],
): Promise<NotificationRow[]> {
  // NOT EXISTS skips an unread row without the row lock that ON CONFLICT would take.
  const { rows } = await sql<NotificationRow>`
    INSERT INTO notifications
      (user_id, type, actor_id, listing_id, conversation_id, offer_id, saved_search_id, created_at)
    SELECT input.*, ${now}::timestamptz
    FROM json_to_recordset(${JSON.stringify(notifications)}) AS input (
      "userId" bigint, type text, "actorId" bigint, "listingId" bigint,
      "conversationId" bigint, "offerId" bigint, "savedSearchId" bigint
    )
    WHERE NOT EXISTS (
      SELECT FROM notifications AS stored
      WHERE input.type = 'message' AND stored.type = 'message' AND NOT stored.is_read
        AND stored.user_id = input."userId" AND stored.conversation_id = input."conversationId"
    )
    ON CONFLICT (user_id, conversation_id) WHERE type = 'message'
    DO UPDATE SET id = excluded.id, is_read = false, created_at = excluded.created_at
    RETURNING *
  `.execute(database);
  return rows;
}

export function findUnreadNotification(
  { database }: Context,
  notificationId: string,
): Promise<NotificationRow | undefined> {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where(builder => builder.and({ id: notificationId, isRead: false }))
    .executeTakeFirst();
}

export function listNotificationsByUser(
  { database }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<NotificationRow>> {
  return selectNewestFirstPage(
    database.selectFrom('notifications').selectAll().where('userId', '=', userId),
    { ...CREATION_ORDER, cursor },
  );
}

export async function countUnreadNotifications({ database }: Context, userId: string): Promise<number> {
  const { unreadCount } = await database
    .selectFrom('notifications')
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .where(builder => builder.and({ userId, isRead: false }))
    .executeTakeFirstOrThrow();
  return unreadCount;
}

/** Without `ids`, marks every notification of the user. */
export async function updateNotificationsToRead(
  { database }: Context,
  userId: string,
  ids: string[] | undefined,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where(builder => builder.and({ userId, isRead: false }))
    .$if(ids !== undefined, query => query.where('id', '=', sql<string>`ANY(${ids})`))
    .execute();
}

export async function markConversationNotificationsRead(
  { database }: Context,
  { userId, conversationId }: { userId: string; conversationId: string },
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where(builder => builder.and({ userId, conversationId, isRead: false }))
    .execute();
}

export async function deleteNotificationsCreatedBefore({ database }: Context, time: Date): Promise<void> {
  await database.deleteFrom('notifications').where('createdAt', '<', time).execute();
}
