import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionClearingAction } from '../session/session-slice';

interface DealsState {
  /** The latest deal that was completed while the app was open. */
  completedReservationId: string | null;
  isReviewPromptOpen: boolean;
}

const initialState: DealsState = { completedReservationId: null, isReviewPromptOpen: false };

export const dealsSlice = createSlice({
  name: 'deals',
  initialState,
  reducers: {
    /** The seller learns of a completion from the response and from the socket. Only the first opens the prompt. */
    recordCompletedDeal(state, { payload: reservationId }: PayloadAction<string>) {
      if (state.completedReservationId !== reservationId) {
        state.completedReservationId = reservationId;
        state.isReviewPromptOpen = true;
      }
    },
    closeReviewPrompt(state) {
      state.isReviewPromptOpen = false;
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionClearingAction, () => initialState),
  selectors: {
    selectPromptedReservationId: state => (state.isReviewPromptOpen ? state.completedReservationId : null),
  },
});

export const { recordCompletedDeal, closeReviewPrompt } = dealsSlice.actions;
export const { selectPromptedReservationId } = dealsSlice.selectors;
