import { expect } from '@playwright/test';
import { getLastCode } from '@tebdila/server/test/sent-codes';

/** Waits until the job runner has sent a code through `gateway`, and returns it. */
export async function waitForCode(gateway: { sentMessages: { text: string }[] }) {
  await expect.poll(() => gateway.sentMessages.length).toBeGreaterThan(0);
  return getLastCode(gateway);
}
