import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import type { DB } from './generated-types';

export type Database = Kysely<DB>;

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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
