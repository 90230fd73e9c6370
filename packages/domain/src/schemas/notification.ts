import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { listingSummarySchema } from './listing';
import { publicUserSchema } from './user';

export const NOTIFICATION_TTL_DAYS = 90;

const MAX_READ_ID_COUNT = 100;

export const NOTIFICATION_TYPES = [
  'offer_received',
  'offer_countered',
  'offer_accepted',
  'offer_declined',
  'offer_withdrawn',
  'offer_expired',
  'reservation_created',
  'reservation_released',
  'reservation_declined',
  'reservation_lapsed',
  'reservation_cancelled',
  'reservation_reminder',
  'waitlist_turn',
  'waitlist_closed',
  'deal_completed',
  'review_received',
  'message',
  'meeting_proposed',
  'meeting_accepted',
  'meeting_declined',
  'meeting_cancelled',
  'meeting_reminder',
  'verification_approved',
  'verification_rejected',
  'listing_removed',
  'swap_match',
  'saved_search',
  'price_drop',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(NOTIFICATION_TYPES),
    actor: publicUserSchema.nullable(),
    listing: listingSummarySchema.nullable(),
    conversationId: idSchema.nullable(),
    offerId: idSchema.nullable(),
    savedSearchId: idSchema.nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationSelectionSchema = z.object({
  ids: z.array(idSchema).max(MAX_READ_ID_COUNT).optional().describe('Without it, every notification'),
});
export type NotificationSelection = z.infer<typeof notificationSelectionSchema>;

export const unreadNotificationCountSchema = z.object({ unreadCount: z.int() });
export type UnreadNotificationCount = z.infer<typeof unreadNotificationCountSchema>;

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'Expected 1 to 1024 printable ASCII characters'),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

const notificationJsonCodec = z.codec(z.string(), notificationSchema, {
  encode: notification => JSON.stringify(notification),
  decode: (json, context) => {
    try {
      // The codec validates the result against `notificationSchema`.
      return JSON.parse(json) as Notification;
    } catch {
      context.issues.push({ code: 'invalid_format', format: 'json', input: json });
      return z.NEVER;
    }
  },
});

/** The `data` of a push. Push vendors carry string values only. */
export const pushDataCodec = z.object({ userId: idSchema, notification: notificationJsonCodec });
