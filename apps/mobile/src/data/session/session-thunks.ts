import { sendRequest } from '../api/http-client';
import { usersApi } from '../api/users-api';
import { selectLanguage } from '../preferences/language-thunks';
import type { AppThunk } from '../store/store-types';
import { endSession, selectAccount, setUnrevokedToken } from './session-slice';

export function revokeSignedOutSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { unrevokedToken } = getState().session;
    if (!unrevokedToken) {
      return;
    }
    const headers = { Authorization: `Bearer ${unrevokedToken}` };
    const { error } = await dispatch(sendRequest({ method: 'POST', url: '/auth/logout', headers, data: {} }));
    if (!error || error.code === 'unauthorized') {
      dispatch(setUnrevokedToken(null));
    }
  };
}

/** Signs out at once, offline too. The server revokes the session, and stops its pushes, when it can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    dispatch(endSession());
    dispatch(setUnrevokedToken(token));
    await dispatch(revokeSignedOutSession());
  };
}

/** The server writes SMS, mail and pushes in the account's language, which follows that of the phone. */
export function syncAccountLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const account = selectAccount(getState());
    const language = selectLanguage(getState(), services.config.deviceLocale);
    if (account && !account.isSuspended && account.language !== language) {
      await dispatch(usersApi.endpoints.updateAccount.initiate({ language }, { track: false }));
    }
  };
}
