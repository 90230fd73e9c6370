import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { buildWilayaLocation } from '../src/data/preferences/location-thunks';
import { createTestServices } from './test-services';

interface RenderOptions {
  /** The signed-in account. Omit it for a visitor, or to keep the session that `services` has stored. */
  account?: { id: string };
  /** The screen to open, above the tabs. A tab is `{ name: 'Tabs', params: { screen: 'Inbox' } }`. */
  route?: { name: string; params?: object };
  /** Keeps the stored preferences as they are. Otherwise onboarding is complete, in English and in Algiers. */
  hasOwnPreferences?: boolean;
  /** Pass the services of an earlier, unmounted render to simulate a restart. */
  services?: ReturnType<typeof createTestServices>;
}

/** Renders the whole app against `server`, and returns its services. */
export function renderApp(
  server: { url: string },
  { account, route, hasOwnPreferences, services = createTestServices() }: RenderOptions = {},
) {
  const { values } = services.keyValueStorage;
  if (account) {
    values.set('tebdila.session', JSON.stringify({ token: `token-${account.id}`, account }));
  }
  if (!hasOwnPreferences) {
    const routes = route?.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route];
    const preferences = {
      language: 'en',
      theme: 'system',
      location: buildWilayaLocation(16),
      directionRestart: route ? { routes } : null,
    };
    values.set('tebdila.preferences', JSON.stringify(preferences));
  }
  services.config.apiUrl = server.url;
  render(<App services={services} />);
  return services;
}

export function readStoredSlice(services: ReturnType<typeof createTestServices>, sliceName: string) {
  return JSON.parse(services.keyValueStorage.values.get(`tebdila.${sliceName}`) ?? 'null');
}

/** Waits for an enabled control, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
