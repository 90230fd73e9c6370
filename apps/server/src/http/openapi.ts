import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@tebdila/domain/errors';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

import serverPackage from '../../package.json' with { type: 'json' };
import type { HttpApp } from './http-app';

export async function registerOpenApi(app: HttpApp): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tebdila API', version: serverPackage.version },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: document => {
      const security = document.route.config?.access === 'public' ? [] : [{ sessionToken: [] }];
      const response = Object.assign({ default: errorResponseSchema }, document.schema.response);
      return jsonSchemaTransform({ ...document, schema: { ...document.schema, security, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });

  app.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: { summary: 'Get this document', response: { 200: z.unknown() } },
    },
    () => app.swagger(),
  );
}
