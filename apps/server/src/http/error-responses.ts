import { DomainError, ERROR_STATUSES, type ErrorCode } from '@tebdila/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';

import { mapToDomainError } from '../error-mapping';

const FRAMEWORK_ERROR_CODES: Record<number, ErrorCode> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

/** Keeps the first issue of each field, under a dotted path such as `geo.lat`. The whole body has the path "". */
function collectFieldErrors(issues: FastifySchemaValidationError[]): Record<string, string> {
  const entries = issues.map(
    issue => [issue.instancePath.slice(1).replaceAll('/', '.'), issue.message ?? issue.keyword] as const,
  );
  return Object.fromEntries(entries.toReversed());
}

function mapRequestError(error: FastifyError, request: FastifyRequest): DomainError {
  if (error.validation) {
    return new DomainError('invalid_request', error.message, {
      fields: collectFieldErrors(error.validation),
    });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new DomainError(FRAMEWORK_ERROR_CODES[error.statusCode] ?? 'invalid_request', error.message);
  }
  return mapToDomainError(error, request.log);
}

export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields, retryAfterSec } = mapRequestError(error, request);
  if (retryAfterSec !== undefined) {
    reply.header('retry-after', retryAfterSec);
  }
  reply.code(ERROR_STATUSES[code]).type('application/json').send({ error: { code, message, fields } });
}

export function sendNotFoundResponse(request: FastifyRequest, reply: FastifyReply): void {
  sendErrorResponse(
    new DomainError('not_found', `No route matches ${request.method} ${request.url}`),
    request,
    reply,
  );
}
