import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '../api/base-api';
import { stopApp } from '../store/lifecycle-slice';
import type { StartListening } from '../store/store-types';
import { isSessionClearingAction, startSession } from './session-slice';

export function registerSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(isSessionClearingAction, stopApp),
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
    },
  });

  // These responses differ between a visitor and a member.
  startListening({
    actionCreator: startSession,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Listing', 'User']));
    },
  });
}
