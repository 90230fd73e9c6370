import closeWithGrace from 'close-with-grace';

import { systemClock } from './clock';
import { createServer } from './create-server';
import { createPool, SERVING_TIMEOUTS } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { readServerEnvironment } from './environment';
import { createGateways } from './gateways/configured-gateways';
import { createLogger } from './logger';
import { createMetricsApp } from './metrics';

const SHUTDOWN_TIMEOUT_MS = 15_000;

const environment = readServerEnvironment();
const logger = createLogger(environment.LOG_LEVEL);

// Migrations have their own pool, because building an index can exceed the statement timeout.
const migrationPool = createPool(environment.DATABASE_URL, logger);
try {
  await migrateDatabase(migrationPool);
  await migrationPool.end();
} catch (error) {
  logger.fatal({ err: error }, 'Cannot migrate the database at DATABASE_URL');
  process.exit(1);
}

const pool = createPool(environment.DATABASE_URL, logger, SERVING_TIMEOUTS);
const server = await createServer({
  pool,
  logger,
  clock: systemClock,
  ...(await createGateways(environment)),
  settings: {
    publicUrl: environment.PUBLIC_URL,
    supportEmail: environment.SUPPORT_EMAIL,
    smsDailyLimit: environment.SMS_DAILY_LIMIT,
    trustProxy: environment.TRUST_PROXY,
  },
});

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
  logger[err ? 'fatal' : 'info']({ signal, err }, 'Shutting down');
  await server.close();
  await pool.end();
});

if (environment.METRICS_PORT !== undefined) {
  await createMetricsApp(server, pool).listen({ host: environment.HOST, port: environment.METRICS_PORT });
}
await server.startJobRunner();
await server.app.listen({ host: environment.HOST, port: environment.PORT });
