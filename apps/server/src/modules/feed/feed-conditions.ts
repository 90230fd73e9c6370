import type { Coordinates } from '@tebdila/domain/geo';
import { MAX_PRICE_DZD, MIN_PRICE_DZD } from '@tebdila/domain/limits';
import type { TextQuery } from '@tebdila/domain/search/text-query';
import { sql, type RawBuilder } from 'kysely';

import type { ListingStatus } from '../../database/generated-types';
import { selectUserIdsBlockedEitherWay } from '../blocks/block-queries';
import type { FeedPosition, FeedSearch } from './feed-search';

// PostgreSQL hashes each NOT IN subquery once per statement. NOT EXISTS would probe an index for every row.

export type Condition = RawBuilder<boolean>;

/** The predicate of the feed's partial indexes. With parameters in it, a reused plan could not choose them. */
export const IS_SHOWN_IN_FEED: Condition = sql`status IN ('active', 'reserved')`;

export function isShownInFeed({ status }: { status: ListingStatus }): boolean {
  return status === 'active' || status === 'reserved';
}

/** The distance from `origin` to the columns `lat` and `lng`. */
export function buildDistanceExpression(origin: Coordinates): RawBuilder<number> {
  return sql`calculate_distance_km(${origin.lat}, ${origin.lng}, lat, lng)`;
}

/**
 * A parameter whose value the planner cannot read. PostgreSQL plans a prepared statement again on every run when
 * the values, such as a rare word or a single band, make it look cheaper than its generic plan.
 */
export function buildOpaqueParameter(value: unknown, sqlType: string): RawBuilder<unknown> {
  return sql`(SELECT ${value}::${sql.raw(sqlType)})`;
}

export function joinConditions(conditions: Condition[]): Condition {
  return sql`${sql.join(conditions, sql` AND `)}`;
}

/** Excludes the viewer's own listings, and those across a block. Reads the column `seller_id`. */
export function buildSellerCondition(viewerId: string): Condition {
  return sql`seller_id <> ${viewerId} AND seller_id NOT IN ${selectUserIdsBlockedEitherWay(viewerId)}`;
}

/** Excludes what the viewer must not or need not see. Reads the columns `id` and `seller_id`. */
export function buildViewerCondition(
  viewerId: string,
  { now, includeSaved }: { now: Date; includeSaved: boolean },
): Condition {
  const conditions: Condition[] = [
    sql`id NOT IN (SELECT listing_id FROM hides WHERE user_id = ${viewerId} AND until > ${now})`,
    buildSellerCondition(viewerId),
  ];
  if (!includeSaved) {
    conditions.push(sql`id NOT IN (SELECT listing_id FROM favourites WHERE user_id = ${viewerId})`);
  }
  return joinConditions(conditions);
}

function formatTsquery(textQuery: TextQuery): string {
  return textQuery
    .map(alternatives => `(${alternatives.map(terms => terms.join(' & ')).join(' | ')})`)
    .join(' & ');
}

export function buildPriceCondition({ min, max }: FeedSearch): Condition {
  if (min === undefined && max === undefined) {
    return sql`true`;
  }
  return sql`price_dzd BETWEEN ${min ?? MIN_PRICE_DZD} AND ${max ?? MAX_PRICE_DZD}`;
}

/** The price range widened to whole buckets, which is the form that the text index can check. */
export function buildPriceBucketCondition({
  min = MIN_PRICE_DZD,
  max = MAX_PRICE_DZD,
}: FeedSearch): Condition {
  const buckets = sql`ARRAY(SELECT generate_series(get_price_bucket(${min}), get_price_bucket(${max})))`;
  return sql`ARRAY[get_price_bucket(price_dzd)] && ${buckets}`;
}

export function buildTextAndCategoryCondition({ textQuery, category }: FeedSearch): Condition {
  const conditions: Condition[] = [IS_SHOWN_IN_FEED];
  if (category) {
    conditions.push(sql`category = ${category}`);
  }
  if (textQuery) {
    conditions.push(sql`search_terms @@ ${buildOpaqueParameter(formatTsquery(textQuery), 'tsquery')}`);
  }
  return joinConditions(conditions);
}

/** Every criterion of `search` except its area and its cursor. */
export function buildListingCondition(search: FeedSearch, now: Date): Condition {
  const { mode, viewerId, includeSaved } = search;
  const conditions = [buildPriceCondition(search), buildTextAndCategoryCondition(search)];
  if (mode) {
    conditions.push(sql`mode = ANY(${[mode, 'both']})`);
  }
  if (viewerId !== null) {
    conditions.push(buildViewerCondition(viewerId, { now, includeSaved }));
  }
  return joinConditions(conditions);
}

/** Keeps the rows that follow `after`, given the expression `distanceKm` for their distance. */
export function buildCursorCondition(
  distanceKm: RawBuilder<unknown>,
  after: FeedPosition | undefined,
): Condition {
  if (!after) {
    return sql`true`;
  }
  return sql`(-${distanceKm}, created_at, id) < (${-after.distanceKm}, ${after.createdAt}, ${after.id})`;
}
