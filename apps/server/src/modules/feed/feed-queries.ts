import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { runPreparedQuery } from '../../database/prepared-query';
import { buildCellScan, buildPrefixScan, buildTextScan, type BandScan } from './band-scans';
import { listBandLimitsKm, NARROW_BAND_OFFSETS_KM, WIDE_BAND_OFFSETS_KM } from './distance-bands';
import { buildOpaqueParameter, IS_SHOWN_IN_FEED, type Condition } from './feed-conditions';
import type { FeedPosition, FeedSearch } from './feed-search';
import { estimateTextSelectivity } from './text-selectivity';

interface SearchPlan {
  scan: BandScan;
  /** Without offsets, the whole area is one band. */
  bandOffsetsKm: number[];
}

async function planSearch(context: Context, search: FeedSearch): Promise<SearchPlan> {
  const { textQuery, category, min, max } = search;
  const now = context.clock.getNow();
  if (textQuery) {
    const selectivity = await estimateTextSelectivity(context, search);
    return {
      scan: buildTextScan(search, now, selectivity),
      bandOffsetsKm: selectivity.hasFewMatches ? [] : WIDE_BAND_OFFSETS_KM,
    };
  }
  if ([category, min, max].some(criterion => criterion !== undefined)) {
    return { scan: buildPrefixScan(search, now), bandOffsetsKm: WIDE_BAND_OFFSETS_KM };
  }
  return { scan: buildCellScan(search, now), bandOffsetsKm: NARROW_BAND_OFFSETS_KM };
}

function buildBandList({ area, after }: FeedSearch, offsetsKm: number[]): RawBuilder<unknown> {
  const limitsKm = listBandLimitsKm(area, after?.distanceKm ?? 0, offsetsKm);
  const minLimitsKm = buildOpaqueParameter(limitsKm.slice(0, -1), 'float8[]');
  const maxLimitsKm = buildOpaqueParameter(limitsKm.slice(1), 'float8[]');
  // Without the LIMIT, the planner counts a single band as ten, and that estimated cost starts JIT compilation.
  return sql`SELECT * FROM unnest(${minLimitsKm}, ${maxLimitsKm}) LIMIT ${sql.lit(offsetsKm.length + 1)}`;
}

/** Checked once before the scan, so that an empty category costs one index lookup and no band. */
function buildCategoryCheck({ category }: FeedSearch): Condition {
  if (!category) {
    return sql`true`;
  }
  // EXISTS could be planned as a sequential scan, which would read every listing when there is no match.
  return sql`(SELECT min(geohash) FROM listings WHERE ${IS_SHOWN_IN_FEED} AND category = ${category}) IS NOT NULL`;
}

/** Returns the first `search.limit` results in feed order. It scans bands of increasing distance until it has them. */
export async function findNearestListings(context: Context, search: FeedSearch): Promise<FeedPosition[]> {
  // A query such as "%" has no word that a title could contain.
  if (search.textQuery?.length === 0) {
    return [];
  }
  const { scan, bandOffsetsKm } = await planSearch(context, search);

  // A lateral join is a nested loop: it keeps the order of the bands, and the outer LIMIT ends it before the
  // farther bands are scanned. An outer ORDER BY would scan at least one band too many.
  return runPreparedQuery(
    context,
    sql<FeedPosition>`
      SELECT id, created_at AS "createdAt", distance_km AS "distanceKm"
      FROM (${buildBandList(search, bandOffsetsKm)}) AS band (min_km, max_km)
      CROSS JOIN LATERAL (
        ${scan} ORDER BY distance_km, created_at DESC, id DESC LIMIT ${sql.lit(search.limit)}
      ) AS listing
      WHERE ${buildCategoryCheck(search)}
      LIMIT ${sql.lit(search.limit)}
    `,
  );
}
