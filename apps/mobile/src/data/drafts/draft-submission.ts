import type { Listing } from '@tebdila/domain/schemas/listing';

import type { ApiError } from '../api/api-error';
import { baseApi } from '../api/base-api';
import { sendRequest, type ApiResult } from '../api/http-client';
import { OWN_LISTING_TAGS } from '../api/listings-api';
import { uploadFile } from '../api/media-upload';
import type { AppThunk, RootState } from '../store/store-types';
import { convertValuesToInput, listPhotoFileNames } from './draft-values';
import {
  completeDraft,
  markDraftFailed,
  selectOwnDrafts,
  selectUploadProgress,
  setUploadedUrls,
  setUploadProgress,
  type Draft,
} from './drafts-slice';

/** Every change to the slice is written to storage, so progress is stored in steps. */
const PROGRESS_STEP_COUNT = 10;

const MISSING_FILE_ERROR: ApiError = { code: 'photo_corrupt', isRecoverable: false };

/** False once the member has reopened or deleted the draft, or is no longer the one signed in. */
function isStillQueued(state: RootState, { id, values }: Draft): boolean {
  const draft = selectOwnDrafts(state).find(ownDraft => ownDraft.id === id);
  return state.lifecycle.isStarted && draft?.status === 'queued' && draft.values === values;
}

function uploadPhoto(fileName: string): AppThunk<Promise<ApiResult<{ url: string }>>> {
  return async (dispatch, getState, { services }) => {
    // The phone reports the upload of a missing file as a network error, which would be retried forever.
    if (!(await services.fileStorage.listFileNames()).includes(fileName)) {
      return { error: MISSING_FILE_ERROR };
    }

    function storeProgress(exactFraction: number): void {
      const fraction = Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (fraction !== selectUploadProgress(getState())?.fraction) {
        dispatch(setUploadProgress({ fileName, fraction }));
      }
    }

    dispatch(setUploadProgress({ fileName, fraction: 0 }));
    const result = await dispatch(
      uploadFile({ fileName, mimeType: 'image/jpeg', onProgress: storeProgress }),
    );
    dispatch(setUploadProgress(null));
    return result;
  };
}

function sendListing(draft: Draft): AppThunk<Promise<ApiResult<Listing>>> {
  return async dispatch => {
    const photos = draft.values.photos.map(photo =>
      'url' in photo ? photo.url : draft.uploadedUrls[photo.fileName],
    );
    const input = { ...convertValuesToInput(draft.values), photos };

    function patchListing(listingId: string): Promise<ApiResult<Listing>> {
      return dispatch(sendRequest<Listing>({ method: 'PATCH', url: `/listings/${listingId}`, data: input }));
    }

    if (draft.listingId !== null) {
      return patchListing(draft.listingId);
    }
    const result = await dispatch(
      sendRequest<Listing>({ method: 'POST', url: '/listings', data: { ...input, clientId: draft.id } }),
    );
    // A repeated clientId returns the listing as it was first sent, without the edits made since.
    return result.data && draft.wasReopened ? patchListing(result.data.id) : result;
  };
}

/** Leaves the draft queued when a reconnection or a sign-in will send it again. */
function recordFailure(draft: Draft, error: ApiError): AppThunk {
  return (dispatch, getState) => {
    if (error.code !== 'offline' && isStillQueued(getState(), draft)) {
      dispatch(markDraftFailed({ draftId: draft.id, error }));
    }
  };
}

/** Uploads the photos that the server lacks, then publishes or edits the listing. */
export function submitDraft(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let { uploadedUrls } = draft;
    const missingFileNames = listPhotoFileNames(draft.values).filter(fileName => !uploadedUrls[fileName]);
    for (const fileName of missingFileNames) {
      const upload = await dispatch(uploadPhoto(fileName));
      if (upload.error) {
        dispatch(recordFailure(draft, upload.error));
        return;
      }
      uploadedUrls = { ...uploadedUrls, [fileName]: upload.data.url };
      dispatch(setUploadedUrls({ id: draft.id, uploadedUrls }));
      if (!isStillQueued(getState(), draft)) {
        return;
      }
    }

    const { data: listing, error } = await dispatch(sendListing({ ...draft, uploadedUrls }));
    const hasEarlierUploads = Object.keys(draft.uploadedUrls).length > 0;
    if (error?.code === 'media_not_owned' && hasEarlierUploads) {
      // The server has deleted the uploads of an old draft. It stays queued, so the next attempt repeats them.
      dispatch(setUploadedUrls({ id: draft.id, uploadedUrls: {} }));
      return;
    }
    if (error) {
      dispatch(recordFailure(draft, error));
      return;
    }
    dispatch(baseApi.util.invalidateTags([...OWN_LISTING_TAGS]));
    if (isStillQueued(getState(), draft)) {
      dispatch(completeDraft({ draftId: draft.id, listingId: listing.id }));
    }
  };
}
