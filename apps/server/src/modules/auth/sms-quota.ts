import { DomainError } from '@tebdila/domain/errors';
import { NOTIFICATION_SMS_SHARE } from '@tebdila/domain/rate-limits';

import { addDuration } from '../../clock';
import type { Context } from '../../context';

function getUtcDayStart(time: Date): Date {
  return new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth(), time.getUTCDate()));
}

/** Counts one SMS for the current UTC day. False when the day's quota for `kind` is exhausted. */
export async function consumeSmsQuota(
  { database, clock, settings, logger }: Context,
  kind: 'code' | 'notification',
): Promise<boolean> {
  const dayStart = getUtcDayStart(clock.getNow());
  const notificationIncrement = kind === 'notification' ? 1 : 0;
  const maxNotificationCount = Math.floor(settings.smsDailyLimit * NOTIFICATION_SMS_SHARE);

  await database
    .insertInto('smsDailyCounts')
    .values({ dayStart, totalCount: 0, notificationCount: 0 })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { numUpdatedRows } = await database
    .updateTable('smsDailyCounts')
    .set(builder => ({
      totalCount: builder('totalCount', '+', 1),
      notificationCount: builder('notificationCount', '+', notificationIncrement),
    }))
    .where('dayStart', '=', dayStart)
    .where('totalCount', '<', settings.smsDailyLimit)
    .where('notificationCount', '<=', maxNotificationCount - notificationIncrement)
    .executeTakeFirst();

  const isWithinQuota = numUpdatedRows > 0;
  if (!isWithinQuota) {
    logger.warn({ kind, smsDailyLimit: settings.smsDailyLimit }, 'Daily SMS quota exhausted');
  }
  return isWithinQuota;
}

export function createSmsQuotaError(now: Date): DomainError {
  const nextDayStart = addDuration(getUtcDayStart(now), { days: 1 });
  return new DomainError('sms_unavailable', 'The server has reached SMS_DAILY_LIMIT', {
    retryAfterSec: Math.ceil((nextDayStart.getTime() - now.getTime()) / 1000),
  });
}
