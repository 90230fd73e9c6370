import { randomUUID } from 'node:crypto';

import { snapToCell } from '@tebdila/domain/geo';
import { formatPhotoFileName } from '@tebdila/domain/photo-urls';

import { prepareFeedColumns } from '../src/modules/feed/feed-index';
import { insertListing } from '../src/modules/listings/listing-queries';
import { buildListing } from '../src/modules/listings/listing-responses';
import { insertMedia } from '../src/modules/media/media-queries';
import { buildMediaUrl, parseMediaKey } from '../src/modules/media/media-urls';
import type { TestUser } from './user-factory';

/** Stores the row of a photo upload without a file, and returns its URL. */
export async function createPhotoRecord(owner: TestUser) {
  const { context } = owner.server;
  const key = formatPhotoFileName(randomUUID(), { width: 1200, height: 1600, placeholderColor: '#808080' });
  await insertMedia(context, { key, ownerId: owner.id, kind: 'photo', createdAt: context.clock.getNow() });
  return buildMediaUrl(context, key);
}

/** Publishes a listing. `overrides` are fields of the `POST /listings` body. */
export async function createListing(seller: TestUser, overrides = {}) {
  const { context } = seller.server;
  const { geo, photos, ...fields } = {
    clientId: randomUUID(),
    title: 'iPhone 13 128 Go',
    description: '',
    category: 'phones' as const,
    condition: 'good' as const,
    priceDzd: 45_000,
    mode: 'both' as const,
    wishCategories: [],
    photos: [await createPhotoRecord(seller)],
    geo: { lat: 36.75, lng: 3.06 },
    wilaya: 16,
    ...overrides,
  };
  const now = context.clock.getNow();
  const feedColumns = await prepareFeedColumns(context, { title: fields.title, cell: snapToCell(geo) });
  const row = await insertListing(context, {
    ...fields,
    ...feedColumns,
    sellerId: seller.id,
    photoKeys: photos.map(parseMediaKey),
    createdAt: now,
    updatedAt: now,
  });
  return buildListing(context, row, seller.account);
}
