import { createPageSchema, idParamsSchema, noContentSchema } from '@tebdila/domain/schemas/common';
import {
  newReportSchema,
  reportDetailSchema,
  reportQuerySchema,
  reportSchema,
  resolutionSchema,
} from '@tebdila/domain/schemas/report';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { createReport, listReports, resolveReport } from './report-operations';
import { liftSuspension } from './suspension-operations';

export function registerReportRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/reports',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Report a listing, a member or a message',
        body: newReportSchema,
        response: { 201: reportSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createReport(context, getViewer(request).userId, request.body)),
  );

  app.get(
    '/reports',
    {
      config: { access: 'reviewer' },
      schema: {
        summary: 'List open reports, oldest first, or resolved reports, latest first',
        querystring: reportQuerySchema,
        response: { 200: createPageSchema(reportDetailSchema) },
      },
    },
    request => listReports(context, getViewer(request).userId, request.query),
  );

  app.post(
    '/reports/:id/resolve',
    {
      config: { access: 'reviewer' },
      schema: {
        summary: 'Dismiss a report, remove its content or suspend the member',
        params: idParamsSchema,
        body: resolutionSchema,
        response: { 200: reportSchema },
      },
    },
    request => resolveReport(context, getViewer(request).userId, request.params.id, request.body.action),
  );

  app.delete(
    '/users/:id/suspension',
    {
      config: { access: 'reviewer' },
      schema: {
        summary: 'Lift the suspension of a member',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await liftSuspension(context, request.params.id);
      return reply.code(204).send(null);
    },
  );
}
