// Hermes has no Intl.PluralRules. Without it i18next picks wrong Arabic plural forms.
import 'intl-pluralrules';

import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { createAppStore } from './data/store/create-store';
import { stopApp } from './data/store/lifecycle-slice';
import { AppRoot } from './presentation/AppRoot';
import { ServicesContext } from './presentation/hooks/use-services';
import type { DeviceServices } from './services/device-services';

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const { RootProvider } = services.components;

  // Android can destroy the activity and keep the process. The next activity mounts a new App with a new store.
  useEffect(() => () => void store.dispatch(stopApp()), [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <RootProvider>
            <AppRoot />
          </RootProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
