import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinates } from '@tebdila/domain/geo';
import type { Language } from '@tebdila/domain/languages';

import { enqueueSwipe } from '../browsing/swipes-slice';

export type ThemePreference = 'system' | 'light' | 'dark';

/** A position that is already snapped to its geohash cell. */
export interface UserLocation extends Coordinates {
  source: 'device' | 'wilaya';
  wilaya: number;
}

export interface SavedRoute {
  name: string;
  params?: object;
}

interface PreferencesState {
  /** Null until the user chooses one. */
  language: Language | null;
  theme: ThemePreference;
  /** Null until onboarding ends. */
  location: UserLocation | null;
  /** Set while the app restarts to change its layout direction. Holds the screens to reopen. */
  directionRestart: { routes: SavedRoute[] } | null;
  /** The listing of a link that opened the app. It waits here until onboarding, which can restart the app, ends. */
  linkedListingId?: string | null;
  /** True from installation until the first swipe. */
  hasSwipeHint: boolean;
}

const initialState: PreferencesState = {
  language: null,
  theme: 'system',
  location: null,
  directionRestart: null,
  hasSwipeHint: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(enqueueSwipe, state => {
      state.hasSwipeHint = false;
    }),
  selectors: {
    selectThemePreference: state => state.theme,
    selectLocation: state => state.location,
  },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectThemePreference, selectLocation } = preferencesSlice.selectors;
