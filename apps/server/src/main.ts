import closeWithGrace from 'close-with-grace';

import { systemClock } from './clock';
import { createServer } from './create-server';
import { createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { readEnvironment, serverEnvironmentSchema } from './environment';
import { createHttpPushGateway, createHttpSmsGateway } from './gateways/http-gateways';
import { createSmtpMailer } from './gateways/smtp-mailer';
import { createLocalStorage } from './gateways/storage';
import { createLogger } from './logger';

const SHUTDOWN_TIMEOUT_MS = 15_000;

const environment = readEnvironment(serverEnvironmentSchema);
const logger = createLogger(environment.LOG_LEVEL);
const pool = createPool(environment.DATABASE_URL, logger);
await migrateDatabase(pool);

const { PUSH_GATEWAY_URL: pushUrl, PUSH_GATEWAY_TOKEN: pushToken } = environment;
const server = await createServer({
  pool,
  logger,
  clock: systemClock,
  storage: createLocalStorage(environment.MEDIA_DIRECTORY),
  smsGateway: createHttpSmsGateway({
    url: environment.SMS_GATEWAY_URL,
    token: environment.SMS_GATEWAY_TOKEN,
  }),
  mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
  pushGateway: pushUrl && pushToken ? createHttpPushGateway({ url: pushUrl, token: pushToken }) : undefined,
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

await server.startJobRunner();
await server.app.listen({ host: environment.HOST, port: environment.PORT });
