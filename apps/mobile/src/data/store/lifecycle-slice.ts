import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedRoute } from '../preferences/preferences-slice';

interface LifecycleState {
  /** True once the persisted state is loaded and the layout direction matches the language. */
  isStarted: boolean;
  /** The screens that were open before a restart for a change of direction. */
  restoredRoutes: SavedRoute[];
}

const initialState: LifecycleState = { isStarted: false, restoredRoutes: [] };

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    startApp: (_state, { payload }: PayloadAction<SavedRoute[]>) => ({
      isStarted: true,
      restoredRoutes: payload,
    }),
    /** The root component unmounted. Listeners release their subscriptions and timers. */
    stopApp: () => initialState,
  },
});

export const { startApp, stopApp } = lifecycleSlice.actions;
export const enterForeground = createAction('lifecycle/enterForeground');
