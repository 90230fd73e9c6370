import { createPageSchema, pageQuerySchema } from '@tebdila/domain/schemas/common';
import {
  notificationSchema,
  notificationSelectionSchema,
  pushTokenSchema,
  unreadNotificationCountSchema,
} from '@tebdila/domain/schemas/notification';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
  registerPushToken,
} from './notification-operations';

export function registerNotificationRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/notifications',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List notifications, latest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    request => listNotifications(context, getViewer(request).userId, request.query),
  );

  app.get(
    '/notifications/unread-count',
    {
      config: { access: 'account' },
      schema: { summary: 'Count unread notifications', response: { 200: unreadNotificationCountSchema } },
    },
    request => getUnreadCount(context, getViewer(request).userId),
  );

  app.post(
    '/notifications/read',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Mark some or all notifications as read',
        body: notificationSelectionSchema.nullish(),
        response: { 200: unreadNotificationCountSchema },
      },
    },
    request => markNotificationsRead(context, getViewer(request).userId, request.body?.ids),
  );

  app.put(
    '/me/push-token',
    {
      config: { access: 'account' },
      schema: {
        summary: "Set the push token of the session's device",
        body: pushTokenSchema,
        response: { 200: pushTokenSchema },
      },
    },
    request => registerPushToken(context, getViewer(request).sessionId, request.body.token),
  );
}
