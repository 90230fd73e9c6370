import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IdentityImageType } from '@tebdila/domain/schemas/verification';

import { isSessionClearingAction } from '../session/session-slice';

/** Names of files in `FileStorage`. Persisted, because Android can end the process while the camera is open. */
export type IdentityPhotos = Partial<Record<IdentityImageType, string>>;

const initialState: IdentityPhotos = {};

export const identityPhotosSlice = createSlice({
  name: 'identityPhotos',
  initialState,
  reducers: {
    setIdentityPhoto(state, { payload }: PayloadAction<{ type: IdentityImageType; fileName: string }>) {
      state[payload.type] = payload.fileName;
    },
    clearIdentityPhotos: () => initialState,
  },
  // Unlike drafts and the outbox, ID photos are erased on a 401 too.
  extraReducers: builder => builder.addMatcher(isSessionClearingAction, () => initialState),
  selectors: {
    selectIdentityPhotoFileNames: state => Object.values(state),
    selectHasIdentityPhotos: state => Object.keys(state).length > 0,
  },
});

export const { setIdentityPhoto, clearIdentityPhotos } = identityPhotosSlice.actions;
export const { selectIdentityPhotoFileNames, selectHasIdentityPhotos } = identityPhotosSlice.selectors;
