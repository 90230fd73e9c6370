import { createPageSchema, idParamsSchema, noContentSchema } from '@tebdila/domain/schemas/common';
import { newSavedSearchSchema, savedSearchSchema } from '@tebdila/domain/schemas/saved-search';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { createSavedSearch, listSavedSearches } from './saved-search-operations';
import { deleteSavedSearch } from './saved-search-queries';

export function registerSavedSearchRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/saved-searches',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List saved searches, latest first',
        response: { 200: createPageSchema(savedSearchSchema) },
      },
    },
    request => listSavedSearches(context, getViewer(request).userId),
  );

  app.post(
    '/saved-searches',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Save a search, to be alerted of its new results',
        body: newSavedSearchSchema,
        response: { 201: savedSearchSchema },
      },
    },
    async (request, reply) => {
      const savedSearch = await createSavedSearch(context, getViewer(request).userId, request.body);
      return reply.code(201).send(savedSearch);
    },
  );

  app.delete(
    '/saved-searches/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Remove a saved search',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteSavedSearch(context, { id: request.params.id, userId: getViewer(request).userId });
      return reply.code(204).send(null);
    },
  );
}
