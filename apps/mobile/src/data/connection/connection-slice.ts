import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The Date header has a resolution of one second and arrives late, so smaller differences are noise. */
const CLOCK_TOLERANCE_MS = 30_000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, clockOffsetMs: 0 },
  reducers: {
    markOffline(state) {
      state.isOffline = true;
    },
    recordServerResponse(state, { payload }: PayloadAction<{ clockOffsetMs: number }>) {
      state.isOffline = false;
      if (Math.abs(payload.clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = payload.clockOffsetMs;
      }
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    /** Server time minus phone time. */
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const { markOffline, recordServerResponse } = connectionSlice.actions;
export const { selectIsOffline, selectClockOffsetMs } = connectionSlice.selectors;

/** Probes the server at once when the app is offline. */
export const retryConnection = createAction('connection/retryConnection');

/** Dispatched when the server answers after an offline period. Queued work is sent on it. */
export const resumeOnlineWork = createAction('connection/resumeOnlineWork');
