import {
  DEFAULT_LANGUAGE,
  findLanguageByLocale,
  getLanguageDirection,
  type Language,
} from '@tebdila/domain/languages';

import { persistSlice } from '../store/persistence';
import type { AppThunk, RootState } from '../store/store-types';
import { updatePreferences, type SavedRoute } from './preferences-slice';

export function selectLanguage(state: RootState, deviceLocale: string): Language {
  return state.preferences.language ?? findLanguageByLocale(deviceLocale) ?? DEFAULT_LANGUAGE;
}

/** Restarts the app onto `routes` when its layout direction is not that of the language. Resolves with true if so. */
export function restartIfDirectionDiffers(routes: SavedRoute[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const direction = getLanguageDirection(selectLanguage(getState(), services.config.deviceLocale));
    if (direction === services.layoutDirection.getDirection()) {
      return false;
    }
    dispatch(updatePreferences({ directionRestart: { routes } }));
    await dispatch(persistSlice('preferences'));
    await services.layoutDirection.restartWithDirection(direction);
    return true;
  };
}

/** `routes` is the stack to reopen if the change needs a restart. Resolves with true if it does. */
export function changeLanguage(language: Language, routes: SavedRoute[]): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(updatePreferences({ language }));
    return dispatch(restartIfDirectionDiffers(routes));
  };
}
