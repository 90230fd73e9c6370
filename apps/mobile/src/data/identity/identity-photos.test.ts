import { waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../test/response-factories';
import { startStore } from '../../../test/start-store';
import { setUpStubServer } from '../../../test/stub-server';
import { createTestServices } from '../../../test/test-services';
import { verificationsApi } from '../api/verifications-api';
import { endSession, expireSession, startSession } from '../session/session-slice';
import { stopApp } from '../store/lifecycle-slice';
import { takeIdentityPhoto } from './identity-photo-thunks';

const server = setUpStubServer();

let services;
let store;

function expectStoredFiles(expectedFileNames) {
  return waitFor(() => expect([...services.fileStorage.fileNames]).toEqual(expectedFileNames));
}

beforeEach(async () => {
  services = createTestServices();
  store = await startStore(server, services);
  store.dispatch(startSession({ token: 'token-1', user: buildAccount() }));
  await store.dispatch(takeIdentityPhoto('front'));
  await expectStoredFiles(['file-1.jpg']);
});

afterEach(() => void store.dispatch(stopApp()));

describe('an ID photo', () => {
  it.each([
    ['sign-out', endSession],
    ['a 401', expireSession],
  ])('is erased on %s', async (_cause, createAction) => {
    store.dispatch(createAction());

    await expectStoredFiles([]);
  });

  it('is erased when it is retaken', async () => {
    await store.dispatch(takeIdentityPhoto('front'));

    await expectStoredFiles(['file-2.jpg']);
  });

  it('is erased when the session expires while the camera is open', async () => {
    const capture = store.dispatch(takeIdentityPhoto('back'));

    store.dispatch(expireSession());

    await capture;
    await expectStoredFiles([]);
  });

  it('is erased when the server already holds a pending verification', async () => {
    server.stubRoute('GET /me/verification', { verification: { id: '5', status: 'pending' } });

    await store.dispatch(verificationsApi.endpoints.getOwnVerification.initiate());

    await expectStoredFiles([]);
  });
});
