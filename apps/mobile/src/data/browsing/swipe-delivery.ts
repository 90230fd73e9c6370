import type { ApiError } from '../api/api-error';
import { baseApi } from '../api/base-api';
import { getFavouriteTags } from '../api/favourites-api';
import { sendRequest } from '../api/http-client';
import { selectIsOffline } from '../connection/connection-slice';
import { selectIsSignedIn } from '../session/session-slice';
import type { AppThunk, RootState } from '../store/store-types';
import { selectOwnSwipes } from './browsing-selectors';
import { removeSwipes, setSaveError, type QueuedSwipe } from './swipes-slice';

const SWIPE_PATHS = { save: '/favourites', hide: '/hides' };

/** Returns the oldest swipe of the signed-in member, unless nothing can be sent now. */
export function selectNextSwipeToSend(state: RootState): QueuedSwipe | undefined {
  const canSend = state.lifecycle.isStarted && selectIsSignedIn(state) && !selectIsOffline(state);
  return canSend ? selectOwnSwipes(state)[0] : undefined;
}

/** Resolves with the error when `swipe` stays queued for a retry. Every request is idempotent. */
export function sendSwipe(swipe: QueuedSwipe): AppThunk<Promise<ApiError | undefined>> {
  return async dispatch => {
    const { error } = await dispatch(
      sendRequest({
        method: swipe.isUndo ? 'DELETE' : 'PUT',
        url: `${SWIPE_PATHS[swipe.type]}/${swipe.listingId}`,
      }),
    );
    if (error?.isRecoverable) {
      return error;
    }
    dispatch(removeSwipes([swipe]));
    if (swipe.type === 'save') {
      dispatch(error ? setSaveError(error) : baseApi.util.invalidateTags(getFavouriteTags(swipe.listingId)));
    }
    return undefined;
  };
}
