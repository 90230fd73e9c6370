import { defineConfig } from '@playwright/test';
import { LANGUAGES } from '@tebdila/domain/languages';

import testConfig from './playwright.config';

const standardProjects = LANGUAGES.flatMap(language =>
  ['light', 'dark'].map(colorScheme => ({
    name: `${language}-${colorScheme}`,
    use: { language, colorScheme },
  })),
);

export default defineConfig(testConfig, {
  testDir: 'screens',
  testMatch: '*.screens.ts',
  reporter: [['dot'], ['./support/contact-sheet-reporter.ts']],
  projects: [
    ...standardProjects,
    { name: 'fr-small', use: { language: 'fr', viewport: { width: 360, height: 640 } } },
  ],
});
