import type { PermissionStatus } from '../../services/device-services';
import type { AppThunk } from '../store/store-types';

/** A JPEG file in `FileStorage`, which the caller deletes. */
interface StoredPhoto {
  fileName: string;
  width: number;
  height: number;
}

interface PhotoRequest {
  source: 'camera' | 'gallery';
  camera?: 'back' | 'front';
  maxCount: number;
  longEdgePx: number;
  /** Receives each photo as soon as it is stored, even when a later one fails. */
  onPhotoStored?: (photo: StoredPhoto) => void;
}

interface AcquiredPhotos {
  /** Empty when the user cancels. */
  photos: StoredPhoto[];
  /** Undefined when `source` is the gallery. */
  cameraStatus: PermissionStatus | undefined;
}

/** Opens the gallery in place of a denied camera. Rejects when a photo cannot be read or stored. */
export function acquirePhotos({
  source,
  camera = 'back',
  maxCount,
  longEdgePx,
  onPhotoStored,
}: PhotoRequest): AppThunk<Promise<AcquiredPhotos>> {
  return async (_dispatch, _getState, { services }) => {
    const cameraStatus =
      source === 'camera' ? await services.permissions.requestPermission('camera') : undefined;
    const originals =
      cameraStatus === 'granted'
        ? [await services.photos.takePhoto({ camera })].filter(photo => photo !== null)
        : await services.photos.pickPhotos({ maxCount });

    // Photos are resized one at a time, because a decoded camera photo takes tens of megabytes.
    // The pickers of older Android versions ignore maxCount.
    const photos: StoredPhoto[] = [];
    for (const original of originals.slice(0, maxCount)) {
      const { uri, width, height } = await services.photos.resizePhoto(original, { longEdgePx });
      const photo = { fileName: await services.fileStorage.importFile(uri, 'jpg'), width, height };
      photos.push(photo);
      onPhotoStored?.(photo);
    }
    return { photos, cameraStatus };
  };
}
