import { createPageSchema, noContentSchema, pageQuerySchema } from '@tebdila/domain/schemas/common';
import { favouriteSchema, listingIdParamsSchema } from '@tebdila/domain/schemas/favourite';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { listFavourites, saveFavourite } from './favourite-operations';
import { deleteFavourite } from './favourite-queries';

export function registerFavouriteRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/favourites',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List saved listings, latest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(favouriteSchema) },
      },
    },
    request => listFavourites(context, getViewer(request).userId, request.query),
  );

  app.put(
    '/favourites/:listingId',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Save a listing',
        params: listingIdParamsSchema,
        response: { 200: favouriteSchema },
      },
    },
    request => saveFavourite(context, getViewer(request).userId, request.params.listingId),
  );

  app.delete(
    '/favourites/:listingId',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Remove a saved listing',
        params: listingIdParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteFavourite(context, {
        userId: getViewer(request).userId,
        listingId: request.params.listingId,
      });
      return reply.code(204).send(null);
    },
  );
}
