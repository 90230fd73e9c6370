import mobilePackage from '@tebdila/mobile/package.json' with { type: 'json' };
import type {
  DeviceServices,
  LinkService,
  LocationService,
  NetworkMonitor,
} from '@tebdila/mobile/src/services/device-services';

import { FakePushService } from '../stand-ins/fake-push-service';
import { createBrowserAudioPlayer } from './browser-audio-player';
import { createBrowserAudioRecorder } from './browser-audio-recorder';
import { browserComponents } from './browser-components';
import { createBrowserFileStorage } from './browser-file-storage';
import { browserLayoutDirection } from './browser-layout-direction';
import { browserPermissions, readBrowserPosition } from './browser-permissions';
import { browserPhotos } from './browser-photos';

const browserLocation: LocationService = {
  async getCurrentPosition() {
    const { coords } = await readBrowserPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

const browserNetwork: NetworkMonitor = {
  onConnectivityChange(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

/** The URL fragment stands in for a deep link: `app.html#tebdila://listing/12`. */
const browserLinks: LinkService = {
  getInitialUrl: () => Promise.resolve(location.hash.slice(1) || null),
  onUrl(listener) {
    const controller = new AbortController();
    window.addEventListener('hashchange', () => listener(location.hash.slice(1)), {
      signal: controller.signal,
    });
    return () => controller.abort();
  },
  openUrl: url => Promise.resolve(void window.open(url)),
  shareUrl: ({ message, url }) => navigator.clipboard.writeText(`${message} ${url}`),
};

export async function createBrowserServices(): Promise<DeviceServices> {
  return {
    config: {
      // Each end-to-end test has its own server, and stores that address before the page loads.
      apiUrl: localStorage.getItem('preview.apiUrl') ?? String(import.meta.env.VITE_API_URL),
      appVersion: mobilePackage.version,
      deviceLocale: navigator.language,
    },
    keyValueStorage: {
      getItem: key => Promise.resolve(localStorage.getItem(key)),
      setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    },
    fileStorage: await createBrowserFileStorage(),
    permissions: browserPermissions,
    location: browserLocation,
    photos: browserPhotos,
    audioRecorder: createBrowserAudioRecorder(),
    audioPlayer: createBrowserAudioPlayer(),
    push: new FakePushService(),
    crashReporter: { reportError: error => window.reportError(error) },
    network: browserNetwork,
    layoutDirection: browserLayoutDirection,
    haptics: { triggerFeedback: type => console.debug(`Haptic feedback: ${type}`) },
    links: browserLinks,
    splash: { hideSplash: () => Promise.resolve() },
    components: browserComponents,
  };
}
