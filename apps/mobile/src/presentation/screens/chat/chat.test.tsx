import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildConversation, openChat, stubChat, waitUntilConnected } from '../../../../test/chat-stub';
import { enterText, pressControl, readStoredSlice } from '../../../../test/render-app';
import { buildPublicUser } from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';
import * as textBubbleModule from './messages/TextBubble';

const server = setUpStubServer();

afterEach(() => textBubbleModule.TextBubble.mockRestore?.());

describe('the thread', () => {
  it('shows a message once when message:new precedes its acknowledgement', async () => {
    const chat = stubChat(server);
    chat.handleSend.mockImplementation((_socket, payload) => chat.emitMessage({ ...payload, senderId: '1' }));
    openChat(server);

    await enterText('Message', ' Salam ');
    await pressControl('Send');

    await screen.findByLabelText('Sent');
    expect(screen.getAllByText('Salam')).toHaveLength(1);
  });

  it("marks a message as read on the other member's read event", async () => {
    stubChat(server).storeMessage({ senderId: '1' });
    openChat(server);
    await screen.findByLabelText('Sent');
    await waitUntilConnected(server);
    server.stubRoute('GET /conversations/7', buildConversation({ otherReadSequenceNumber: 1 }));

    server.sockets.emit('read', { conversationId: '7', userId: '2', sequenceNumber: 1, unreadCount: 0 });

    expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('sends a read marker for the latest received message', async () => {
    const chat = stubChat(server);
    chat.storeMessages(2);

    openChat(server);

    await waitFor(() => expect(chat.readEvents.at(-1)).toEqual({ conversationId: '7', sequenceNumber: 2 }));
  });

  it('sends a refused quick reply again on Retry', async () => {
    stubChat(server).refuseNextSend('conversation_read_only');
    openChat(server);
    await pressControl('Is it still available?');
    await screen.findByText('Not sent');

    await pressControl('Retry');

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it('offers no Retry once the conversation is read-only', async () => {
    const chat = stubChat(server);
    chat.handleSend.mockImplementation((socket, { clientId }) => {
      server.stubRoute('GET /conversations/7', buildConversation({ readOnlyReason: 'listing_deleted' }));
      socket.emit('message:error', { clientId, code: 'conversation_read_only' });
    });
    openChat(server);

    await pressControl('Is it still available?');

    await screen.findByText(/^The listing was deleted/);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it.each([50, 5000])('opens a conversation of %i messages with its latest 16 rows', async messageCount => {
    stubChat(server).storeMessages(messageCount);

    openChat(server);

    await screen.findByText(`Message ${messageCount}`);
    expect(screen.getAllByText(/^Message \d+$/)).toHaveLength(16);
  });

  it('reaches the safety tip by loading the older page', async () => {
    stubChat(server).storeMessages(60);
    openChat(server);
    const list = await screen.findByLabelText('Conversation');
    expect(screen.queryByText(/^Never pay a deposit/)).toBeNull();

    fireEvent(list, 'endReached');

    expect(await screen.findByText(/^Never pay a deposit/)).toBeOnTheScreen();
  });

  it('renders only the new row when a message arrives', async () => {
    const renderBubble = jest.spyOn(textBubbleModule, 'TextBubble');
    const chat = stubChat(server);
    chat.storeMessages(3);
    openChat(server);
    await waitFor(() => expect(chat.readEvents).not.toEqual([]));
    renderBubble.mockClear();

    chat.emitMessage();

    await screen.findByText('Message 4');
    // A catch-up request that is in flight can deliver the new message a second time.
    const renderedBodies = new Set(renderBubble.mock.calls.map(([{ item }]) => item.message.body));
    expect(renderedBodies).toEqual(new Set(['Message 4']));
  });

  it('replaces the composer with the reason in a read-only conversation', async () => {
    stubChat(server, { readOnlyReason: 'member_deleted', otherMember: buildPublicUser({ isDeleted: true }) });

    openChat(server);

    expect(await screen.findByText(/^This member deleted their account/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it.each([
    ['Salam', 'left'],
    ['مازال كاين؟', 'right'],
  ])('aligns "%s" to the %s', async (body, textAlign) => {
    stubChat(server).storeMessage({ body });

    openChat(server);

    expect(await screen.findByText(body)).toHaveStyle({ textAlign });
  });

  it('draws a placeholder for a removed photo', async () => {
    stubChat(server).storeMessage({ type: 'photo', body: null, isRemoved: true });

    openChat(server);

    expect(await screen.findByText('This message was removed')).toBeOnTheScreen();
  });

  it('opens the report form from a long press on a received message', async () => {
    stubChat(server).storeMessage();
    openChat(server);

    fireEvent(await screen.findByText('Message 1'), 'longPress');
    await pressControl('Report this message');

    expect(await screen.findByRole('heading', { name: 'Report this message' })).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  it('renders no message row while the user types', async () => {
    const renderBubble = jest.spyOn(textBubbleModule, 'TextBubble');
    stubChat(server).storeMessages(3);
    openChat(server);
    await screen.findByText('Message 3');

    await enterText('Message', 'Sal');
    await enterText('Message', 'Salam');

    await screen.findByDisplayValue('Salam');
    expect(renderBubble).toHaveBeenCalledTimes(3);
  });

  it('keeps unsent text through a restart', async () => {
    stubChat(server);
    const services = openChat(server);
    await enterText('Message', 'Half a sen');
    await waitFor(() => expect(readStoredSlice(services, 'outbox').composerTexts).toHaveLength(1));
    screen.unmount();

    openChat(server, services);

    expect(await screen.findByDisplayValue('Half a sen')).toBeOnTheScreen();
  });

  it('refuses to send more than 2,000 characters', async () => {
    stubChat(server);
    openChat(server);

    await enterText('Message', 'a'.repeat(2003));

    expect(await screen.findByText('Too long to send. Remove 3 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('sends a photo from the gallery when the camera is denied', async () => {
    const chat = stubChat(server);
    const { permissions, photos } = openChat(server);
    permissions.requestPermission.mockResolvedValue('blocked');
    await pressControl('Add to the chat');

    await pressControl('Take a photo');

    await waitFor(() => expect(chat.messages).toMatchObject([{ type: 'photo' }]));
    expect(photos.takePhoto).not.toHaveBeenCalled();
  });
});

describe('the menu', () => {
  it.each([
    ['Report this member', 'Report this member'],
    ['Block', 'Block Yacine?'],
  ])('opens from "%s" the sheet "%s"', async (label, expectedTitle) => {
    stubChat(server);
    openChat(server);
    await pressControl('More options');

    await pressControl(label);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
