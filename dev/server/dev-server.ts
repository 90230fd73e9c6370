import { homedir } from 'node:os';
import { join } from 'node:path';

import { systemClock } from '@tebdila/server/clock';
import { createServer, type ServerOptions } from '@tebdila/server/create-server';
import { createPool } from '@tebdila/server/database/connection';
import { migrateDatabase } from '@tebdila/server/database/migrate';
import { DEFAULT_SMS_DAILY_LIMIT } from '@tebdila/server/environment';
import { createLocalStorage } from '@tebdila/server/gateways/storage';
import { createLogger } from '@tebdila/server/logger';
import {
  createLocalDatabaseIfMissing,
  exitUnlessDatabaseIsReachable,
  LOCAL_DATABASE_URL,
} from '@tebdila/server/scripts/local-databases';

import { seedEmptyDatabase } from '../demo/seed-database';
import { ConsoleMailer, ConsoleSmsGateway } from './console-gateways';

const PORT = Number(process.env.PORT ?? 3000);
const PUBLIC_URL = new URL(process.env.PUBLIC_URL ?? `http://localhost:${PORT}`);

// The dev database outlives a clone of the repository, so its files are kept outside the clone too.
const MEDIA_DIRECTORY = process.env.MEDIA_DIRECTORY ?? join(homedir(), '.tebdila', 'dev-media');

/** Starts the API on the dev database, with SMS and mail printed to the console. */
export async function startDevServer(): Promise<{ url: string; close: () => Promise<void> }> {
  await exitUnlessDatabaseIsReachable();
  await createLocalDatabaseIfMissing();
  const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
  const pool = createPool(LOCAL_DATABASE_URL, logger);
  await migrateDatabase(pool);

  const options: ServerOptions = {
    pool,
    logger,
    clock: systemClock,
    storage: createLocalStorage(MEDIA_DIRECTORY),
    smsGateway: new ConsoleSmsGateway(),
    mailer: new ConsoleMailer(),
    pushGateway: undefined,
    settings: {
      publicUrl: PUBLIC_URL.origin,
      supportEmail: 'support@tebdila.example',
      smsDailyLimit: DEFAULT_SMS_DAILY_LIMIT,
      trustProxy: undefined,
    },
  };
  await seedEmptyDatabase(options);

  const server = await createServer(options);
  // The test logins are public, so the server listens on the network only when PUBLIC_URL names another host.
  const host = ['localhost', '127.0.0.1'].includes(PUBLIC_URL.hostname) ? PUBLIC_URL.hostname : '0.0.0.0';
  await server.app.listen({ host, port: PORT }).catch((error: unknown) => {
    console.error(`Cannot listen on port ${PORT} (${String(error)}). Set PORT to a free port.`);
    process.exit(1);
  });
  await server.startJobRunner();

  return {
    url: PUBLIC_URL.origin,
    async close() {
      await server.close();
      await pool.end();
    },
  };
}
