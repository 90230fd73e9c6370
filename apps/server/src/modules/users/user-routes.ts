import { idParamsSchema } from '@tebdila/domain/schemas/common';
import {
  accountChangesSchema,
  accountSchema,
  memberProfileSchema,
  supportContactSchema,
} from '@tebdila/domain/schemas/user';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { getAccount, getMemberProfile, updateAccount } from './user-operations';

export function registerUserRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Get the signed-in account', response: { 200: accountSchema } },
    },
    request => getAccount(context, getViewer(request).userId),
  );

  app.patch(
    '/me',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Change the account. A new displayName erases an approved or pending verification',
        body: accountChangesSchema,
        response: { 200: accountSchema },
      },
    },
    request => updateAccount(context, getViewer(request).userId, request.body),
  );

  app.get(
    '/users/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: "Get a member's public profile",
        params: idParamsSchema,
        response: { 200: memberProfileSchema },
      },
    },
    request => getMemberProfile(context, request.params.id),
  );

  app.get(
    '/support',
    {
      config: { access: 'public' },
      schema: { summary: "Get the operator's contact address", response: { 200: supportContactSchema } },
    },
    () => ({ email: context.settings.supportEmail }),
  );
}
