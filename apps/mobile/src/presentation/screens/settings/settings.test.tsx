import { screen, waitFor } from '@testing-library/react-native';

import { buildDraft, createServicesWithDrafts } from '../../../../test/listing-stubs';
import { pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { expectRequestBodies } from '../../../../test/request-assertions';
import { buildAccount } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';
import { createTestServices } from '../../../../test/test-services';

const SETTINGS_ROUTE = { name: 'Settings' };

const server = setUpStubServer();

function renderForMember(services = createTestServices()) {
  return renderApp(server, { account: buildAccount(), route: SETTINGS_ROUTE, services });
}

describe('settings', () => {
  it('sends only the alert that is switched', async () => {
    renderForMember();

    await pressControl('Price drops', 'switch');

    await expectRequestBodies(server, 'PATCH /me', [{ alerts: { priceDrops: false } }]);
  });

  it('moves a switch back when saving fails', async () => {
    renderForMember();
    server.stubRoute('PATCH /me', new StubError(500, 'internal_error'));

    await pressControl('Price drops', 'switch');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByRole('switch', { name: 'Price drops' })).toBeChecked();
  });

  it('offers a suspended member no alerts to change', async () => {
    renderApp(server, { account: buildAccount({ isSuspended: true }), route: SETTINGS_ROUTE });

    await screen.findByText('Delete account');

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('reopens after the restart into Arabic', async () => {
    const services = renderApp(server, { route: SETTINGS_ROUTE });
    await pressControl('Language');
    await pressControl('العربية (الدارجة)', 'radio');
    await waitFor(() => expect(services.layoutDirection.restartWithDirection).toHaveBeenCalledWith('rtl'));
    screen.unmount();

    renderApp(server, { services, hasOwnPreferences: true });

    expect(await screen.findByText('التفضيلات')).toBeOnTheScreen();
  });

  it('stores the chosen theme', async () => {
    const services = renderApp(server, { route: SETTINGS_ROUTE });
    await pressControl('Theme');

    await pressControl('Dark', 'radio');

    await waitFor(() => expect(readStoredSlice(services, 'preferences').theme).toBe('dark'));
  });

  it("clears a member's hides on the server", async () => {
    renderForMember();
    await pressControl('Hidden listings');

    await pressControl('Show them again');

    await waitFor(() => expect(server.getRequests('DELETE /hides')).toHaveLength(1));
  });

  it("opens a mail to the server's support address", async () => {
    server.stubRoute('GET /support', { email: 'support@tebdila.example' });
    const services = renderApp(server, { route: SETTINGS_ROUTE });

    await pressControl('Contact us');

    await waitFor(() =>
      expect(services.links.openUrl).toHaveBeenCalledWith('mailto:support@tebdila.example'),
    );
  });

  it('shows the support address when no mail app opens', async () => {
    server.stubRoute('GET /support', { email: 'support@tebdila.example' });
    const { links } = renderApp(server, { route: SETTINGS_ROUTE });
    links.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressControl('Contact us');

    expect(
      await screen.findByText('No mail app was found. Write to support@tebdila.example.'),
    ).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function signOutOffline() {
    server.stubRoute('POST /auth/logout', NO_RESPONSE);
    const services = renderApp(server, {
      account: buildAccount(),
      route: { name: 'Tabs', params: { screen: 'Profile' } },
    });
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
    renderForMember(createServicesWithDrafts(buildDraft()));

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
    renderForMember(services);

    await pressControl('Sign out');

    expect(await screen.findByText('1 unsent message will be erased.')).toBeOnTheScreen();
  });
});
