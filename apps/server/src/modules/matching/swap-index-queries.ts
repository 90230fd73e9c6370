import { getBoundingBox, type Circle } from '@tebdila/domain/geo-bounds';
import { MAX_SWAP_VALUE_RATIO } from '@tebdila/domain/limits';
import type { Category } from '@tebdila/domain/schemas/listing';
import type { SwapItem, SwapPosition, SwapTier } from '@tebdila/domain/swap-pairs';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { buildDistanceExpression, type Condition } from '../feed/feed-conditions';
import { SWAP_ITEM_SELECTION } from './swap-item-queries';

export interface SwapIndexSearch {
  ownItems: SwapItem[];
  area: Circle;
  /** Reads the columns `id` and `seller_id` of a candidate. */
  condition: Condition;
}

export type PositionInTier = Omit<SwapPosition, 'tierIndex'>;

interface TierBatch {
  tier: SwapTier;
  after: PositionInTier | undefined;
  limit: number;
}

/** One range of `swap_key_pairs`, in either of its price-ordered indexes. */
interface IndexRange {
  wish_key: string;
  item_key: string;
  own_dzd: number;
  min_dzd: number;
  max_dzd: number;
}

/** So few of the country's listings lie within this radius that it is faster to read each region's range. */
const MAX_REGIONAL_RADIUS_KM = 10;

// These three formats are those of the SQL function list_swap_key_pairs.
const REGION_GEOHASH_LENGTH = 4;
const ANY_ITEM_KEY = '*';

function buildCategoryKey(category: Category): string {
  return `#${category}`;
}

function listIndexRanges(ownItem: SwapItem, tier: SwapTier): IndexRange[] {
  const { category, priceDzd, titleKeywords, wishKeywords, wishCategories } = ownItem;
  const wishKeys = tier.sellerWish === 'named' ? titleKeywords : [buildCategoryKey(category)];
  const itemKeys = tier.isMutual
    ? [...wishKeywords, ...wishCategories.map(buildCategoryKey)]
    : [ANY_ITEM_KEY];
  return wishKeys.flatMap(wishKey =>
    itemKeys.map(itemKey => ({
      wish_key: wishKey,
      item_key: itemKey,
      own_dzd: priceDzd,
      min_dzd: Math.ceil(priceDzd / MAX_SWAP_VALUE_RATIO),
      max_dzd: priceDzd * MAX_SWAP_VALUE_RATIO,
    })),
  );
}

/** Reads `range` upwards and downwards from the own item's price, and stops after `limit` rows each way. */
function buildRangeScan(
  { area, condition }: SwapIndexSearch,
  { after, limit }: TierBatch,
  regionCondition: Condition,
): RawBuilder<unknown> {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(area);
  const minGapDzd = after?.priceGapDzd ?? 0;
  const cursorCondition = after
    ? sql`(-price_gap_dzd, -distance_km, id) < (${-after.priceGapDzd}, ${-after.distanceKm}, ${after.id})`
    : sql`true`;
  const candidates = sql`
    SELECT id, price_gap_dzd, distance_km
    FROM (
      SELECT listing_id AS id, seller_id, price_dzd, abs(price_dzd - range.own_dzd) AS price_gap_dzd,
        ${buildDistanceExpression(area)} AS distance_km
      FROM swap_key_pairs
      WHERE wish_key = range.wish_key AND item_key = range.item_key AND ${regionCondition}
        AND lat BETWEEN ${minLat} AND ${maxLat} AND lng BETWEEN ${minLng} AND ${maxLng}
    ) AS pair
    WHERE distance_km < ${area.radiusKm} AND ${condition} AND ${cursorCondition}
  `;
  // WITH TIES keeps every listing at the last price, because distance decides among them.
  return sql`
    (${candidates} AND price_dzd BETWEEN range.own_dzd + ${minGapDzd} AND range.max_dzd
      ORDER BY price_dzd FETCH FIRST ${limit} ROWS WITH TIES)
    UNION ALL
    (${candidates} AND price_dzd BETWEEN range.min_dzd AND range.own_dzd - ${minGapDzd}
      ORDER BY price_dzd DESC FETCH FIRST ${limit} ROWS WITH TIES)
  `;
}

function buildCandidateSource(search: SwapIndexSearch, batch: TierBatch): RawBuilder<unknown> {
  const { lat, lng, radiusKm } = search.area;
  if (radiusKm > MAX_REGIONAL_RADIUS_KM) {
    return sql`LATERAL (${buildRangeScan(search, batch, sql`true`)})`;
  }
  return sql`
    unnest(list_band_prefixes(${lat}, ${lng}, 0, ${radiusKm}, max_length => ${REGION_GEOHASH_LENGTH})) AS prefix
    CROSS JOIN LATERAL (${buildRangeScan(search, batch, sql`region = prefix`)})
  `;
}

/**
 * Returns the listings that qualify for `batch.tier`, in match order. A listing is returned once for each price gap
 * that it has to an own item, and also when it qualifies for a better tier.
 */
export function listTierCandidates(
  { database }: Context,
  search: SwapIndexSearch,
  batch: TierBatch,
): Promise<(SwapItem & PositionInTier)[]> {
  const ranges = search.ownItems.flatMap(ownItem => listIndexRanges(ownItem, batch.tier));
  const positions = sql<PositionInTier>`(
    SELECT DISTINCT id, price_gap_dzd, distance_km
    FROM json_to_recordset(${JSON.stringify(ranges)})
      AS range (wish_key text, item_key text, own_dzd integer, min_dzd integer, max_dzd bigint)
    CROSS JOIN ${buildCandidateSource(search, batch)} AS candidate
    ORDER BY price_gap_dzd, distance_km, id DESC LIMIT ${batch.limit}
  )`;
  return database
    .selectFrom(positions.as('positions'))
    .innerJoin('listings', 'listings.id', 'positions.id')
    .select([...SWAP_ITEM_SELECTION, 'priceGapDzd', 'distanceKm'])
    .orderBy('priceGapDzd')
    .orderBy('distanceKm')
    .orderBy('listings.id', 'desc')
    .execute();
}
