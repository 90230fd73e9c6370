import { createPageSchema, idParamsSchema, pageQuerySchema } from '@tebdila/domain/schemas/common';
import {
  newOfferSchema,
  offerListQuerySchema,
  offerSchema,
  offerTermsSchema,
} from '@tebdila/domain/schemas/offer';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import {
  acceptOffer,
  counterOffer,
  createOffer,
  declineOffer,
  getOffer,
  listOfferHistory,
  listOffers,
  withdrawOffer,
} from './offer-operations';

const ACTION_ROUTES = [
  {
    action: 'accept',
    operation: acceptOffer,
    summary: 'Accept a received offer, which reserves all its items',
  },
  { action: 'decline', operation: declineOffer, summary: 'Decline a received offer' },
  { action: 'withdraw', operation: withdrawOffer, summary: 'Withdraw a sent offer' },
];

export function registerOfferRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/offers',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List received or sent offers, latest first',
        querystring: offerListQuerySchema,
        response: { 200: createPageSchema(offerSchema) },
      },
    },
    request => listOffers(context, getViewer(request).userId, request.query),
  );

  app.get(
    '/offers/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'Get an offer', params: idParamsSchema, response: { 200: offerSchema } },
    },
    request => getOffer(context, getViewer(request).userId, request.params.id),
  );

  app.get(
    '/offers/:id/history',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the offers of the same listing and buyer, latest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(offerSchema) },
      },
    },
    request => listOfferHistory(context, getViewer(request).userId, request.params.id, request.query),
  );

  app.post(
    '/offers',
    {
      config: { access: 'member' },
      schema: { summary: 'Send a cash or swap offer', body: newOfferSchema, response: { 201: offerSchema } },
    },
    async (request, reply) => {
      const offer = await createOffer(context, getViewer(request).userId, request.body);
      return reply.code(201).send(offer);
    },
  );

  app.post(
    '/offers/:id/counter',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Answer a received offer with new terms. Returns the new offer',
        params: idParamsSchema,
        body: offerTermsSchema,
        response: { 201: offerSchema },
      },
    },
    async (request, reply) => {
      const offer = await counterOffer(context, getViewer(request).userId, request.params.id, request.body);
      return reply.code(201).send(offer);
    },
  );

  for (const { action, operation, summary } of ACTION_ROUTES) {
    app.post(
      `/offers/:id/${action}`,
      {
        config: { access: 'member' },
        schema: { summary, params: idParamsSchema, response: { 200: offerSchema } },
      },
      request => operation(context, getViewer(request).userId, request.params.id),
    );
  }
}
