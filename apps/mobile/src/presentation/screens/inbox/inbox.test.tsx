import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildConversation, buildMessage, stubChat, waitUntilConnected } from '../../../../test/chat-stub';
import { pressControl, renderApp } from '../../../../test/render-app';
import { expectLatestQuery } from '../../../../test/request-assertions';
import { buildAccount, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';
import { createTestServices } from '../../../../test/test-services';

const server = setUpStubServer();

describe('the inbox', () => {
  beforeEach(() => {
    const secondConversation = {
      id: '8',
      unreadCount: 3,
      otherMember: buildPublicUser({ id: '3', displayName: 'Lina' }),
    };
    server.stubRoute(
      'GET /conversations',
      buildPage([buildConversation(), buildConversation(secondConversation)]),
    );
  });

  function openInbox(services?) {
    renderApp(server, {
      account: buildAccount(),
      route: { name: 'Tabs', params: { screen: 'Inbox' } },
      services,
    });
    return screen.findByText('Lina');
  }

  it('groups the conversations of a listing under one title', async () => {
    await openInbox();

    expect(screen.getAllByText('iPhone 13 128 Go')).toHaveLength(1);
  });

  it('shows the unread count of a conversation', async () => {
    await openInbox();

    expect(screen.getByRole('button', { name: /Lina/ })).toHaveAccessibilityValue({
      text: '3 unread messages',
    });
  });

  it('opens a listed chat for writing when its requests get no response', async () => {
    const row = await openInbox();
    server.dropAllRequests();
    fireEvent.press(row);

    await pressControl('Is it still available?');

    expect(await within(screen.getByLabelText('Conversation')).findByText('Pending')).toBeOnTheScreen();
  });

  it('shows a chat with its earlier messages after an offline restart', async () => {
    stubChat(server).storeMessages(2);
    const services = createTestServices();
    await openInbox(services);
    fireEvent.press(screen.getByText('Yacine'));
    await waitFor(() =>
      expect(services.keyValueStorage.values.get('tebdila.offlineCache')).toContain('Message 1'),
    );
    screen.unmount();
    server.dropAllRequests();

    await openInbox(services);
    fireEvent.press(screen.getByText('Yacine'));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('previews an unsent message', async () => {
    stubChat(server).refuseNextSend('conversation_read_only');
    await openInbox();
    fireEvent.press(screen.getByText('Yacine'));
    await pressControl('Is it still available?');

    await pressControl('Back');

    expect(await screen.findByText('You: Is it still available?')).toBeOnTheScreen();
  });

  it('requests the chosen filter', async () => {
    await openInbox();

    await pressControl('Unread', 'tab');

    await expectLatestQuery(server, 'GET /conversations', { filter: 'unread' });
  });

  it('updates the tab badge when a message arrives', async () => {
    await openInbox();
    await waitUntilConnected(server);
    server.stubRoute('GET /conversations/unread-count', { count: 4 });

    server.sockets.emit('message:new', buildMessage(1));

    const tab = screen.getByRole('tab', { name: /^Inbox/ });
    expect(await within(tab).findByText('4', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
