import { noContentSchema } from '@tebdila/domain/schemas/common';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { deleteAccount } from './account-deletion-operations';

export function registerAccountDeletionRoutes(app: HttpApp, context: Context): void {
  app.delete(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Delete the account and erase its personal data',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(context, getViewer(request).userId);
      return reply.code(204).send(null);
    },
  );
}
