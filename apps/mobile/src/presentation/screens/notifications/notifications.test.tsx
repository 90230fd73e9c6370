import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { waitForRequest } from '../../../../test/request-assertions';
import {
  buildAccount,
  buildListingSummary,
  buildPage,
  buildPublicUser,
} from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer } from '../../../../test/stub-server';

const OFFER_TEXT = 'Yacine made an offer on iPhone 13 128 Go.';
const OFFER_NOTIFICATION = {
  id: '7',
  type: 'offer_received',
  actor: buildPublicUser(),
  listing: buildListingSummary(),
  conversationId: '5',
  offerId: '3',
  savedSearchId: null,
  isRead: false,
  createdAt: '2027-01-04T09:00:00.000Z',
};

const server = setUpStubServer();

/** The push token is registered once the socket has connected. */
async function renderConnectedApp(route = { name: 'Settings' }) {
  const services = renderApp(server, { account: buildAccount(), route });
  await waitForRequest(server, 'PUT /me/push-token');
  return services;
}

function emitPush(services, { wasTapped = false, ...overrides } = {}) {
  const data = { userId: '1', notification: JSON.stringify(OFFER_NOTIFICATION), ...overrides };
  act(() => services.push.emitMessage({ data, wasTapped }));
}

describe('push', () => {
  it("registers the device's token", async () => {
    const services = await renderConnectedApp();

    expect(server.getRequests('PUT /me/push-token')[0].body).toEqual({ token: services.push.token });
  });

  it('opens the chat of a tapped system notification', async () => {
    const services = await renderConnectedApp();

    emitPush(services, { wasTapped: true });

    await waitForRequest(server, 'GET /conversations/5/messages');
  });

  it.each([
    ["another account's notification", { userId: '9' }],
    ['malformed JSON', { notification: '{' }],
  ])('ignores %s', async (_description, overrides) => {
    const services = await renderConnectedApp();

    emitPush(services, overrides);

    expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen();
  });
});

describe('banner', () => {
  it('does not repeat a socket notification that also arrives by push', async () => {
    const services = await renderConnectedApp();
    server.sockets.emit('notification:new', OFFER_NOTIFICATION);
    await pressControl('Dismiss');

    emitPush(services);

    expect(screen.queryByLabelText(OFFER_TEXT)).not.toBeOnTheScreen();
  });

  it.each([
    ['is not shown in its own chat', '5', 0],
    ['is shown in another chat', '6', 1],
  ])('%s', async (_description, conversationId, expectedCount) => {
    const services = await renderConnectedApp({ name: 'Chat', params: { conversationId } });

    emitPush(services);

    expect(screen.queryAllByLabelText(OFFER_TEXT)).toHaveLength(expectedCount);
  });

  it("is shown for a review in the author's chat", async () => {
    const services = await renderConnectedApp({ name: 'Chat', params: { conversationId: '5' } });

    emitPush(services, { notification: JSON.stringify({ ...OFFER_NOTIFICATION, type: 'review_received' }) });

    expect(screen.getByLabelText('Yacine left you a review.')).toBeOnTheScreen();
  });

  it('marks the notification as read when it is pressed', async () => {
    emitPush(await renderConnectedApp());

    await pressControl(OFFER_TEXT);

    expect((await waitForRequest(server, 'POST /notifications/read')).body).toEqual({ ids: ['7'] });
  });
});

describe('a verification notification', () => {
  it('refreshes the stored account', async () => {
    const services = await renderConnectedApp();
    server.stubRoute('GET /me', buildAccount({ verified: 'approved' }));

    server.sockets.emit('notification:new', { ...OFFER_NOTIFICATION, type: 'verification_approved' });

    await waitFor(() => expect(readStoredSlice(services, 'session').account.verified).toBe('approved'));
  });
});

describe('bell', () => {
  it('updates its count when a notification arrives', async () => {
    const services = await renderConnectedApp({ name: 'Tabs' });
    server.stubRoute('GET /notifications/unread-count', { unreadCount: 3 });

    emitPush(services);

    expect(await screen.findByLabelText('Notifications (3)')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it.each([
    ['waitlist_turn', '5', 'GET /conversations/5/messages'],
    ['price_drop', null, 'GET /listings/10'],
    ['review_received', '5', 'GET /users/1'],
    ['verification_rejected', null, 'GET /me/verification'],
  ])('opens the screen of %s', async (type, conversationId, expectedRoute) => {
    server.stubRoute('GET /notifications', buildPage([{ ...OFFER_NOTIFICATION, type, conversationId }]));
    renderApp(server, { account: buildAccount(), route: { name: 'Notifications' } });

    await pressControl(/^Unread/);

    await waitForRequest(server, expectedRoute);
  });

  it('puts the notifications of one day under one heading', async () => {
    const createdAt = '2025-03-04T09:00:00.000Z';
    server.stubRoute(
      'GET /notifications',
      buildPage(['7', '8'].map(id => ({ ...OFFER_NOTIFICATION, id, createdAt }))),
    );

    renderApp(server, { account: buildAccount(), route: { name: 'Notifications' } });

    await waitFor(() => expect(screen.getAllByLabelText(/^Unread/)).toHaveLength(2));
    expect(screen.getAllByText(/4 March 2025/)).toHaveLength(1);
  });

  it('marks everything as read', async () => {
    server.stubRoute('GET /notifications/unread-count', { unreadCount: 3 });
    renderApp(server, { account: buildAccount(), route: { name: 'Notifications' } });

    await pressControl('Mark all as read');

    expect((await waitForRequest(server, 'POST /notifications/read')).body).toEqual({});
  });

  it('is not refetched when marking fails', async () => {
    // A socket connection would refetch the list too.
    server.sockets.use((_socket, refuseConnection) => refuseConnection(new Error('Unavailable')));
    server.stubRoute('GET /notifications', buildPage([OFFER_NOTIFICATION]));
    server.stubRoute('GET /notifications/unread-count', { unreadCount: 1 });
    server.stubRoute('POST /notifications/read', NO_RESPONSE);
    renderApp(server, { account: buildAccount(), route: { name: 'Notifications' } });

    await pressControl('Mark all as read');

    await waitForRequest(server, 'GET /health');
    expect(server.getRequests('GET /notifications')).toHaveLength(1);
  });
});
