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

export function includesItem(items: SwapItem[], { listingId }: SwapItem): boolean {
  return items.some(item => item.listingId === listingId);
}

/** The buyer's active listings. `initialItems` come first, because they can be on a page that is not loaded. */
export function useSwapItems(buyerId: string, initialItems: SwapItem[]): SwapItems {
  const query = useListMemberListingsInfiniteQuery(buyerId, { refetchOnMountOrArgChange: true });
  const isFullyLoaded = query.currentData !== undefined && !query.hasNextPage;
  const listings = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const activeItems = listings.filter(listing => listing.status === 'active').map(buildSwapItem);
  const items = [
    ...initialItems.filter(item => !isFullyLoaded || includesItem(activeItems, item)),
    ...activeItems.filter(item => !includesItem(initialItems, item)),
  ];
  return { query, items, isEmpty: isFullyLoaded && items.length === 0 };
}
