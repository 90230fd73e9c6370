import { createPageSchema, idParamsSchema, pageQuerySchema } from '@tebdila/domain/schemas/common';
import { newReviewSchema, reviewSchema } from '@tebdila/domain/schemas/review';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { createReview, listReviews } from './review-operations';

export function registerReviewRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/reviews',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Review the other party of a completed deal',
        body: newReviewSchema,
        response: { 201: reviewSchema },
      },
    },
    async (request, reply) => {
      const review = await createReview(context, getViewer(request).userId, request.body);
      return reply.code(201).send(review);
    },
  );

  app.get(
    '/users/:id/reviews',
    {
      config: { access: 'public' },
      schema: {
        summary: 'List the reviews that a member received, latest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(reviewSchema) },
      },
    },
    request => listReviews(context, request.params.id, request.query),
  );
}
