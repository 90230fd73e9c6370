import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Page } from '@tebdila/domain/schemas/common';
import type { FeedItem } from '@tebdila/domain/schemas/feed';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { SwapMatch } from '@tebdila/domain/schemas/swap-match';

import type { Cursor } from '../api/base-api';
import { isSessionClearingAction } from '../session/session-slice';
import type { SwipeType } from './swipes-slice';

/** More than a user can swipe while one request is in flight. */
const MAX_REMOVED_IDS = 100;

export const DECK_NAMES = ['nearby', 'matches'] as const;
export type DeckName = (typeof DECK_NAMES)[number];

export type DeckItem = FeedItem | SwapMatch;

export interface Swipe {
  item: DeckItem;
  type: SwipeType;
}

/** A deck is a queue: a swipe removes its head, so its size does not grow with the length of a session. */
interface Deck {
  /** Identifies the location and filters that `items` were loaded for. */
  criteriaKey: string | null;
  items: DeckItem[];
  nextCursor: Cursor;
  lastSwipe: Swipe | null;
  /** The latest listings to leave the deck. A response that was already in flight can still hold them. */
  removedIds: string[];
}

export interface ReceivedPage {
  deckName: DeckName;
  criteriaKey: string;
  cursor: Cursor;
  page: Page<DeckItem>;
}

const EMPTY_DECK: Deck = { criteriaKey: null, items: [], nextCursor: null, lastSwipe: null, removedIds: [] };

const initialState: Record<DeckName, Deck> = { nearby: EMPTY_DECK, matches: EMPTY_DECK };

function removeItem(deck: Deck, listingId: string): void {
  deck.items = deck.items.filter(item => item.id !== listingId);
  deck.removedIds = [...deck.removedIds, listingId].slice(-MAX_REMOVED_IDS);
}

function appendPage(deck: Deck, page: Page<DeckItem>): void {
  const excludedIds = new Set([
    ...deck.removedIds,
    ...deck.items.map(item => item.id),
    deck.lastSwipe?.item.id,
  ]);
  deck.items.push(...page.items.filter(item => !excludedIds.has(item.id)));
  deck.nextCursor = page.nextCursor;
}

function reloadDeck(deck: Deck, firstPage: Page<DeckItem>): void {
  // The server cannot leave out a visitor's hides. Starting over would download every hidden page again.
  const isWholePageSwiped = firstPage.items.length === 0 && firstPage.nextCursor !== null;
  if (isWholePageSwiped && deck.nextCursor !== null) {
    return;
  }
  // The top card can be under the user's finger, so it stays on top unless the page proves that it is gone.
  const hasMorePages = firstPage.nextCursor !== null;
  const [topItem] = deck.items;
  const reloadedTopItem = firstPage.items.find(item => item.id === topItem?.id);
  const keptItem = reloadedTopItem ?? (hasMorePages ? topItem : undefined);
  deck.items = keptItem ? [keptItem] : [];
  appendPage(deck, firstPage);
}

export const decksSlice = createSlice({
  name: 'decks',
  initialState,
  reducers: {
    addDeckPage(state, { payload: { deckName, criteriaKey, cursor, page } }: PayloadAction<ReceivedPage>) {
      const deck = state[deckName];
      const hasSameCriteria = deck.criteriaKey === criteriaKey;
      if (cursor === null && hasSameCriteria) {
        reloadDeck(deck, page);
      } else if (cursor === null) {
        Object.assign(deck, { criteriaKey, items: [], lastSwipe: null });
        appendPage(deck, page);
      } else if (hasSameCriteria && cursor === deck.nextCursor) {
        appendPage(deck, page);
      }
    },
    applySwipe(state, { payload: { deckName, swipe } }: PayloadAction<{ deckName: DeckName; swipe: Swipe }>) {
      state[deckName].lastSwipe = swipe;
      removeItem(state.nearby, swipe.item.id);
      // A listing that is saved from the nearby deck is still a match, and becomes a mutual one.
      if (deckName === 'matches' || swipe.type === 'hide') {
        removeItem(state.matches, swipe.item.id);
      }
    },
    revertLastSwipe(state, { payload: deckName }: PayloadAction<DeckName>) {
      const item = state[deckName].lastSwipe?.item;
      if (!item) {
        return;
      }
      state[deckName].items.unshift(item);
      state[deckName].lastSwipe = null;
      for (const deck of Object.values(state)) {
        deck.removedIds = deck.removedIds.filter(id => id !== item.id);
      }
    },
    removeNearbyItem(state, { payload: listingId }: PayloadAction<string>) {
      removeItem(state.nearby, listingId);
    },
    /** Copies the fields that a card draws from a newer response. */
    updateDeckItem(
      state,
      { payload: { id, title, priceDzd, mode, status, photos } }: PayloadAction<Listing>,
    ) {
      for (const deck of Object.values(state)) {
        deck.items = deck.items.map(item =>
          item.id === id ? { ...item, title, priceDzd, mode, status, photos } : item,
        );
      }
    },
    /** Leaves `removedIds` as it is, so that a reload can bring the listing back. */
    removeDeckItem(state, { payload: listingId }: PayloadAction<string>) {
      for (const deck of Object.values(state)) {
        deck.items = deck.items.filter(item => item.id !== listingId);
      }
    },
    clearSwipeHistory(state) {
      for (const deck of Object.values(state)) {
        deck.lastSwipe = null;
        deck.removedIds = [];
      }
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionClearingAction, () => initialState),
});

export const {
  addDeckPage,
  applySwipe,
  revertLastSwipe,
  removeNearbyItem,
  updateDeckItem,
  removeDeckItem,
  clearSwipeHistory,
} = decksSlice.actions;
