import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../database/transaction';
import { findFeedListing } from '../feed/feed-item-queries';
import { createNotifications } from '../notifications/create-notification';
import { recordPriceDropAlerts } from './alert-queries';

const BATCH_SIZE = 100;

/** Returns the number of alerts sent. */
async function sendAlertBatch(transaction: Transaction, listingId: string): Promise<number> {
  const listing = await findFeedListing(transaction, listingId);
  if (!listing) {
    return 0;
  }
  const userIds = await recordPriceDropAlerts(transaction, listing, BATCH_SIZE);
  await createNotifications(
    transaction,
    userIds.map(userId => ({ userId, type: 'price_drop', listingId })),
  );
  return userIds.length;
}

export async function sendPriceDropAlerts(
  context: Context,
  { listingId }: { listingId: string },
): Promise<void> {
  let alertCount;
  do {
    alertCount = await runInTransaction(context, transaction => sendAlertBatch(transaction, listingId));
  } while (alertCount > 0);
}
