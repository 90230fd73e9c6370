import { act, screen, waitFor } from '@testing-library/react-native';

import { buildListingDetail } from '../../../../test/deal-responses';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';
import { createTestServices } from '../../../../test/test-services';

const server = setUpStubServer();

describe('reporting', () => {
  async function openReportSheet() {
    server.stubRoute('GET /users/2', buildPublicUser({ starCounts: [0, 0, 0, 0, 0] }));
    renderApp(server, { account: buildAccount(), route: { name: 'MemberProfile', params: { userId: '2' } } });
    await pressControl('More options');
    await pressControl(/^Report/);
  }

  it('sends the chosen reason with the details', async () => {
    server.stubRoute('POST /reports', {});
    await openReportSheet();

    await pressControl('Scam', 'radio');
    await enterText('Details', ' Asked for a deposit ');
    await pressControl('Send report');

    await screen.findByText('Thank you. A reviewer will look at it.');
    expect(server.getRequests('POST /reports')[0].body).toEqual({
      targetType: 'user',
      targetId: '2',
      reason: 'scam',
      details: 'Asked for a deposit',
    });
  });

  it('asks before closing with typed details', async () => {
    await openReportSheet();
    await enterText('Details', 'Asked for a deposit');

    await pressControl('Close');

    expect(await screen.findByText('Close and lose what you typed?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Asked for a deposit');
  });

  it('closes when the member discards the typed details', async () => {
    await openReportSheet();
    await enterText('Details', 'Asked for a deposit');
    await pressControl('Close');

    await pressControl('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Details')).not.toBeOnTheScreen());
  });

  it('asks for details when no preset fits', async () => {
    await openReportSheet();

    await pressControl('Something else', 'radio');
    await pressControl('Send report');

    expect(await screen.findByText('Describe the problem in a few words.')).toBeOnTheScreen();
  });

  it('keeps the details when sending fails', async () => {
    server.stubRoute('POST /reports', new StubError(429, 'rate_limited'));
    await openReportSheet();

    await pressControl('Scam', 'radio');
    await enterText('Details', 'Asked for a deposit');
    await pressControl('Send report');

    await screen.findByText(/Too many tries/);
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Asked for a deposit');
  });
});

describe('blocked members', () => {
  it('drops an unblocked member from the list', async () => {
    server.stubRoute('GET /blocks', buildPage([buildPublicUser({ blockedAt: '2027-01-04T09:00:00.000Z' })]));
    server.stubRoute('DELETE /blocks/2', () => server.stubRoute('GET /blocks', buildPage()));
    renderApp(server, { account: buildAccount(), route: { name: 'BlockedMembers' } });

    await pressControl('Unblock');
    await pressControl('Yes, unblock');

    expect(await screen.findByText('You have blocked nobody')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion(result) {
    server.stubRoute('DELETE /me', result);
    const services = renderApp(server, { account: buildAccount(), route: { name: 'DeleteAccount' } });
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    return services;
  }

  it('ends the session', async () => {
    const services = await confirmDeletion({});

    await waitFor(() => expect(readStoredSlice(services, 'session')).toEqual({ token: null, account: null }));
  });

  it('keeps the session when the request gets no response', async () => {
    const services = await confirmDeletion(NO_RESPONSE);

    await screen.findByText('Check your connection and try again.');
    expect(readStoredSlice(services, 'session').token).toBe('token-1');
  });
});

describe('sharing', () => {
  it('passes a summary with the address of the listing page', async () => {
    server.stubRoute('GET /listings/10', buildListingDetail());
    const { links } = renderApp(server, { route: { name: 'ListingDetail', params: { listingId: '10' } } });

    await pressControl('Share');

    expect(links.shareUrl).toHaveBeenCalledWith({
      message: 'iPhone 13 128 Go, 4.5 millions on Tebdila',
      url: `${server.url}/l/10`,
    });
  });
});

describe('deep links', () => {
  function createLinkedServices() {
    const services = createTestServices();
    services.links.getInitialUrl.mockResolvedValue('tebdila://listing/10');
    return services;
  }

  function expectListingRequest() {
    return waitFor(() => expect(server.getRequests('GET /listings/10')).toHaveLength(1));
  }

  it('opens the listing from a cold start', async () => {
    renderApp(server, { services: createLinkedServices() });

    await expectListingRequest();
  });

  it('opens the listing of a web link while running', async () => {
    const { links } = renderApp(server);
    await waitFor(() => expect(links.onUrl).toHaveBeenCalled());

    act(() => links.onUrl.mock.lastCall[0](`${server.url}/l/10?fbclid=abc`));

    await expectListingRequest();
  });

  it('opens the listing after an onboarding that restarted the app', async () => {
    const services = renderApp(server, { services: createLinkedServices(), hasOwnPreferences: true });
    await waitFor(() => expect(readStoredSlice(services, 'preferences')?.linkedListingId).toBe('10'));
    screen.unmount();
    services.links.getInitialUrl.mockResolvedValue(null);
    renderApp(server, { services, hasOwnPreferences: true });

    await pressControl('Continue');
    await pressControl('Allow location');

    await expectListingRequest();
  });

  it('ignores the launch link after a restart for a language change', async () => {
    const { links } = renderApp(server, { services: createLinkedServices(), route: { name: 'SafetyTips' } });

    await waitFor(() => expect(links.onUrl).toHaveBeenCalled());

    expect(links.getInitialUrl).not.toHaveBeenCalled();
  });
});
