import type { PushMessage, PushService, Unsubscribe } from '@tebdila/mobile/src/services/device-services';

type PushListener = (message: PushMessage) => void;

/** A `PushService` without a vendor. `emitMessage` delivers a test event. */
export class FakePushService implements PushService {
  readonly token = `fake-push-${Math.random().toString(36).slice(2)}`;
  private readonly listeners = new Set<PushListener>();

  register(): Promise<string> {
    return Promise.resolve(this.token);
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitMessage(message: PushMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}
