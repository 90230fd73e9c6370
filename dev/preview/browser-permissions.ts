import type { PermissionName, PermissionService } from '@tebdila/mobile/src/services/device-services';

const POSITION_TIMEOUT_MS = 10_000;
const BROWSER_PERMISSION_NAMES = { location: 'geolocation', microphone: 'microphone' } as const;
const STATUSES = { granted: 'granted', prompt: 'denied', denied: 'blocked' } as const;

export function readBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: POSITION_TIMEOUT_MS }),
  );
}

async function openAndCloseMicrophone(): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  stream.getTracks().forEach(track => track.stop());
}

/** `localStorage['preview.blockedPermissions'] = 'camera,microphone'` simulates refusals. */
function isSimulatedAsBlocked(name: PermissionName): boolean {
  return localStorage.getItem('preview.blockedPermissions')?.includes(name) ?? false;
}

export const browserPermissions: PermissionService = {
  async checkPermission(name) {
    if (isSimulatedAsBlocked(name)) {
      return 'blocked';
    }
    // The camera stand-in is a file input, which needs no permission.
    if (name === 'camera') {
      return 'granted';
    }
    const { state } = await navigator.permissions.query({ name: BROWSER_PERMISSION_NAMES[name] });
    return STATUSES[state];
  },

  async requestPermission(name) {
    if ((await this.checkPermission(name)) === 'denied') {
      // A browser prompts on first use only.
      await Promise.allSettled([name === 'location' ? readBrowserPosition() : openAndCloseMicrophone()]);
    }
    return this.checkPermission(name);
  },

  openSettings: () =>
    Promise.resolve(alert('A phone opens its settings here. Use the site settings of this browser.')),
};
