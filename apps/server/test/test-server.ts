import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase } from '../scripts/local-databases';
import type { Clock } from '../src/clock';
import type { ServerSettings } from '../src/context';
import { createServer, type ServerOptions } from '../src/create-server';
import { createPool } from '../src/database/connection';
import { DEFAULT_SMS_DAILY_LIMIT } from '../src/environment';
import { createLocalStorage } from '../src/gateways/storage';
import { createLogger } from '../src/logger';
import { createApiClient } from './api-client';
import { RecordingMailer, RecordingPushGateway, RecordingSmsGateway } from './recording-gateways';

export type TestServerOptions = Partial<Omit<ServerOptions, 'settings'>> & {
  settings?: Partial<ServerSettings>;
  /** The migrated database to clone. Defaults to the empty one of the global setup. */
  templateName?: string;
};
export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** Starts the real server on a loopback port, with its own clone of the template database. */
export async function createTestServer(
  clock: Clock,
  { templateName = process.env.TEMPLATE_DATABASE_NAME, ...overrides }: TestServerOptions = {},
) {
  const temporaryDatabase = await createTemporaryDatabase(templateName);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'tebdila-media-'));
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  // The database is temporary, so a commit need not wait for the disk.
  const pool = createPool(temporaryDatabase.url, logger, { options: '-c synchronous_commit=off' });
  const gateways = {
    smsGateway: new RecordingSmsGateway(),
    mailer: new RecordingMailer(),
    pushGateway: new RecordingPushGateway(),
  };
  const settings = {
    publicUrl: '',
    supportEmail: 'support@tebdila.example',
    smsDailyLimit: DEFAULT_SMS_DAILY_LIMIT,
    trustProxy: undefined,
    ...overrides.settings,
  };
  const options = {
    pool,
    logger,
    clock,
    storage: createLocalStorage(mediaDirectory),
    ...gateways,
    ...overrides,
    settings,
  };

  let server = await createServer(options);
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  settings.publicUrl = url;

  return {
    url,
    pool,
    mediaDirectory,
    logLines,
    ...gateways,
    routes: server.routes,
    visitor: createApiClient(url),
    get context() {
      return server.context;
    },
    startJobRunner: () => server.startJobRunner(),

    /** Replaces the server with a new one on the same port and database. */
    async restartServer() {
      await server.close();
      server = await createServer(options);
      await server.app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
    },

    async close() {
      server.app.server.closeAllConnections();
      await server.close();
      await pool.end();
      await Promise.all([
        temporaryDatabase.dropDatabase(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
