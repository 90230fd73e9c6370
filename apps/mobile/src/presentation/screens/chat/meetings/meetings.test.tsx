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

function stubMeeting() {
  stubChat(server).storeMessage({ type: 'meeting', body: null, payload: { meetingId: '3' } });
  server.stubRoute('GET /meetings/3', MEETING);
}

async function submitProposal() {
  await pressControl('Propose meeting');
  await pressControl(/^Date, /);
  fireEvent(await screen.findByLabelText('Date'), 'change', new Date(MEETING.at));
  await enterText('Where', 'Place Audin');
  await pressControl('Send proposal');
}

it('shows the time of a meeting in Algeria', async () => {
  stubMeeting();

  openChat(server);

  expect(await screen.findByText('9 January 2099 at 15:00')).toBeOnTheScreen();
});

it('confirms the meeting on Accept', async () => {
  stubMeeting();
  server.stubRoute('POST /meetings/3/accept', () =>
    server.stubRoute('GET /meetings/3', { ...MEETING, status: 'accepted' }),
  );
  openChat(server);

  await pressControl('Accept');

  expect(await screen.findByText('Meeting confirmed')).toBeOnTheScreen();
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
