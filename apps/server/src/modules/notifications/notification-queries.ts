import type { NotificationType } from '@tebdila/domain/schemas/notification';
import type { Selectable } from 'kysely';

import type { Notifications } from '../../database/generated-types';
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

export function insertNotification(
  { database, now }: Transaction,
  notification: NewNotification,
): Promise<NotificationRow> {
  return database
    .insertInto('notifications')
    .values({ ...notification, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
