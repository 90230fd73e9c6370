import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();

const VERIFICATION = { id: '5', status: 'pending', reason: null };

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

  it('says how many photos are missing', async () => {
    openVerification();
    await pressControl('Agree and continue');

    await pressControl('Front of your ID');

    expect(await screen.findByText('2 more photos to take')).toBeOnTheScreen();
  });

  it.each([
    ['Front of your ID', 'back'],
    ['Selfie', 'front'],
  ])('takes "%s" with the %s camera', async (name, expectedCamera) => {
    const { photos } = openVerification();
    await pressControl('Agree and continue');

    await pressControl(name);

    await waitFor(() => expect(photos.takePhoto).toHaveBeenCalledWith({ camera: expectedCamera }));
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

  it('shows a submission whose response was lost as pending', async () => {
    openVerification();
    server.stubRoute('POST /verifications', () => {
      server.stubRoute('GET /me/verification', { verification: VERIFICATION });
      return NO_RESPONSE;
    });
    await pressControl('Agree and continue');

    await submitThreePhotos();

    expect(await screen.findByText('We are checking your photos')).toBeOnTheScreen();
  });

  it('shows an approval', async () => {
    openVerification({ ...VERIFICATION, status: 'approved' });

    expect(await screen.findByText('You are verified')).toBeOnTheScreen();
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
