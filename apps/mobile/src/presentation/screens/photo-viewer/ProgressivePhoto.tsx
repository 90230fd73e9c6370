import type { PhotoRendition } from '@tebdila/domain/photo-urls';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { selectIsOffline } from '../../../data/connection/connection-slice';
import { getPhotoUri, Photo } from '../../components/listing/Photo';
import { useAppSelector } from '../../hooks/use-store';

interface ProgressivePhotoProps {
  url: string;
  /** The rendition that the previous screen has usually cached. */
  previewRendition: PhotoRendition;
  rendition: PhotoRendition | 'original';
  resizeMode: 'cover' | 'contain';
}

/** Fills its parent. The preview shows while the larger rendition loads over it, and stays when that fails. */
export function ProgressivePhoto({
  url,
  previewRendition,
  rendition,
  resizeMode,
}: ProgressivePhotoProps): ReactElement {
  // A new key repeats a load that failed offline.
  const attemptKey = String(useAppSelector(selectIsOffline));
  const uri = getPhotoUri(url, rendition);
  return (
    <>
      <Photo url={url} rendition={previewRendition} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      {uri !== getPhotoUri(url, previewRendition) && (
        <Image
          key={attemptKey}
          aria-hidden
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
