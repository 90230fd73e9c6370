import { waitFor } from '@testing-library/react-native';

import { createAppStore } from '../src/data/store/create-store';
import type { createTestServices } from './test-services';

/** Creates the app's store without its screens, and waits until it has loaded what `services` has stored. */
export async function startStore(server: { url: string }, services: ReturnType<typeof createTestServices>) {
  services.config.apiUrl = server.url;
  const store = createAppStore(services);
  await waitFor(() => expect(store.getState().lifecycle.isStarted).toBe(true));
  return store;
}
