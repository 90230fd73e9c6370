import { NOTIFICATION_FALLBACK_DELAY_MINUTES } from '@tebdila/domain/limits';
import { idSchema } from '@tebdila/domain/schemas/common';
import {
  pushDataCodec,
  type Notification,
  type NotificationType,
} from '@tebdila/domain/schemas/notification';
import { formatNotificationText } from '@tebdila/locales/notification-text';
import { getTranslator } from '@tebdila/locales/translator';
import { z } from 'zod';

import { addDuration } from '../../clock';
import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { defineJob, enqueueJob, enqueueJobs } from '../../jobs/job-queue';
import { consumeSmsQuota } from '../auth/sms-quota';
import { listOpenReservationsByItems } from '../reservations/reservation-queries';
import { getUserById, type UserRow } from '../users/user-queries';
import { findUnreadNotification, type NotificationRow } from './notification-queries';
import { buildNotifications } from './notification-responses';
import { findPushToken, listPushSessions } from './push-token-queries';

/** With the queue's exponential backoff, the last attempt starts about 30 minutes after the first. */
const DELIVERY_OPTIONS = { maxAttempts: 8 };

/** The types that start a deadline, which a member who has not opened the app would miss. */
const FALLBACK_TYPES: NotificationType[] = ['waitlist_turn', 'offer_accepted'];

const fallbackPayloadSchema = z.object({ notificationId: idSchema });
const pushPayloadSchema = fallbackPayloadSchema.extend({ sessionId: idSchema });

export const deliverPushJob = defineJob('deliver_push', pushPayloadSchema);
export const deliverFallbackJob = defineJob('deliver_notification_fallback', fallbackPayloadSchema);

interface Delivery {
  recipient: UserRow;
  notification: Notification;
  text: string;
}

/** Returns undefined when the notification has been read or deleted since the job was queued. */
async function prepareDelivery(context: Context, notificationId: string): Promise<Delivery | undefined> {
  const row = await findUnreadNotification(context, notificationId);
  if (!row) {
    return undefined;
  }
  const recipient = await getUserById(context, row.userId);
  const [notification] = await buildNotifications(context, [row]);
  return (
    notification && {
      recipient,
      notification,
      text: formatNotificationText(notification, recipient.language),
    }
  );
}

/** One job per device, so that a retry for one device does not repeat the push on the others. */
async function enqueuePushes(transaction: Transaction, rows: NotificationRow[]): Promise<void> {
  const sessions = await listPushSessions(
    transaction,
    rows.map(row => row.userId),
  );
  const entries = sessions.flatMap(({ userId, sessionId }) =>
    rows
      .filter(row => row.userId === userId)
      .map(row => ({ payload: { notificationId: row.id, sessionId }, ...DELIVERY_OPTIONS })),
  );
  await enqueueJobs(transaction, deliverPushJob, entries);
}

export async function enqueueDeliveries(transaction: Transaction, rows: NotificationRow[]): Promise<void> {
  if (transaction.pushGateway) {
    await enqueuePushes(transaction, rows);
  }
  const runAt = addDuration(transaction.now, { minutes: NOTIFICATION_FALLBACK_DELAY_MINUTES });
  for (const { id: notificationId } of rows.filter(row => FALLBACK_TYPES.includes(row.type))) {
    await enqueueJob(transaction, deliverFallbackJob, { notificationId }, { ...DELIVERY_OPTIONS, runAt });
  }
}

export async function deliverPush(
  context: Context,
  { notificationId, sessionId }: z.infer<typeof pushPayloadSchema>,
): Promise<void> {
  const token = await findPushToken(context, sessionId);
  const delivery = await prepareDelivery(context, notificationId);
  if (token === undefined || !delivery) {
    return;
  }
  const { recipient, notification, text } = delivery;
  await context.pushGateway?.sendPush({
    token,
    title: getTranslator(recipient.language)('app.name'),
    body: text,
    data: pushDataCodec.encode({ userId: recipient.id, notification }),
  });
}

/** False also when the listing has since been reserved for another member. */
async function isReservationOpen(
  context: Context,
  { listing, conversationId }: Notification,
): Promise<boolean> {
  const reservations = listing ? await listOpenReservationsByItems(context, [listing.id]) : [];
  return reservations.some(reservation => reservation.conversationId === conversationId);
}

export async function deliverFallback(
  context: Context,
  { notificationId }: z.infer<typeof fallbackPayloadSchema>,
): Promise<void> {
  const delivery = await prepareDelivery(context, notificationId);
  // The text urges the member to act before the reservation ends, which is wrong once it has ended.
  if (!delivery || !(await isReservationOpen(context, delivery.notification))) {
    return;
  }
  const { phone, email, emailConfirmedAt, language } = delivery.recipient;
  const text = getTranslator(language)('notifications.fallbackText', { sentence: delivery.text });
  if (phone !== null && (await consumeSmsQuota(context, 'notification'))) {
    await context.smsGateway.sendSms({ to: phone, text });
  } else if (email !== null && emailConfirmedAt !== null) {
    await context.mailer.sendMail({ to: email, subject: delivery.text, text });
  }
}
