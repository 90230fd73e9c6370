import { onTestFailed, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../scripts/local-databases';
import { systemClock } from '../../src/clock';
import { createDatabase, createPool } from '../../src/database/connection';
import { createLogger } from '../../src/logger';
import { createRateLimiter } from '../../src/rate-limiter';
import { createApiClient } from '../api-client';
import { prepareBucket, startSmsGateway, startSmtpServer } from './external-services';
import { startFaultProxy } from './fault-proxy';
import { startServerProcess } from './server-process';

const PUBLIC_URL = 'https://tebdila.example';
const POSTGRES_PORT = 5432;

/**
 * Starts two built servers at the same moment on one empty database, for the calling test. Each dependency is
 * behind a fault proxy. A server can be passed to the factories.
 */
export async function startCluster() {
  const [s3Variables, database, smsGateway, smtpServer] = await Promise.all([
    prepareBucket(),
    createTemporaryDatabase(),
    startSmsGateway(),
    startSmtpServer(),
  ]);
  const proxies = {
    database: await startFaultProxy(database.url, POSTGRES_PORT),
    storage: await startFaultProxy(s3Variables.S3_ENDPOINT),
    sms: await startFaultProxy(smsGateway.url),
    smtp: await startFaultProxy(smtpServer.url),
  };
  const environment = {
    ...s3Variables,
    PUBLIC_URL,
    DATABASE_URL: proxies.database.url,
    S3_ENDPOINT: proxies.storage.url,
    SMS_GATEWAY_URL: proxies.sms.url,
    SMS_GATEWAY_TOKEN: 'sms-token',
    SMTP_URL: proxies.smtp.url,
    MAIL_FROM: 'no-reply@tebdila.example',
    SUPPORT_EMAIL: 'support@tebdila.example',
  };
  const processes = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  const pool = createPool(database.url, createLogger('silent'));

  onTestFailed(() => console.error(processes.map(({ logLines }) => logLines.slice(-5))));
  onTestFinished(async () => {
    await Promise.all(processes.map(serverProcess => serverProcess.sendSignal('SIGKILL')));
    [...Object.values(proxies), smsGateway, smtpServer].forEach(service => service.close());
    await pool.end();
    await database.dropDatabase();
  });

  const context = {
    database: createDatabase(pool),
    clock: systemClock,
    rateLimiter: createRateLimiter(pool),
    settings: { publicUrl: PUBLIC_URL },
  };
  const servers = processes.map(serverProcess => ({
    ...serverProcess,
    context,
    visitor: createApiClient(serverProcess.url),
  }));
  return { servers, pool, proxies, smsGateway, smtpServer };
}
