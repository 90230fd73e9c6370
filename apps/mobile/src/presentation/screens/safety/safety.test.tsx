import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';

const MEMBER_ROUTE = { name: 'MemberProfile', params: { userId: '2' } };

const server = setUpStubServer();

beforeEach(() => server.stubRoute('GET /users/2', buildPublicUser({ starCounts: [0, 0, 0, 0, 0] })));

describe('reporting', () => {
  async function openReportSheet() {
    renderApp(server, { account: buildAccount(), route: MEMBER_ROUTE });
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

  it('requires a reason', async () => {
    await openReportSheet();

    await pressControl('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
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

describe('blocking', () => {
  /** The server stores the block, then answers with `result`. */
  async function blockMember(result) {
    server.stubRoute('GET /me', buildAccount());
    server.stubRoute('PUT /blocks/2', () => {
      server.stubRoute('GET /me', buildAccount({ blockedIds: ['2'] }));
      return result;
    });
    const services = renderApp(server, { account: buildAccount(), route: MEMBER_ROUTE });
    await pressControl('More options');
    await pressControl('Block');
    await screen.findByText('Block Yacine?');
    await pressControl('Block');
    return services;
  }

  it("replaces the member's Listings tab with a notice", async () => {
    await blockMember({});

    await screen.findByText('You blocked this member, so their listings are hidden.');
    expect(screen.queryByRole('tab', { name: 'Listings' })).not.toBeOnTheScreen();
  });

  it('does not turn into unblocking after a lost response', async () => {
    server.stubRoute('GET /health', {});

    const services = await blockMember(NO_RESPONSE);

    await waitFor(() => expect(readStoredSlice(services, 'session').account.blockedIds).toEqual(['2']));
    expect(screen.getByText('Block Yacine?')).toBeOnTheScreen();
  });

  it("is lifted from the member's profile", async () => {
    server.stubRoute('DELETE /blocks/2', () => server.stubRoute('GET /me', buildAccount()));
    renderApp(server, { account: buildAccount({ blockedIds: ['2'] }), route: MEMBER_ROUTE });
    await pressControl('Unblock');

    await pressControl('Yes, unblock');

    expect(await screen.findByRole('tab', { name: 'Listings' })).toBeOnTheScreen();
  });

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
