import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False under another screen and in the background. A system prompt makes iOS `inactive`, which is still visible. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const [appStatus, setAppStatus] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppStatus);
    return () => subscription.remove();
  }, []);

  return isFocused && appStatus !== 'background';
}

/** Calls `onHide` when the screen is covered, unmounted or sent to the background. */
export function useOnScreenHide(onHide: () => void): void {
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? onHide : undefined), [isVisible, onHide]);
}
