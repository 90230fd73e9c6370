const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const DAY_SEC = 24 * HOUR_SEC;

interface RateLimit {
  maxCount: number;
  windowSec: number;
  /** `cluster` counters are shared through the database. `process` counters cost no query. */
  scope: 'cluster' | 'process';
}

export const RATE_LIMITS = {
  codesPerMinute: { maxCount: 1, windowSec: MINUTE_SEC, scope: 'cluster' },
  codesPerHour: { maxCount: 5, windowSec: HOUR_SEC, scope: 'cluster' },
  codesPerDay: { maxCount: 10, windowSec: DAY_SEC, scope: 'cluster' },
  passwordFailures: { maxCount: 10, windowSec: 15 * MINUTE_SEC, scope: 'cluster' },

  // Per-IP limits are loose because carriers put many subscribers behind one address.
  codesPerIp: { maxCount: 60, windowSec: HOUR_SEC, scope: 'cluster' },
  visitorRequestsPerIp: { maxCount: 600, windowSec: MINUTE_SEC, scope: 'process' },

  messages: { maxCount: 120, windowSec: MINUTE_SEC, scope: 'process' },
  offers: { maxCount: 60, windowSec: HOUR_SEC, scope: 'cluster' },
  meetings: { maxCount: 60, windowSec: HOUR_SEC, scope: 'cluster' },
  listings: { maxCount: 100, windowSec: DAY_SEC, scope: 'cluster' },
  uploads: { maxCount: 400, windowSec: HOUR_SEC, scope: 'cluster' },
  reports: { maxCount: 30, windowSec: DAY_SEC, scope: 'cluster' },
} as const satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Notifications may use this share of `SMS_DAILY_LIMIT`, so that they can never stop sign-in. */
export const NOTIFICATION_SMS_SHARE = 0.5;
