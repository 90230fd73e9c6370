import NetInfo from '@react-native-community/netinfo';
import { I18nManager, Linking, Platform, Share } from 'react-native';
import Config from 'react-native-config';
import Geolocation from 'react-native-geolocation-service';
import { check, requestMultiple } from 'react-native-permissions';
import Restart from 'react-native-restart';

import { readAppConfig } from './config';
import { layoutDirection } from './layout-direction';
import { links } from './links';
import { location } from './location';
import { createNetworkMonitor } from './network';
import { permissions } from './permissions';
import { push } from './push';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

describe('config', () => {
  afterEach(() => {
    globalThis.__DEV__ = true;
  });

  it.each([
    [undefined, 'http://localhost:3000'],
    ['', 'http://localhost:3000'],
    ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ])('resolves API_URL %p to %s in a debug build', (apiUrl, expectedUrl) => {
    Config.API_URL = apiUrl;

    expect(readAppConfig().apiUrl).toBe(expectedUrl);
  });

  it('accepts an HTTPS address in a release build', () => {
    globalThis.__DEV__ = false;
    Config.API_URL = 'https://api.example.com';

    expect(readAppConfig().apiUrl).toBe('https://api.example.com');
  });

  it.each([undefined, 'http://api.example.com'])('rejects API_URL %p in a release build', apiUrl => {
    globalThis.__DEV__ = false;
    Config.API_URL = apiUrl;

    expect(readAppConfig).toThrow('expected an https:// URL');
  });
});

describe('permissions', () => {
  const microphonePermission = Platform.select({
    android: 'android.permission.RECORD_AUDIO',
    ios: 'ios.permission.MICROPHONE',
  });

  it('checks the permission of the platform', async () => {
    await permissions.checkPermission('microphone');

    expect(check).toHaveBeenLastCalledWith(microphonePermission);
  });

  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
    requestMultiple.mockResolvedValue({ [microphonePermission]: systemStatus });

    expect(await permissions.requestPermission('microphone')).toBe(expectedStatus);
  });

  it('accepts an approximate location', async () => {
    requestMultiple.mockResolvedValue({
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'ios.permission.LOCATION_WHEN_IN_USE': 'granted',
    });

    expect(await permissions.requestPermission('location')).toBe('granted');
  });
});

describe('location', () => {
  it.each([true, false])('passes canPrompt %p as showLocationDialog', canPrompt => {
    void location.getCurrentPosition({ canPrompt });

    expect(Geolocation.getCurrentPosition.mock.lastCall[2].showLocationDialog).toBe(canPrompt);
  });

  it('returns the coordinates', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 36.75, longitude: 3.06 } }),
    );

    expect(await location.getCurrentPosition({ canPrompt: true })).toEqual({ lat: 36.75, lng: 3.06 });
  });

  it.each([
    [1, 'Location permission not granted.'],
    [3, 'Location request timed out.'],
    [5, 'Location settings are not satisfied.'],
  ])('rejects on error %d: %s', async (code, message) => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code, message }));

    await expect(location.getCurrentPosition({ canPrompt: true })).rejects.toThrow(
      `code ${code}: ${message}`,
    );
  });
});

describe('network', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %p as %p', (isConnected, expectedValue) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation(onChange => onChange({ isConnected }));

    createNetworkMonitor().onConnectivityChange(listener);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});

describe('layout direction', () => {
  it.each([
    ['rtl', ['allowRTL true', 'forceRTL true', 'restart']],
    ['ltr', ['allowRTL false', 'forceRTL false', 'restart']],
  ])('stores both flags for %s before it restarts', async (direction, expectedCalls) => {
    const calls = [];
    jest.spyOn(I18nManager, 'allowRTL').mockImplementation(value => calls.push(`allowRTL ${value}`));
    jest.spyOn(I18nManager, 'forceRTL').mockImplementation(value => calls.push(`forceRTL ${value}`));
    Restart.restart.mockImplementation(() => calls.push('restart'));

    await layoutDirection.restartWithDirection(direction);

    expect(calls).toEqual(expectedCalls);
  });
});

describe('links', () => {
  it('passes an incoming URL to the listener', () => {
    const listener = jest.fn();
    Linking.addEventListener.mockImplementation((_type, onEvent) => onEvent({ url: 'tebdila://listing/12' }));

    links.onUrl(listener);

    expect(listener).toHaveBeenCalledWith('tebdila://listing/12');
  });

  it('shares the URL inside the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await links.shareUrl({ message: 'Vélo', url: 'https://example.com/l/12' });

    expect(share).toHaveBeenCalledWith({ message: 'Vélo https://example.com/l/12' });
  });
});

it('push registers no token', async () => {
  expect(await push.register()).toBeNull();
});
