import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './support/chromium';

export default defineConfig({
  testDir: 'tests',
  outputDir: '.output/results',
  globalSetup: './support/global-setup.ts',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['geolocation', 'microphone', 'clipboard-read', 'clipboard-write'],
    geolocation: { latitude: 36.75, longitude: 3.06 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
