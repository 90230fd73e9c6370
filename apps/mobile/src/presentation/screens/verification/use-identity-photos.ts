import { IDENTITY_IMAGE_LONG_EDGE_PX, type IdentityImageType } from '@tebdila/domain/schemas/verification';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { acquirePhotos } from '../../../data/photos/photo-thunks';
import { useServices } from '../../hooks/use-services';
import { useAppDispatch } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';

interface IdentityPhotos {
  fileNames: Partial<Record<IdentityImageType, string>>;
  isCameraDenied: boolean;
  takePhoto: (type: IdentityImageType) => Promise<void>;
}

/** Holds the photos of one submission. Their files leave the phone when the caller unmounts. */
export function useIdentityPhotos(): IdentityPhotos {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { fileStorage, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const [fileNames, setFileNames] = useState<IdentityPhotos['fileNames']>({});
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const storedFileNamesRef = useRef<string[]>([]);

  useEffect(() => {
    const storedFileNames = storedFileNamesRef.current;
    return () => {
      for (const fileName of storedFileNames) {
        fileStorage.deleteFile(fileName).catch(crashReporter.reportError);
      }
    };
  }, [crashReporter, fileStorage]);

  async function takePhoto(type: IdentityImageType): Promise<void> {
    const camera = type === 'selfie' ? 'front' : 'back';
    try {
      const { photos, cameraStatus } = await dispatch(
        acquirePhotos({ source: 'camera', camera, maxCount: 1, longEdgePx: IDENTITY_IMAGE_LONG_EDGE_PX }),
      );
      setIsCameraDenied(cameraStatus !== 'granted');
      for (const { fileName } of photos) {
        storedFileNamesRef.current.push(fileName);
        setFileNames(previousFileNames => ({ ...previousFileNames, [type]: fileName }));
      }
    } catch {
      showToast({ message: t('verification.photoFailed'), tone: 'danger' });
    }
  }

  return { fileNames, isCameraDenied, takePhoto };
}
