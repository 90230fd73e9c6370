import ImageResizer from '@bam.tech/react-native-image-resizer';
import { PHOTO_JPEG_QUALITY } from '@tebdila/domain/limits';
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';

import type { PhotoService, TemporaryPhoto } from '../media-services';
import { deleteFileIfExists } from './file-storage';

const JPEG_QUALITY_PERCENT = Math.round(PHOTO_JPEG_QUALITY * 100);
/** Added to the EXIF orientation, which the resizer applies itself. */
const ROTATION_DEGREES = 0;
/** Selects the cache directory. */
const DEFAULT_OUTPUT_DIRECTORY = undefined;
/** EXIF metadata holds the position at which a photo was taken. */
const SHOULD_KEEP_METADATA = false;

/** The picker resolves on failure too. A cancelled response has no `assets`. */
function parsePickerResponse({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): TemporaryPhoto[] {
  if (errorCode) {
    throw new Error(`Image picker failed with code "${errorCode}": ${errorMessage ?? 'no message'}`);
  }
  return assets.map(({ uri, width = 0, height = 0 }) => {
    if (!uri) {
      throw new Error('Image picker returned an asset without a uri');
    }
    return { uri, width, height };
  });
}

export const photos: PhotoService = {
  async pickPhotos({ maxCount }) {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
    // Android without the system photo picker opens the document picker, which ignores `selectionLimit`.
    return parsePickerResponse(response).slice(0, maxCount);
  },

  async takePhoto({ camera }) {
    const response = await launchCamera({
      mediaType: 'photo',
      cameraType: camera,
      presentationStyle: 'fullScreen',
      saveToPhotos: false,
    });
    return parsePickerResponse(response)[0] ?? null;
  },

  async resizePhoto(photo, { longEdgePx }) {
    const { uri, width, height } = await ImageResizer.createResizedImage(
      photo.uri,
      longEdgePx,
      longEdgePx,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    // The picker leaves its full-size copy, which can be an ID photo, in the app's cache.
    await deleteFileIfExists(decodeURI(photo.uri));
    return { uri, width, height };
  },
};
