import { resolve } from 'node:path';

import createTemplateDatabase from '@tebdila/server/test/global-setup';
import { build, preview } from 'vite';

/** Builds the preview, serves it on a free port, and migrates the template database. Returns the teardown function. */
export default async function prepareRun() {
  const dropTemplateDatabase = await createTemplateDatabase();
  const viteConfig = {
    configFile: resolve(import.meta.dirname, '../../dev/preview/vite.config.js'),
    build: { outDir: resolve(import.meta.dirname, '../.output/preview'), emptyOutDir: true },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(viteConfig);
  const previewServer = await preview(viteConfig);
  process.env.PREVIEW_URL = `${previewServer.resolvedUrls.local[0]}app.html`;

  return async () => {
    await previewServer.close();
    await dropTemplateDatabase();
  };
}
