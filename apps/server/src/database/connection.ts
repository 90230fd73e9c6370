import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolConfig } from 'pg';
import type { Logger } from 'pino';

import type { DB } from './generated-types';

export type Database = Kysely<DB>;

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 5000;

/** `query_timeout` runs in this process, so it also ends a query whose server no longer answers. */
export const SERVING_TIMEOUTS: PoolConfig = { statement_timeout: 10_000, query_timeout: 12_000 };

export function createPool(databaseUrl: string, logger: Logger, overrides: PoolConfig = {}): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...overrides,
  });

  // A dropped connection emits "error" on its client, and also on the pool while it is idle. An "error" event
  // without a listener ends the process.
  pool.on('connect', client =>
    client.on('error', error => logger.warn({ err: error }, 'Database connection failed')),
  );
  pool.on('error', () => logger.debug('Removed a failed idle connection from the pool'));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
