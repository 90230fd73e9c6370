import { baseApi } from '../api/base-api';
import { selectIsOffline } from '../connection/connection-slice';
import type { AppThunk, RootState, StartListening } from '../store/store-types';
import { storeOfflineEntry } from './offline-cache-slice';

/** The queries whose latest data can be read offline, after a restart too. */
export const OFFLINE_ENDPOINT_NAMES = [
  'listConversations',
  'getConversation',
  'getThread',
  'getMeeting',
  'getOffer',
  'listOffers',
  'listActionableReservations',
  'listOwnWaitlists',
  'listFavourites',
  'listSavedSearches',
  'listOwnListings',
  'getOwnListingCounts',
  'listNotifications',
];

const MAX_STORED_MESSAGE_COUNT = 50;

/** Keeps the latest messages of a thread, and the first page of a paged list. */
function truncateQueryData(data: unknown): unknown {
  if (Array.isArray(data)) {
    return data.slice(-MAX_STORED_MESSAGE_COUNT);
  }
  if (data instanceof Object && 'pages' in data && Array.isArray(data.pages)) {
    return { pages: data.pages.slice(0, 1), pageParams: [null] };
  }
  return data;
}

function storeChangedQueries(previousState: RootState): AppThunk {
  return (dispatch, getState, { services }) => {
    const { appVersion } = services.config;
    for (const [queryCacheKey, query] of Object.entries(getState().api.queries)) {
      const hasNewData =
        query?.data !== undefined && query.data !== previousState.api.queries[queryCacheKey]?.data;
      if (hasNewData && OFFLINE_ENDPOINT_NAMES.includes(query.endpointName)) {
        dispatch(storeOfflineEntry({ queryCacheKey, appVersion, data: truncateQueryData(query.data) }));
      }
    }
  };
}

/** Fills each query that a screen requested, and that has no data, from its stored entry. */
function restoreEmptyQueries(): AppThunk {
  return (dispatch, getState, { services }) => {
    for (const { queryCacheKey, appVersion, data } of getState().offlineCache) {
      const query = getState().api.queries[queryCacheKey];
      if (query && query.data === undefined && appVersion === services.config.appVersion) {
        const entry = { endpointName: query.endpointName, arg: query.originalArgs, value: data };
        // `baseApi` is typed without the endpoints that the resources inject.
        dispatch(baseApi.util.upsertQueryEntries([entry as never], { keepRequestState: true }));
      }
    }
  };
}

/** Stored entries are read only while offline, under the banner. Reconnecting fetches every query again. */
export function registerOfflineCacheListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getOriginalState }) => dispatch(storeChangedQueries(getOriginalState())),
  });

  startListening({
    predicate: (_action, state) => selectIsOffline(state),
    effect: (_action, { dispatch }) => dispatch(restoreEmptyQueries()),
  });
}
