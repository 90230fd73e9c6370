import type { Page } from '@tebdila/domain/schemas/common';
import type { Insertable, Selectable } from 'kysely';

import type { Context } from '../../context';
import type { Reviews } from '../../database/generated-types';
import { CREATION_ORDER, selectNewestFirstPage } from '../../database/pagination';

export type ReviewRow = Selectable<Reviews>;

/** Returns undefined when the author has already reviewed the reservation. */
export function insertReview(
  { database }: Context,
  review: Insertable<Reviews>,
): Promise<ReviewRow | undefined> {
  return database
    .insertInto('reviews')
    .values(review)
    .onConflict(conflict => conflict.columns(['reservationId', 'authorId']).doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function addRating({ database }: Context, userId: string, stars: number): Promise<void> {
  await database
    .updateTable('users')
    .set(builder => ({
      ratingSum: builder('ratingSum', '+', stars),
      ratingCount: builder('ratingCount', '+', 1),
    }))
    .where('id', '=', userId)
    .execute();
}

export function listReviewsByTarget(
  { database }: Context,
  targetId: string,
  cursor: string | undefined,
): Promise<Page<ReviewRow>> {
  return selectNewestFirstPage(database.selectFrom('reviews').selectAll().where('targetId', '=', targetId), {
    ...CREATION_ORDER,
    cursor,
  });
}
