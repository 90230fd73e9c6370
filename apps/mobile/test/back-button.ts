import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

/** Calls the latest listener, which Android calls first. */
export async function pressBackButton() {
  // The effect that registers that listener can still be pending.
  await act(async () => undefined);
  const [, handleBackPress] = addListenerSpy.mock.lastCall;
  act(() => void handleBackPress());
}
