import { PHOTO_JPEG_QUALITY } from '@tebdila/domain/limits';
import type { PhotoService, TemporaryPhoto } from '@tebdila/mobile/src/services/media-services';

async function decodeImage(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

async function createPhoto(blob: Blob): Promise<TemporaryPhoto> {
  const { width, height } = await createImageBitmap(blob);
  return { uri: URL.createObjectURL(blob), width, height };
}

async function choosePhotos(maxCount: number): Promise<TemporaryPhoto[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [])
      .slice(0, maxCount)
      .map(createPhoto),
  );
}

export const browserPhotos: PhotoService = {
  pickPhotos: ({ maxCount }) => choosePhotos(maxCount),
  takePhoto: async () => (await choosePhotos(1))[0] ?? null,

  async resizePhoto({ uri, width, height }, { longEdgePx }) {
    const scale = Math.min(1, longEdgePx / Math.max(width, height));
    const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
    canvas.getContext('2d')?.drawImage(await decodeImage(uri), 0, 0, canvas.width, canvas.height);
    return createPhoto(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY }));
  },
};
