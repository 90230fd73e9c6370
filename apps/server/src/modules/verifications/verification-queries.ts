import { DomainError } from '@tebdila/domain/errors';
import type { Page } from '@tebdila/domain/schemas/common';
import type { VerificationQuery } from '@tebdila/domain/schemas/verification';
import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Context } from '../../context';
import type { Verifications } from '../../database/generated-types';
import { CREATION_ORDER, selectOldestFirstPage } from '../../database/pagination';

const EXPIRY_BATCH_SIZE = 100;

export type VerificationRow = Selectable<Verifications>;

export function insertVerification(
  { database }: Context,
  verification: Insertable<Verifications>,
): Promise<VerificationRow> {
  return database.insertInto('verifications').values(verification).returningAll().executeTakeFirstOrThrow();
}

export function getVerificationById({ database }: Context, verificationId: string): Promise<VerificationRow> {
  return database
    .selectFrom('verifications')
    .selectAll()
    .where('id', '=', verificationId)
    .executeTakeFirstOrThrow(
      () => new DomainError('verification_not_found', `Verification ${verificationId} does not exist`),
    );
}

export function findLatestVerificationByUser(
  { database }: Context,
  userId: string,
): Promise<VerificationRow | undefined> {
  return database
    .selectFrom('verifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function listVerificationsWithImages(
  { database }: Context,
  userId: string,
): Promise<VerificationRow[]> {
  return database
    .selectFrom('verifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('frontKey', 'is not', null)
    .execute();
}

/** Omits the submissions of `reviewerId`, who cannot decide them. */
export function listVerificationsForReviewer(
  { database }: Context,
  reviewerId: string,
  { status, cursor }: VerificationQuery,
): Promise<Page<VerificationRow>> {
  const query = database
    .selectFrom('verifications')
    .selectAll()
    .where('status', '=', status)
    .where('userId', '<>', reviewerId);
  return selectOldestFirstPage(query, { ...CREATION_ORDER, cursor });
}

/** Returns one batch of the verifications that still have images and were decided by `cutoff`. */
export function listVerificationsWithExpiredImages(
  { database }: Context,
  cutoff: Date,
): Promise<VerificationRow[]> {
  return database
    .selectFrom('verifications')
    .selectAll()
    .where('frontKey', 'is not', null)
    .where('decidedAt', '<=', cutoff)
    .limit(EXPIRY_BATCH_SIZE)
    .execute();
}

export async function updateVerification(
  { database }: Context,
  verificationId: string,
  changes: Updateable<Verifications>,
): Promise<void> {
  await database.updateTable('verifications').set(changes).where('id', '=', verificationId).execute();
}

export async function deleteVerificationsByUser({ database }: Context, userId: string): Promise<void> {
  await database.deleteFrom('verifications').where('userId', '=', userId).execute();
}
