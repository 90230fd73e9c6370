import { isAnyOf } from '@reduxjs/toolkit';

import type { ApiError } from '../api/api-error';
import { listingsApi } from '../api/listings-api';
import { resumeOnlineWork, selectIsOffline } from '../connection/connection-slice';
import { selectIdentityPhotoFileNames } from '../identity/identity-photos-slice';
import { selectOutboxFileNames } from '../outbox/outbox-slice';
import { endSession, selectIsSignedIn, startSession } from '../session/session-slice';
import { startApp } from '../store/lifecycle-slice';
import { persistSlice } from '../store/persistence';
import type { AppThunk, RootState, StartListening } from '../store/store-types';
import { submitDraft } from './draft-submission';
import { listPhotoFileNames } from './draft-values';
import { deleteDrafts, markDraftFailed, queueDraft, selectOwnDrafts, type Draft } from './drafts-slice';

const UNEXPECTED_ERROR: ApiError = { code: 'internal_error', isRecoverable: false };

function selectNextDraftToSubmit(state: RootState): Draft | undefined {
  if (!state.lifecycle.isStarted || selectIsOffline(state)) {
    return undefined;
  }
  return selectOwnDrafts(state)
    .filter(draft => draft.status === 'queued')
    .at(-1);
}

function selectDraftFileNames(state: RootState): string[] {
  return state.drafts.items.flatMap(draft => listPhotoFileNames(draft.values));
}

/** Deletes those of `fileNames` that no draft, unsent message or identity check uses. */
function deleteUnusedFiles(fileNames: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const usedFileNames = new Set([
      ...selectDraftFileNames(getState()),
      ...selectOutboxFileNames(getState()),
      ...selectIdentityPhotoFileNames(getState()),
    ]);
    const unusedFileNames = fileNames.filter(fileName => !usedFileNames.has(fileName));
    if (unusedFileNames.length > 0) {
      // Stored first, so that a restart cannot bring back a draft whose files are gone.
      await dispatch(persistSlice('drafts'));
      await Promise.all(unusedFileNames.map(fileName => services.fileStorage.deleteFile(fileName)));
    }
  };
}

export function registerDraftsListeners(startListening: StartListening): void {
  // Unsubscribing keeps one loop at a time. That loop also finds the drafts queued while it runs.
  startListening({
    matcher: isAnyOf(queueDraft, startApp, startSession, resumeOnlineWork),
    effect: async (_action, { dispatch, getState, subscribe, unsubscribe, extra }) => {
      unsubscribe();
      let draft = selectNextDraftToSubmit(getState());
      while (draft) {
        try {
          await dispatch(submitDraft(draft));
        } catch (error) {
          extra.services.crashReporter.reportError(error);
          dispatch(markDraftFailed({ draftId: draft.id, error: UNEXPECTED_ERROR }));
        }
        draft = selectNextDraftToSubmit(getState());
      }
      subscribe();
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.drafts.items !== previousState.drafts.items,
    effect: (_action, { dispatch, getOriginalState }) =>
      dispatch(deleteUnusedFiles(selectDraftFileNames(getOriginalState()))),
  });

  // Removes the files of a process that ended between importing a file and storing its name. A restored
  // session proves that the persisted state was read, so an empty list of drafts is not a failed read.
  startListening({
    actionCreator: startApp,
    effect: async (_action, { dispatch, getState, extra }) => {
      if (selectIsSignedIn(getState())) {
        await dispatch(deleteUnusedFiles(await extra.services.fileStorage.listFileNames()));
      }
    },
  });

  startListening({
    matcher: listingsApi.endpoints.deleteListing.matchFulfilled,
    effect: ({ meta }, { dispatch, getState }) => {
      const editDrafts = selectOwnDrafts(getState()).filter(
        draft => draft.listingId === meta.arg.originalArgs,
      );
      dispatch(deleteDrafts(editDrafts.map(draft => draft.id)));
    },
  });

  startListening({
    actionCreator: endSession,
    effect: (_action, { dispatch, getOriginalState }) => {
      dispatch(deleteDrafts(selectOwnDrafts(getOriginalState()).map(draft => draft.id)));
    },
  });
}
