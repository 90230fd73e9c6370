import type { Circle } from '@tebdila/domain/geo-bounds';
import { MAX_MATCHED_OWN_LISTINGS, type SwapCandidate, type SwapItem } from '@tebdila/domain/swap-pairs';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Context } from '../../context';
import type { DB } from '../../database/generated-types';
import { buildDistanceExpression, buildViewerCondition } from '../feed/feed-conditions';

export const SWAP_ITEM_SELECTION = [
  'listings.id',
  'listings.sellerId',
  'listings.category',
  'listings.priceDzd',
  'listings.titleKeywords',
  'listings.wishKeywords',
  'listings.wishCategories',
] as const;

/** Selects every swap item, or only `listingId` when it is given. */
function selectSwapItems(
  { database }: Context,
  listingId: string | undefined,
): SelectQueryBuilder<DB, 'listings', SwapItem> {
  const query = database
    .selectFrom('listings')
    .select(SWAP_ITEM_SELECTION)
    .where('status', '=', 'active')
    .where('mode', '<>', 'cash');
  return listingId === undefined ? query : query.where('id', '=', listingId);
}

/** Returns the newest first. */
export function listOwnSwapItems(context: Context, userId: string, listingId?: string): Promise<SwapItem[]> {
  return selectSwapItems(context, listingId)
    .where('sellerId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_MATCHED_OWN_LISTINGS)
    .execute();
}

export function listSavedCandidates(
  context: Context,
  { viewerId, area, listingId }: { viewerId: string; area: Circle; listingId?: string },
): Promise<SwapCandidate[]> {
  const distanceKm = buildDistanceExpression(area);
  return selectSwapItems(context, listingId)
    .select([distanceKm.as('distanceKm'), sql.lit(true).as('isSaved')])
    .where(
      'id',
      'in',
      context.database.selectFrom('favourites').select('listingId').where('userId', '=', viewerId),
    )
    .where(distanceKm, '<', area.radiusKm)
    .where(buildViewerCondition(viewerId, { now: context.clock.getNow(), includeSaved: true }))
    .execute();
}
