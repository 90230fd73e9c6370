import { MEETING_ACTIONS } from '@tebdila/domain/meeting-rules';
import { idParamsSchema } from '@tebdila/domain/schemas/common';
import { meetingSchema, newMeetingSchema } from '@tebdila/domain/schemas/meeting';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { applyMeetingAction, getMeeting, proposeMeeting } from './meeting-operations';

const ACTION_SUMMARIES = {
  accept: 'Accept a meeting that the other member proposed',
  decline: 'Decline a meeting that the other member proposed',
  cancel: 'Cancel a proposed or accepted meeting',
};

export function registerMeetingRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/meetings',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Propose a meeting, which replaces the open one of the conversation',
        body: newMeetingSchema,
        response: { 201: meetingSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await proposeMeeting(context, getViewer(request).userId, request.body)),
  );

  app.get(
    '/meetings/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'Get a meeting', params: idParamsSchema, response: { 200: meetingSchema } },
    },
    request => getMeeting(context, getViewer(request).userId, request.params.id),
  );

  for (const action of MEETING_ACTIONS) {
    app.post(
      `/meetings/:id/${action}`,
      {
        config: { access: 'member' },
        schema: {
          summary: ACTION_SUMMARIES[action],
          params: idParamsSchema,
          response: { 200: meetingSchema },
        },
      },
      request =>
        applyMeetingAction(context, getViewer(request).userId, { meetingId: request.params.id, action }),
    );
  }
}
