import { combineSlices } from '@reduxjs/toolkit';

import { decksSlice } from './decks-slice';
import { filtersSlice } from './filters-slice';
import { recentSearchesSlice } from './recent-searches-slice';
import { swipesSlice } from './swipes-slice';

/** Persisted as one value. Every list in it has a maximum size. */
export const browsingSlice = {
  reducerPath: 'browsing' as const,
  reducer: combineSlices(filtersSlice, decksSlice, swipesSlice, recentSearchesSlice),
};
