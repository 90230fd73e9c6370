import { runInTransaction } from '../src/database/transaction';
import { createNotification } from '../src/modules/notifications/create-notification';
import type { NewNotification } from '../src/modules/notifications/notification-queries';
import type { TestUser } from './user-factory';

/** Stores and delivers a notification without the operation that would cause it. */
export function notifyUser(user: TestUser, fields: Omit<NewNotification, 'userId'>) {
  return runInTransaction(user.server.context, transaction =>
    createNotification(transaction, { userId: user.id, ...fields }),
  );
}
