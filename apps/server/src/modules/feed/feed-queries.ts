import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { runPreparedQuery } from '../../database/prepared-query';
import { listBandLimitsKm, NARROW_BAND_OFFSETS_KM, WIDE_BAND_OFFSETS_KM } from './distance-bands';
import {
  buildCursorCondition,
  buildDistanceExpression,
  buildListingCondition,
  IS_SHOWN_IN_FEED,
  type Condition,
} from './feed-conditions';
import type { FeedPosition, FeedSearch } from './feed-search';

// A search scans bands of increasing distance until its page is full. The two scans below read one `band`.
// OFFSET 0 keeps PostgreSQL from merging a subquery into its parent, which fixes the join order.

/** A band's prefixes are split into longer ones while there are at most this many. */
const MAX_SPLIT_PREFIX_COUNT = 16;

/**
 * Visits the cells from the nearest, and reads only the newest listings of each. The incremental sort above it
 * stops at the cell that completes the page, however many listings the band holds.
 */
function buildCellScan(search: FeedSearch, now: Date): RawBuilder<FeedPosition> {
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

/** Reads every listing under the band's prefixes that passes the filters, without visiting the other cells. */
function buildListingScan(search: FeedSearch, now: Date): RawBuilder<FeedPosition> {
  const { lat, lng } = search.area;
  const prefixes = sql`list_band_prefixes(
    ${lat}, ${lng}, band.min_km, band.max_km, max_split_count => ${sql.lit(MAX_SPLIT_PREFIX_COUNT)}
  )`;
  const listings = sql`
    SELECT id, created_at, ${buildDistanceExpression(search.area)} AS distance_km
    FROM listings WHERE ${buildListingCondition(search, now)}
  `;
  // The GIN index of the titles takes all prefixes in one scan. A B-tree takes one range for each.
  const source = search.textQuery
    ? sql`(${listings} AND geohash_prefixes && (SELECT ${prefixes}) OFFSET 0)`
    : sql`unnest(${prefixes}) AS prefix
        CROSS JOIN LATERAL (${listings} AND geohash >= prefix AND geohash < prefix || '~' OFFSET 0)`;
  return sql`
    SELECT id, created_at, distance_km FROM ${source} AS listing
    WHERE distance_km >= band.min_km AND distance_km < band.max_km
      AND ${buildCursorCondition(sql`distance_km`, search.after)}
  `;
}

/** Checked once before the scan, so that an empty category costs one index lookup and no band. */
function buildCategoryCheck({ category }: FeedSearch): Condition {
  if (!category) {
    return sql`true`;
  }
  // EXISTS could be planned as a sequential scan, which would read every listing when there is no match.
  return sql`(SELECT min(geohash) FROM listings WHERE ${IS_SHOWN_IN_FEED} AND category = ${category}) IS NOT NULL`;
}

/** Returns the first `search.limit` results in feed order. */
export async function findNearestListings(context: Context, search: FeedSearch): Promise<FeedPosition[]> {
  const { area, after, textQuery, category, min, max } = search;
  // A query such as "%" has no word that a title could contain.
  if (textQuery?.length === 0) {
    return [];
  }

  const isFiltered = [textQuery, category, min, max].some(criterion => criterion !== undefined);
  const buildScan = isFiltered ? buildListingScan : buildCellScan;
  const offsetsKm = isFiltered ? WIDE_BAND_OFFSETS_KM : NARROW_BAND_OFFSETS_KM;
  const limitsKm = listBandLimitsKm(area, after?.distanceKm ?? 0, offsetsKm);

  // A lateral join is a nested loop: it keeps the order of the bands, and the outer LIMIT ends it before the
  // farther bands are scanned. An outer ORDER BY would scan at least one band too many.
  return runPreparedQuery(
    context,
    sql<FeedPosition>`
      SELECT id, created_at AS "createdAt", distance_km AS "distanceKm"
      FROM unnest(${limitsKm.slice(0, -1)}::float8[], ${limitsKm.slice(1)}::float8[]) AS band (min_km, max_km)
      CROSS JOIN LATERAL (
        ${buildScan(search, context.clock.getNow())}
        ORDER BY distance_km, created_at DESC, id DESC LIMIT ${sql.lit(search.limit)}
      ) AS listing
      WHERE ${buildCategoryCheck(search)}
      LIMIT ${sql.lit(search.limit)}
    `,
  );
}
