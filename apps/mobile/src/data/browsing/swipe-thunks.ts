import { hidesApi } from '../api/hides-api';
import { selectUserId } from '../session/session-slice';
import type { AppThunk } from '../store/store-types';
import { selectOwnSwipes } from './browsing-selectors';
import {
  addDeckPage,
  applySwipe,
  clearSwipeHistory,
  revertLastSwipe,
  type DeckName,
  type ReceivedPage,
  type Swipe,
} from './decks-slice';
import { enqueueSwipe, removeSwipes } from './swipes-slice';

/** Adds a page to its deck, without the listings whose swipes the server does not know of yet. */
export function receiveDeckPage({ page, ...request }: ReceivedPage): AppThunk {
  return (dispatch, getState) => {
    const swipes = selectOwnSwipes(getState()).filter(swipe => !swipe.isUndo);
    const swipedIds = new Set(swipes.map(swipe => swipe.listingId));
    const items = page.items.filter(item => !swipedIds.has(item.id));
    dispatch(addDeckPage({ ...request, page: { ...page, items } }));
  };
}

export function commitSwipe(deckName: DeckName, swipe: Swipe): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    dispatch(applySwipe({ deckName, swipe }));
    dispatch(enqueueSwipe({ userId, listingId: swipe.item.id, type: swipe.type, isUndo: false }));
  };
}

export function undoLastSwipe(deckName: DeckName): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    const swipe = getState().browsing.decks[deckName].lastSwipe;
    if (!swipe) {
      return;
    }
    dispatch(revertLastSwipe(deckName));
    // A match can have been a favourite before the swipe, and then stays one.
    if (swipe.type === 'hide' || !swipe.item.isFavourite) {
      dispatch(enqueueSwipe({ userId, listingId: swipe.item.id, type: swipe.type, isUndo: true }));
    }
  };
}

/** Shows every hidden listing again, for a member or a visitor. Rejects with the `ApiError` of a failed request. */
export function clearHides(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUserId(getState()) !== null) {
      await dispatch(hidesApi.endpoints.deleteAllHides.initiate(undefined, { track: false })).unwrap();
    }
    dispatch(removeSwipes(selectOwnSwipes(getState()).filter(swipe => swipe.type === 'hide')));
    dispatch(clearSwipeHistory());
    dispatch(hidesApi.util.invalidateTags(['Feed', 'SwapMatches']));
  };
}
