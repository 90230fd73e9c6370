import { screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { buildDraft, createServicesWithDrafts } from '../../../../test/listing-stubs';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';
import { createTestServices } from '../../../../test/test-services';

const PROFILE_TAB = { name: 'Tabs', params: { screen: 'Profile' } };

const server = setUpStubServer();

/** Renders `route` for a member whose account the stub server stores. */
function renderForMember(route, overrides = {}, services = createTestServices()) {
  const serverAccount = buildAccount(overrides);
  server.stubRoute('GET /me', () => serverAccount);
  server.stubRoute('PATCH /me', ({ body }) => Object.assign(serverAccount, body));
  renderApp(server, { account: serverAccount, route, services });
  return { serverAccount, services };
}

describe('own account', () => {
  it('is refreshed on return to the foreground', async () => {
    const { serverAccount, services } = renderForMember({ name: 'Settings' });
    await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(1));
    serverAccount.role = 'reviewer';

    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));

    await waitFor(() => expect(readStoredSlice(services, 'session').account.role).toBe('reviewer'));
  });

  it('takes the language of the phone at start', async () => {
    const { serverAccount } = renderForMember(PROFILE_TAB, { language: 'ar-DZ' });

    await waitFor(() => expect(serverAccount.language).toBe('en'));
  });

  it('takes a language that the member chooses', async () => {
    const { serverAccount } = renderForMember(PROFILE_TAB);
    await pressControl('Language');

    await pressControl('Français', 'radio');

    await waitFor(() => expect(serverAccount.language).toBe('fr'));
  });

  it.each([
    ['member', 0],
    ['reviewer', 1],
  ])('with role %s has %i entries to the reviewer queues', async (role, expectedCount) => {
    renderForMember(PROFILE_TAB, { role });

    await screen.findByText('My listings');

    expect(screen.queryAllByText('Verifications and reports')).toHaveLength(expectedCount);
  });
});

describe('editing the profile', () => {
  async function typeNewName(overrides) {
    const { serverAccount } = renderForMember({ name: 'EditProfile' }, overrides);
    await enterText('Your name', 'Sara B.');
    return serverAccount;
  }

  it('closes the screen after saving', async () => {
    await typeNewName();

    await pressControl('Save');

    await waitFor(() => expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen());
  });

  it.each([
    ['approved', /Your trust badge is removed/],
    ['pending', /Your identity check in progress is cancelled/],
  ])(
    'saves nothing before the warning about a verification that is %s',
    async (verified, expectedWarning) => {
      const serverAccount = await typeNewName({ verified });

      await pressControl('Save');

      await screen.findByText(expectedWarning);
      expect(serverAccount.displayName).toBe('Sara');
    },
  );

  it('saves once the warning is confirmed', async () => {
    const serverAccount = await typeNewName({ verified: 'approved' });
    await pressControl('Save');

    await pressControl('Change my name');

    await waitFor(() => expect(serverAccount.displayName).toBe('Sara B.'));
  });

  it('asks before discarding a change', async () => {
    await typeNewName();

    await pressControl('Back');

    expect(await screen.findByText('Your changes will be lost.')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('sends only the alert that is switched', async () => {
    renderForMember({ name: 'Settings' });

    await pressControl('Price drops', 'switch');

    await waitFor(() =>
      expect(server.getRequests('PATCH /me')[0].body).toEqual({ alerts: { priceDrops: false } }),
    );
  });

  it('moves a switch back when saving fails', async () => {
    renderForMember({ name: 'Settings' });
    server.stubRoute('PATCH /me', new StubError(500, 'internal_error'));

    await pressControl('Price drops', 'switch');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByRole('switch', { name: 'Price drops' })).toBeChecked();
  });

  it('stores the chosen theme', async () => {
    const services = renderApp(server, { route: { name: 'Settings' } });
    await pressControl('Theme');

    await pressControl('Dark', 'radio');

    await waitFor(() => expect(readStoredSlice(services, 'preferences').theme).toBe('dark'));
  });

  it("closes only the open sheet on Android's Back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderApp(server, { route: { name: 'Settings' } });
    await pressControl('Theme');
    await screen.findByRole('radio', { name: 'Dark' });

    const isHandled = addListener.mock.lastCall[1]();

    await screen.findByRole('button', { name: 'Theme' });
    expect(isHandled).toBe(true);
  });

  it("clears a member's hides on the server", async () => {
    renderForMember({ name: 'Settings' });
    await pressControl('Hidden listings');

    await pressControl('Show them again');

    await waitFor(() => expect(server.getRequests('DELETE /hides')).toHaveLength(1));
  });

  it("opens a mail to the server's support address", async () => {
    server.stubRoute('GET /support', { email: 'support@tebdila.example' });
    const services = renderApp(server, { route: { name: 'Settings' } });

    await pressControl('Contact us');

    await waitFor(() =>
      expect(services.links.openUrl).toHaveBeenCalledWith('mailto:support@tebdila.example'),
    );
  });
});

describe('signing out', () => {
  async function signOutOffline() {
    server.stubRoute('POST /auth/logout', NO_RESPONSE);
    const { services } = renderForMember(PROFILE_TAB);
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    return services;
  }

  it('works without a connection', async () => {
    await signOutOffline();

    expect(await screen.findByText('Join Tebdila')).toBeOnTheScreen();
  });

  it('revokes the session at the next start when it was offline', async () => {
    const services = await signOutOffline();
    await waitFor(() => expect(readStoredSlice(services, 'session').unrevokedToken).toBe('token-1'));
    screen.unmount();
    const revokeSession = jest.fn();
    server.stubRoute('POST /auth/logout', ({ headers }) => revokeSession(headers.authorization));

    renderApp(server, { services });

    await waitFor(() => expect(readStoredSlice(services, 'session').unrevokedToken).toBeNull());
    expect(revokeSession).toHaveBeenCalledWith('Bearer token-1');
  });

  it('warns about a draft', async () => {
    renderForMember(PROFILE_TAB, {}, createServicesWithDrafts(buildDraft()));

    await pressControl('Sign out');

    expect(await screen.findByText('1 unpublished draft will be erased.')).toBeOnTheScreen();
  });

  it('warns about an unsent message', async () => {
    const services = createTestServices();
    const message = {
      userId: '1',
      clientId: 'a',
      conversationId: '5',
      content: { type: 'text', body: 'Salam' },
    };
    services.keyValueStorage.values.set(
      'tebdila.outbox',
      JSON.stringify({ messages: [message], composerTexts: [] }),
    );
    renderForMember(PROFILE_TAB, {}, services);

    await pressControl('Sign out');

    expect(await screen.findByText('1 unsent message will be erased.')).toBeOnTheScreen();
  });
});

describe("another member's profile", () => {
  const route = { name: 'MemberProfile', params: { userId: '2', tab: 'reviews' } };

  beforeEach(() => {
    server.stubRoute(
      'GET /users/2',
      buildPublicUser({ ratingAvg: 4, ratingCount: 3, starCounts: [0, 1, 0, 0, 2] }),
    );
    server.stubRoute('GET /users/2/reviews', buildPage());
  });

  it('shows the review count for each number of stars', async () => {
    renderApp(server, { route });

    await waitFor(() => expect(screen.getByLabelText('Rated 5 out of 5 · 2 reviews')).toBeOnTheScreen());
  });

  it('asks a visitor to sign in before reporting', async () => {
    renderApp(server, { route });
    await pressControl('More options');

    await pressControl('Report this member');

    expect(await screen.findByText('Sign in to report or block')).toBeOnTheScreen();
  });

  it('says when the account is deleted', async () => {
    server.stubRoute('GET /users/2', new StubError(404, 'user_not_found'));

    renderApp(server, { route });

    expect(await screen.findByText('This member is no longer on Tebdila.')).toBeOnTheScreen();
  });
});
