import { screen, waitFor } from '@testing-library/react-native';

import { buildMessage } from '../../../../test/chat-stub';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount, buildListing, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();

const VERIFICATION = {
  id: '5',
  user: buildPublicUser(),
  frontUrl: null,
  backUrl: null,
  selfieUrl: null,
  status: 'pending',
  createdAt: '2027-01-04T09:00:00.000Z',
};

const REPORT = {
  id: '7',
  targetType: 'listing',
  reason: 'scam',
  details: null,
  action: null,
  createdAt: VERIFICATION.createdAt,
  reporter: buildPublicUser(),
  reportedUser: buildPublicUser(),
  listing: buildListing(),
  messages: [],
};

function openVerification(verification: object | null = null) {
  server.stubRoute('GET /me/verification', { verification });
  server.stubRoute('POST /media', ({ body }) => ({ url: `/identity-images/${body}` }));
  server.stubRoute('POST /verifications', () => {
    server.stubRoute('GET /me/verification', { verification: VERIFICATION });
    return VERIFICATION;
  });
  return renderApp(server, { account: buildAccount(), route: { name: 'VerifyIdentity' } });
}

async function submitThreePhotos() {
  for (const name of ['Front of your ID', 'Back of your ID', 'Selfie']) {
    await pressControl(name);
    await screen.findByLabelText(`Retake: ${name}`);
  }
  await pressControl('Submit for review');
}

describe('verify identity', () => {
  it('offers no camera before consent', async () => {
    openVerification();

    await screen.findByRole('button', { name: 'Agree and continue' });

    expect(screen.queryByRole('button', { name: 'Front of your ID' })).toBeNull();
  });

  it('submits the three uploads', async () => {
    openVerification();
    await pressControl('Agree and continue');

    await submitThreePhotos();

    await screen.findByText('We are checking your photos');
    expect(server.getRequests('POST /verifications')[0].body).toEqual({
      frontUrl: '/identity-images/file-1.jpg',
      backUrl: '/identity-images/file-2.jpg',
      selfieUrl: '/identity-images/file-3.jpg',
    });
  });

  it('keeps no ID photo on the phone after a submission', async () => {
    const { fileStorage } = openVerification({
      ...VERIFICATION,
      id: '4',
      status: 'rejected',
      reason: 'unreadable',
    });
    await pressControl('Take new photos');

    await submitThreePhotos();

    await screen.findByText('We are checking your photos');
    expect(await fileStorage.listFileNames()).toEqual([]);
  });

  it('keeps a photo when the process ends before the submission', async () => {
    const services = openVerification();
    await pressControl('Agree and continue');
    await pressControl('Front of your ID');
    await waitFor(() => expect(readStoredSlice(services, 'identityPhotos')).toEqual({ front: 'file-1.jpg' }));
    screen.unmount();

    renderApp(server, { services, route: { name: 'VerifyIdentity' } });

    expect(await screen.findByLabelText('Retake: Front of your ID')).toBeOnTheScreen();
    expect(await services.fileStorage.listFileNames()).toEqual(['file-1.jpg']);
  });

  it('uploads only the failed photo on a retry', async () => {
    openVerification();
    server.stubRoute('POST /media', ({ body }) =>
      body === 'file-2.jpg' ? new StubError(500, 'internal_error') : { url: body },
    );
    await pressControl('Agree and continue');
    await submitThreePhotos();
    await screen.findByText(/Something went wrong on our side/);
    server.stubRoute('POST /media', ({ body }) => ({ url: body }));

    await pressControl('Submit for review');

    await screen.findByText('We are checking your photos');
    expect(server.getRequests('POST /media').slice(3)).toMatchObject([
      { body: 'file-2.jpg', query: { purpose: 'identity' } },
    ]);
  });

  it('explains the gallery when the camera is denied', async () => {
    const { permissions } = openVerification();
    permissions.requestPermission.mockResolvedValue('blocked');
    await pressControl('Agree and continue');

    await pressControl('Selfie');

    expect(await screen.findByText(/no access to the camera/)).toBeOnTheScreen();
  });

  it.each([
    ['face_mismatch', 'The selfie does not match the photo on the ID.'],
    ['Too dark', 'Too dark'],
  ])('shows the rejection reason "%s"', async (reason, expectedText) => {
    openVerification({ ...VERIFICATION, status: 'rejected', reason });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('reviewer', () => {
  function openReviewer() {
    server.stubRoute('GET /verifications', buildPage([VERIFICATION]));
    return renderApp(server, { account: buildAccount({ role: 'reviewer' }), route: { name: 'Reviewer' } });
  }

  it('rejects a verification in their own words', async () => {
    server.stubRoute('POST /verifications/5/reject', VERIFICATION);
    openReviewer();

    await pressControl('Reject');
    await pressControl('Something else', 'radio');
    await enterText('Details', 'Too dark');
    await pressControl('Send rejection');

    await screen.findByText('Decision saved.');
    expect(server.getRequests('POST /verifications/5/reject')[0].body).toEqual({ reason: 'Too dark' });
  });

  async function openReport(overrides = {}) {
    server.stubRoute('GET /reports', buildPage([{ ...REPORT, ...overrides }]));
    server.stubRoute('POST /reports/7/resolve', REPORT);
    const services = openReviewer();
    await pressControl('Reports', 'tab');
    return services;
  }

  it('suspends the member of a report', async () => {
    await openReport();

    await pressControl('Suspend');
    await pressControl('Suspend member');

    await screen.findByText('Decision saved.');
    expect(server.getRequests('POST /reports/7/resolve')[0].body).toEqual({ action: 'suspend' });
  });

  it('stops a reported voice message when a decision opens', async () => {
    const message = buildMessage(1, { type: 'voice', body: null, mediaUrl: 'voice.m4a', durationSec: 10 });
    const { audioPlayer } = await openReport({ targetType: 'message', messages: [message] });
    await pressControl('Play the voice message');

    await pressControl('Remove');

    expect(audioPlayer.stopPlayback).toHaveBeenCalledTimes(1);
  });
});
