import { MAX_CODE_ATTEMPTS } from '@tebdila/domain/limits';
import type { Selectable } from 'kysely';

import type { Context } from '../../context';
import type { OneTimeCodes } from '../../database/generated-types';

export type CodeRow = Selectable<OneTimeCodes>;

/** Replaces the contact's previous code. The row gets a new id, so a job queued for the previous code finds none. */
export function replaceCode(
  { database }: Context,
  code: Pick<CodeRow, 'contact' | 'purpose' | 'language' | 'expiresAt'>,
): Promise<CodeRow> {
  return database
    .insertInto('oneTimeCodes')
    .values(code)
    .onConflict(conflict =>
      conflict.column('contact').doUpdateSet(builder => ({
        ...code,
        id: builder.ref('excluded.id'),
        codeHash: null,
        attemptCount: 0,
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns undefined when the code has expired, or has been used or replaced. */
export function updateCodeHash(
  { database, clock }: Context,
  codeId: string,
  codeHash: string,
): Promise<CodeRow | undefined> {
  return database
    .updateTable('oneTimeCodes')
    .set({ codeHash })
    .where('id', '=', codeId)
    .where('expiresAt', '>', clock.getNow())
    .returningAll()
    .executeTakeFirst();
}

export function findUnexpiredCode(
  { database, clock }: Context,
  { contact, purpose }: Pick<CodeRow, 'contact' | 'purpose'>,
): Promise<CodeRow | undefined> {
  return database
    .selectFrom('oneTimeCodes')
    .selectAll()
    .where(builder => builder.and({ contact, purpose }))
    .where('expiresAt', '>', clock.getNow())
    .executeTakeFirst();
}

/** Checks and increments in one statement, so parallel requests cannot exceed the limit. False when none is left. */
export async function consumeCodeAttempt({ database }: Context, codeId: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('oneTimeCodes')
    .set(builder => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('id', '=', codeId)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** False when another request has already used or replaced the code. */
export async function deleteCode({ database }: Context, codeId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('oneTimeCodes')
    .where('id', '=', codeId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteCodeByContact({ database }: Context, contact: string): Promise<void> {
  await database.deleteFrom('oneTimeCodes').where('contact', '=', contact).execute();
}

export async function deleteExpiredCodes({ database, clock }: Context): Promise<void> {
  await database.deleteFrom('oneTimeCodes').where('expiresAt', '<=', clock.getNow()).execute();
}
