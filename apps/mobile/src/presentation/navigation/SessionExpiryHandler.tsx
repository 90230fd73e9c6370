import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { acknowledgeSessionExpiry } from '../../data/session/session-slice';
import { useAppDispatch, useAppSelector } from '../hooks/use-store';

/** Opens sign-in after the server refused the session token. */
export function SessionExpiryHandler(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasExpired = useAppSelector(state => state.session.hasExpired);

  useEffect(() => {
    if (hasExpired) {
      dispatch(acknowledgeSessionExpiry());
      navigation.navigate('SignIn', { reason: 'expired' });
    }
  }, [dispatch, hasExpired, navigation]);

  return null;
}
