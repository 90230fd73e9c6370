import { DomainError } from '@tebdila/domain/errors';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { authenticateToken } from '../modules/auth/session-operations';
import type { Viewer } from '../modules/auth/session-queries';
import type { HttpApp } from './http-app';

/**
 * - `public`: anyone. A token is optional, and an invalid one is refused.
 * - `account`: any signed-in user, suspended ones included. For reads, sign-out and account deletion.
 * - `member`: a signed-in user who is not suspended.
 * - `reviewer`: a member with the reviewer role.
 */
export type AccessLevel = 'public' | 'account' | 'member' | 'reviewer';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
    /** Set on routes that the limit on signed-out API requests does not cover, such as photos. */
    isExemptFromVisitorLimit?: boolean;
  }

  interface FastifyRequest {
    /** Null for a visitor. */
    viewer: Viewer | null;
  }
}

/** Returns the signed-in user of a route whose access level is not `public`. */
export function getViewer(request: Pick<FastifyRequest, 'viewer'>): Viewer {
  if (!request.viewer) {
    throw new DomainError('unauthorized', 'This route requires the header "Authorization: Bearer <token>"');
  }
  return request.viewer;
}

function assertAccessAllowed(request: FastifyRequest, access: AccessLevel): void {
  if (access === 'public') {
    return;
  }
  const { userId, role, isSuspended } = getViewer(request);
  if (access !== 'account' && isSuspended) {
    throw new DomainError('account_suspended', `User ${userId} is suspended`);
  }
  if (access === 'reviewer' && role !== 'reviewer') {
    throw new DomainError('forbidden', `User ${userId} has role "${role}", expected "reviewer"`);
  }
}

export function registerAuthentication(app: HttpApp, context: Context): void {
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async request => {
    if (request.is404) {
      return;
    }
    // A route that omits its access level gets the most restrictive one.
    const { access = 'reviewer', isExemptFromVisitorLimit } = request.routeOptions.config;
    const { authorization } = request.headers;
    if (authorization !== undefined) {
      request.viewer = await authenticateToken(context, authorization.replace(/^Bearer +/i, ''));
    } else if (!isExemptFromVisitorLimit) {
      await context.rateLimiter.consumeQuota('visitorRequestsPerIp', request.ip);
    }
    assertAccessAllowed(request, access);
  });
}
