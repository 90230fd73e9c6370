import type { Page } from '@playwright/test';

import { getButton } from './fixtures';
import { choosePhotos } from './photos';

/** Waits until the frame named `label` is filled, because that moves the frames below it. */
export async function takeIdentityPhoto(phone: Page, label: string) {
  const emptyFrame = getButton(phone, label);
  await choosePhotos(emptyFrame, 'camera');
  await emptyFrame.waitFor({ state: 'detached' });
}
