import { listQueryIndexKeys } from '@tebdila/domain/search/text-query';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { SavedSearches } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';
import { buildDistanceExpression, type Condition } from '../feed/feed-conditions';
import type { ListingRow } from '../listings/listing-queries';
import { buildRecipientCondition } from '../matching/alert-queries';

export type SavedSearchRow = Selectable<SavedSearches>;

/** Narrows the searches that a listing is matched against. */
export interface MatchScope {
  /** Omits the searches whose price range includes this price: they had the listing as a result before. */
  previousPriceDzd?: number;
  /** Omits every other search. */
  savedSearchId?: string;
}

export function listSavedSearchesByUser({ database }: Context, userId: string): Promise<SavedSearchRow[]> {
  return database
    .selectFrom('savedSearches')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
}

export function insertSavedSearch(
  { database }: Context,
  row: Insertable<SavedSearches>,
): Promise<SavedSearchRow> {
  return database.insertInto('savedSearches').values(row).returningAll().executeTakeFirstOrThrow();
}

export async function deleteSavedSearch(
  { database }: Context,
  key: { id: string; userId: string },
): Promise<void> {
  await database
    .deleteFrom('savedSearches')
    .where(builder => builder.and(key))
    .execute();
}

/** Locks in ascending id order so that the jobs of two listings cannot deadlock. */
export function lockSavedSearches(
  { database }: Transaction,
  ids: string[],
): Promise<Pick<SavedSearchRow, 'id' | 'lastAlertAt'>[]> {
  return database
    .selectFrom('savedSearches')
    .select(['id', 'lastAlertAt'])
    .where('id', '=', sql<string>`ANY(${ids})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

function buildOwnerCondition(context: Context, listing: ListingRow): Condition {
  return buildRecipientCondition(context, sql.ref('savedSearches.userId'), {
    setting: 'hasSavedSearchAlerts',
    listing,
  });
}

/** A null bound of a range is unlimited. */
function buildPriceCondition(priceDzd: number): Condition {
  return sql`int8range(min_price_dzd, max_price_dzd, '[]') @> ${priceDzd}::bigint`;
}

/**
 * Returns the searches for which `listing` may be a new result. The caller checks their text query: the index key
 * only narrows them down.
 */
export function listSearchesForListing(
  context: Context,
  listing: ListingRow,
  { previousPriceDzd, savedSearchId }: MatchScope,
): Promise<Pick<SavedSearchRow, 'id' | 'query'>[]> {
  let query = context.database
    .selectFrom('savedSearches')
    .select(['id', 'query'])
    .where(
      sql<boolean>`
        query_index_key = ANY(${listQueryIndexKeys(listing.title)})
        AND (category IS NULL OR category = ${listing.category})
        AND (mode IS NULL OR ${listing.mode}::listing_mode IN (mode, 'both'))
        AND ${buildPriceCondition(listing.priceDzd)}
        AND (radius_km IS NULL OR ${buildDistanceExpression(listing)} < radius_km)
        AND NOT EXISTS (
          SELECT FROM saved_search_alerts WHERE saved_search_id = saved_searches.id AND listing_id = ${listing.id}
        )
      `,
    )
    .where(buildOwnerCondition(context, listing));
  if (previousPriceDzd !== undefined) {
    query = query.where(builder => builder.not(buildPriceCondition(previousPriceDzd)));
  }
  if (savedSearchId !== undefined) {
    query = query.where('id', '=', savedSearchId);
  }
  return query.execute();
}

/**
 * Records an alert about `listing`, and starts the alert interval, for each search of `ids` whose owner can receive
 * it and has not yet. Returns those searches.
 */
export async function recordSavedSearchAlerts(
  transaction: Transaction,
  ids: string[],
  listing: ListingRow,
): Promise<Pick<SavedSearchRow, 'id' | 'userId'>[]> {
  const { rows } = await sql<Pick<SavedSearchRow, 'id' | 'userId'>>`
    WITH alerts AS (
      INSERT INTO saved_search_alerts (saved_search_id, listing_id)
      SELECT id, ${listing.id} FROM saved_searches
      WHERE id = ANY(${ids}) AND ${buildOwnerCondition(transaction, listing)}
      ON CONFLICT DO NOTHING
      RETURNING saved_search_id
    )
    UPDATE saved_searches SET last_alert_at = ${transaction.now}
    FROM alerts WHERE id = saved_search_id
    RETURNING id, user_id
  `.execute(transaction.database);
  return rows;
}
