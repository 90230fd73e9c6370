import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '../api/base-api';
import { sendRequest } from '../api/http-client';
import { enterForeground, startApp, stopApp } from '../store/lifecycle-slice';
import type { StartListening } from '../store/store-types';
import { markOffline, resumeOnlineWork, retryConnection, selectIsOffline } from './connection-slice';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;
const MIN_RESUME_INTERVAL_MS = 3000;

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

  // When some requests fail and others succeed, the requests of one resumption would cause the next at once.
  let resumedAtMs = 0;
  startListening({
    predicate: (_action, state, previousState) => selectIsOffline(previousState) && !selectIsOffline(state),
    effect: async (_action, { dispatch, getState, cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      if (Date.now() - resumedAtMs < MIN_RESUME_INTERVAL_MS) {
        await delay(MIN_RESUME_INTERVAL_MS);
      }
      if (!selectIsOffline(getState()) && getState().lifecycle.isStarted) {
        resumedAtMs = Date.now();
        dispatch(resumeOnlineWork());
        dispatch(baseApi.internalActions.onOnline());
      }
    },
  });
}
