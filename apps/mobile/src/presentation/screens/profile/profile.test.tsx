import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildDraft, createServicesWithDrafts } from '../../../../test/listing-stubs';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount, buildListing, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';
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

  it.each([
    [false, 1],
    [true, 0],
  ])('with isSuspended %p has %i entries to identity verification', async (isSuspended, expectedCount) => {
    renderForMember(PROFILE_TAB, { isSuspended });

    await screen.findByText('My listings');

    expect(screen.queryAllByText('Verify identity')).toHaveLength(expectedCount);
  });
});

describe('own listings', () => {
  const reservedListing = buildListing({ status: 'reserved' });

  function stubOwnListings(listingsByStatus) {
    server.stubRoute('GET /me/listings', ({ query }) => buildPage(listingsByStatus[query.status]));
  }

  it('show a reserved listing before three active ones', async () => {
    stubOwnListings({
      reserved: [reservedListing],
      active: ['11', '12', '13'].map(id => buildListing({ id })),
    });

    renderForMember(PROFILE_TAB);

    expect(await screen.findByLabelText('iPhone 13 128 Go · 4.5 millions · Reserved')).toBeOnTheScreen();
  });

  it('show a listing once while both lists hold it', async () => {
    stubOwnListings({
      reserved: [reservedListing, buildListing({ id: '11', title: 'City bicycle', status: 'reserved' })],
      active: [buildListing()],
    });

    renderForMember(PROFILE_TAB);

    await screen.findByLabelText(/^City bicycle/);
    expect(screen.getAllByLabelText(/^iPhone 13/)).toHaveLength(1);
  });

  describe('with a failed draft', () => {
    beforeEach(() => {
      const draft = buildDraft({ status: 'failed', error: { code: 'photo_corrupt', isRecoverable: false } });
      renderForMember(PROFILE_TAB, {}, createServicesWithDrafts(draft));
    });

    it('name the draft', async () => {
      expect(await screen.findByText(/City bicycle/)).toBeOnTheScreen();
    });

    it('lead to the cause of the failure', async () => {
      await pressControl('View');

      expect(await screen.findByText(/This photo is damaged/)).toBeOnTheScreen();
    });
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

describe("another member's profile", () => {
  const route = { name: 'MemberProfile', params: { userId: '2', tab: 'reviews' } };

  function buildReview(author) {
    return { id: '8', author, stars: 5, comment: 'On time', createdAt: author.createdAt };
  }

  function stubProfile(overrides = {}) {
    server.stubRoute(
      'GET /users/2',
      buildPublicUser({ ratingAvg: 4, ratingCount: 3, starCounts: [0, 1, 0, 0, 2], ...overrides }),
    );
  }

  beforeEach(() => {
    stubProfile();
    server.stubRoute('GET /users/2/reviews', buildPage());
  });

  it('shows the review count for each number of stars', async () => {
    renderApp(server, { route });

    await waitFor(() => expect(screen.getByLabelText('Rated 5 out of 5 · 2 reviews')).toBeOnTheScreen());
  });

  it.each([
    [29, 21, '58%'],
    [26, 3, '89%'],
  ])(
    'shows %i completed and %i cancelled deals as %s',
    async (completedDeals, cancelledDeals, expectedRate) => {
      stubProfile({ completedDeals, cancelledDeals });

      renderApp(server, { route });

      expect(await screen.findByText(expectedRate)).toBeOnTheScreen();
    },
  );

  it('explains the reliability level', async () => {
    stubProfile({ reliability: 'medium' });
    renderApp(server, { route });

    await pressControl('Medium reliability');

    expect(await screen.findByText('Completes at least 70% of deals.')).toBeOnTheScreen();
  });

  it('keeps the reliability sheet open when the reviews arrive', async () => {
    let sendReviews;
    const response = new Promise(resolve => (sendReviews = resolve));
    server.stubRoute('GET /users/2/reviews', () => response);
    renderApp(server, { route });
    await pressControl('New');

    sendReviews(buildPage([buildReview(buildPublicUser({ id: '3' }))]));

    await screen.findByText('On time', { includeHiddenElements: true });
    expect(screen.getByText('How reliability works')).toBeOnTheScreen();
  });

  it('shows the author of a review as "Deleted user" once that account is deleted', async () => {
    const author = buildPublicUser({ id: '3', displayName: '', isDeleted: true });
    server.stubRoute('GET /users/2/reviews', buildPage([buildReview(author)]));

    renderApp(server, { route });

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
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
