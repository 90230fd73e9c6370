import type { Transaction } from '../../database/transaction';
import { getListingById, lockListings, type ListingRow } from '../listings/listing-queries';

// SCAFFOLD
export async function lockListingWithDeals(transaction: Transaction, listingId: string): Promise<ListingRow> {
  await lockListings(transaction, [listingId]);
  return getListingById(transaction, listingId);
}
