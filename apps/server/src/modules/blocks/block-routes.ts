import { blockedMemberSchema, blockParamsSchema } from '@tebdila/domain/schemas/block';
import { createPageSchema, noContentSchema, pageQuerySchema } from '@tebdila/domain/schemas/common';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { blockMember, listBlockedMembers } from './block-operations';
import { deleteBlock } from './block-queries';

export function registerBlockRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/blocks',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List blocked members, latest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(blockedMemberSchema) },
      },
    },
    request => listBlockedMembers(context, getViewer(request).userId, request.query),
  );

  app.put(
    '/blocks/:userId',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Block a member',
        params: blockParamsSchema,
        response: { 200: blockedMemberSchema },
      },
    },
    request =>
      blockMember(context, { blockerId: getViewer(request).userId, blockedId: request.params.userId }),
  );

  app.delete(
    '/blocks/:userId',
    {
      config: { access: 'member' },
      schema: { summary: 'Unblock a member', params: blockParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteBlock(context, { blockerId: getViewer(request).userId, blockedId: request.params.userId });
      return reply.code(204).send(null);
    },
  );
}
