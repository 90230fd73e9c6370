import { noContentSchema } from '@tebdila/domain/schemas/common';
import { hideSchema, listingIdParamsSchema } from '@tebdila/domain/schemas/favourite';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { hideListing } from './hide-operations';
import { deleteHides } from './hide-queries';

export function registerHideRoutes(app: HttpApp, context: Context): void {
  app.put(
    '/hides/:listingId',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Hide a listing for 30 days',
        params: listingIdParamsSchema,
        response: { 200: hideSchema },
      },
    },
    request => hideListing(context, getViewer(request).userId, request.params.listingId),
  );

  app.delete(
    '/hides/:listingId',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Show a hidden listing again',
        params: listingIdParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteHides(context, { userId: getViewer(request).userId, listingId: request.params.listingId });
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/hides',
    {
      config: { access: 'member' },
      schema: { summary: 'Show all hidden listings again', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteHides(context, { userId: getViewer(request).userId });
      return reply.code(204).send(null);
    },
  );
}
