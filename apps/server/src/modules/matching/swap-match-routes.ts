import { createPageSchema } from '@tebdila/domain/schemas/common';
import { swapMatchQuerySchema, swapMatchSchema } from '@tebdila/domain/schemas/swap-match';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { listSwapMatches } from './swap-match-operations';

export function registerSwapMatchRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/swap-matches',
    {
      config: { access: 'account' },
      schema: {
        summary: "List the listings whose wishes ask for one of the viewer's",
        description:
          'Mutual matches first, then named before category, then the closest value, then the nearest.',
        querystring: swapMatchQuerySchema,
        response: { 200: createPageSchema(swapMatchSchema) },
      },
    },
    request => listSwapMatches(context, getViewer(request).userId, request.query),
  );
}
