import { screen, waitFor } from '@testing-library/react-native';

import { findListing, stubFeed } from '../../../../test/feed-stubs';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { setUpStubServer } from '../../../../test/stub-server';
import { createTestServices } from '../../../../test/test-services';

const server = setUpStubServer();

async function openLocationStep() {
  const services = renderApp(server, { hasOwnPreferences: true });
  await pressControl('Continue');
  return services;
}

async function allowLocationAndUnmount() {
  const services = await openLocationStep();
  await pressControl('Allow location');
  await waitFor(() => expect(readStoredSlice(services, 'preferences').location.source).toBe('device'));
  screen.unmount();
  return services;
}

async function chooseArabicAndUnmount() {
  const services = renderApp(server, { hasOwnPreferences: true });
  await pressControl('العربية (الدارجة)', 'radio');
  await pressControl('كمّل');
  await waitFor(() => expect(services.layoutDirection.restartWithDirection).toHaveBeenCalledWith('rtl'));
  screen.unmount();
  return services;
}

it('says when the language cannot be stored', async () => {
  const services = renderApp(server, { hasOwnPreferences: true });
  services.layoutDirection.restartWithDirection.mockRejectedValue(new Error('Write failed'));
  await pressControl('العربية (الدارجة)', 'radio');

  await pressControl('كمّل');

  expect(await screen.findByText(/ما قدرش يحفظ/)).toBeOnTheScreen();
});

describe('location', () => {
  it('stores the centre of the geohash cell in place of the device position', async () => {
    const services = await openLocationStep();

    await pressControl('Allow location');

    const expectedLocation = { source: 'device', wilaya: 16, lat: 36.75201416015625, lng: 3.0596923828125 };
    await waitFor(() => expect(readStoredSlice(services, 'preferences').location).toEqual(expectedLocation));
  });

  it('offers the wilayas when the permission is denied', async () => {
    const services = await openLocationStep();
    services.permissions.requestPermission.mockResolvedValue('denied');

    await pressControl('Allow location');

    expect(await screen.findByText('Pick your wilaya')).toBeOnTheScreen();
  });

  it('explains a position that times out', async () => {
    const services = await openLocationStep();
    services.location.getCurrentPosition.mockRejectedValue(new Error('Timeout'));

    await pressControl('Allow location');

    expect(await screen.findByText(/We could not find your position/)).toBeOnTheScreen();
  });

  it('offers the wilayas for a position abroad', async () => {
    const services = await openLocationStep();
    services.location.getCurrentPosition.mockResolvedValue({ lat: 43.3, lng: 5.37 });

    await pressControl('Allow location');

    expect(await screen.findByText('Pick your wilaya')).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is blocked', async () => {
    const { permissions } = await openLocationStep();
    permissions.requestPermission.mockResolvedValue('blocked');
    await pressControl('Allow location');

    await pressControl('Open Settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('follows the device at the next start', async () => {
    const services = await allowLocationAndUnmount();
    services.location.getCurrentPosition.mockResolvedValue({ lat: 35.7, lng: -0.63 });

    renderApp(server, { services, hasOwnPreferences: true });

    await waitFor(() => expect(readStoredSlice(services, 'preferences').location.wilaya).toBe(31));
  });

  it('does not ask to switch location on at the next start', async () => {
    const services = await allowLocationAndUnmount();

    renderApp(server, { services, hasOwnPreferences: true });

    await waitFor(() =>
      expect(services.location.getCurrentPosition).toHaveBeenLastCalledWith({ canPrompt: false }),
    );
  });

  it('opens the tabs after a wilaya is chosen', async () => {
    await openLocationStep();
    await pressControl('Choose my wilaya');
    await enterText('Name or number', 'وهران');
    await pressControl('31 Oran', 'radio');

    await pressControl('Show listings in Oran');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});

describe('swipe hint', () => {
  const HINT = 'Swipe right to save, left to hide';

  beforeEach(async () => {
    stubFeed(server, 2);
    await openLocationStep();
    await pressControl('Allow location');
  });

  it('is shown on the first card', async () => {
    expect(await screen.findByText(HINT)).toBeOnTheScreen();
  });

  it('is removed by the first swipe', async () => {
    await pressControl('Hide');

    await findListing(2);
    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe('layout direction', () => {
  it('selects the Arabic wordmark on the splash of an English phone', () => {
    const services = createTestServices();
    services.layoutDirection.getDirection.mockReturnValue('rtl');
    services.keyValueStorage.getItem = () => new Promise(() => undefined);

    renderApp(server, { services });

    expect(screen.getByText('تبديلة')).toBeOnTheScreen();
  });

  it('continues at the location step after the restart into right-to-left', async () => {
    const services = await chooseArabicAndUnmount();
    services.layoutDirection.getDirection.mockReturnValue('rtl');

    renderApp(server, { services, hasOwnPreferences: true });

    expect(await screen.findByRole('button', { name: 'اسمح بالموقع' })).toBeOnTheScreen();
  });

  it('does not restart again when the phone ignored the direction', async () => {
    const services = await chooseArabicAndUnmount();

    renderApp(server, { services, hasOwnPreferences: true });

    await screen.findByRole('button', { name: 'اسمح بالموقع' });
    expect(services.layoutDirection.restartWithDirection).toHaveBeenCalledTimes(1);
  });

  it('restarts into left-to-right for French on an Arabic phone', async () => {
    const services = createTestServices();
    services.config.deviceLocale = 'ar-DZ';
    services.layoutDirection.getDirection.mockReturnValue('rtl');
    renderApp(server, { services, hasOwnPreferences: true });
    await pressControl('Français', 'radio');

    await pressControl('Continuer');

    await waitFor(() => expect(services.layoutDirection.restartWithDirection).toHaveBeenCalledWith('ltr'));
  });
});
