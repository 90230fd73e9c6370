import accepts from '@fastify/accepts';
import { idSchema } from '@tebdila/domain/schemas/common';
import { z } from 'zod';

import type { Context } from '../../context';
import type { HttpApp } from '../../http/http-app';
import { getPageLanguage, HTML_RESPONSE, languageQuerySchema, sendPage } from '../pages/page-replies';
import { findPublicListing } from './listing-page-queries';
import { buildListingPage, buildMissingListingPage } from './listing-pages';

export async function registerListingPageRoutes(app: HttpApp, context: Context): Promise<void> {
  await app.register(accepts);

  app.get(
    '/l/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Show the shareable page of a listing',
        // Any text passes, so that a damaged link gets the 404 page and not a JSON error.
        params: z.object({ id: z.string() }),
        querystring: languageQuerySchema,
        response: { 200: HTML_RESPONSE, 404: HTML_RESPONSE },
      },
    },
    async (request, reply) => {
      const language = getPageLanguage(request);
      const { data: listingId } = idSchema.safeParse(request.params.id);
      const row = listingId && (await findPublicListing(context, listingId));
      const page = row ? await buildListingPage(context, row, language) : buildMissingListingPage(language);
      sendPage(context, reply, page);
      return reply;
    },
  );
}
