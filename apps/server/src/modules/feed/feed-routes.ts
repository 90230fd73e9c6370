import { createPageSchema, idParamsSchema } from '@tebdila/domain/schemas/common';
import { feedItemSchema, feedQuerySchema } from '@tebdila/domain/schemas/feed';

import type { Context } from '../../context';
import type { HttpApp } from '../../http/http-app';
import { listFeed, listSimilarListings } from './feed-operations';

export function registerFeedRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/listings',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Search active and reserved listings, nearest first, then newest',
        querystring: feedQuerySchema,
        response: { 200: createPageSchema(feedItemSchema) },
      },
    },
    request => listFeed(context, request.viewer?.userId ?? null, request.query),
  );

  app.get(
    '/listings/:id/similar',
    {
      config: { access: 'public' },
      schema: {
        summary: 'List similar listings, with their distance from this one',
        params: idParamsSchema,
        response: { 200: createPageSchema(feedItemSchema) },
      },
    },
    request => listSimilarListings(context, request.viewer?.userId ?? null, request.params.id),
  );
}
