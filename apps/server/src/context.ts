import type { Disk } from 'flydrive';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Database } from './database/connection';
import type { Mailer, PushGateway, SmsGateway } from './gateways/gateway-types';
import type { RateLimiter } from './rate-limiter';
import type { EventPublisher } from './socket/event-publisher';

export interface ServerSettings {
  /** Base of the URLs that the server returns, without a trailing slash. */
  publicUrl: string;
  supportEmail: string;
  smsDailyLimit: number;
  /** Comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustProxy: string | undefined;
}

/** What the entry point chooses: real adapters in production, stand-ins in development and tests. */
export interface ServerDependencies {
  settings: ServerSettings;
  logger: Logger;
  clock: Clock;
  storage: Disk;
  smsGateway: SmsGateway;
  mailer: Mailer;
  pushGateway: PushGateway | undefined;
}

/** The first argument of every operation. */
export interface Context extends ServerDependencies {
  database: Database;
  /** For named prepared statements, which Kysely cannot send. It is not part of an open transaction. */
  pool: Pool;
  events: EventPublisher;
  rateLimiter: RateLimiter;
}
