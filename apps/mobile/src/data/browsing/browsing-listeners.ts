import { isAnyOf } from '@reduxjs/toolkit';
import { HIDE_TTL_DAYS } from '@tebdila/domain/limits';

import { getErrorCode } from '../api/api-error';
import { baseApi } from '../api/base-api';
import { favouritesApi } from '../api/favourites-api';
import { listingsApi } from '../api/listings-api';
import { offersApi } from '../api/offers-api';
import { refreshDeviceLocation } from '../preferences/location-thunks';
import { endSession, startSession } from '../session/session-slice';
import { enterForeground, startApp } from '../store/lifecycle-slice';
import type { StartListening } from '../store/store-types';
import { selectOwnSwipes } from './browsing-selectors';
import { clearSwipeHistory, removeDeckItem, removeNearbyItem, updateDeckItem } from './decks-slice';
import { selectNextSwipeToSend, sendSwipe } from './swipe-delivery';
import { removeSwipes } from './swipes-slice';

const HIDE_TTL_MS = HIDE_TTL_DAYS * 24 * 60 * 60 * 1000;
const DEFAULT_RETRY_DELAY_SEC = 10;
const FOREGROUND_RELOAD_INTERVAL_MS = 15 * 60 * 1000;

function registerSwipeSender(startListening: StartListening): void {
  // One effect runs at a time, so that the swipes reach the server in order.
  let isSending = false;

  startListening({
    predicate: (_action, state) => !isSending && selectNextSwipeToSend(state) !== undefined,
    effect: async (_action, { dispatch, getState, condition }) => {
      isSending = true;
      try {
        let swipe = selectNextSwipeToSend(getState());
        while (swipe) {
          const error = await dispatch(sendSwipe(swipe));
          if (error && selectNextSwipeToSend(getState())) {
            const retryDelayMs = (error.retryAfterSec ?? DEFAULT_RETRY_DELAY_SEC) * 1000;
            await condition((_nextAction, state) => !selectNextSwipeToSend(state), retryDelayMs);
          }
          swipe = selectNextSwipeToSend(getState());
        }
      } finally {
        isSending = false;
      }
    },
  });
}

function registerListingReloads(startListening: StartListening): void {
  let reloadedAtMs = Date.now();

  startListening({
    predicate: action =>
      enterForeground.match(action) && Date.now() - reloadedAtMs >= FOREGROUND_RELOAD_INTERVAL_MS,
    effect: async (_action, { dispatch }) => {
      reloadedAtMs = Date.now();
      dispatch(baseApi.util.invalidateTags(['Feed', 'SwapMatches']));
      await dispatch(refreshDeviceLocation());
    },
  });

  // Results that were loaded for a visitor mark no favourites.
  startListening({
    actionCreator: startSession,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Favourites']));
    },
  });
}

/** Applies to the stored decks what other screens learn about a listing. */
function registerDeckUpdates(startListening: StartListening): void {
  startListening({
    matcher: favouritesApi.endpoints.setFavourite.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      const { listingId, isFavourite } = meta.arg.originalArgs;
      if (isFavourite) {
        dispatch(removeNearbyItem(listingId));
      }
    },
  });

  startListening({
    matcher: offersApi.endpoints.createOffer.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      dispatch(removeDeckItem(meta.arg.originalArgs.listingId));
    },
  });

  startListening({
    matcher: listingsApi.endpoints.getListing.matchFulfilled,
    effect: ({ payload: listing }, { dispatch }) => {
      dispatch(listing.status === 'sold' ? removeDeckItem(listing.id) : updateDeckItem(listing));
    },
  });

  startListening({
    matcher: listingsApi.endpoints.getListing.matchRejected,
    effect: ({ payload: error, meta }, { dispatch }) => {
      if (getErrorCode(error) === 'listing_not_found') {
        dispatch(removeDeckItem(meta.arg.originalArgs));
      }
    },
  });
}

export function registerBrowsingListeners(startListening: StartListening): void {
  registerSwipeSender(startListening);
  registerListingReloads(startListening);
  registerDeckUpdates(startListening);

  startListening({
    matcher: isAnyOf(startApp, enterForeground),
    effect: (_action, { dispatch, getState }) => {
      const cutoffMs = Date.now() - HIDE_TTL_MS;
      const { queue } = getState().browsing.swipes;
      dispatch(removeSwipes(queue.filter(swipe => swipe.type === 'hide' && swipe.createdAtMs <= cutoffMs)));
    },
  });

  startListening({
    actionCreator: startApp,
    effect: (_action, { dispatch }) => {
      dispatch(clearSwipeHistory());
    },
  });

  // After a 401 the swipes stay, for the same member's next sign-in.
  startListening({
    actionCreator: endSession,
    effect: (_action, { dispatch, getOriginalState }) => {
      dispatch(removeSwipes(selectOwnSwipes(getOriginalState())));
    },
  });
}
