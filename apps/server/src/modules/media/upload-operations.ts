import { randomBytes } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import { DomainError, type ErrorCode } from '@tebdila/domain/errors';
import { MAX_PHOTO_BYTES, MAX_VOICE_BYTES } from '@tebdila/domain/limits';
import { formatPhotoFileName, getRenditionPath, PHOTO_RENDITIONS } from '@tebdila/domain/photo-urls';

import type { Context } from '../../context';
import type { MediaKind } from '../../database/generated-types';
import { detectFileFormat, type VoiceFormat } from './file-formats';
import { getReferenceCheckTime } from './media-deletion';
import { insertMedia } from './media-queries';
import { getStoragePath, writeStoredFile } from './media-storage';
import { buildIdentityImageUrl, buildMediaUrl } from './media-urls';
import { processIdentityImage, processPhoto } from './photo-processing';
import { validateVoice } from './voice-validation';

const KEY_TOKEN_BYTES = 16;

interface Upload {
  ownerId: string;
  /** A temporary file, which the caller deletes. */
  filePath: string;
  purpose: 'identity' | undefined;
}

interface NewMedia {
  key: string;
  ownerId: string;
  kind: MediaKind;
  durationSec?: number;
}

function generateKeyToken(): string {
  return randomBytes(KEY_TOKEN_BYTES).toString('hex');
}

async function assertFileSize(filePath: string, maxBytes: number, errorCode: ErrorCode): Promise<void> {
  const { size } = await stat(filePath);
  if (size > maxBytes) {
    throw new DomainError(errorCode, `file exceeds the limit of ${maxBytes} bytes`);
  }
}

/** Inserts the row before writing any file, so that the cleanup job finds what a failed upload left. */
async function storeMedia(context: Context, media: NewMedia, contents: Buffer): Promise<void> {
  const createdAt = context.clock.getNow();
  await insertMedia(context, { ...media, createdAt, referenceCheckAt: getReferenceCheckTime(createdAt) });
  await writeStoredFile(context, getStoragePath(media.kind, media.key), contents);
}

async function storePhoto(context: Context, { ownerId, filePath }: Upload): Promise<string> {
  const { metadata, jpeg, renditions } = await processPhoto(filePath);
  const key = formatPhotoFileName(generateKeyToken(), metadata);
  await storeMedia(context, { key, ownerId, kind: 'photo' }, jpeg);
  for (const rendition of PHOTO_RENDITIONS) {
    await writeStoredFile(
      context,
      getStoragePath('photo', getRenditionPath(key, rendition)),
      renditions[rendition],
    );
  }
  return buildMediaUrl(context, key);
}

async function storeIdentityImage(context: Context, { ownerId, filePath }: Upload): Promise<string> {
  const key = `${generateKeyToken()}.jpg`;
  await storeMedia(context, { key, ownerId, kind: 'identity' }, await processIdentityImage(filePath));
  return buildIdentityImageUrl(context, key);
}

async function storeVoice(
  context: Context,
  { ownerId, filePath }: Upload,
  format: VoiceFormat,
): Promise<string> {
  const contents = await readFile(filePath);
  const durationSec = await validateVoice(contents, format);
  const key = `${generateKeyToken()}.${format}`;
  await storeMedia(context, { key, ownerId, kind: 'voice', durationSec }, contents);
  return buildMediaUrl(context, key);
}

/** Identifies the file by its content, validates and stores it, and returns its URL. */
export async function storeUpload(context: Context, upload: Upload): Promise<string> {
  const format = await detectFileFormat(upload.filePath);
  const isIdentityImage = upload.purpose === 'identity';
  if (format === 'jpg') {
    await assertFileSize(upload.filePath, MAX_PHOTO_BYTES, 'photo_too_large');
    return isIdentityImage ? storeIdentityImage(context, upload) : storePhoto(context, upload);
  }
  if (format === undefined || isIdentityImage) {
    const expectedFormats = isIdentityImage ? 'JPEG' : 'JPEG, or AAC in MP4 or ADTS';
    throw new DomainError('unsupported_media_type', `The content of file is not ${expectedFormats}`);
  }
  await assertFileSize(upload.filePath, MAX_VOICE_BYTES, 'voice_too_large');
  return storeVoice(context, upload, format);
}
