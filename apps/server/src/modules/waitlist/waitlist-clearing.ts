import type { Transaction } from '../../database/transaction';
import { emitListingUpdate } from '../listings/listing-events';
import { createNotification } from '../notifications/create-notification';
import { deleteWaitlistEntries, type WaitlistKey } from './waitlist-queries';

// Both functions call emitListingUpdate before the deletion, because it reads its recipients from the waiting list.

export async function removeWaitlistEntry(transaction: Transaction, key: WaitlistKey): Promise<void> {
  await emitListingUpdate(transaction, key.listingId);
  await deleteWaitlistEntries(transaction, key);
}

/** Tells the waiting members that the listing is no longer available. */
export async function clearWaitlist(transaction: Transaction, listingId: string): Promise<void> {
  await emitListingUpdate(transaction, listingId);
  for (const { userId } of await deleteWaitlistEntries(transaction, { listingId })) {
    await createNotification(transaction, { userId, type: 'waitlist_closed', listingId });
  }
}
