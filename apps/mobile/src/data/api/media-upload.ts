import type { UploadMimeType } from '../../services/media-services';
import type { AppThunk } from '../store/store-types';
import { sendRequest, type ApiResult } from './http-client';

const UPLOAD_TIMEOUT_MS = 90_000;

interface Upload {
  /** The name of a file in `FileStorage`. */
  fileName: string;
  mimeType: UploadMimeType;
  purpose?: 'identity';
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function uploadFile({
  fileName,
  mimeType,
  purpose,
  onProgress,
}: Upload): AppThunk<Promise<ApiResult<{ url: string }>>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      sendRequest({
        method: 'POST',
        url: '/media',
        params: { purpose },
        // Without this header, axios labels a React Native FormData as URL-encoded, which Android refuses.
        headers: { 'Content-Type': 'multipart/form-data' },
        data: services.fileStorage.createUploadBody(fileName, mimeType),
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      }),
    );
}
