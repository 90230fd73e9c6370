import type { Notification } from '@tebdila/domain/schemas/notification';

import type { Context } from '../../context';
import { loadListingSummaries } from '../listings/listing-responses';
import { loadPublicUsers } from '../users/user-responses';
import type { NotificationRow } from './notification-queries';

export async function buildNotifications(context: Context, rows: NotificationRow[]): Promise<Notification[]> {
  const getUser = await loadPublicUsers(
    context,
    rows.flatMap(row => row.actorId ?? []),
  );
  const getListing = await loadListingSummaries(
    context,
    rows.flatMap(row => row.listingId ?? []),
  );
  return rows.map(row => ({
    id: row.id,
    type: row.type,
    actor: row.actorId ? getUser(row.actorId) : null,
    listing: row.listingId ? getListing(row.listingId) : null,
    conversationId: row.conversationId,
    offerId: row.offerId,
    savedSearchId: row.savedSearchId,
    isRead: row.isRead,
    createdAt: row.createdAt.toISOString(),
  }));
}
