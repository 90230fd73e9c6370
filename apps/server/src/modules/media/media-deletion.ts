import { UNREFERENCED_MEDIA_TTL_DAYS } from '@tebdila/domain/limits';
import { getRenditionPath, PHOTO_RENDITIONS } from '@tebdila/domain/photo-urls';
import { z } from 'zod';

import { addDuration } from '../../clock';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../database/transaction';
import { defineJob, enqueueJob } from '../../jobs/job-queue';
import {
  deleteMediaByKeys,
  listUnreferencedKeys,
  lockMediaDueForCheck,
  updateReferenceCheckTime,
  type MediaRow,
} from './media-queries';
import { getStoragePath } from './media-storage';

const CLEANUP_BATCH_SIZE = 200;

export const fileDeletionJob = defineJob('delete_stored_files', z.object({ paths: z.array(z.string()) }));

function listStoragePaths({ kind, key }: MediaRow): string[] {
  const renditionKeys =
    kind === 'photo' ? PHOTO_RENDITIONS.map(rendition => getRenditionPath(key, rendition)) : [];
  return [key, ...renditionKeys].map(fileKey => getStoragePath(kind, fileKey));
}

/** The URLs of `keys` return 404 from the commit on. A job then deletes the files and their renditions. */
export async function deleteMedia(transaction: Transaction, keys: string[]): Promise<void> {
  const uploads = await deleteMediaByKeys(transaction, keys);
  if (uploads.length > 0) {
    await enqueueJob(transaction, fileDeletionJob, { paths: uploads.flatMap(listStoragePaths) });
  }
}

export async function deleteStoredFiles({ storage }: Context, { paths }: { paths: string[] }): Promise<void> {
  for (const path of paths) {
    await storage.delete(path);
  }
}

export function getReferenceCheckTime(now: Date): Date {
  return addDuration(now, { days: UNREFERENCED_MEDIA_TTL_DAYS });
}

/** Call it after dropping a reference to `keys`: the cleanup job visits scheduled uploads only. */
export function scheduleReferenceCheck(transaction: Transaction, keys: string[]): Promise<void> {
  return updateReferenceCheckTime(transaction, keys, getReferenceCheckTime(transaction.now));
}

/** Returns the number of uploads that it checked. */
async function checkNextBatch(transaction: Transaction): Promise<number> {
  const uploads = await lockMediaDueForCheck(transaction, CLEANUP_BATCH_SIZE);
  await deleteMedia(transaction, await listUnreferencedKeys(transaction, uploads));
  await updateReferenceCheckTime(
    transaction,
    uploads.map(upload => upload.key),
    null,
  );
  return uploads.length;
}

export async function deleteUnreferencedMedia(context: Context): Promise<void> {
  let checkedCount: number;
  do {
    checkedCount = await runInTransaction(context, checkNextBatch);
  } while (checkedCount === CLEANUP_BATCH_SIZE);
}
