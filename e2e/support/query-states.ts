import type { Locator } from '@playwright/test';

import { captureScreen, stallRequests } from './screens';

/** Captures a screen whose request to `path` has failed, then its skeleton during a retry, then lets it load. */
export async function captureErrorAndLoading(retryButton: Locator, path: string, name: string) {
  const page = retryButton.page();
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await stallRequests(page, path);
  await retryButton.click();
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, `${name}-loading`);
  await page.unrouteAll();
}
