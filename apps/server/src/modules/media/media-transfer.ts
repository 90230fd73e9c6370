import type { FastifyMultipartBaseOptions } from '@fastify/multipart';
import { DomainError } from '@tebdila/domain/errors';
import { MAX_PHOTO_BYTES } from '@tebdila/domain/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

import type { StoredFile } from './media-storage';

const FILE_FIELD_NAME = 'file';

/** A file is truncated one byte past the largest limit, so that the limit of its own format refuses it. */
export const MULTIPART_OPTIONS: FastifyMultipartBaseOptions = {
  throwFileSizeLimit: false,
  limits: { fileSize: MAX_PHOTO_BYTES + 1, files: 1, fields: 10, fieldSize: 1024 },
};

function throwMultipartError(error: Error): never {
  // A failed system call, such as a write to a full disk, is not the client's error.
  if ('syscall' in error) {
    throw error;
  }
  throw new DomainError('invalid_request', `Expected a multipart body with one file: ${error.message}`);
}

/** Streams the upload to a temporary file and returns its path. The plugin deletes it after the response. */
export async function receiveFile(request: FastifyRequest): Promise<string> {
  if (!request.isMultipart()) {
    throw new DomainError('unsupported_media_type', 'Expected Content-Type "multipart/form-data"');
  }
  const { files } = await request.saveRequestFiles().catch(throwMultipartError);
  const file = files.find(({ fieldname }) => fieldname === FILE_FIELD_NAME);
  if (!file) {
    throw new DomainError('invalid_request', `Expected a file in the multipart field "${FILE_FIELD_NAME}"`);
  }
  return file.filepath;
}

/** Honours a single byte range, without which iOS does not play audio. */
export function sendFile(
  reply: FastifyReply,
  { contents, contentType }: StoredFile,
  cacheControl: string,
): FastifyReply {
  const ranges = parseRange(contents.length, reply.request.headers.range ?? '');
  const isUnsatisfiable = ranges === -1;
  if (isUnsatisfiable) {
    return reply.code(416).header('content-range', `bytes */${contents.length}`).send();
  }

  reply.type(contentType).headers({ 'cache-control': cacheControl, 'accept-ranges': 'bytes' });
  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  if (!range) {
    return reply.send(contents);
  }
  return reply
    .code(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${contents.length}`)
    .send(contents.subarray(range.start, range.end + 1));
}
