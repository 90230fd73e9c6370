import type { Transaction } from '../../database/transaction';
import type { ListingRow } from '../listings/listing-queries';

interface ListingChange {
  listing: ListingRow;
  /** Absent for a new listing. */
  previousListing?: ListingRow;
}

// SCAFFOLD
export async function handleListingChange(
  transaction: Transaction,
  { listing }: ListingChange,
): Promise<void> {
  transaction.logger.debug({ listingId: listing.id }, 'Listing changed');
}
