import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionClearingAction } from '../session/session-slice';

interface ReviewDraft {
  reservationId: string;
  stars: number;
  comment: string;
}

interface DealsState {
  /** The latest deal that was completed while the app was open. */
  completedReservationId: string | null;
  isReviewPromptOpen: boolean;
  /** The input of the review sheet that closed last, so that closing it by accident loses nothing. */
  reviewDraft: ReviewDraft | null;
}

const initialState: DealsState = {
  completedReservationId: null,
  isReviewPromptOpen: false,
  reviewDraft: null,
};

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
    saveReviewDraft(state, { payload: draft }: PayloadAction<ReviewDraft>) {
      state.reviewDraft = draft;
    },
    closeReviewPrompt(state) {
      state.isReviewPromptOpen = false;
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionClearingAction, () => initialState),
  selectors: {
    selectReviewDraft: ({ reviewDraft }, reservationId: string) =>
      reviewDraft?.reservationId === reservationId ? reviewDraft : null,
    selectPromptedReservationId: state => (state.isReviewPromptOpen ? state.completedReservationId : null),
  },
});

export const { recordCompletedDeal, closeReviewPrompt, saveReviewDraft } = dealsSlice.actions;
export const { selectPromptedReservationId, selectReviewDraft } = dealsSlice.selectors;
