import { parsePhotoMetadata, PHOTO_RENDITIONS } from '@tebdila/domain/photo-urls';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { getPhotoUri, Photo } from '../../components/listing/Photo';

const BACKDROP_BLUR_RADIUS = 24;

/** The height that the title, price and seller cover at the bottom of a card. */
export const CARD_SUMMARY_HEIGHT = 148;

interface Size {
  width: number;
  height: number;
}

function isPortrait(size: Size | undefined): boolean {
  return size === undefined || size.height > size.width;
}

/** Loads what `DeckPhoto` draws into the image cache. A photo that fails here is loaded again when it is shown. */
export function usePhotoPrefetch(url: string | undefined): void {
  useEffect(() => {
    if (url !== undefined) {
      const renditions = isPortrait(parsePhotoMetadata(url)) ? (['card'] as const) : PHOTO_RENDITIONS;
      void Promise.allSettled(renditions.map(rendition => Image.prefetch(getPhotoUri(url, rendition))));
    }
  }, [url]);
}

/** The URL of an upload holds its size. A file on the phone is measured. */
function usePhotoSize(url: string): Size | undefined {
  const [measuredSize, setMeasuredSize] = useState<Size>();
  useEffect(() => {
    if (!parsePhotoMetadata(url)) {
      Image.getSize(url, (width, height) => setMeasuredSize({ width, height }));
    }
  }, [url]);
  return parsePhotoMetadata(url) ?? measuredSize;
}

/** A portrait photo fills the card. Any other is shown whole, over a blurred copy. */
export function DeckPhoto({ url }: { url: string }): ReactElement {
  if (isPortrait(usePhotoSize(url))) {
    return <Photo url={url} rendition="card" style={StyleSheet.absoluteFill} />;
  }
  return (
    <>
      <Photo url={url} rendition="thumbnail" blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      <Photo url={url} rendition="card" resizeMode="contain" style={styles.wholePhoto} />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: 0.6 },
  wholePhoto: { position: 'absolute', top: 0, start: 0, end: 0, bottom: CARD_SUMMARY_HEIGHT },
});
