import { sql, type Insertable, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { Media } from '../../database/generated-types';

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
