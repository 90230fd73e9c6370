import type { Page } from '@tebdila/domain/schemas/common';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { WaitlistEntries } from '../../database/generated-types';
import { selectNewestFirstPage } from '../../database/pagination';

export interface WaitlistKey {
  listingId: string;
  userId: string;
}

type WaitlistEntryRow = Selectable<WaitlistEntries> & { position: number };

/** Entries are inserted under the listing's lock, so their ids are in joining order. */
const POSITION_SELECTION = sql<number>`(
  SELECT count(*)::integer FROM waitlist_entries earlier_entry
  WHERE earlier_entry.listing_id = waitlist_entries.listing_id AND earlier_entry.id <= waitlist_entries.id
)`.as('position');

export async function insertWaitlistEntry(
  { database }: Context,
  entry: Insertable<WaitlistEntries>,
): Promise<void> {
  await database.insertInto('waitlistEntries').values(entry).execute();
}

export function deleteWaitlistEntries(
  { database }: Context,
  filter: { listingId: string } | { userId: string },
): Promise<WaitlistKey[]> {
  return database
    .deleteFrom('waitlistEntries')
    .where(builder => builder.and(filter))
    .returning(['listingId', 'userId'])
    .execute();
}

export function listWaitlistEntries({ database }: Context, listingId: string): Promise<WaitlistEntryRow[]> {
  return database
    .selectFrom('waitlistEntries')
    .selectAll()
    .select(POSITION_SELECTION)
    .where('listingId', '=', listingId)
    .orderBy('id')
    .execute();
}

/** The entries of either user on the listings of the other. */
export function listWaitlistEntriesBetween(
  { database }: Context,
  userIds: [string, string],
): Promise<WaitlistKey[]> {
  return database
    .selectFrom('waitlistEntries')
    .innerJoin('listings', 'listings.id', 'waitlistEntries.listingId')
    .select(['listingId', 'userId'])
    .where('userId', 'in', userIds)
    .where('sellerId', 'in', userIds)
    .execute();
}

export function listWaitlistEntriesByUser(
  { database }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<WaitlistEntryRow & { reservedUntil: Date | null }>> {
  const query = database
    .selectFrom('waitlistEntries')
    .innerJoin('listings', 'listings.id', 'waitlistEntries.listingId')
    .selectAll('waitlistEntries')
    .select([POSITION_SELECTION, 'reservedUntil'])
    .where('userId', '=', userId);
  return selectNewestFirstPage(query, {
    cursor,
    timeColumn: 'waitlistEntries.createdAt',
    idColumn: 'waitlistEntries.id',
    getSortKey: row => ({ time: row.createdAt, id: row.id }),
  });
}
