import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 60_000;

/** A test server opens up to 22 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      {
        test: {
          name: 'native',
          include: ['apps/mobile/native-checks/*.test.ts'],
          testTimeout: TIMEOUT_MS,
          hookTimeout: TIMEOUT_MS,
        },
      },
      { test: { name: 'unit', include: ['packages/*/src/**/*.test.ts'], testTimeout: TIMEOUT_MS } },
      {
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts', 'dev/**/*.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          // Each file has its own server and database, so files can share loaded modules.
          isolate: false,
          testTimeout: TIMEOUT_MS,
          hookTimeout: TIMEOUT_MS,
        },
      },
    ],
  },
});
