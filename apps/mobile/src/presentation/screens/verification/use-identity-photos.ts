import type { IdentityImageType } from '@tebdila/domain/schemas/verification';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { takeIdentityPhoto } from '../../../data/identity/identity-photo-thunks';
import type { IdentityPhotos } from '../../../data/identity/identity-photos-slice';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';

interface IdentityPhotoControls {
  fileNames: IdentityPhotos;
  isCameraDenied: boolean;
  takePhoto: (type: IdentityImageType) => void;
}

export function useIdentityPhotos(): IdentityPhotoControls {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const fileNames = useAppSelector(state => state.identityPhotos);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function takePhoto(type: IdentityImageType): void {
    dispatch(takeIdentityPhoto(type)).then(
      result => setIsCameraDenied(result.isCameraDenied),
      () => showToast({ message: t('photos.unreadable'), tone: 'danger' }),
    );
  }

  return { fileNames, isCameraDenied, takePhoto };
}
