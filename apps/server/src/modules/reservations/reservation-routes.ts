import { createPageSchema, idParamsSchema, pageQuerySchema } from '@tebdila/domain/schemas/common';
import {
  interestedBuyerSchema,
  newReservationSchema,
  reservationListQuerySchema,
  reservationSchema,
} from '@tebdila/domain/schemas/reservation';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import {
  closeReservation,
  createReservation,
  getReservation,
  listActionableReservations,
  listInterestedBuyers,
} from './reservation-operations';

const CLOSING_ROUTES = [
  { action: 'release', summary: 'Release a reservation, which counts as a cancelled deal for the caller' },
  {
    action: 'decline',
    summary: 'Decline a manual or waiting-list reservation as its holder, without penalty',
  },
  { action: 'complete', summary: 'Mark the items of a reservation sold, as the seller' },
] as const;

export function registerReservationRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/listings/:id/buyers',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the members for whom the seller can reserve a listing',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(interestedBuyerSchema) },
      },
    },
    request => listInterestedBuyers(context, getViewer(request).userId, request.params.id, request.query),
  );

  app.post(
    '/listings/:id/reservations',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Reserve an active listing for a member who has a conversation on it',
        params: idParamsSchema,
        body: newReservationSchema,
        response: { 201: reservationSchema },
      },
    },
    async (request, reply) => {
      const newReservation = { listingId: request.params.id, buyerId: request.body.buyerId };
      return reply
        .code(201)
        .send(await createReservation(context, getViewer(request).userId, newReservation));
    },
  );

  app.get(
    '/reservations',
    {
      config: { access: 'account' },
      schema: {
        summary: "List the viewer's reservations that are open or await the viewer's review",
        querystring: reservationListQuerySchema,
        response: { 200: createPageSchema(reservationSchema) },
      },
    },
    request => listActionableReservations(context, getViewer(request).userId, request.query),
  );

  app.get(
    '/reservations/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'Get a reservation', params: idParamsSchema, response: { 200: reservationSchema } },
    },
    request => getReservation(context, getViewer(request).userId, request.params.id),
  );

  for (const { action, summary } of CLOSING_ROUTES) {
    app.post(
      `/reservations/:id/${action}`,
      {
        config: { access: 'member' },
        schema: { summary, params: idParamsSchema, response: { 200: reservationSchema } },
      },
      request => closeReservation(context, getViewer(request).userId, request.params.id, action),
    );
  }
}
