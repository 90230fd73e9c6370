import { GEOHASH_LENGTH } from '@tebdila/domain/geo';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { runPreparedQuery } from '../../database/prepared-query';
import { listBandLimitsKm } from './distance-bands';
import { buildCursorCondition, buildDistanceExpression, buildListingCondition } from './feed-conditions';
import type { FeedPosition, FeedSearch } from './feed-search';

// OFFSET 0 keeps PostgreSQL from merging a subquery into its parent, which fixes the join order.

/** A band's prefixes are split into longer ones while there are at most this many. */
const MAX_SPLIT_PREFIX_COUNT = 6;

/**
 * Visits the cells of `band` from the nearest, and reads only the newest listings of each.
 * The incremental sort stops at the cell that completes the page, however many listings the band holds.
 */
function buildCellScan(search: FeedSearch, now: Date): RawBuilder<FeedPosition> {
  const { lat, lng } = search.area;
  return sql`
    SELECT id, created_at, distance_km
    FROM (
      SELECT geohash, ${buildDistanceExpression(search.area)} AS distance_km
      FROM geohash_cells
      WHERE parent_geohash = ANY((
        SELECT list_band_prefixes(
          ${lat}, ${lng}, band.min_km, band.max_km, max_length => ${sql.lit(GEOHASH_LENGTH - 1)}
        )
      )::text[])
      ORDER BY distance_km OFFSET 0
    ) AS cell
    CROSS JOIN LATERAL (
      SELECT id, created_at FROM listings
      WHERE geohash = cell.geohash
        AND ${buildListingCondition(search, now)}
        AND ${buildCursorCondition(sql`distance_km`, search.after)}
      ORDER BY created_at DESC, id DESC LIMIT ${sql.lit(search.limit)}
    ) AS listing
  `;
}

/** Reads every listing under the prefixes of `band` that passes the filters, without visiting the other cells. */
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
    WHERE ${buildCursorCondition(sql`distance_km`, search.after)}
  `;
}

export function buildFeedStatement(search: FeedSearch, now: Date): RawBuilder<FeedPosition> {
  const { area, after, textQuery, category, min, max } = search;
  const isFiltered = [textQuery, category, min, max].some(criterion => criterion !== undefined);
  const bandScan = isFiltered ? buildListingScan(search, now) : buildCellScan(search, now);
  const bandLimitsKm = listBandLimitsKm(area, after?.distanceKm ?? 0);
  const limit = sql.lit(search.limit);

  // A lateral join is a nested loop: it keeps the order of the bands, and the outer LIMIT ends it before the
  // farther bands are scanned. An outer ORDER BY would scan at least one band too many.
  return sql`
    SELECT id, created_at AS "createdAt", distance_km AS "distanceKm"
    FROM unnest(${bandLimitsKm.slice(0, -1)}::float8[], ${bandLimitsKm.slice(1)}::float8[]) AS band (min_km, max_km)
    CROSS JOIN LATERAL (
      SELECT * FROM (${bandScan}) AS listing
      WHERE distance_km >= band.min_km AND distance_km < band.max_km
      ORDER BY distance_km, created_at DESC, id DESC LIMIT ${limit}
    ) AS listing
    LIMIT ${limit}
  `;
}

/** Returns the first `search.limit` results in feed order. */
export async function findNearestListings(context: Context, search: FeedSearch): Promise<FeedPosition[]> {
  // A query such as "%" has no word that a title could contain.
  if (search.textQuery?.length === 0) {
    return [];
  }
  return runPreparedQuery(context, buildFeedStatement(search, context.clock.getNow()));
}
