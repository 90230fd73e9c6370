import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../api/api-error';
import { resumeOnlineWork } from '../connection/connection-slice';
import { selectUserId } from '../session/session-slice';
import { startApp } from '../store/lifecycle-slice';
import type { DraftValues } from './draft-values';

export const MAX_DRAFTS_PER_USER = 20;

export interface DraftContent {
  /** Sent as `clientId`, which makes publishing idempotent. */
  id: string;
  userId: string;
  /** The listing that the draft edits. Null for a new listing. */
  listingId: string | null;
  values: DraftValues;
}

export interface Draft extends DraftContent {
  status: 'editing' | 'queued' | 'failed';
  /** Set while `status` is `failed`. */
  error: ApiError | null;
  /** The URL of each photo that is already on the server, by file name. */
  uploadedUrls: Record<string, string>;
  /** True when the draft was edited after a submission, which the server may have received. */
  wasReopened: boolean;
}

interface UploadProgress {
  fileName: string;
  fraction: number;
}

interface Publication {
  draftId: string;
  listingId: string;
}

export type DraftOutcome =
  { type: 'published' | 'edited'; listingId: string } | { type: 'failed'; title: string };

interface DraftsState {
  /** Newest first. */
  items: Draft[];
  uploadProgress: UploadProgress | null;
  /** What the latest drafts became, for a form that is still open. */
  publications: Publication[];
  /** The draft whose form is in front. That form shows the outcome of its submission. */
  openDraftId: string | null;
  /** The outcome of any other draft, until a toast has shown it. */
  backgroundOutcome: DraftOutcome | null;
}

const initialState: DraftsState = {
  items: [],
  uploadProgress: null,
  publications: [],
  openDraftId: null,
  backgroundOutcome: null,
};

function findDraft(state: DraftsState, draftId: string): Draft | undefined {
  return state.items.find(draft => draft.id === draftId);
}

/** Ignores a draft that was deleted while its request was in flight. */
function updateDraft(state: DraftsState, draftId: string, changes: Partial<Draft>): void {
  Object.assign(findDraft(state, draftId) ?? {}, changes);
}

function recordOutcome(state: DraftsState, draftId: string, outcome: DraftOutcome): void {
  if (draftId !== state.openDraftId) {
    state.backgroundOutcome = outcome;
  }
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft(state, { payload: content }: PayloadAction<DraftContent>) {
      const draft = findDraft(state, content.id);
      if (draft) {
        draft.values = content.values;
      } else {
        state.items.unshift({
          ...content,
          status: 'editing',
          error: null,
          uploadedUrls: {},
          wasReopened: false,
        });
      }
    },
    queueDraft(state, { payload: draftId }: PayloadAction<string>) {
      updateDraft(state, draftId, { status: 'queued', error: null });
    },
    reopenDraft(state, { payload: draftId }: PayloadAction<string>) {
      updateDraft(state, draftId, { status: 'editing', error: null, wasReopened: true });
    },
    markDraftFailed(
      state,
      { payload: { draftId, error } }: PayloadAction<{ draftId: string; error: ApiError }>,
    ) {
      const draft = findDraft(state, draftId);
      if (draft) {
        updateDraft(state, draftId, { status: 'failed', error });
        recordOutcome(state, draftId, { type: 'failed', title: draft.values.title });
      }
    },
    setUploadedUrls(state, { payload }: PayloadAction<Pick<Draft, 'id' | 'uploadedUrls'>>) {
      updateDraft(state, payload.id, { uploadedUrls: payload.uploadedUrls });
    },
    setUploadProgress(state, { payload }: PayloadAction<UploadProgress | null>) {
      state.uploadProgress = payload;
    },
    completeDraft(state, { payload: { draftId, listingId } }: PayloadAction<Publication>) {
      const isEdit = findDraft(state, draftId)?.listingId === listingId;
      recordOutcome(state, draftId, { type: isEdit ? 'edited' : 'published', listingId });
      state.items = state.items.filter(draft => draft.id !== draftId);
      state.publications = [{ draftId, listingId }, ...state.publications].slice(0, MAX_DRAFTS_PER_USER);
    },
    setOpenDraftId(state, { payload: draftId }: PayloadAction<string | null>) {
      state.openDraftId = draftId;
    },
    clearBackgroundOutcome(state) {
      state.backgroundOutcome = null;
    },
    deleteDrafts(state, { payload: draftIds }: PayloadAction<string[]>) {
      state.items = state.items.filter(draft => !draftIds.includes(draft.id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startApp, state => {
        state.openDraftId = null;
        state.uploadProgress = null;
      })
      .addMatcher(isAnyOf(startApp, resumeOnlineWork), state => {
        for (const draft of state.items.filter(({ error }) => error?.isRecoverable)) {
          updateDraft(state, draft.id, { status: 'queued', error: null });
        }
      }),
  selectors: {
    selectDraft: findDraft,
    selectDraftCount: (state, userId: string | null) =>
      state.items.filter(draft => draft.userId === userId).length,
    selectUploadProgress: state => state.uploadProgress,
    selectPublishedListingId: (state, draftId: string) =>
      state.publications.find(publication => publication.draftId === draftId)?.listingId,
  },
});

export const {
  saveDraft,
  queueDraft,
  reopenDraft,
  markDraftFailed,
  setUploadedUrls,
  setUploadProgress,
  completeDraft,
  setOpenDraftId,
  clearBackgroundOutcome,
  deleteDrafts,
} = draftsSlice.actions;
export const { selectDraft, selectDraftCount, selectUploadProgress, selectPublishedListingId } =
  draftsSlice.selectors;

/** The drafts of the signed-in member, newest first. */
export const selectOwnDrafts = createSelector(
  [(state: { drafts: DraftsState }) => state.drafts.items, selectUserId],
  (drafts, userId) => drafts.filter(draft => draft.userId === userId),
);
