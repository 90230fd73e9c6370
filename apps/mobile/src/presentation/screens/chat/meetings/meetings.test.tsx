import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openChat, stubChat, waitUntilConnected } from '../../../../../test/chat-stub';
import { enterText, pressControl } from '../../../../../test/render-app';
import { setUpStubServer, StubError } from '../../../../../test/stub-server';

const MEETING = {
  id: '3',
  conversationId: '7',
  proposerId: '2',
  at: '2099-01-09T14:00:00.000Z',
  place: 'Grande Poste',
  status: 'proposed',
};

const server = setUpStubServer();

function stubMeeting(overrides = {}) {
  stubChat(server).storeMessage({ type: 'meeting', body: null, payload: { meetingId: '3' } });
  server.stubRoute('GET /meetings/3', { ...MEETING, ...overrides });
}

async function submitProposal(time = MEETING.at) {
  await pressControl('Propose meeting');
  await pressControl(/^Date, /);
  fireEvent(await screen.findByLabelText('Date'), 'change', new Date(time));
  await enterText('Where', 'Place Audin');
  await pressControl('Send proposal');
}

it('shows the time of a meeting in Algeria', async () => {
  stubMeeting();

  openChat(server);

  expect(await screen.findByText('9 January 2099 at 15:00')).toBeOnTheScreen();
});

it.each([
  { label: 'Accept', action: 'accept', status: 'accepted', expectedText: 'Meeting confirmed' },
  { label: 'Decline', action: 'decline', status: 'declined', expectedText: 'Meeting declined' },
])('shows "$expectedText" after $label', async ({ label, action, status, expectedText }) => {
  stubMeeting();
  server.stubRoute(`POST /meetings/3/${action}`, () =>
    server.stubRoute('GET /meetings/3', { ...MEETING, status }),
  );
  openChat(server);

  await pressControl(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('cancels a confirmed meeting after a confirmation', async () => {
  stubMeeting({ status: 'accepted' });
  server.stubRoute('POST /meetings/3/cancel', () =>
    server.stubRoute('GET /meetings/3', { ...MEETING, status: 'cancelled' }),
  );
  openChat(server);
  await pressControl('Cancel meeting');

  await pressControl('Yes, cancel it');

  expect(await screen.findByText('Meeting cancelled')).toBeOnTheScreen();
});

it('refuses a time in the past', async () => {
  stubMeeting();
  openChat(server);

  await submitProposal('2020-01-09T14:00:00.000Z');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a time in the future.');
});

it('updates the card on meeting:update', async () => {
  stubMeeting();
  openChat(server);
  await screen.findByText('Meeting proposed');
  await waitUntilConnected(server);
  server.stubRoute('GET /meetings/3', new StubError(500, 'internal_error'));

  // Repeated, because the refetch that follows a connection can overwrite an early event.
  await waitFor(() => {
    server.sockets.emit('meeting:update', { ...MEETING, status: 'cancelled' });
    expect(screen.getByText('Meeting cancelled')).toBeOnTheScreen();
  });
});

it('posts the proposal that the form holds', async () => {
  stubMeeting();
  openChat(server);

  await submitProposal();

  const expectedBody = { conversationId: '7', at: MEETING.at, place: 'Place Audin' };
  await waitFor(() => expect(server.getRequests('POST /meetings')).toMatchObject([{ body: expectedBody }]));
});

it('keeps the form when the proposal fails', async () => {
  stubMeeting();
  server.stubRoute('POST /meetings', new StubError(503, 'service_unavailable'));
  openChat(server);

  await submitProposal();

  await screen.findByText(/^Tebdila is unavailable/);
  expect(screen.getByDisplayValue('Place Audin')).toBeOnTheScreen();
});
