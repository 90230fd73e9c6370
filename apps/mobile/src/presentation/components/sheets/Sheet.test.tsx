import { screen, waitFor } from '@testing-library/react-native';

import { pressBackButton } from '../../../../test/back-button';
import { openChat, stubChat } from '../../../../test/chat-stub';
import { enterText, pressControl } from '../../../../test/render-app';
import { setUpStubServer } from '../../../../test/stub-server';

const server = setUpStubServer();

beforeEach(async () => {
  stubChat(server).storeMessage();
  openChat(server);
  await pressControl('Propose meeting');
  await screen.findByLabelText('Where');
}, 60_000);

it("closes on Android's Back, without leaving its screen", async () => {
  await pressBackButton();

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

it("asks before Android's Back discards typed text", async () => {
  await enterText('Where', 'Place Audin');

  await pressBackButton();

  expect(await screen.findByText('Close and lose what you typed?')).toBeOnTheScreen();
});

it('hides the screen below from screen readers', async () => {
  await waitFor(() => expect(screen.queryByText('Message 1')).toBeNull());
});
