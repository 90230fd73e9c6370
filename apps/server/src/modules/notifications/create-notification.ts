import { createLookup } from '../../database/lookup';
import type { Transaction } from '../../database/transaction';
import { enqueueDeliveries } from './notification-delivery';
import { upsertNotifications, type NewNotification } from './notification-queries';
import { buildNotifications } from './notification-responses';

/** Stores notifications in the transaction that causes them, and delivers them after the commit. */
export async function createNotifications(
  transaction: Transaction,
  newNotifications: NewNotification[],
): Promise<void> {
  const rows = newNotifications.length === 0 ? [] : await upsertNotifications(transaction, newNotifications);
  if (rows.length === 0) {
    return;
  }
  await enqueueDeliveries(transaction, rows);
  const getNotification = createLookup('notifications', await buildNotifications(transaction, rows));
  transaction.runAfterCommit(() => {
    for (const row of rows) {
      transaction.events.emitToUsers([row.userId], 'notification:new', getNotification(row.id));
    }
  });
}

export function createNotification(
  transaction: Transaction,
  newNotification: NewNotification,
): Promise<void> {
  return createNotifications(transaction, [newNotification]);
}
