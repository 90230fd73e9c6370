import { expect, type Page } from '@playwright/test';

import { captureScreen } from './screens';

/** Waits until one sheet is open and any earlier one has left. */
export async function captureSheet(phone: Page, name: string) {
  await phone.waitForFunction(() => document.querySelectorAll('[role=dialog]').length === 1);
  await expect(phone.getByRole('dialog')).toBeInViewport({ ratio: 0.7 });
  await captureScreen(phone, name);
}

export async function closeSheet(phone: Page) {
  // The close button is the first control of a sheet.
  await phone.getByRole('dialog').getByRole('button').first().click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
}
