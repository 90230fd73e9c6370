import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { Locator } from '@playwright/test';
import { getSuccessBody } from '@tebdila/server/test/api-client';
import { createListing } from '@tebdila/server/test/listing-factory';
import type { TestUser } from '@tebdila/server/test/user-factory';

const CACHE_DIRECTORY = resolve(import.meta.dirname, '../.output/pictures');

/** Each name is also the file name prefix that selects a photograph in `PHOTO_DIRECTORY`. */
const SAMPLES = {
  phone: {
    object: 'mobile-phone',
    hue: 255,
    fields: { title: 'iPhone 14 Pro 256 GB', category: 'phones', priceDzd: 145_000 },
  },
  laptop: {
    object: 'laptop',
    hue: 205,
    fields: { title: 'MacBook Air 13', category: 'computers', priceDzd: 125_000 },
  },
  camera: {
    object: 'camera',
    hue: 30,
    fields: { title: 'Appareil photo Praktica', category: 'electronics', priceDzd: 18_000 },
  },
  bicycle: {
    object: 'bicycle',
    hue: 160,
    fields: { title: 'Vélo de ville', category: 'sport', priceDzd: 24_000 },
  },
  sofa: {
    object: 'couch-and-lamp',
    hue: 45,
    fields: { title: 'Canapé trois places', category: 'home', priceDzd: 68_000 },
  },
  scooter: {
    object: 'motor-scooter',
    hue: 190,
    fields: { title: 'سكوتر هوندا نقية', category: 'vehicles', priceDzd: 240_000 },
  },
  car: {
    object: 'automobile',
    hue: 215,
    fields: { title: 'Peugeot 208, 2019', category: 'vehicles', priceDzd: 2_850_000 },
  },
  guitar: {
    object: 'guitar',
    hue: 15,
    fields: { title: 'Guitare acoustique', category: 'leisure', priceDzd: 16_000 },
  },
  shoes: {
    object: 'running-shoe',
    hue: 340,
    fields: { title: 'Baskets running, 42', category: 'fashion', priceDzd: 8500 },
  },
};

type SampleName = keyof typeof SAMPLES;

/** Returns a JPEG: a photograph from `PHOTO_DIRECTORY` when that variable is set, otherwise a demo picture. */
async function readSamplePhoto(name: SampleName, index: number) {
  const { PHOTO_DIRECTORY } = process.env;
  if (PHOTO_DIRECTORY) {
    const fileNames = (await readdir(PHOTO_DIRECTORY)).filter(fileName => fileName.startsWith(`${name}-`));
    return readFile(join(PHOTO_DIRECTORY, fileNames[index % fileNames.length]));
  }

  const path = join(CACHE_DIRECTORY, `${name}-${index}.jpg`);
  if (!existsSync(path)) {
    // Imported on demand, because the icon set is large.
    const { renderDemoPicture } = await import('@tebdila/dev/demo/demo-pictures');
    // Concurrent calls can render the same picture. The rename keeps a reader from seeing a partial file.
    const temporaryPath = `${path}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, await renderDemoPicture({ ...SAMPLES[name], framingIndex: index }));
    await rename(temporaryPath, path);
  }
  return readFile(path);
}

export async function uploadSamplePhoto(
  user: TestUser,
  name: SampleName,
  { index = 0, path = '/media' } = {},
) {
  const body = new FormData();
  body.append('file', new Blob([await readSamplePhoto(name, index)]), 'photo.jpg');
  return (await getSuccessBody(user.post(path, body))).url;
}

/** Publishes a listing with uploaded photos. `overrides` are fields of the `POST /listings` body. */
export async function createSampleListing(
  seller: TestUser,
  name: SampleName,
  { photoCount = 1, ...overrides } = {},
) {
  const photos = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => uploadSamplePhoto(seller, name, { index })),
  );
  return createListing(seller, { ...SAMPLES[name].fields, photos, ...overrides });
}

/** Presses `button`, which opens the camera or the gallery, and chooses `count` photos. */
export async function choosePhotos(button: Locator, name: SampleName, count = 1) {
  const buffers = await Promise.all(
    Array.from({ length: count }, (_, index) => readSamplePhoto(name, index)),
  );
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  // Buffers and not paths: Chromium cannot read a chosen file after another worker has replaced it on disk.
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${name}-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
