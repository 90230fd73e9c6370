import { PAGE_SIZE } from '@tebdila/domain/limits';
import { idSchema, type Page } from '@tebdila/domain/schemas/common';
import type { SwapMatch, SwapMatchQuery } from '@tebdila/domain/schemas/swap-match';
import {
  compareSwapPositions,
  SWAP_TIERS,
  type SwapPair,
  type SwapPosition,
} from '@tebdila/domain/swap-pairs';
import { z } from 'zod';

import type { Context } from '../../context';
import { buildPage, cursorNumberSchema, parseCursorParts } from '../../database/cursors';
import { createLookup } from '../../database/lookup';
import { buildViewerCondition } from '../feed/feed-conditions';
import { loadFeedItems } from '../feed/feed-responses';
import { buildSearchArea } from '../feed/feed-search';
import { assertIsSeller } from '../listings/listing-access';
import { getListingById } from '../listings/listing-queries';
import { loadListingSummaries } from '../listings/listing-responses';
import { listOwnSwapItems } from './swap-item-queries';
import { findIndexedPairs, findSavedPairs } from './swap-pair-search';

const cursorIntegerSchema = cursorNumberSchema.pipe(z.int());
const cursorPartsSchema = z.tuple([cursorIntegerSchema, cursorIntegerSchema, cursorNumberSchema, idSchema]);

function parseSwapCursor(cursor: string): SwapPosition {
  const [tierIndex, priceGapDzd, distanceKm, id] = parseCursorParts(cursor, cursorPartsSchema);
  return { tierIndex, priceGapDzd, distanceKm, id };
}

async function loadSwapMatches(context: Context, viewerId: string, pairs: SwapPair[]): Promise<SwapMatch[]> {
  const [feedItems, getOwnListing] = await Promise.all([
    loadFeedItems(context, pairs, { viewerId, includeSaved: true }),
    loadListingSummaries(
      context,
      pairs.map(pair => pair.offeredListingId),
    ),
  ]);
  const getPair = createLookup('listings', pairs);
  return feedItems.map(feedItem => {
    const { offeredListingId, suggestedTopUpDzd, sellerWish, viewerWish, isMutual } = getPair(feedItem.id);
    const offeredListing = getOwnListing(offeredListingId);
    return {
      ...feedItem,
      offeredListingId,
      offeredListing,
      suggestedTopUpDzd,
      sellerWish,
      viewerWish,
      isMutual,
    };
  });
}

export async function listSwapMatches(
  context: Context,
  viewerId: string,
  query: SwapMatchQuery,
): Promise<Page<SwapMatch>> {
  const after = query.cursor ? parseSwapCursor(query.cursor) : undefined;
  if (query.listingId !== undefined) {
    assertIsSeller(await getListingById(context, query.listingId), viewerId);
  }
  const ownItems = await listOwnSwapItems(context, viewerId, query.listingId);
  if (ownItems.length === 0) {
    return { items: [], nextCursor: null };
  }

  // Saving a listing raises its rank, so the favourites are ranked apart from the index and merged in.
  const area = buildSearchArea(query);
  const condition = buildViewerCondition(viewerId, { now: context.clock.getNow(), includeSaved: false });
  const [unsavedPairs, savedPairs] = await Promise.all([
    findIndexedPairs(
      context,
      { ownItems, area, condition },
      { tiers: SWAP_TIERS, after, limit: PAGE_SIZE + 1 },
    ),
    findSavedPairs(context, ownItems, { viewerId, area }),
  ]);
  const pairs = [...unsavedPairs, ...savedPairs]
    .filter(pair => !after || compareSwapPositions(pair, after) > 0)
    .sort(compareSwapPositions);

  const page = buildPage(pairs, pair => [pair.tierIndex, pair.priceGapDzd, pair.distanceKm, pair.id]);
  return { ...page, items: await loadSwapMatches(context, viewerId, page.items) };
}
