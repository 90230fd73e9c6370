import { sql, type RawBuilder } from 'kysely';

import {
  buildCursorCondition,
  buildDistanceExpression,
  buildListingCondition,
  buildPriceBucketCondition,
  joinConditions,
  type Condition,
} from './feed-conditions';
import type { FeedPosition, FeedSearch } from './feed-search';
import type { TextSelectivity } from './text-selectivity';

// OFFSET 0 keeps PostgreSQL from merging a subquery into its parent, which fixes the join order.

/** Selects the results between the columns `band.min_km` and `band.max_km` of an outer query. */
export type BandScan = RawBuilder<FeedPosition>;

/** A band's prefixes are split into longer ones while there are at most this many. */
const MAX_SPLIT_PREFIX_COUNT = 16;

function buildBandPrefixes({ area }: FeedSearch): RawBuilder<string[]> {
  return sql`list_band_prefixes(
    ${area.lat}, ${area.lng}, band.min_km, band.max_km, max_split_count => ${sql.lit(MAX_SPLIT_PREFIX_COUNT)}
  )`;
}

function buildListingScan({ area, after }: FeedSearch, conditions: Condition[]): BandScan {
  return sql`
    SELECT id, created_at, distance_km
    FROM (
      SELECT id, created_at, ${buildDistanceExpression(area)} AS distance_km
      FROM listings WHERE ${joinConditions(conditions)} OFFSET 0
    ) AS listing
    WHERE distance_km >= band.min_km AND distance_km < band.max_km
      AND ${buildCursorCondition(sql`distance_km`, after)}
  `;
}

/**
 * Visits the cells from the nearest, and reads only the newest listings of each. The incremental sort above it
 * stops at the cell that completes the page, however many listings the band holds.
 */
export function buildCellScan(search: FeedSearch, now: Date): BandScan {
  const { lat, lng } = search.area;
  return sql`
    SELECT id, created_at, distance_km
    FROM (SELECT * FROM list_band_cells(${lat}, ${lng}, band.min_km, band.max_km) ORDER BY distance_km) AS cell
    CROSS JOIN LATERAL (
      SELECT id, created_at FROM listings
      WHERE geohash = cell.geohash
        AND ${buildListingCondition(search, now)}
        AND ${buildCursorCondition(sql`distance_km`, search.after)}
      ORDER BY created_at DESC, id DESC LIMIT ${sql.lit(search.limit)}
    ) AS listing
  `;
}

/** Reads one B-tree range for each of the band's prefixes, without visiting the cells that hold no match. */
export function buildPrefixScan(search: FeedSearch, now: Date): BandScan {
  const rangeScan = buildListingScan(search, [
    buildListingCondition(search, now),
    sql`geohash >= prefix AND geohash < prefix || '~'`,
  ]);
  return sql`
    SELECT id, created_at, distance_km
    FROM unnest(${buildBandPrefixes(search)}) AS prefix CROSS JOIN LATERAL (${rangeScan}) AS listing
  `;
}

/** Reads the text index once. Prefixes and price buckets slow that down, so they are given only where they save rows. */
export function buildTextScan(search: FeedSearch, now: Date, selectivity: TextSelectivity): BandScan {
  const conditions = [buildListingCondition(search, now)];
  if (!selectivity.hasFewMatches) {
    conditions.push(sql`geohash_prefixes && (SELECT ${buildBandPrefixes(search)})`);
  }
  if (selectivity.isPriceSelective) {
    conditions.push(buildPriceBucketCondition(search));
  }
  return buildListingScan(search, conditions);
}
