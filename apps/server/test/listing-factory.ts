import { randomUUID } from 'node:crypto';

import { formatPhotoFileName } from '@tebdila/domain/photo-urls';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';

import { insertMedia } from '../src/modules/media/media-queries';
import { buildMediaUrl } from '../src/modules/media/media-urls';
import { getSuccessBody } from './api-client';
import type { TestUser } from './user-factory';

/** Stores the row of a photo upload without a file, and returns its URL. */
export async function createPhotoRecord(owner: TestUser) {
  const { context } = owner.server;
  const key = formatPhotoFileName(randomUUID(), { width: 1200, height: 1600, placeholderColor: '#808080' });
  await insertMedia(context, { key, ownerId: owner.id, kind: 'photo', createdAt: context.clock.getNow() });
  return buildMediaUrl(context, key);
}

/** Returns a valid `POST /listings` body. */
export async function createListingBody(seller: TestUser, overrides = {}) {
  return {
    clientId: randomUUID(),
    title: 'iPhone 13 128 Go',
    description: '',
    category: 'phones',
    condition: 'good',
    priceDzd: 45_000,
    mode: 'both',
    photos: 'photos' in overrides ? [] : [await createPhotoRecord(seller)],
    geo: { lat: 36.75, lng: 3.06 },
    wilaya: 16,
    ...overrides,
  };
}

/** Publishes a listing, whatever the seller's daily limit. `overrides` are fields of the `POST /listings` body. */
export async function createListing(seller: TestUser, overrides = {}): Promise<ListingDetail> {
  await seller.server.context.rateLimiter.resetQuota('listings', seller.id);
  return getSuccessBody(seller.post('/listings', await createListingBody(seller, overrides)));
}
