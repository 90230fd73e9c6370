import type { Circle } from '@tebdila/domain/geo-bounds';
import {
  findBestSwapPair,
  SWAP_TIERS,
  type SwapItem,
  type SwapPair,
  type SwapPosition,
  type SwapTier,
} from '@tebdila/domain/swap-pairs';

import type { Context } from '../../context';
import { listTierCandidates, type PositionInTier, type SwapIndexSearch } from './swap-index-queries';
import { listSavedCandidates } from './swap-item-queries';

const FIRST_BATCH_SIZE = 32;

interface PairRange {
  /** A leading part of `SWAP_TIERS`. */
  tiers: readonly SwapTier[];
  after?: SwapPosition;
  limit: number;
}

/** Yields the pairs of `tier` in order. A listing is yielded only where its best pair ranks it, hence once. */
async function* iterateTierPairs(
  context: Context,
  search: SwapIndexSearch,
  tier: SwapTier,
  startAfter: PositionInTier | undefined,
): AsyncGenerator<SwapPair> {
  let after = startAfter;
  // The batch size doubles, so that skipping many listings that rank elsewhere takes few queries.
  for (let limit = FIRST_BATCH_SIZE; ; limit *= 2) {
    const candidates = await listTierCandidates(context, search, { tier, after, limit });
    for (const candidate of candidates) {
      const pair = findBestSwapPair(search.ownItems, { ...candidate, isSaved: false });
      if (pair && SWAP_TIERS[pair.tierIndex] === tier && pair.priceGapDzd === candidate.priceGapDzd) {
        yield pair;
      }
    }
    if (candidates.length < limit) {
      return;
    }
    after = candidates.at(-1);
  }
}

/** Returns the first `limit` pairs after `after`, ranked as if the viewer had saved no listing. */
export async function findIndexedPairs(
  context: Context,
  search: SwapIndexSearch,
  { tiers, after, limit }: PairRange,
): Promise<SwapPair[]> {
  const pairs: SwapPair[] = [];
  for (const [index, tier] of tiers.slice(after?.tierIndex).entries()) {
    for await (const pair of iterateTierPairs(context, search, tier, index === 0 ? after : undefined)) {
      pairs.push(pair);
      if (pairs.length === limit) {
        return pairs;
      }
    }
  }
  return pairs;
}

/** Returns the pairs among the viewer's favourites, unordered. All of them are mutual. */
export async function findSavedPairs(
  context: Context,
  ownItems: SwapItem[],
  filter: { viewerId: string; area: Circle; listingId?: string },
): Promise<SwapPair[]> {
  const candidates = await listSavedCandidates(context, filter);
  return candidates.flatMap(candidate => findBestSwapPair(ownItems, candidate) ?? []);
}
