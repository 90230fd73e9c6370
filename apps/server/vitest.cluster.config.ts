import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['test/cluster/*.test.ts'],
    fileParallelism: false,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: 60_000, interval: 200 } },
  },
});
