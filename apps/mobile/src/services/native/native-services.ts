import type { DeviceServices } from '../device-services';
import { createAudioPlayer } from './audio-player';
import { createAudioRecorder } from './audio-recorder';
import { readAppConfig, readSentryDsn } from './config';
import { createCrashReporter } from './crash-reporter';
import { DateTimePicker } from './DateTimePicker';
import { fileStorage } from './file-storage';
import { Gradient } from './Gradient';
import { haptics } from './haptics';
import { keyValueStorage } from './key-value-storage';
import { keyboardComponents } from './keyboard-components';
import { layoutDirection } from './layout-direction';
import { links } from './links';
import { location } from './location';
import { createNetworkMonitor } from './network';
import { permissions } from './permissions';
import { photos } from './photos';
import { push } from './push';
import { RootProvider } from './RootProvider';
import { splash } from './splash';

export function createNativeServices(): DeviceServices {
  return {
    // First, so that it reports an error in the creation of another service.
    crashReporter: createCrashReporter(readSentryDsn()),
    config: readAppConfig(),
    keyValueStorage,
    fileStorage,
    permissions,
    location,
    photos,
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    push,
    network: createNetworkMonitor(),
    layoutDirection,
    haptics,
    links,
    splash,
    components: { RootProvider, Gradient, DateTimePicker, ...keyboardComponents },
  };
}
