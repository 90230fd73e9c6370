import type { Page, PageQuery } from '@tebdila/domain/schemas/common';
import {
  NOTIFICATION_TTL_DAYS,
  type Notification,
  type PushToken,
  type UnreadNotificationCount,
} from '@tebdila/domain/schemas/notification';

import { addDuration } from '../../clock';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  countUnreadNotifications,
  deleteNotificationsCreatedBefore,
  listNotificationsByUser,
  updateNotificationsToRead,
} from './notification-queries';
import { buildNotifications } from './notification-responses';
import { replacePushToken } from './push-token-queries';

export async function listNotifications(
  context: Context,
  userId: string,
  { cursor }: PageQuery,
): Promise<Page<Notification>> {
  const { items: rows, nextCursor } = await listNotificationsByUser(context, userId, cursor);
  return { items: await buildNotifications(context, rows), nextCursor };
}

export async function getUnreadCount(context: Context, userId: string): Promise<UnreadNotificationCount> {
  return { unreadCount: await countUnreadNotifications(context, userId) };
}

export async function markNotificationsRead(
  context: Context,
  userId: string,
  ids: string[] | undefined,
): Promise<UnreadNotificationCount> {
  await updateNotificationsToRead(context, userId, ids);
  return getUnreadCount(context, userId);
}

export async function registerPushToken(
  context: Context,
  sessionId: string,
  token: string,
): Promise<PushToken> {
  await runInTransaction(context, transaction => replacePushToken(transaction, { token, sessionId }));
  return { token };
}

export function deleteExpiredNotifications(context: Context): Promise<void> {
  return deleteNotificationsCreatedBefore(
    context,
    addDuration(context.clock.getNow(), { days: -NOTIFICATION_TTL_DAYS }),
  );
}
