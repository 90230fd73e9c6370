import type { SwapItem } from '@tebdila/domain/offer-form';
import type { Listing } from '@tebdila/domain/schemas/listing';

import { useListMemberListingsInfiniteQuery } from '../../../data/api/listings-api';
import type { PagedQueryResult } from '../../components/layout/PagedList';

export interface SwapItems {
  query: PagedQueryResult<Listing>;
  items: SwapItem[];
  /** True once it is known that the buyer has nothing to swap. */
  isEmpty: boolean;
}

export function buildSwapItem({ id, title, priceDzd, photos }: Listing): SwapItem {
  return { listingId: id, title, priceDzd, photo: photos[0] ?? null };
}

/** The buyer's active listings. `initialItems` come first, because they can be on a page that is not loaded. */
export function useSwapItems(buyerId: string, initialItems: SwapItem[]): SwapItems {
  const query = useListMemberListingsInfiniteQuery(buyerId, { refetchOnMountOrArgChange: true });
  const initialIds = initialItems.map(item => item.listingId);
  const listings = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const otherListings = listings.filter(({ id, status }) => status === 'active' && !initialIds.includes(id));
  const items = [...initialItems, ...otherListings.map(buildSwapItem)];
  return {
    query,
    items,
    isEmpty: query.currentData !== undefined && items.length === 0 && !query.hasNextPage,
  };
}
