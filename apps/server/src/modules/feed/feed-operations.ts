import { PAGE_SIZE } from '@tebdila/domain/limits';
import { idSchema, type Page } from '@tebdila/domain/schemas/common';
import {
  MAX_SIMILAR_LISTINGS,
  SIMILAR_LISTING_RADIUS_KM,
  type FeedItem,
  type FeedQuery,
} from '@tebdila/domain/schemas/feed';
import { listTitleKeywords } from '@tebdila/domain/search/keywords';
import { parseTextQuery } from '@tebdila/domain/search/text-query';
import { z } from 'zod';

import type { Context } from '../../context';
import { buildPage, cursorNumberSchema, cursorTimeSchema, parseCursorParts } from '../../database/cursors';
import { getListingDetail } from '../listings/listing-read-operations';
import { findNearestListings } from './feed-queries';
import { loadFeedItems } from './feed-responses';
import { buildSearchArea, type FeedPosition, type FeedSearch } from './feed-search';

const cursorPartsSchema = z.tuple([cursorNumberSchema, cursorTimeSchema, idSchema]);

function parseFeedCursor(cursor: string): FeedPosition {
  const [distanceKm, createdAt, id] = parseCursorParts(cursor, cursorPartsSchema);
  return { distanceKm, createdAt, id };
}

export function buildFeedSearch(viewerId: string | null, query: FeedQuery): FeedSearch {
  const { category, mode, min, max, q, cursor } = query;
  return {
    area: buildSearchArea(query),
    category,
    mode,
    min,
    max,
    textQuery: q ? parseTextQuery(q) : undefined,
    viewerId,
    includeSaved: query.includeSaved ?? Boolean(q),
    after: cursor ? parseFeedCursor(cursor) : undefined,
    limit: PAGE_SIZE + 1,
  };
}

export async function loadFeedPage(
  context: Context,
  search: FeedSearch,
  positions: FeedPosition[],
): Promise<Page<FeedItem>> {
  const page = buildPage(positions, ({ distanceKm, createdAt, id }) => [distanceKm, createdAt.getTime(), id]);
  return { ...page, items: await loadFeedItems(context, page.items, search) };
}

export async function listFeed(
  context: Context,
  viewerId: string | null,
  query: FeedQuery,
): Promise<Page<FeedItem>> {
  const search = buildFeedSearch(viewerId, query);
  return loadFeedPage(context, search, await findNearestListings(context, search));
}

/** Returns the nearest listings of the same category. Those that name the same product come first. */
export async function listSimilarListings(
  context: Context,
  viewerId: string | null,
  listingId: string,
): Promise<Page<FeedItem>> {
  const { geo, category, title } = await getListingDetail(context, viewerId, listingId);
  const [productName = title] = listTitleKeywords(title);
  const search: FeedSearch = {
    area: { ...geo, radiusKm: SIMILAR_LISTING_RADIUS_KM },
    category,
    viewerId,
    includeSaved: true,
    // The listing itself can be among the results.
    limit: MAX_SIMILAR_LISTINGS + 1,
  };
  const results = await Promise.all([
    findNearestListings(context, { ...search, textQuery: parseTextQuery(productName) }),
    findNearestListings(context, search),
  ]);

  const positionsById = new Map(results.flat().map(position => [position.id, position]));
  positionsById.delete(listingId);
  const positions = [...positionsById.values()].slice(0, MAX_SIMILAR_LISTINGS);
  return { items: await loadFeedItems(context, positions, search), nextCursor: null };
}
