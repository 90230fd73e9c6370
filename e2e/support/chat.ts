import type { Locator } from '@playwright/test';

/** Presses the record button, and keeps it pressed once the timer matches `elapsedTime`. */
export async function holdRecordButton(button: Locator, elapsedTime: RegExp) {
  const page = button.page();
  await button.hover();
  await page.mouse.down();
  await page.waitForFunction(
    pattern => pattern.test(document.querySelector('[role=timer]')?.textContent ?? ''),
    elapsedTime,
  );
}
