/**
 * A photo's file name is `<token>-<width>x<height>-<rrggbb>.jpg`. The name carries what a client needs to lay
 * the photo out before it loads, so `photos` stays a plain array of URLs.
 */
const PHOTO_NAME_SUFFIX = /-(\d+)x(\d+)-([0-9a-f]{6})\.jpg$/;

export const PHOTO_RENDITIONS = ['card', 'thumbnail'] as const;
export type PhotoRendition = (typeof PHOTO_RENDITIONS)[number];

const RENDITION_SUFFIX = new RegExp(`\\.(${PHOTO_RENDITIONS.join('|')})\\.webp$`);

export interface PhotoMetadata {
  width: number;
  height: number;
  /** Colour to draw while the photo loads, as `#rrggbb`. */
  placeholderColor: string;
}

export function formatPhotoFileName(token: string, metadata: PhotoMetadata): string {
  return `${token}-${metadata.width}x${metadata.height}-${metadata.placeholderColor.slice(1)}.jpg`;
}

/** Returns undefined when `url` is not that of an uploaded photo, for example a file on the phone. */
export function parsePhotoMetadata(url: string): PhotoMetadata | undefined {
  const [, width, height, color] = PHOTO_NAME_SUFFIX.exec(url) ?? [];
  if (!width || !height || !color) {
    return undefined;
  }
  return { width: Number(width), height: Number(height), placeholderColor: `#${color}` };
}

/** Maps the URL or storage key of an uploaded photo to that of its WebP rendition. */
export function getRenditionPath(photoPath: string, rendition: PhotoRendition): string {
  return photoPath.replace(/\.jpg$/, `.${rendition}.webp`);
}

/** The inverse of `getRenditionPath`. Any other path is returned unchanged. */
export function getOriginalPath(path: string): string {
  return path.replace(RENDITION_SUFFIX, '.jpg');
}
