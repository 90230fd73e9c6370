import { join } from 'node:path';

import closeWithGrace from 'close-with-grace';
import { createServer as createPreviewServer } from 'vite';

import { TEST_LOGINS, TEST_PASSWORD } from './demo/demo-members';
import { startDevServer } from './server/dev-server';

const apiServer = await startDevServer();

process.env.VITE_API_URL = apiServer.url;
const previewServer = await createPreviewServer({
  configFile: join(import.meta.dirname, 'preview/vite.config.js'),
});
await previewServer.listen();

closeWithGrace(async ({ err }) => {
  if (err) {
    console.error(err);
  }
  await Promise.all([previewServer.close(), apiServer.close()]);
});

console.log(`
Tebdila is running.

  Preview  ${previewServer.resolvedUrls?.local[0] ?? ''}
  API      ${apiServer.url}/openapi.json

Test logins, with the password "${TEST_PASSWORD}":

${TEST_LOGINS.map(({ email, displayName }) => `  ${email.padEnd(26)}${displayName}`).join('\n')}

Any Algerian mobile number signs in too. SMS codes and mail are printed here.
`);
