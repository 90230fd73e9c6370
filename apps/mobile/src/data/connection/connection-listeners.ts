import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '../api/base-api';
import { sendRequest } from '../api/http-client';
import { enterForeground, startApp, stopApp } from '../store/lifecycle-slice';
import type { StartListening } from '../store/store-types';
import { markOffline, resumeOnlineWork, retryConnection, selectIsOffline } from './connection-slice';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;

export function registerConnectionListeners(startListening: StartListening): void {
  // NetInfo can report a connection that carries no data, so only a response ends the offline state.
  startListening({
    actionCreator: startApp,
    effect: async (_action, { dispatch, extra, condition }) => {
      const unsubscribe = extra.services.network.onConnectivityChange(isConnected => {
        dispatch(isConnected ? retryConnection() : markOffline());
      });
      await condition(stopApp.match);
      unsubscribe();
    },
  });

  startListening({
    matcher: isAnyOf(markOffline, retryConnection, enterForeground, stopApp),
    effect: async (action, { dispatch, getState, cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      let delayMs = markOffline.match(action) ? FIRST_PROBE_DELAY_MS : 0;
      while (selectIsOffline(getState()) && getState().lifecycle.isStarted) {
        await delay(delayMs);
        await dispatch(sendRequest({ url: '/health' }));
        delayMs = Math.min(delayMs * 2 + FIRST_PROBE_DELAY_MS, MAX_PROBE_DELAY_MS);
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) => selectIsOffline(previousState) && !selectIsOffline(state),
    effect: (_action, { dispatch }) => {
      dispatch(resumeOnlineWork());
      dispatch(baseApi.internalActions.onOnline());
    },
  });
}
