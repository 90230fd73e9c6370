import { verificationsApi } from '../api/verifications-api';
import { persistSlice } from '../store/persistence';
import type { StartListening } from '../store/store-types';
import { clearIdentityPhotos, selectIdentityPhotoFileNames } from './identity-photos-slice';

const { getOwnVerification, submitVerification } = verificationsApi.endpoints;

export function registerIdentityPhotoListeners(startListening: StartListening): void {
  startListening({
    matcher: submitVerification.matchFulfilled,
    effect: ({ payload: verification }, { dispatch }) => {
      dispatch(
        verificationsApi.util.updateQueryData('getOwnVerification', undefined, () => ({ verification })),
      );
      dispatch(clearIdentityPhotos());
    },
  });

  // Covers a submission whose response was lost, and one from another phone.
  startListening({
    matcher: getOwnVerification.matchFulfilled,
    effect: ({ payload: { verification } }, { dispatch }) => {
      if (verification && verification.status !== 'rejected') {
        dispatch(clearIdentityPhotos());
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.identityPhotos !== previousState.identityPhotos,
    effect: async (_action, { dispatch, getState, getOriginalState, extra }) => {
      const usedFileNames = selectIdentityPhotoFileNames(getState());
      const unusedFileNames = selectIdentityPhotoFileNames(getOriginalState()).filter(
        fileName => !usedFileNames.includes(fileName),
      );
      if (unusedFileNames.length > 0) {
        // Persisted first, so that a restart never finds a name without its file.
        await dispatch(persistSlice('identityPhotos'));
        await Promise.all(unusedFileNames.map(fileName => extra.services.fileStorage.deleteFile(fileName)));
      }
    },
  });
}
