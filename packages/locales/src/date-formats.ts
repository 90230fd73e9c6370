import 'dayjs/locale/ar-dz.js';
import 'dayjs/locale/fr.js';

import type { Language } from '@tebdila/domain/languages';
import dayjs, { type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc.js';

import { getTranslator } from './translator';

dayjs.extend(utcPlugin);

export const ALGERIA_TIME_ZONE = 'Africa/Algiers';

/** Algeria has no daylight saving time. */
const ALGERIA_UTC_OFFSET_HOURS = 1;
const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;
const DAYJS_LOCALES = { 'ar-DZ': 'ar-dz', fr: 'fr', en: 'en' };
const RELATIVE_DAY_KEYS = new Map<number, 'time.yesterday' | 'time.today' | 'time.tomorrow'>([
  [-1, 'time.yesterday'],
  [0, 'time.today'],
  [1, 'time.tomorrow'],
]);

/** An ISO 8601 string, a `Date`, or milliseconds since the epoch. */
export type Time = string | Date | number;

/** Returns a value whose calendar fields are those of a clock in Algeria. It is for display, not for arithmetic on instants. */
function convertToAlgeriaClock(time: Time): Dayjs {
  return dayjs.utc(time).add(ALGERIA_UTC_OFFSET_HOURS, 'hour');
}

/** Formats `time` in Algeria's time zone with a dayjs `pattern`. */
export function formatTimePattern(time: Time, pattern: string, language: Language): string {
  return convertToAlgeriaClock(time).locale(DAYJS_LOCALES[language]).format(pattern);
}

/** Counts calendar days in Algeria. The result is negative when `time` is before `referenceTime`. */
export function calculateDayOffset(time: Time, referenceTime: Time): number {
  return convertToAlgeriaClock(time)
    .startOf('day')
    .diff(convertToAlgeriaClock(referenceTime).startOf('day'), 'day');
}

/** `18:30` */
export function formatClockTime(time: Time): string {
  return convertToAlgeriaClock(time).format('HH:mm');
}

/** `4 January`, with the year when it differs from that of `now`. */
export function formatDate(time: Time, now: Time, language: Language): string {
  const isSameYear = convertToAlgeriaClock(time).year() === convertToAlgeriaClock(now).year();
  return formatTimePattern(time, isSameYear ? 'D MMMM' : 'D MMMM YYYY', language);
}

function formatWeekdayOrDate(time: Time, now: Time, language: Language): string {
  const isWithinWeek = Math.abs(calculateDayOffset(time, now)) < DAYS_PER_WEEK;
  return isWithinWeek ? formatTimePattern(time, 'dddd', language) : formatDate(time, now, language);
}

/** `Today`, `Yesterday`, `Tomorrow`, `Monday` or `4 January`. */
export function formatDay(time: Time, now: Time, language: Language): string {
  const key = RELATIVE_DAY_KEYS.get(calculateDayOffset(time, now));
  return key ? getTranslator(language)(key) : formatWeekdayOrDate(time, now, language);
}

/** `Tomorrow at 15:00` */
export function formatDayAtTime(time: Time, now: Time, language: Language): string {
  return getTranslator(language)('time.dayAtTime', {
    day: formatDay(time, now, language),
    time: formatClockTime(time),
  });
}

/** `Monday, 18:30`, for use inside a sentence. */
export function formatDeadline(time: Time, now: Time, language: Language): string {
  return getTranslator(language)('time.dayAndTime', {
    day: formatWeekdayOrDate(time, now, language),
    time: formatClockTime(time),
  });
}

/** `3 hours ago`, or the date from one week on. */
export function formatTimeAgo(time: Time, now: Time, language: Language): string {
  const t = getTranslator(language);
  const dayCount = dayjs.utc(now).diff(dayjs.utc(time), 'day');
  const minuteCount = dayjs.utc(now).diff(time, 'minute');
  if (dayCount >= DAYS_PER_WEEK) {
    return formatDate(time, now, language);
  }
  if (dayCount >= 1) {
    return t('time.daysAgo', { count: dayCount });
  }
  if (minuteCount >= MINUTES_PER_HOUR) {
    return t('time.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  return minuteCount >= 1 ? t('time.minutesAgo', { count: minuteCount }) : t('time.justNow');
}

/** `20 min` or `71 h`, rounded down and at least one minute. */
export function formatDuration(minuteCount: number, language: Language): string {
  const t = getTranslator(language);
  if (minuteCount >= MINUTES_PER_HOUR) {
    return t('time.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  return t('time.minutes', { count: Math.max(1, Math.floor(minuteCount)) });
}

/** `71 h left` */
export function formatTimeLeft(deadline: Time, now: Time, language: Language): string {
  const duration = formatDuration(dayjs.utc(deadline).diff(now, 'minute'), language);
  return getTranslator(language)('time.left', { duration });
}
