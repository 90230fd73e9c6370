import { waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../test/response-factories';
import { startStore } from '../../../test/start-store';
import { NO_RESPONSE, RawResponse, setUpStubServer, StubError } from '../../../test/stub-server';
import { createTestServices } from '../../../test/test-services';
import {
  markOffline,
  recordServerResponse,
  selectClockOffsetMs,
  selectIsOffline,
} from '../connection/connection-slice';
import { startSession } from '../session/session-slice';
import { stopApp } from '../store/lifecycle-slice';
import { sendRequest } from './http-client';

const HOUR_MS = 60 * 60 * 1000;

const server = setUpStubServer();
let services;
let store;

function requestWithResponse(response) {
  server.stubRoute('GET /favourites', response);
  return store.dispatch(sendRequest({ url: '/favourites' }));
}

function reportConnectivity(isConnected: boolean) {
  const [listener] = services.network.onConnectivityChange.mock.lastCall;
  listener(isConnected);
}

beforeEach(async () => {
  services = createTestServices();
  store = await startStore(server, services);
});

afterEach(() => void store.dispatch(stopApp()));

it.each([
  [409, 'listing_reserved', false],
  [429, 'rate_limited', true],
  [503, 'service_unavailable', true],
])('returns for status %i the code %s with isRecoverable %s', async (status, code, isRecoverable) => {
  const { error } = await requestWithResponse(new StubError(status, code));

  expect(error).toMatchObject({ code, isRecoverable });
});

it('maps an error code of a newer server to internal_error', async () => {
  const { error } = await requestWithResponse(new StubError(409, 'unknown_code'));

  expect(error.code).toBe('internal_error');
});

it("treats a captive portal's page as a recoverable error", async () => {
  const { error } = await requestWithResponse(new RawResponse(200, '<html>Top up your credit</html>'));

  expect(error).toEqual({ code: 'service_unavailable', isRecoverable: true });
});

it("takes the clock offset from the server's Date header", async () => {
  const date = new Date(Date.now() + 3 * HOUR_MS).toUTCString();

  await requestWithResponse(new RawResponse(200, '{}', { date }));

  expect(selectClockOffsetMs(store.getState()) / HOUR_MS).toBeCloseTo(3, 1);
});

it('marks the app offline when a request gets no response', async () => {
  reportConnectivity(true);

  await requestWithResponse(NO_RESPONSE);

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('stays offline when the system reports a connection that carries no data', async () => {
  server.dropAllRequests();
  reportConnectivity(false);

  reportConnectivity(true);

  await waitFor(() => expect(server.getRequests('GET /health')).not.toEqual([]));
  expect(selectIsOffline(store.getState())).toBe(true);
});

it('keeps the current session after a late 401 for an earlier one', async () => {
  store.dispatch(startSession({ token: 'earlier-token', user: buildAccount() }));
  const pendingResult = requestWithResponse(new StubError(401, 'unauthorized'));
  store.dispatch(startSession({ token: 'current-token', user: buildAccount() }));

  await pendingResult;

  expect(store.getState().session.token).toBe('current-token');
});

describe('a connection that drops and returns three times at once', () => {
  let reconnectSocket;

  beforeEach(() => {
    const socketClient = store.dispatch((_dispatch, _getState, dependencies) => dependencies.socketClient);
    reconnectSocket = jest.spyOn(socketClient, 'reconnect');
    for (let dropCount = 0; dropCount < 3; dropCount += 1) {
      store.dispatch(markOffline());
      store.dispatch(recordServerResponse({ clockOffsetMs: 0 }));
    }
  });

  it('resumes immediately for the first return only', () => {
    expect(reconnectSocket).toHaveBeenCalledTimes(1);
  });

  it('resumes once more after a delay', async () => {
    await waitFor(() => expect(reconnectSocket).toHaveBeenCalledTimes(2));
  });
});
