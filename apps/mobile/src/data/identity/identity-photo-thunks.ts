import { IDENTITY_IMAGE_LONG_EDGE_PX, type IdentityImageType } from '@tebdila/domain/schemas/verification';

import { acquirePhotos } from '../photos/photo-thunks';
import { selectUserId } from '../session/session-slice';
import type { AppThunk } from '../store/store-types';
import { setIdentityPhoto } from './identity-photos-slice';

/** Takes or replaces the photo of `type`. Rejects when it cannot be read or stored. */
export function takeIdentityPhoto(type: IdentityImageType): AppThunk<Promise<{ isCameraDenied: boolean }>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    const camera = type === 'selfie' ? 'front' : 'back';
    const { photos, cameraStatus } = await dispatch(
      acquirePhotos({ source: 'camera', camera, maxCount: 1, longEdgePx: IDENTITY_IMAGE_LONG_EDGE_PX }),
    );
    for (const { fileName } of photos) {
      // The session can expire while the camera is open.
      if (selectUserId(getState()) === userId) {
        dispatch(setIdentityPhoto({ type, fileName }));
      } else {
        await services.fileStorage.deleteFile(fileName);
      }
    }
    return { isCameraDenied: cameraStatus !== 'granted' };
  };
}
