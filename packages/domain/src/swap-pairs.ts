import { MAX_SWAP_VALUE_RATIO } from './limits';
import type { Category } from './schemas/listing';
import type { SwapMatch, WishKind } from './schemas/swap-match';

/** Without a `listingId` filter, matches are searched for this many of the viewer's newest swap listings. */
export const MAX_MATCHED_OWN_LISTINGS = 50;

/** One change of a listing alerts the owners of this many of its best mutual matches. */
export const MAX_SWAP_ALERTS_TO_OTHERS = 50;
/** The member who changed the listing finds the remaining matches in the feed. */
export const MAX_SWAP_ALERTS_TO_SELLER = 3;

/** The classes of matches, best first. */
export const SWAP_TIERS = [
  { isMutual: true, sellerWish: 'named' },
  { isMutual: true, sellerWish: 'category' },
  { isMutual: false, sellerWish: 'named' },
  { isMutual: false, sellerWish: 'category' },
] as const;
export type SwapTier = (typeof SWAP_TIERS)[number];

/** An active listing that accepts swaps. */
export interface SwapItem {
  id: string;
  sellerId: string;
  category: Category;
  priceDzd: number;
  titleKeywords: string[];
  wishKeywords: string[];
  wishCategories: Category[];
}

/** Another member's item, as one viewer sees it. */
export interface SwapCandidate extends SwapItem {
  distanceKm: number;
  isSaved: boolean;
}

/** The sort key of a match: lowest tier first, then closest value, then nearest, then highest id. */
export interface SwapPosition {
  tierIndex: number;
  priceGapDzd: number;
  distanceKm: number;
  id: string;
}

/** The candidate `id` and the viewer's item that it asks for. */
export type SwapPair = SwapPosition &
  Pick<
    SwapMatch,
    'sellerId' | 'offeredListingId' | 'suggestedTopUpDzd' | 'sellerWish' | 'viewerWish' | 'isMutual'
  >;

function getWishKind(wisher: SwapItem, item: SwapItem): WishKind | null {
  if (wisher.wishKeywords.some(keyword => item.titleKeywords.includes(keyword))) {
    return 'named';
  }
  return wisher.wishCategories.includes(item.category) ? 'category' : null;
}

function hasComparableValue(first: SwapItem, second: SwapItem): boolean {
  const prices = [first.priceDzd, second.priceDzd];
  return Math.max(...prices) <= Math.min(...prices) * MAX_SWAP_VALUE_RATIO;
}

function buildSwapPair(ownItem: SwapItem, candidate: SwapCandidate): SwapPair | undefined {
  const sellerWish = getWishKind(candidate, ownItem);
  if (!sellerWish || !hasComparableValue(ownItem, candidate)) {
    return undefined;
  }
  const viewerWish = getWishKind(ownItem, candidate) ?? (candidate.isSaved ? 'saved' : null);
  const isMutual = viewerWish !== null;
  const suggestedTopUpDzd = candidate.priceDzd - ownItem.priceDzd;
  return {
    id: candidate.id,
    sellerId: candidate.sellerId,
    distanceKm: candidate.distanceKm,
    offeredListingId: ownItem.id,
    suggestedTopUpDzd,
    sellerWish,
    viewerWish,
    isMutual,
    tierIndex: SWAP_TIERS.findIndex(tier => tier.isMutual === isMutual && tier.sellerWish === sellerWish),
    priceGapDzd: Math.abs(suggestedTopUpDzd),
  };
}

export function compareSwapPositions(first: SwapPosition, second: SwapPosition): number {
  return (
    first.tierIndex - second.tierIndex ||
    first.priceGapDzd - second.priceGapDzd ||
    first.distanceKm - second.distanceKm ||
    Number(second.id) - Number(first.id)
  );
}

/** Pairs `candidate` with the one of `ownItems` that ranks it highest. The earlier item wins a tie. */
export function findBestSwapPair(ownItems: SwapItem[], candidate: SwapCandidate): SwapPair | undefined {
  return ownItems.flatMap(ownItem => buildSwapPair(ownItem, candidate) ?? []).sort(compareSwapPositions)[0];
}
