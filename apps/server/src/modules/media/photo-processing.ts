import { DomainError } from '@tebdila/domain/errors';
import { LISTING_PHOTO_LONG_EDGE_PX, MAX_PHOTO_PIXELS, PHOTO_JPEG_QUALITY } from '@tebdila/domain/limits';
import type { PhotoMetadata, PhotoRendition } from '@tebdila/domain/photo-urls';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

const CARD_LONG_EDGE_PX = 1024;
/** Tried in order until the card rendition fits its byte budget. */
const CARD_QUALITIES = [66, 52, 38];
const MAX_CARD_TO_JPEG_RATIO = 1 / 3;
const THUMBNAIL_LONG_EDGE_PX = 480;
const THUMBNAIL_QUALITY = 58;
const WEBP_EFFORT = 3;

/** Decoding a progressive JPEG takes up to 8 bytes a pixel, so photos above this size are decoded one at a time. */
const LARGE_PHOTO_PIXELS = 4_000_000;
const runLargePhotoTask = pLimit(1);
const runRegularPhotoTask = pLimit(2);

// Each upload is decoded once, so the libvips cache would only retain memory and file descriptors.
sharp.cache(false);

interface ProcessedPhoto {
  metadata: PhotoMetadata;
  jpeg: Buffer;
  renditions: Record<PhotoRendition, Buffer>;
}

function throwCorruptPhotoError(): never {
  throw new DomainError('photo_corrupt', 'file is a truncated or corrupt JPEG');
}

function resizeImage(image: Sharp, longEdgePx: number): Sharp {
  return image.clone().resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true });
}

/** Returns upright sRGB pixels. Raw pixels carry no metadata, so nothing encoded from them has GPS tags. */
async function decodeJpeg(filePath: string): Promise<Sharp> {
  // The default, failOn "warning", refuses the slightly malformed files that some phone cameras write.
  const source = sharp(filePath, { autoOrient: true, failOn: 'error' });
  const { data, info } = await resizeImage(source, LISTING_PHOTO_LONG_EDGE_PX)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptPhotoError);
  return sharp(data, { raw: info });
}

async function transcodeJpeg<Result>(
  filePath: string,
  encodeImage: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  const { width, height } = await sharp(filePath, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(throwCorruptPhotoError);
  const pixelCount = width * height;
  if (pixelCount > MAX_PHOTO_PIXELS) {
    throw new DomainError(
      'photo_too_many_pixels',
      `file has ${pixelCount} pixels, expected at most ${MAX_PHOTO_PIXELS}`,
    );
  }
  const runTask = pixelCount > LARGE_PHOTO_PIXELS ? runLargePhotoTask : runRegularPhotoTask;
  return runTask(async () => encodeImage(await decodeJpeg(filePath)));
}

function encodeJpeg(image: Sharp): Promise<Buffer> {
  return image
    .clone()
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer();
}

function encodeWebp(image: Sharp, longEdgePx: number, quality: number): Promise<Buffer> {
  return resizeImage(image, longEdgePx).webp({ quality, effort: WEBP_EFFORT }).toBuffer();
}

async function encodeCard(image: Sharp, maxBytes: number): Promise<Buffer> {
  let card: Buffer = Buffer.alloc(0);
  for (const quality of CARD_QUALITIES) {
    card = await encodeWebp(image, CARD_LONG_EDGE_PX, quality);
    if (card.length <= maxBytes) {
      break;
    }
  }
  return card;
}

async function encodePhotoWithRenditions(image: Sharp): Promise<ProcessedPhoto> {
  const { width, height } = await image.metadata();
  const meanColor = await image.clone().resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  const jpeg = await encodeJpeg(image);
  // A smaller photo gets the budget that it would have at full size.
  const fullSizeJpegBytes = jpeg.length * (LISTING_PHOTO_LONG_EDGE_PX / Math.max(width, height)) ** 2;
  return {
    metadata: { width, height, placeholderColor: `#${meanColor.toString('hex')}` },
    jpeg,
    renditions: {
      card: await encodeCard(image, fullSizeJpegBytes * MAX_CARD_TO_JPEG_RATIO),
      thumbnail: await encodeWebp(image, THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_QUALITY),
    },
  };
}

export function processPhoto(filePath: string): Promise<ProcessedPhoto> {
  return transcodeJpeg(filePath, encodePhotoWithRenditions);
}

export function processIdentityImage(filePath: string): Promise<Buffer> {
  return transcodeJpeg(filePath, encodeJpeg);
}
