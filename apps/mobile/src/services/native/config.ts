import Config from 'react-native-config';

import { version } from '../../../package.json';
import type { AppConfig } from '../device-services';

const DEBUG_API_URL = 'http://localhost:3000';

function readApiUrl(): string {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || DEBUG_API_URL;
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL is "${apiUrl}", expected an https:// URL in a release build`);
  }
  return apiUrl;
}

export function readAppConfig(): AppConfig {
  return {
    apiUrl: readApiUrl(),
    appVersion: version,
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}

export function readSentryDsn(): string | undefined {
  return Config.SENTRY_DSN;
}
