import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';

import type { DeviceServices } from '../../services/device-services';
import { baseApi } from '../api/base-api';
import { registerBrowsingListeners } from '../browsing/browsing-listeners';
import { registerChatListeners } from '../chat/chat-listeners';
import { registerConnectionListeners } from '../connection/connection-listeners';
import { registerDealListeners } from '../deals/deal-listeners';
import { registerDraftsListeners } from '../drafts/drafts-listeners';
import { registerIdentityPhotoListeners } from '../identity/identity-photo-listeners';
import { registerNotificationListeners } from '../notifications/notification-listeners';
import { registerOfflineCacheListeners } from '../offline-cache/offline-cache-listeners';
import { registerOutboxListeners } from '../outbox/outbox-listeners';
import { registerSessionListeners } from '../session/session-listeners';
import { createSocketClient } from '../socket/socket-client';
import { registerSocketListeners } from '../socket/socket-listeners';
import { registerLifecycleListeners } from './lifecycle-listeners';
import { createPersistence } from './persistence';
import { rootReducer } from './root-reducer';
import type { AppDispatch, RootState, StoreDependencies } from './store-types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const LISTENER_REGISTRATIONS = [
  registerLifecycleListeners,
  registerConnectionListeners,
  registerSessionListeners,
  registerSocketListeners,
  registerBrowsingListeners,
  registerDraftsListeners,
  registerDealListeners,
  registerChatListeners,
  registerOutboxListeners,
  registerNotificationListeners,
  registerIdentityPhotoListeners,
  registerOfflineCacheListeners,
];

export function createAppStore(services: DeviceServices): AppStore {
  const persistence = createPersistence(services);
  const dependencies: StoreDependencies = {
    services,
    socketClient: createSocketClient(services.config.apiUrl),
    writeSlice: persistence.writeSlice,
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
    onError: error => services.crashReporter.reportError(error),
  });
  for (const registerListeners of LISTENER_REGISTRATIONS) {
    registerListeners(listeners.startListening);
  }

  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both state checks walk the whole cache on each action, and Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: { ignoreState: true },
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers().prepend(persistence.enhancer),
  });
}
