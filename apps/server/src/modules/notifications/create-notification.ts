import type { Transaction } from '../../database/transaction';
import { insertNotification, type NewNotification } from './notification-queries';
import { buildNotifications } from './notification-responses';

/** Stores a notification in the transaction that causes it, and delivers it after the commit. */
export async function createNotification(
  transaction: Transaction,
  newNotification: NewNotification,
): Promise<void> {
  const row = await insertNotification(transaction, newNotification);
  for (const notification of await buildNotifications(transaction, [row])) {
    transaction.runAfterCommit(() =>
      transaction.events.emitToUsers([row.userId], 'notification:new', notification),
    );
  }
}
