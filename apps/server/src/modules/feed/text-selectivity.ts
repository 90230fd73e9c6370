import { sql } from 'kysely';

import type { Context } from '../../context';
import { runPreparedQuery } from '../../database/prepared-query';
import { buildPriceCondition, buildTextAndCategoryCondition, type Condition } from './feed-conditions';
import type { FeedSearch } from './feed-search';

/** The predicate of the partial index listings_feed_sample. */
const IS_IN_SAMPLE: Condition = sql`id % 128 = 0`;
const MAX_SAMPLE_SIZE = 100;

/** This many sampled matches stand for about 800 listings, which take as long to read as a few bands. */
const MIN_FREQUENT_MATCH_COUNT = 6;

export interface TextSelectivity {
  /** The words, the category and the price range together match few listings in the whole country. */
  hasFewMatches: boolean;
  /** The price range excludes most of the listings that match the words and the category. */
  isPriceSelective: boolean;
}

/** The estimate chooses among scans that return the same rows, so a wrong one costs time only. */
export async function estimateTextSelectivity(
  context: Context,
  search: FeedSearch,
): Promise<TextSelectivity> {
  const sample = await runPreparedQuery(
    context,
    sql<{ isInPriceRange: boolean }>`
      SELECT ${buildPriceCondition(search)} AS "isInPriceRange" FROM listings
      WHERE ${IS_IN_SAMPLE} AND ${buildTextAndCategoryCondition(search)}
      LIMIT ${sql.lit(MAX_SAMPLE_SIZE)}
    `,
  );
  const matchCount = sample.filter(row => row.isInPriceRange).length;
  // A truncated sample gives only the share of matches, and even 1% of a common word can be thousands of listings.
  const isTruncated = sample.length === MAX_SAMPLE_SIZE;
  return {
    hasFewMatches: isTruncated ? matchCount === 0 : matchCount < MIN_FREQUENT_MATCH_COUNT,
    isPriceSelective: matchCount < sample.length / 2,
  };
}
