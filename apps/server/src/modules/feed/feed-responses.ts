import type { FeedItem } from '@tebdila/domain/schemas/feed';

import type { Context } from '../../context';
import { createLookup } from '../../database/lookup';
import { listListingsByIds } from '../listings/listing-queries';
import { buildListing } from '../listings/listing-responses';
import { loadPublicUsers } from '../users/user-responses';
import { isShownInFeed } from './feed-conditions';
import { filterSavedListingIds } from './feed-item-queries';
import type { FeedPosition, FeedSearch } from './feed-search';

/** Omits a listing that has left the feed since its position was read. */
export async function loadFeedItems(
  context: Context,
  positions: Pick<FeedPosition, 'id' | 'distanceKm'>[],
  { viewerId, includeSaved }: Pick<FeedSearch, 'viewerId' | 'includeSaved'>,
): Promise<FeedItem[]> {
  const listingIds = positions.map(position => position.id);
  const [rows, savedIds] = await Promise.all([
    listListingsByIds(context, listingIds),
    viewerId !== null && includeSaved ? filterSavedListingIds(context, viewerId, listingIds) : undefined,
  ]);
  const getRow = createLookup('listings', rows);
  const getUser = await loadPublicUsers(
    context,
    rows.map(row => row.sellerId),
  );

  return positions
    .filter(({ id }) => isShownInFeed(getRow(id)))
    .map(({ id, distanceKm }) => {
      const row = getRow(id);
      const isFavourite = savedIds?.includes(id) ?? false;
      return { ...buildListing(context, row, getUser(row.sellerId)), distanceKm, isFavourite };
    });
}
