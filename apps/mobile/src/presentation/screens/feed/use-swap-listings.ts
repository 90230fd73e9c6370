import { isOfferTypeAllowed } from '@tebdila/domain/offer-rules';
import type { Listing } from '@tebdila/domain/schemas/listing';

import { useListOwnListingsInfiniteQuery } from '../../../data/api/listings-api';
import type { PagedQueryResult } from '../../components/layout/PagedList';

/** The member's active listings that accept swaps, from the pages that `query` has loaded. */
export function useSwapListings(): { listings: Listing[]; query: PagedQueryResult<Listing> } {
  const query = useListOwnListingsInfiniteQuery('active');
  const activeListings = query.currentData?.pages.flatMap(page => page.items) ?? [];
  return { listings: activeListings.filter(listing => isOfferTypeAllowed(listing.mode, 'swap')), query };
}
