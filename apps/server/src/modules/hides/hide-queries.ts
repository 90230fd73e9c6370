import type { Insertable } from 'kysely';

import type { Context } from '../../context';
import type { Hides } from '../../database/generated-types';

export async function upsertHide({ database }: Context, hide: Insertable<Hides>): Promise<void> {
  await database
    .insertInto('hides')
    .values(hide)
    .onConflict(conflict => conflict.columns(['userId', 'listingId']).doUpdateSet({ until: hide.until }))
    .execute();
}

export async function deleteHides(
  { database }: Context,
  filter: { userId: string; listingId?: string },
): Promise<void> {
  await database
    .deleteFrom('hides')
    .where(builder => builder.and(filter))
    .execute();
}

export async function deleteExpiredHides({ database, clock }: Context): Promise<void> {
  await database.deleteFrom('hides').where('until', '<=', clock.getNow()).execute();
}
