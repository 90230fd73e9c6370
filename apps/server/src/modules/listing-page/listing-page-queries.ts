import type { Context } from '../../context';
import { LISTING_SELECTION, type ListingRow } from '../listings/listing-queries';

export function findPublicListing({ database }: Context, listingId: string): Promise<ListingRow | undefined> {
  return database
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'listings.sellerId')
    .select(LISTING_SELECTION)
    .where('listings.id', '=', listingId)
    .where('status', 'in', ['active', 'reserved', 'sold'])
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
}
