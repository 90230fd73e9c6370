import type { Transaction } from '../../database/transaction';
import { enqueueDeliveries } from './notification-delivery';
import { upsertNotification, type NewNotification } from './notification-queries';
import { buildNotifications } from './notification-responses';

/** Stores a notification in the transaction that causes it, and delivers it after the commit. */
export async function createNotification(
  transaction: Transaction,
  newNotification: NewNotification,
): Promise<void> {
  const row = await upsertNotification(transaction, newNotification);
  if (!row) {
    return;
  }
  await enqueueDeliveries(transaction, row);
  for (const notification of await buildNotifications(transaction, [row])) {
    transaction.runAfterCommit(() =>
      transaction.events.emitToUsers([row.userId], 'notification:new', notification),
    );
  }
}
