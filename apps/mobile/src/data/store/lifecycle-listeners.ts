import { AppState } from 'react-native';
import { REMEMBER_REHYDRATED } from 'redux-remember';

import { restartIfDirectionDiffers } from '../preferences/language-thunks';
import { refreshDeviceLocation } from '../preferences/location-thunks';
import { updatePreferences } from '../preferences/preferences-slice';
import { enterForeground, startApp, stopApp } from './lifecycle-slice';
import type { StartListening } from './store-types';

export function registerLifecycleListeners(startListening: StartListening): void {
  startListening({
    type: REMEMBER_REHYDRATED,
    effect: async (_action, { dispatch, getState, extra }) => {
      const { directionRestart } = getState().preferences;
      // At most one restart in a row: a phone that ignores the direction would otherwise restart forever.
      const isRestarting =
        directionRestart === null &&
        (await dispatch(restartIfDirectionDiffers([])).catch(extra.services.crashReporter.reportError));
      if (isRestarting !== true) {
        dispatch(updatePreferences({ directionRestart: null }));
        dispatch(startApp(directionRestart?.routes ?? []));
        await dispatch(refreshDeviceLocation());
      }
    },
  });

  startListening({
    actionCreator: startApp,
    effect: async (_action, { dispatch, condition }) => {
      const subscription = AppState.addEventListener('change', status => {
        if (status === 'active') {
          dispatch(enterForeground());
        }
      });
      await condition(stopApp.match);
      subscription.remove();
    },
  });
}
