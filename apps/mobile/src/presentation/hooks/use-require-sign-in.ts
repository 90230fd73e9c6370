import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { selectIsSignedIn } from '../../data/session/session-slice';
import type { SignInReason } from '../navigation/route-types';
import { useAppSelector } from './use-store';

type RequireSignIn = (reason: SignInReason, action: () => void) => void;

/**
 * Returns a function that runs `action` at once for a member. A visitor is sent to sign-in, and `action` runs
 * when they return to the calling screen signed in.
 */
export function useRequireSignIn(): RequireSignIn {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isFocused = useIsFocused();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    if (isSignedIn) {
      pendingAction?.();
    }
  }, [isFocused, isSignedIn]);

  return useCallback(
    (reason, action) => {
      if (isSignedIn) {
        action();
        return;
      }
      pendingActionRef.current = action;
      navigation.navigate('SignIn', { reason });
    },
    [isSignedIn, navigation],
  );
}
