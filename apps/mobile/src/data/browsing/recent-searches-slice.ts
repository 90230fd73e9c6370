import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { foldText } from '@tebdila/domain/text';

import { isSessionClearingAction } from '../session/session-slice';

const MAX_RECENT_SEARCHES = 8;

/** The latest query is first. */
const initialState: string[] = [];

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch(queries, { payload: query }: PayloadAction<string>) {
      const otherQueries = queries.filter(otherQuery => foldText(otherQuery) !== foldText(query));
      return [query, ...otherQueries].slice(0, MAX_RECENT_SEARCHES);
    },
    clearRecentSearches: () => initialState,
  },
  extraReducers: builder => builder.addMatcher(isSessionClearingAction, () => initialState),
});

export const { addRecentSearch, clearRecentSearches } = recentSearchesSlice.actions;
