import { DomainError } from '@tebdila/domain/errors';
import { RATE_LIMITS, type RateLimitName } from '@tebdila/domain/rate-limits';
import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import { hashText } from './hashing';

/** Call it outside a transaction: it takes its own connection from the pool. */
export interface RateLimiter {
  /** Counts one event for `key`. Throws `rate_limited` when the count exceeds the limit `name`. */
  consumeQuota(name: RateLimitName, key: string): Promise<void>;
  resetQuota(name: RateLimitName, key: string): Promise<void>;
}

function createCounter(pool: Pool, name: RateLimitName): RateLimiterAbstract {
  const { maxCount, windowSec, scope } = RATE_LIMITS[name];
  const options = { keyPrefix: name, points: maxCount, duration: windowSec };
  if (scope === 'process') {
    return new RateLimiterMemory(options);
  }
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const counters = new Map<RateLimitName, RateLimiterAbstract>();

  function getCounter(name: RateLimitName): RateLimiterAbstract {
    const counter = counters.get(name) ?? createCounter(pool, name);
    counters.set(name, counter);
    return counter;
  }

  // Keys are hashed so that the table holds no phone number, e-mail address or IP address.
  return {
    async consumeQuota(name, key) {
      try {
        await getCounter(name).consume(hashText(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const { maxCount, windowSec } = RATE_LIMITS[name];
        throw new DomainError('rate_limited', `Exceeded rate limit ${name}: ${maxCount} in ${windowSec} s`, {
          retryAfterSec: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        });
      }
    },

    async resetQuota(name, key) {
      await getCounter(name).delete(hashText(key));
    },
  };
}
