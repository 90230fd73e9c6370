import { listQueryIndexKeys } from '@tebdila/domain/search/text-query';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { SavedSearchAlerts, SavedSearches } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';
import { buildDistanceExpression, type Condition } from '../feed/feed-conditions';
import type { ListingRow } from '../listings/listing-queries';
import { buildRecipientCondition } from '../matching/alert-queries';

export type SavedSearchRow = Selectable<SavedSearches>;

/** Serialises the requests of one user, so that two at once cannot exceed the limit or store a duplicate. */
export async function lockSavedSearchesOfUser({ database }: Transaction, userId: string): Promise<void> {
  await database.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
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

export function lockSavedSearch({ database }: Transaction, id: string): Promise<SavedSearchRow | undefined> {
  return database
    .selectFrom('savedSearches')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** A null bound of a range is unlimited. */
function buildPriceCondition(priceDzd: number): Condition {
  return sql`int8range(min_price_dzd, max_price_dzd, '[]') @> ${priceDzd}::bigint`;
}

/**
 * Returns the searches for which `listing` may be a new result. The caller checks their text query: the index key
 * only narrows them down. A search whose price range includes `previousPriceDzd` had this result before.
 */
export function listSearchesForListing(
  context: Context,
  listing: ListingRow,
  previousPriceDzd: number | undefined,
): Promise<Pick<SavedSearchRow, 'id' | 'query'>[]> {
  const alert = { setting: 'hasSavedSearchAlerts', listing } as const;
  const query = context.database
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
    .where(buildRecipientCondition(context, sql.ref('savedSearches.userId'), alert));
  if (previousPriceDzd === undefined) {
    return query.execute();
  }
  return query.where(builder => builder.not(buildPriceCondition(previousPriceDzd))).execute();
}

/** Starts the search's alert interval. Returns false, and changes nothing, when the alert was already recorded. */
export async function recordSavedSearchAlert(
  { database, now }: Transaction,
  alert: SavedSearchAlerts,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('savedSearchAlerts')
    .values(alert)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows === 0n) {
    return false;
  }
  await database
    .updateTable('savedSearches')
    .set({ lastAlertAt: now })
    .where('id', '=', alert.savedSearchId)
    .execute();
  return true;
}
