import type { Page } from '@tebdila/domain/schemas/common';
import type { NotificationType } from '@tebdila/domain/schemas/notification';
import { sql, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { Notifications } from '../../database/generated-types';
import { selectNewestFirstPage } from '../../database/pagination';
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
 * A user has one `message` notification per conversation. While it is unread, nothing is written and the result is
 * undefined. Once it is read, the next message replaces it under a new id.
 */
export function upsertNotification(
  { database, now }: Transaction,
  notification: NewNotification,
): Promise<NotificationRow | undefined> {
  return database
    .insertInto('notifications')
    .values({ ...notification, createdAt: now })
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'conversationId'])
        .where('type', '=', sql.lit('message'))
        .doUpdateSet(builder => ({ id: builder.ref('excluded.id'), isRead: false, createdAt: now }))
        .where('notifications.isRead', '=', true),
    )
    .returningAll()
    .executeTakeFirst();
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
    {
      cursor,
      timeColumn: 'createdAt',
      idColumn: 'id',
      getSortKey: row => ({ time: row.createdAt, id: row.id }),
    },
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
export async function markNotificationsRead(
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
