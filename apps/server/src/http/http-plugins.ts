import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

import type { Context } from '../context';
import { registerAuthentication } from './authentication';
import type { HttpApp } from './http-app';
import { registerOpenApi } from './openapi';

export async function registerHttpPlugins(app: HttpApp, context: Context): Promise<void> {
  // Public photos are embedded by link previews on other origins. TLS ends at the proxy, which redirects HTTP.
  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  // Any origin may call the API: it uses no cookies, so a page can act only with a token that it holds.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'date'],
    maxAge: 7200,
  });
  registerAuthentication(app, context);
  await registerOpenApi(app);
}
