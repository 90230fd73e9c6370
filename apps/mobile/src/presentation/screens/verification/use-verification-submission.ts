import type { IdentityImageType } from '@tebdila/domain/schemas/verification';
import { useRef, useState } from 'react';

import type { ApiResult } from '../../../data/api/http-client';
import { uploadFile } from '../../../data/api/media-upload';
import { useSubmitVerificationMutation } from '../../../data/api/verifications-api';
import { useAppDispatch } from '../../hooks/use-store';

type FileNames = Record<IdentityImageType, string>;

interface VerificationSubmission {
  isSubmitting: boolean;
  error?: unknown;
  submitPhotos: (fileNames: FileNames) => Promise<void>;
}

export function useVerificationSubmission(): VerificationSubmission {
  const dispatch = useAppDispatch();
  const [submitVerification] = useSubmitVerificationMutation();
  const [state, setState] = useState<{ isSubmitting: boolean; error?: unknown }>({ isSubmitting: false });
  const uploadsRef = useRef(new Map<string, ApiResult<{ url: string }>>());

  /** A retry skips the files that are already uploaded. */
  async function uploadOnce(fileName: string): Promise<ApiResult<{ url: string }>> {
    const result =
      uploadsRef.current.get(fileName) ??
      (await dispatch(uploadFile({ fileName, mimeType: 'image/jpeg', purpose: 'identity' })));
    if (result.data) {
      uploadsRef.current.set(fileName, result);
    }
    return result;
  }

  async function sendPhotos(fileNames: FileNames): Promise<{ error?: unknown }> {
    const [front, back, selfie] = await Promise.all([
      uploadOnce(fileNames.front),
      uploadOnce(fileNames.back),
      uploadOnce(fileNames.selfie),
    ]);
    if (!front.data || !back.data || !selfie.data) {
      return { error: front.error ?? back.error ?? selfie.error };
    }
    return submitVerification({
      frontUrl: front.data.url,
      backUrl: back.data.url,
      selfieUrl: selfie.data.url,
    });
  }

  async function submitPhotos(fileNames: FileNames): Promise<void> {
    setState({ isSubmitting: true });
    const { error } = await sendPhotos(fileNames);
    setState({ isSubmitting: false, error });
  }

  return { ...state, submitPhotos };
}
