import { extname } from 'node:path';

import { DomainError } from '@tebdila/domain/errors';

import type { Context } from '../../context';
import type { MediaKind } from '../../database/generated-types';

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.webp': 'image/webp',
  '.m4a': 'audio/mp4',
  '.aac': 'audio/aac',
};

export interface StoredFile {
  contents: Buffer;
  contentType: string;
}

function getContentType(path: string): string {
  return CONTENT_TYPES[extname(path)] ?? 'application/octet-stream';
}

/** Shards by the first two characters of the random key, which keeps the directories of local storage small. */
export function getStoragePath(kind: MediaKind, key: string): string {
  return `${kind}/${key.slice(0, 2)}/${key}`;
}

function throwStorageError({ logger }: Context, error: unknown): never {
  logger.error({ err: error }, 'Media storage failed');
  throw new DomainError('service_unavailable', 'Media storage is unavailable');
}

export function writeStoredFile(context: Context, path: string, contents: Buffer): Promise<void> {
  return context.storage
    .put(path, contents, { contentType: getContentType(path) })
    .catch((error: unknown) => throwStorageError(context, error));
}

export async function readStoredFile(context: Context, path: string): Promise<StoredFile> {
  const bytes = await context.storage
    .getBytes(path)
    .catch((error: unknown) => throwStorageError(context, error));
  return {
    contents: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    contentType: getContentType(path),
  };
}
