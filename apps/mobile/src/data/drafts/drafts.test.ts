import { waitFor } from '@testing-library/react-native';

import {
  buildDraft,
  buildListingDetail,
  createServicesWithDrafts,
  stubPublishingRoutes,
} from '../../../test/listing-stubs';
import { readStoredSlice } from '../../../test/render-app';
import { expectRequestBodies, getRequestBodies } from '../../../test/request-assertions';
import { buildAccount } from '../../../test/response-factories';
import { startStore } from '../../../test/start-store';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../test/stub-server';
import { markOffline, retryConnection } from '../connection/connection-slice';
import { endSession, expireSession, startSession } from '../session/session-slice';
import { stopApp } from '../store/lifecycle-slice';
import {
  deleteDrafts,
  queueDraft,
  reopenDraft,
  saveDraft,
  selectOwnDrafts,
  selectUploadProgress,
} from './drafts-slice';

const server = setUpStubServer();
let store;

beforeEach(() => stubPublishingRoutes(server));
afterEach(() => void store.dispatch(stopApp()));

async function startSignedInStore(services = createServicesWithDrafts(buildDraft())) {
  services.keyValueStorage.values.set(
    'tebdila.session',
    JSON.stringify({ token: 'token-1', account: buildAccount() }),
  );
  store = await startStore(server, services);
  return services;
}

function getDraftStatuses() {
  return store.getState().drafts.items.map(draft => draft.status);
}

function waitForDraftStatuses(expectedStatuses) {
  return waitFor(() => expect(getDraftStatuses()).toEqual(expectedStatuses));
}

/** Answers the first request to `route` that satisfies `isMatch` with `result`. */
function stubOnce(route, result, isMatch = () => true) {
  server.stubRoute(route, request => {
    if (!isMatch(request)) {
      return { url: `/media/${request.body}` };
    }
    stubPublishingRoutes(server);
    return result;
  });
}

const isSecondPhoto = request => request.body === 'b.jpg';

describe('submission', () => {
  it('publishes the uploaded photos in order, with the draft id as clientId', async () => {
    await startSignedInStore();

    store.dispatch(queueDraft('draft-1'));

    await waitForDraftStatuses([]);
    expect(getRequestBodies(server, 'POST /listings')).toMatchObject([
      { clientId: 'draft-1', photos: ['/media/a.jpg', '/media/b.jpg'] },
    ]);
  });

  it('sends the drafts that were queued offline on reconnection, oldest first', async () => {
    await startSignedInStore(createServicesWithDrafts(buildDraft({ id: 'draft-2' }), buildDraft()));
    store.dispatch(markOffline());
    store.dispatch(queueDraft('draft-2'));
    store.dispatch(queueDraft('draft-1'));

    store.dispatch(retryConnection());

    await waitForDraftStatuses([]);
    expect(getRequestBodies(server, 'POST /listings').map(body => body.clientId)).toEqual([
      'draft-1',
      'draft-2',
    ]);
  });

  it('uploads only the missing photo on a retry', async () => {
    stubOnce('POST /media', new StubError(503, 'service_unavailable'), isSecondPhoto);
    await startSignedInStore(createServicesWithDrafts(buildDraft({ status: 'queued' })));
    await waitForDraftStatuses(['failed']);

    store.dispatch(queueDraft('draft-1'));

    await waitForDraftStatuses([]);
    expect(getRequestBodies(server, 'POST /media')).toEqual(['a.jpg', 'b.jpg', 'b.jpg']);
  });

  it('resumes at the missing photo after a restart', async () => {
    const pendingResponse = new Promise(() => undefined);
    stubOnce('POST /media', pendingResponse, isSecondPhoto);
    const services = await startSignedInStore(createServicesWithDrafts(buildDraft({ status: 'queued' })));
    await expectRequestBodies(server, 'POST /media', ['a.jpg', 'b.jpg']);
    await waitFor(() => expect(readStoredSlice(services, 'drafts').items[0].uploadedUrls).not.toEqual({}));
    store.dispatch(stopApp());

    await startSignedInStore(services);

    await waitForDraftStatuses([]);
    expect(getRequestBodies(server, 'POST /media')).toEqual(['a.jpg', 'b.jpg', 'b.jpg']);
  });

  it('clears the progress of an upload that a restart interrupted', async () => {
    const services = createServicesWithDrafts();
    const uploadProgress = { fileName: 'a.jpg', fraction: 0.4 };
    services.keyValueStorage.values.set('tebdila.drafts', JSON.stringify({ items: [], uploadProgress }));

    await startSignedInStore(services);

    expect(selectUploadProgress(store.getState())).toBeNull();
  });

  it('repeats the clientId when the response is lost', async () => {
    stubOnce('POST /listings', NO_RESPONSE);

    await startSignedInStore(createServicesWithDrafts(buildDraft({ status: 'queued' })));

    await waitForDraftStatuses([]);
    expect(getRequestBodies(server, 'POST /listings').map(body => body.clientId)).toEqual([
      'draft-1',
      'draft-1',
    ]);
  });

  it('applies an edit that was made while the first request was in flight', async () => {
    await startSignedInStore();
    server.stubRoute('POST /listings', () => {
      stubPublishingRoutes(server);
      store.dispatch(reopenDraft('draft-1'));
      store.dispatch(saveDraft(buildDraft({ values: { title: 'Red city bicycle' } })));
      store.dispatch(queueDraft('draft-1'));
      return buildListingDetail();
    });

    store.dispatch(queueDraft('draft-1'));

    await waitForDraftStatuses([]);
    expect(getRequestBodies(server, 'PATCH /listings/10')).toMatchObject([{ title: 'Red city bicycle' }]);
  });

  it('uploads again when the server has deleted the uploads of an old draft', async () => {
    stubOnce('POST /listings', new StubError(400, 'media_not_owned'));
    const uploadedUrls = { 'a.jpg': '/media/old-a.jpg', 'b.jpg': '/media/old-b.jpg' };

    await startSignedInStore(createServicesWithDrafts(buildDraft({ status: 'queued', uploadedUrls })));

    await waitForDraftStatuses([]);
    expect(getRequestBodies(server, 'POST /listings')[1].photos).toEqual(['/media/a.jpg', '/media/b.jpg']);
  });

  it('fails without another attempt when the server refuses new uploads', async () => {
    server.stubRoute('POST /listings', new StubError(400, 'media_not_owned'));

    await startSignedInStore(createServicesWithDrafts(buildDraft({ status: 'queued' })));

    await waitForDraftStatuses(['failed']);
    expect(server.getRequests('POST /listings')).toHaveLength(1);
  });

  it('fails when the file of a photo is missing', async () => {
    const services = await startSignedInStore();
    services.fileStorage.fileNames.delete('a.jpg');

    store.dispatch(queueDraft('draft-1'));

    await waitFor(() => expect(store.getState().drafts.items[0].error?.code).toBe('photo_corrupt'));
  });

  it('retries only a recoverable failure at the next start', async () => {
    const services = createServicesWithDrafts(
      buildDraft({ status: 'failed', error: { code: 'service_unavailable', isRecoverable: true } }),
      buildDraft({ id: 'draft-2', status: 'failed', error: { code: 'photo_corrupt', isRecoverable: false } }),
    );

    await startSignedInStore(services);

    await waitForDraftStatuses(['failed']);
    expect(getRequestBodies(server, 'POST /listings')).toMatchObject([{ clientId: 'draft-1' }]);
  });
});

describe('ownership', () => {
  it('hides a draft from the next member after a session expires', async () => {
    await startSignedInStore();
    store.dispatch(expireSession());

    store.dispatch(startSession({ token: 'token-2', user: buildAccount({ id: '2' }) }));

    expect(selectOwnDrafts(store.getState())).toEqual([]);
  });

  it('sends a draft that was refused with 401 once its owner signs in again', async () => {
    stubOnce('POST /media', new StubError(401, 'unauthorized'));
    await startSignedInStore(createServicesWithDrafts(buildDraft({ status: 'queued' })));
    await waitFor(() => expect(store.getState().session.token).toBeNull());

    store.dispatch(startSession({ token: 'new-token', user: buildAccount() }));

    await waitForDraftStatuses([]);
    expect(server.getRequests('POST /listings')[0].headers.authorization).toBe('Bearer new-token');
  });

  it("erases only the member's own drafts on sign-out", async () => {
    await startSignedInStore(
      createServicesWithDrafts(buildDraft(), buildDraft({ id: 'draft-2', userId: '2' })),
    );

    store.dispatch(endSession());

    expect(store.getState().drafts.items).toMatchObject([{ id: 'draft-2' }]);
  });
});

describe('files', () => {
  it.each([
    ['publishing', queueDraft('draft-1'), []],
    ['deleting the draft', deleteDrafts(['draft-1']), []],
    ['signing out', endSession(), []],
    ['removing a photo', saveDraft(buildDraft({ values: { photos: [{ fileName: 'b.jpg' }] } })), ['b.jpg']],
  ])('deletes those that %s leaves unused', async (_description, action, expectedFileNames) => {
    const { fileStorage } = await startSignedInStore();

    store.dispatch(action);

    await waitFor(() => expect([...fileStorage.fileNames]).toEqual(expectedFileNames));
  });

  it('deletes a file without an owner at start-up', async () => {
    const services = createServicesWithDrafts(buildDraft());
    services.fileStorage.fileNames.add('unused.jpg');

    await startSignedInStore(services);

    await waitFor(() => expect([...services.fileStorage.fileNames]).toEqual(['a.jpg', 'b.jpg']));
  });
});
