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

export function updateUser(
  { database }: Context,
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
