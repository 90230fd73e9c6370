import { FakePushService } from '@tebdila/dev/stand-ins/fake-push-service';
import { keyboardlessComponents } from '@tebdila/dev/stand-ins/keyboardless-components';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 24, left: 0, right: 0 },
};
const PHOTO = { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 };

class InMemoryKeyValueStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }
}

class InMemoryFileStorage {
  readonly fileNames = new Set<string>();
  private importCount = 0;

  async importFile(_temporaryUri: string, extension: string) {
    this.importCount += 1;
    const fileName = `file-${this.importCount}.${extension}`;
    this.fileNames.add(fileName);
    return fileName;
  }

  getFileUri(fileName: string) {
    return `file:///documents/${fileName}`;
  }

  async listFileNames() {
    return [...this.fileNames];
  }

  async deleteFile(fileName: string) {
    this.fileNames.delete(fileName);
  }

  /** The stub server receives the file name as the request body. */
  createUploadBody(fileName: string) {
    return fileName;
  }
}

function RootProvider({ children }) {
  return <SafeAreaProvider initialMetrics={WINDOW_METRICS}>{children}</SafeAreaProvider>;
}

/** Stand-ins that succeed. A test changes one with, for example, `mockResolvedValue`. */
export function createTestServices() {
  return {
    config: { apiUrl: '', appVersion: '1.0.0', deviceLocale: 'en-US' },
    keyValueStorage: new InMemoryKeyValueStorage(),
    fileStorage: new InMemoryFileStorage(),
    permissions: {
      checkPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    location: { getCurrentPosition: jest.fn(async () => ({ lat: 36.7531, lng: 3.0581 })) },
    photos: {
      pickPhotos: jest.fn(async () => [PHOTO]),
      takePhoto: jest.fn(async () => PHOTO),
      resizePhoto: jest.fn(async photo => photo),
    },
    audioRecorder: {
      startRecording: jest.fn(async () => {}),
      stopRecording: jest.fn(async () => ({ uri: 'file:///cache/voice.m4a', durationMs: 10_000 })),
      cancelRecording: jest.fn(async () => {}),
    },
    audioPlayer: {
      startPlayback: jest.fn(async () => {}),
      pausePlayback: jest.fn(async () => {}),
      resumePlayback: jest.fn(async () => {}),
      seekPlayback: jest.fn(async () => {}),
      stopPlayback: jest.fn(async () => {}),
    },
    push: new FakePushService(),
    crashReporter: { reportError: jest.fn(error => console.error(error)) },
    network: { onConnectivityChange: jest.fn(() => jest.fn()) },
    layoutDirection: {
      getDirection: jest.fn(() => 'ltr'),
      getStartTextAlign: () => 'left',
      restartWithDirection: jest.fn(async () => {}),
    },
    haptics: { triggerFeedback: jest.fn() },
    links: {
      getInitialUrl: jest.fn(async () => null),
      onUrl: jest.fn(() => jest.fn()),
      openUrl: jest.fn(async () => {}),
      shareUrl: jest.fn(async () => {}),
    },
    splash: { hideSplash: jest.fn(async () => {}) },
    components: { ...keyboardlessComponents, RootProvider, Gradient: View, DateTimePicker: View },
  };
}
