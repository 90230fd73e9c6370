import { App } from '@tebdila/mobile/src/App';
import type { ReactElement } from 'react';
import { AppRegistry, TextInput } from 'react-native';

import { createBrowserServices } from './browser-services';
import { loadFonts } from './fonts';

// @gorhom/bottom-sheet calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

const [services] = await Promise.all([createBrowserServices(), loadFonts()]);
document.documentElement.dir = services.layoutDirection.getDirection();

// For the browser console and the end-to-end tests, for example `previewServices.push.emitMessage(...)`.
Object.assign(window, { previewServices: services });

function PreviewApp(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent('Tebdila', () => PreviewApp);
AppRegistry.runApplication('Tebdila', { rootTag: document.getElementById('root') });
