import type { Listing, ListingSummary } from '@tebdila/domain/schemas/listing';
import type { PublicUser } from '@tebdila/domain/schemas/user';

import type { Context } from '../../context';
import { createLookup, type Lookup } from '../../database/lookup';
import { buildMediaUrl } from '../media/media-urls';
import { listListingsByIds, type ListingRow } from './listing-queries';

export function buildListing(context: Context, row: ListingRow, seller: PublicUser): Listing {
  if (row.status === 'deleted') {
    throw new Error(`Cannot build listing ${row.id}: it has status "deleted"`);
  }
  return {
    id: row.id,
    sellerId: row.sellerId,
    seller,
    title: row.title,
    description: row.description,
    category: row.category,
    condition: row.condition,
    priceDzd: row.priceDzd,
    mode: row.mode,
    swapWishes: row.swapWishes,
    wishCategories: row.wishCategories,
    photos: row.photoKeys.map(key => buildMediaUrl(context, key)),
    geo: { lat: row.lat, lng: row.lng, geohash: row.geohash },
    wilaya: row.wilaya,
    status: row.status,
    reservedUntil: row.reservedUntil?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

function buildListingSummary(context: Context, row: ListingRow): ListingSummary {
  const { id, sellerId, title, priceDzd, mode, status } = row;
  const coverKey = row.photoKeys[0];
  return {
    id,
    sellerId,
    title,
    priceDzd,
    mode,
    status,
    photo: coverKey ? buildMediaUrl(context, coverKey) : null,
  };
}

export async function loadListingSummaries(
  context: Context,
  listingIds: string[],
): Promise<Lookup<ListingSummary>> {
  const rows = await listListingsByIds(context, listingIds);
  return createLookup(
    'listings',
    rows.map(row => buildListingSummary(context, row)),
  );
}
