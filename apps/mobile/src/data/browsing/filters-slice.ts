import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_RADIUS_KM, RADIUS_OPTIONS_KM } from '@tebdila/domain/limits';
import type { SavedSearch } from '@tebdila/domain/schemas/saved-search';

const FILTER_NAMES = ['radius', 'category', 'mode', 'min', 'max'] as const;

/** Parameters of `GET /listings`. Null leaves one out, so a null `radius` is the whole country. */
export type Filters = Pick<SavedSearch, (typeof FILTER_NAMES)[number]>;

export const DEFAULT_FILTERS: Filters = {
  radius: DEFAULT_RADIUS_KM,
  category: null,
  mode: null,
  min: null,
  max: null,
};

export function countActiveFilters(filters: Filters): number {
  return FILTER_NAMES.filter(name => filters[name] !== DEFAULT_FILTERS[name]).length;
}

/** True when a filter other than the radius is set. */
export function hasListingFilters(filters: Filters): boolean {
  return countActiveFilters({ ...filters, radius: DEFAULT_FILTERS.radius }) > 0;
}

export function getWiderRadius(radiusKm: number): Filters['radius'] {
  return RADIUS_OPTIONS_KM.find(option => option > radiusKm) ?? null;
}

export const filtersSlice = createSlice({
  name: 'filters',
  initialState: DEFAULT_FILTERS,
  reducers: {
    updateFilters: (state, { payload }: PayloadAction<Partial<Filters>>) => ({ ...state, ...payload }),
  },
});

export const { updateFilters } = filtersSlice.actions;
