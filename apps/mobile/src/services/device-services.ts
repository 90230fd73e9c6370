import type { Coordinates } from '@tebdila/domain/geo';

import type { DeviceComponents } from './device-components';
import type { AudioPlayer, AudioRecorder, FileStorage, PhotoService } from './media-services';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** BCP 47 tag of the phone's own language, which onboarding preselects. */
  deviceLocale: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type PermissionName = 'camera' | 'location' | 'microphone';

/** `denied` can be requested again. `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationService {
  /**
   * Rejects on timeout or when location is switched off. With `canPrompt`, Android first offers to switch it on.
   * The caller requests the `location` permission first.
   */
  getCurrentPosition(options: { canPrompt: boolean }): Promise<Coordinates>;
}

export interface PushMessage {
  /** The `data` object that the server sent to the push gateway. The app validates it. */
  data: unknown;
  /** True when the user opened the app by tapping the system notification. */
  wasTapped: boolean;
}

export interface PushService {
  /** Resolves with the device's push token, or with null when no push vendor is configured. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Never throws. */
  reportError: (error: unknown) => void;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type LayoutDirection = 'ltr' | 'rtl';

export interface LayoutDirectionService {
  /** The direction that the running process lays out in. It is constant until a restart. */
  getDirection(): LayoutDirection;
  /** Stores `direction` for the next start and restarts the app. */
  restartWithDirection(direction: LayoutDirection): Promise<void>;
  /** The `textAlign` value that aligns a `Text` with the start edge of the layout. */
  getStartTextAlign(): 'left' | 'right';
}

export interface HapticsService {
  triggerFeedback(type: 'selection' | 'impact' | 'success'): void;
}

export interface LinkService {
  /** Resolves with the deep link that started the app, or with null. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens the system share sheet. Resolves without an error when the user cancels. */
  shareUrl(content: { message: string; url: string }): Promise<void>;
}

export interface SplashService {
  hideSplash(): Promise<void>;
}

/** Everything that needs a device. The entry point passes one implementation to `<App services>`. */
export interface DeviceServices {
  config: AppConfig;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  permissions: PermissionService;
  location: LocationService;
  photos: PhotoService;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  push: PushService;
  crashReporter: CrashReporter;
  network: NetworkMonitor;
  layoutDirection: LayoutDirectionService;
  haptics: HapticsService;
  links: LinkService;
  splash: SplashService;
  components: DeviceComponents;
}
