import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../api/api-error';
import { startSession } from '../session/session-slice';

/** Only a visitor's hides can reach this size. The oldest are then dropped. */
const MAX_QUEUED_SWIPES = 1000;

export type SwipeType = 'save' | 'hide';

export interface QueuedSwipe {
  id: string;
  /** Null for a visitor's hide, which stays queued until sign-in. */
  userId: string | null;
  listingId: string;
  type: SwipeType;
  /** True when the entry reverts an earlier swipe of the same `type`. */
  isUndo: boolean;
  createdAtMs: number;
}

interface SwipesState {
  /** The swipes that the server has not confirmed, oldest first. */
  queue: QueuedSwipe[];
  /** Why the server refused a save, until the feed has shown it. */
  saveError: ApiError | null;
}

const initialState: SwipesState = { queue: [], saveError: null };

function hasSameTarget(first: QueuedSwipe, second: QueuedSwipe): boolean {
  return first.userId === second.userId && first.listingId === second.listingId && first.type === second.type;
}

export const swipesSlice = createSlice({
  name: 'swipes',
  initialState,
  reducers: {
    enqueueSwipe: {
      prepare: (swipe: Omit<QueuedSwipe, 'id' | 'createdAtMs'>) => ({
        payload: { ...swipe, id: nanoid(), createdAtMs: Date.now() },
      }),
      reducer(state, { payload: swipe }: PayloadAction<QueuedSwipe>) {
        const otherSwipes = state.queue.filter(queuedSwipe => !hasSameTarget(queuedSwipe, swipe));
        // A member's swipe may already be on the server, so its undo is sent. A visitor's never is.
        const isVisitorUndo = swipe.isUndo && swipe.userId === null;
        state.queue = isVisitorUndo ? otherSwipes : [...otherSwipes, swipe].slice(-MAX_QUEUED_SWIPES);
      },
    },
    removeSwipes(state, { payload: swipes }: PayloadAction<QueuedSwipe[]>) {
      const removedIds = new Set(swipes.map(swipe => swipe.id));
      state.queue = state.queue.filter(swipe => !removedIds.has(swipe.id));
    },
    setSaveError(state, { payload }: PayloadAction<ApiError | null>) {
      state.saveError = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(startSession, (state, { payload: session }) => {
      for (const swipe of state.queue) {
        swipe.userId ??= session.user.id;
      }
    }),
});

export const { enqueueSwipe, removeSwipes, setSaveError } = swipesSlice.actions;
