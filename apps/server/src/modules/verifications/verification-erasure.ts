import { IDENTITY_IMAGE_TTL_DAYS } from '@tebdila/domain/limits';

import { addDuration } from '../../clock';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../database/transaction';
import { deleteMedia } from '../media/media-deletion';
import { listMediaKeys } from '../media/media-queries';
import { lockUser, updateUser } from '../users/user-queries';
import {
  deleteVerificationsByUser,
  listVerificationsWithExpiredImages,
  listVerificationsWithImages,
  updateVerification,
  type VerificationRow,
} from './verification-queries';

function getImageKeys({ frontKey, backKey, selfieKey }: VerificationRow): string[] {
  return [frontKey, backKey, selfieKey].filter(key => key !== null);
}

/** Removes the badge, every submission and every ID image, also one that was uploaded and not submitted. */
export async function eraseVerifications(transaction: Transaction, userId: string): Promise<void> {
  await updateUser(transaction, userId, { verified: 'none' });
  await deleteVerificationsByUser(transaction, userId);
  await deleteMedia(transaction, await listMediaKeys(transaction, { ownerId: userId, kind: 'identity' }));
}

async function deleteImages(transaction: Transaction, verification: VerificationRow): Promise<void> {
  await lockUser(transaction, verification.userId);
  await updateVerification(transaction, verification.id, { frontKey: null, backKey: null, selfieKey: null });

  // A later submission can reuse an image, which then expires with that submission.
  const reusedKeys = (await listVerificationsWithImages(transaction, verification.userId)).flatMap(
    getImageKeys,
  );
  const expiredKeys = getImageKeys(verification).filter(key => !reusedKeys.includes(key));
  await deleteMedia(transaction, expiredKeys);
}

export async function deleteExpiredIdentityImages(context: Context): Promise<void> {
  const cutoff = addDuration(context.clock.getNow(), { days: -IDENTITY_IMAGE_TTL_DAYS });
  let batch: VerificationRow[];
  do {
    batch = await listVerificationsWithExpiredImages(context, cutoff);
    for (const verification of batch) {
      await runInTransaction(context, transaction => deleteImages(transaction, verification));
    }
  } while (batch.length > 0);
}
