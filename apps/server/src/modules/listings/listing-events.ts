import type { Transaction } from '../../database/transaction';
import { listListingParticipantIds } from './listing-queries';

/** Reads the recipients now and emits after the commit, so call it before clearing a waiting list. */
export async function emitListingUpdate(transaction: Transaction, listingId: string): Promise<void> {
  const userIds = await listListingParticipantIds(transaction, listingId);
  transaction.runAfterCommit(() => transaction.events.emitToUsers(userIds, 'listing:update', { listingId }));
}
