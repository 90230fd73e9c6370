import { DomainError } from '@tebdila/domain/errors';

import type { Context } from '../../context';
import { getListingById, type ListingRow } from './listing-queries';
import { isSellerVisible } from './seller-queries';

/** A listing that is hidden from `viewerId` throws the same error as an unknown one. */
export async function getVisibleListing(
  context: Context,
  viewerId: string | null,
  listingId: string,
): Promise<ListingRow> {
  const listing = await getListingById(context, listingId);
  const isPrivate = listing.status === 'archived' && listing.sellerId !== viewerId;
  if (isPrivate || !(await isSellerVisible(context, listing.sellerId, viewerId))) {
    throw new DomainError('listing_not_found', `Listing ${listingId} does not exist`);
  }
  return listing;
}

export function assertIsSeller(listing: ListingRow, userId: string): void {
  if (listing.sellerId !== userId) {
    throw new DomainError('forbidden', `User ${userId} is not the seller of listing ${listing.id}`);
  }
}
