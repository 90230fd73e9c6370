import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../context';
import { registerAbsentInputHooks } from './absent-input';
import { sendErrorResponse, sendNotFoundResponse } from './error-responses';

export type HttpApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_JSON_BODY_BYTES = 64 * 1024;

/** Long enough for a 10 MB upload at 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 120_000;

export function createHttpApp({ logger, settings }: ServerDependencies): HttpApp {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(sendNotFoundResponse);
  // fetch() labels a string body text/plain by default. A 415 names that mistake, and a schema error would not.
  app.removeContentTypeParser('text/plain');
  registerAbsentInputHooks(app);

  // The route pattern is logged in place of the URL, which can hold coordinates and media keys.
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'Request completed',
    );
  });
  return app;
}
