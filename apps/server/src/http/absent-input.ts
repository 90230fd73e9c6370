// Clients express "no value" in several ways. These hooks reduce each to an omission before validation.
import type { FastifyInstance, FastifyRequest } from 'fastify';

function hasEmptyBody({ headers }: FastifyRequest): boolean {
  return headers['transfer-encoding'] === undefined && (headers['content-length'] ?? '0') === '0';
}

/** Returns anything but an object unchanged, for the route's schema to refuse. */
function omitProperties(input: unknown, omittedValue: '' | null): unknown {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return input;
  }
  return Object.fromEntries(Object.entries(input).filter(([, value]) => value !== omittedValue));
}

export function registerAbsentInputHooks(app: FastifyInstance): void {
  // Many HTTP clients send a Content-Type without a body, and Fastify would fail to parse that body.
  app.addHook('onRequest', (request, _reply, done) => {
    if (hasEmptyBody(request)) {
      delete request.raw.headers['content-type'];
    }
    done();
  });

  app.addHook('preValidation', (request, _reply, done) => {
    request.query = omitProperties(request.query, '');
    // In a PATCH, null clears a field and an omission keeps it.
    if (request.method !== 'PATCH') {
      request.body = omitProperties(request.body, null);
    }
    done();
  });
}
