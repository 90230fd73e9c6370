// Gradle and Xcode run this file with plain Node before a release build.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

// The file that react-native-config compiles into the app.
const envFilePath = path.resolve(import.meta.dirname, '..', process.env.ENVFILE || '.env');
const { API_URL: apiUrl = '' } = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};

if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  // Xcode lists a line that starts with "error:" among the build errors.
  console.error(
    `error: API_URL in ${envFilePath} is "${apiUrl}", expected an https:// URL in a release build`,
  );
  process.exitCode = 1;
}
