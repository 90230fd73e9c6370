import type { PushService } from '../device-services';

/** No push vendor is configured, so there is no token and no message. docs/mobile.md explains how to add one. */
export const push: PushService = {
  register: () => Promise.resolve(null),
  onMessage: () => () => undefined,
};
