import type { Page } from '@playwright/test';

/** Presses on the top card and moves it horizontally by `distance`. The caller releases the pointer. */
export async function dragTopCard(phone: Page, distance: number) {
  const { width, height } = phone.viewportSize();
  const startX = (width - distance) / 2;
  await phone.mouse.move(startX, height * 0.55);
  await phone.mouse.down();
  await phone.mouse.move(startX + distance, height * 0.55, { steps: 12 });
}
