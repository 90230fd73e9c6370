import type { ServerDependencies } from '../context';
import type { ServerEnvironment } from '../environment';
import { createHttpPushGateway, createHttpSmsGateway } from './http-gateways';
import { createSmtpMailer } from './smtp-mailer';
import { createLocalStorage, createS3Storage } from './storage';

type Gateways = Pick<ServerDependencies, 'storage' | 'smsGateway' | 'mailer' | 'pushGateway'>;

async function createStorage(environment: ServerEnvironment): Promise<Gateways['storage']> {
  if ('MEDIA_DIRECTORY' in environment) {
    return createLocalStorage(environment.MEDIA_DIRECTORY);
  }
  return createS3Storage({
    bucket: environment.S3_BUCKET,
    region: environment.S3_REGION,
    endpoint: environment.S3_ENDPOINT,
    credentials: {
      accessKeyId: environment.S3_ACCESS_KEY_ID,
      secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
    },
  });
}

/** Creates the real adapters that `environment` selects. */
export async function createGateways(environment: ServerEnvironment): Promise<Gateways> {
  return {
    storage: await createStorage(environment),
    smsGateway: createHttpSmsGateway({
      url: environment.SMS_GATEWAY_URL,
      token: environment.SMS_GATEWAY_TOKEN,
    }),
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    pushGateway:
      environment.PUSH_GATEWAY_URL === undefined
        ? undefined
        : createHttpPushGateway({ url: environment.PUSH_GATEWAY_URL, token: environment.PUSH_GATEWAY_TOKEN }),
  };
}
