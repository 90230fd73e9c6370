import { sql, type Insertable, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { Media, MediaKind } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';

export type MediaRow = Selectable<Media>;

export async function insertMedia({ database }: Context, media: Insertable<Media>): Promise<void> {
  await database.insertInto('media').values(media).execute();
}

/** The lock keeps the cleanup job from deleting an upload that the transaction is about to reference. */
export function lockMediaByKeys({ database }: Context, keys: string[]): Promise<MediaRow[]> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('key', '=', sql<string>`ANY(${keys})`)
    .forKeyShare()
    .execute();
}

export function findMediaByKey({ database }: Context, key: string): Promise<MediaRow | undefined> {
  return database.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();
}

export async function listMediaKeys(
  { database }: Context,
  filter: { ownerId: string; kind?: MediaKind },
): Promise<string[]> {
  const rows = await database
    .selectFrom('media')
    .select('key')
    .where(builder => builder.and(filter))
    .execute();
  return rows.map(row => row.key);
}

export function deleteMediaByKeys({ database }: Context, keys: string[]): Promise<MediaRow[]> {
  return database
    .deleteFrom('media')
    .where('key', '=', sql<string>`ANY(${keys})`)
    .returningAll()
    .execute();
}

export async function updateReferenceCheckTime(
  { database }: Context,
  keys: string[],
  referenceCheckAt: Date | null,
): Promise<void> {
  await database
    .updateTable('media')
    .set({ referenceCheckAt })
    .where('key', '=', sql<string>`ANY(${keys})`)
    .execute();
}

/** Skips the uploads that another transaction holds through `lockMediaByKeys`. */
export function lockMediaDueForCheck({ database, now }: Transaction, maxCount: number): Promise<MediaRow[]> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('referenceCheckAt', '<=', now)
    .orderBy('referenceCheckAt')
    .limit(maxCount)
    .forUpdate()
    .skipLocked()
    .execute();
}

/** Listings and verifications reference their owner's uploads only, so the index on the owner narrows the search. */
export async function listUnreferencedKeys({ database }: Context, uploads: MediaRow[]): Promise<string[]> {
  const keys = uploads.map(upload => upload.key);
  const ownerIds = uploads.map(upload => upload.ownerId);
  const { rows } = await sql<{ key: string }>`
    SELECT unnest(${keys}::text[]) AS key
    EXCEPT SELECT unnest(photo_keys) FROM listings WHERE seller_id = ANY(${ownerIds})
    EXCEPT SELECT unnest(ARRAY[front_key, back_key, selfie_key]) FROM verifications WHERE user_id = ANY(${ownerIds})
    EXCEPT SELECT photo_key FROM offer_items WHERE photo_key = ANY(${keys})
    EXCEPT SELECT media_key FROM messages WHERE media_key = ANY(${keys})
  `.execute(database);
  return rows.map(row => row.key);
}
