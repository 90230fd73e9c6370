import { DomainError } from '@tebdila/domain/errors';
import { getOriginalPath } from '@tebdila/domain/photo-urls';

import type { Context } from '../../context';
import type { Viewer } from '../auth/session-queries';
import { findMediaByKey } from './media-queries';
import { getStoragePath, readStoredFile, type StoredFile } from './media-storage';

/** `key` names a photo, a rendition of a photo or a voice message. */
export async function readPublicMedia(context: Context, key: string): Promise<StoredFile> {
  const media = await findMediaByKey(context, getOriginalPath(key));
  if (!media || media.kind === 'identity') {
    throw new DomainError('not_found', `Media "${key}" does not exist`);
  }
  return readStoredFile(context, getStoragePath(media.kind, key));
}

export async function readIdentityImage(context: Context, viewer: Viewer, key: string): Promise<StoredFile> {
  const media = await findMediaByKey(context, key);
  if (media?.kind !== 'identity') {
    throw new DomainError('not_found', `Identity image "${key}" does not exist`);
  }
  const isReviewer = viewer.role === 'reviewer' && !viewer.isSuspended;
  if (media.ownerId !== viewer.userId && !isReviewer) {
    throw new DomainError('forbidden', `User ${viewer.userId} is neither the image's owner nor a reviewer`);
  }
  return readStoredFile(context, getStoragePath(media.kind, key));
}
