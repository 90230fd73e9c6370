import { DomainError } from '@tebdila/domain/errors';
import { isEmailAddress } from '@tebdila/domain/schemas/auth';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { Context } from '../../context';
import type { Users } from '../../database/generated-types';

export type UserRow = Selectable<Users>;

const PUBLIC_USER_COLUMNS = [
  'id',
  'displayName',
  'wilaya',
  'verified',
  'ratingSum',
  'ratingCount',
  'completedDeals',
  'cancelledDeals',
  'avgReplyMinutes',
  'deletedAt',
  'createdAt',
] as const;

export type PublicUserRow = Pick<UserRow, (typeof PUBLIC_USER_COLUMNS)[number]>;

export function insertUser({ database }: Context, user: Insertable<Users>): Promise<UserRow> {
  return database.insertInto('users').values(user).returningAll().executeTakeFirstOrThrow();
}

/** For an id that is known to exist, such as the viewer's or a foreign key. */
export function getUserById({ database }: Context, userId: string): Promise<UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** For an id from a request. */
export async function getExistingUser({ database }: Context, userId: string): Promise<UserRow> {
  const row = await database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!row || row.deletedAt !== null) {
    throw new DomainError('user_not_found', `User ${userId} does not exist or is deleted`);
  }
  return row;
}

/** The lock mode does not block inserts that reference the user. */
export function lockUser({ database }: Context, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** `contact` is a normalised phone number or e-mail address. */
export function findUserByContact(
  { database }: Pick<Context, 'database'>,
  contact: string,
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where(isEmailAddress(contact) ? 'email' : 'phone', '=', contact)
    .executeTakeFirst();
}

export function updateUser(
  { database }: Pick<Context, 'database'>,
  userId: string,
  changes: Updateable<Users>,
): Promise<UserRow> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listPublicUsersByIds({ database }: Context, userIds: string[]): Promise<PublicUserRow[]> {
  return database
    .selectFrom('users')
    .select(PUBLIC_USER_COLUMNS)
    .where('id', '=', sql<string>`ANY(${userIds})`)
    .execute();
}

export function countReviewsByStars(
  { database }: Context,
  targetId: string,
): Promise<{ stars: number; reviewCount: number }[]> {
  return database
    .selectFrom('reviews')
    .select(['stars', sql<number>`count(*)::integer`.as('reviewCount')])
    .where('targetId', '=', targetId)
    .groupBy('stars')
    .execute();
}
