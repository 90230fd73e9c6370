import { isAnyOf } from '@reduxjs/toolkit';

import { authApi } from '../api/auth-api';
import { baseApi } from '../api/base-api';
import { usersApi } from '../api/users-api';
import { resumeOnlineWork } from '../connection/connection-slice';
import { enterForeground, startApp, stopApp } from '../store/lifecycle-slice';
import type { StartListening } from '../store/store-types';
import { isSessionClearingAction, selectIsSignedIn, setAccount, startSession } from './session-slice';
import { revokeSignedOutSession, syncAccountLanguage } from './session-thunks';

const isSignInResponse = isAnyOf(
  authApi.endpoints.verifySmsCode.matchFulfilled,
  authApi.endpoints.registerWithPhone.matchFulfilled,
  authApi.endpoints.registerWithEmail.matchFulfilled,
  authApi.endpoints.signInWithPassword.matchFulfilled,
  authApi.endpoints.resetPassword.matchFulfilled,
);

const isAccountResponse = isAnyOf(
  usersApi.endpoints.getAccount.matchFulfilled,
  usersApi.endpoints.updateAccount.matchFulfilled,
  authApi.endpoints.confirmEmail.matchFulfilled,
);

function registerAccountListeners(startListening: StartListening): void {
  // This subscription lasts until the cache is reset, so invalidating the tag `Account` always refetches.
  startListening({
    matcher: isAnyOf(startApp, startSession),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) {
        await dispatch(usersApi.endpoints.getAccount.initiate());
      }
    },
  });

  startListening({
    actionCreator: enterForeground,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Account']));
    },
  });

  startListening({
    matcher: isAccountResponse,
    effect: ({ payload: account }, { dispatch }) => {
      dispatch(setAccount(account));
    },
  });

  // A change that failed is sent again after the next `GET /me`.
  startListening({
    predicate: (action, state, previousState) =>
      usersApi.endpoints.getAccount.matchFulfilled(action) ||
      (state.lifecycle.isStarted && state.preferences.language !== previousState.preferences.language),
    effect: (_action, { dispatch }) => dispatch(syncAccountLanguage()),
  });
}

export function registerSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isSignInResponse,
    effect: ({ payload }, { dispatch }) => {
      if ('token' in payload) {
        dispatch(startSession(payload));
      }
    },
  });

  // These responses differ between a visitor and a member.
  startListening({
    actionCreator: startSession,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Listing', 'User']));
    },
  });

  startListening({
    matcher: isAnyOf(isSessionClearingAction, stopApp),
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
    },
  });

  startListening({
    matcher: isAnyOf(startApp, resumeOnlineWork),
    effect: (_action, { dispatch }) => dispatch(revokeSignedOutSession()),
  });

  registerAccountListeners(startListening);
}
