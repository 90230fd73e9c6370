import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
} from '@tebdila/domain/schemas/common';
import {
  ownWaitlistEntrySchema,
  waitlistEntryParamsSchema,
  waitlistEntrySchema,
  waitlistPositionSchema,
} from '@tebdila/domain/schemas/waitlist';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import {
  deleteWaitlistEntry,
  joinWaitlist,
  listOwnWaitlists,
  listWaitingMembers,
} from './waitlist-operations';

export function registerWaitlistRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/listings/:id/waitlist',
    {
      config: { access: 'member' },
      schema: {
        summary:
          'Join the waiting list of a reserved listing. Answers 200 to a member who is already waiting',
        params: idParamsSchema,
        response: { 200: waitlistPositionSchema, 201: waitlistPositionSchema },
      },
    },
    async (request, reply) => {
      const { position, isCreated } = await joinWaitlist(
        context,
        getViewer(request).userId,
        request.params.id,
      );
      return reply.code(isCreated ? 201 : 200).send({ position });
    },
  );

  app.get(
    '/listings/:id/waitlist',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the waiting members in order, as the seller',
        params: idParamsSchema,
        response: { 200: createPageSchema(waitlistEntrySchema) },
      },
    },
    request => listWaitingMembers(context, getViewer(request).userId, request.params.id),
  );

  app.delete(
    '/listings/:id/waitlist/:userId',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Leave a waiting list, or remove a member from it as the seller',
        params: waitlistEntryParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { id: listingId, userId } = request.params;
      await deleteWaitlistEntry(context, getViewer(request).userId, { listingId, userId });
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/me/waitlists',
    {
      config: { access: 'account' },
      schema: {
        summary: "List the viewer's waiting-list entries, latest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(ownWaitlistEntrySchema) },
      },
    },
    request => listOwnWaitlists(context, getViewer(request).userId, request.query),
  );
}
