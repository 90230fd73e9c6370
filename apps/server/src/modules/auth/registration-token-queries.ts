import type { Insertable } from 'kysely';

import type { Context } from '../../context';
import type { RegistrationTokens } from '../../database/generated-types';

export async function replaceRegistrationToken(
  { database }: Context,
  token: Insertable<RegistrationTokens>,
): Promise<void> {
  await database
    .insertInto('registrationTokens')
    .values(token)
    .onConflict(conflict => conflict.column('phone').doUpdateSet(token))
    .execute();
}

/** Deletes an unexpired token and returns its phone number. */
export async function consumeRegistrationToken(
  { database, clock }: Context,
  tokenHash: string,
): Promise<string | undefined> {
  const row = await database
    .deleteFrom('registrationTokens')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', clock.getNow())
    .returning('phone')
    .executeTakeFirst();
  return row?.phone;
}

export async function deleteRegistrationTokenByPhone({ database }: Context, phone: string): Promise<void> {
  await database.deleteFrom('registrationTokens').where('phone', '=', phone).execute();
}

export async function deleteExpiredRegistrationTokens({ database, clock }: Context): Promise<void> {
  await database.deleteFrom('registrationTokens').where('expiresAt', '<=', clock.getNow()).execute();
}
