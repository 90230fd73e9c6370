import type { Transaction } from '../../database/transaction';
import { updateListing, type ListingRow } from './listing-queries';

interface Removal {
  status: 'archived' | 'deleted';
  cause: 'owner' | 'moderation';
}

// SCAFFOLD
export function takeDownListing(
  transaction: Transaction,
  listingId: string,
  { status }: Removal,
): Promise<ListingRow> {
  return updateListing(transaction, listingId, { status, reservationId: null, reservedUntil: null });
}
