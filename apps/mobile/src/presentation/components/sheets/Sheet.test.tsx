import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openChat, stubChat } from '../../../../test/chat-stub';
import { enterText, pressControl } from '../../../../test/render-app';
import { setUpStubServer } from '../../../../test/stub-server';

const server = setUpStubServer();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Android calls the latest listener first. */
async function pressHardwareBack() {
  await act(async () => {});
  const [, listener] = addBackListener.mock.lastCall;
  listener();
}

beforeEach(async () => {
  stubChat(server).storeMessage();
  openChat(server);
  await pressControl('Propose meeting');
  await screen.findByLabelText('Where');
}, 60_000);

it("closes on Android's Back, without leaving its screen", async () => {
  await pressHardwareBack();

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

it("asks before Android's Back discards typed text", async () => {
  await enterText('Where', 'Place Audin');

  await pressHardwareBack();

  expect(await screen.findByText('Close and lose what you typed?')).toBeOnTheScreen();
});

it('hides the screen below from screen readers', async () => {
  await waitFor(() => expect(screen.queryByText('Message 1')).toBeNull());
});
