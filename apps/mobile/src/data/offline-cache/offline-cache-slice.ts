import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionClearingAction } from '../session/session-slice';

/** At three bytes a character this stays under 1 MB. Android cannot read a stored value above 2 MB. */
const MAX_TOTAL_JSON_LENGTH = 300_000;

/** The persisted copy of one RTK Query cache entry. */
export interface OfflineEntry {
  queryCacheKey: string;
  /** Another version of the app may expect another shape of `data`, and ignores the entry. */
  appVersion: string;
  data: unknown;
}

type MeasuredEntry = OfflineEntry & { jsonLength: number };

/** Most recently stored first. */
const initialState: MeasuredEntry[] = [];

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    /** Evicts the oldest entries that no longer fit. */
    storeOfflineEntry(entries, { payload: entry }: PayloadAction<OfflineEntry>) {
      const measuredEntry = { ...entry, jsonLength: JSON.stringify(entry).length };
      const otherEntries = entries.filter(({ queryCacheKey }) => queryCacheKey !== entry.queryCacheKey);

      const retainedEntries: MeasuredEntry[] = [];
      let totalJsonLength = 0;
      for (const candidate of [measuredEntry, ...otherEntries]) {
        if (totalJsonLength + candidate.jsonLength <= MAX_TOTAL_JSON_LENGTH) {
          retainedEntries.push(candidate);
          totalJsonLength += candidate.jsonLength;
        }
      }
      return retainedEntries;
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionClearingAction, () => initialState),
});

export const { storeOfflineEntry } = offlineCacheSlice.actions;
