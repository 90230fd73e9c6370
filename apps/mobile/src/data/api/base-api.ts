import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Page } from '@tebdila/domain/schemas/common';

import type { ApiError } from './api-error';
import { sendRequest, type ApiRequest, type ApiResult } from './http-client';

const STALE_AFTER_SEC = 30;
const UNUSED_DATA_TTL_SEC = 600;

const runBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { dispatch, signal }) =>
  dispatch<Promise<ApiResult<unknown>>>(sendRequest({ ...request, signal }));

/** Each resource adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: runBaseQuery,
  tagTypes: [
    'Account',
    'User',
    'Listing',
    'OwnListings',
    'Feed',
    'SwapMatches',
    'Favourites',
    'SavedSearches',
    'Offer',
    'Reservation',
    'Waitlists',
    'Reviews',
    'Conversation',
    'Meeting',
    'Notifications',
    'Verification',
    'Reports',
    'Blocks',
  ],
  // By default one slow request would hold back the refetch of every other query.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: UNUSED_DATA_TTL_SEC,
  refetchOnMountOrArgChange: STALE_AFTER_SEC,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Null requests the first page. axios omits a null parameter. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list that takes `?cursor=`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};
