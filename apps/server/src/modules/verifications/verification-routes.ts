import { createPageSchema, idParamsSchema } from '@tebdila/domain/schemas/common';
import {
  newVerificationSchema,
  ownVerificationSchema,
  rejectionSchema,
  verificationQuerySchema,
  verificationSchema,
} from '@tebdila/domain/schemas/verification';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import {
  decideVerification,
  getOwnVerification,
  listVerifications,
  submitVerification,
} from './verification-operations';

export function registerVerificationRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/verifications',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Submit ID images for review',
        body: newVerificationSchema,
        response: { 201: verificationSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await submitVerification(context, getViewer(request).userId, request.body)),
  );

  app.get(
    '/me/verification',
    {
      config: { access: 'account' },
      schema: { summary: 'Get the latest own verification', response: { 200: ownVerificationSchema } },
    },
    request => getOwnVerification(context, getViewer(request).userId),
  );

  app.get(
    '/verifications',
    {
      config: { access: 'reviewer' },
      schema: {
        summary: 'List the verifications of other members, oldest first',
        querystring: verificationQuerySchema,
        response: { 200: createPageSchema(verificationSchema) },
      },
    },
    request => listVerifications(context, getViewer(request).userId, request.query),
  );

  app.post(
    '/verifications/:id/approve',
    {
      config: { access: 'reviewer' },
      schema: {
        summary: 'Approve a verification',
        params: idParamsSchema,
        response: { 200: verificationSchema },
      },
    },
    request =>
      decideVerification(context, getViewer(request).userId, request.params.id, { status: 'approved' }),
  );

  app.post(
    '/verifications/:id/reject',
    {
      config: { access: 'reviewer' },
      schema: {
        summary: 'Reject a verification',
        params: idParamsSchema,
        body: rejectionSchema,
        response: { 200: verificationSchema },
      },
    },
    request =>
      decideVerification(context, getViewer(request).userId, request.params.id, {
        status: 'rejected',
        reason: request.body.reason,
      }),
  );
}
