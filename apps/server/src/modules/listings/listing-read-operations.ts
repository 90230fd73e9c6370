import { DomainError } from '@tebdila/domain/errors';
import type { Page, PageQuery } from '@tebdila/domain/schemas/common';
import {
  LISTING_STATUSES,
  type Listing,
  type OwnListing,
  type OwnListingsQuery,
} from '@tebdila/domain/schemas/listing';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';

import type { Context } from '../../context';
import { countPendingOffers, loadDealState } from '../reservations/deal-state';
import { loadPublicUsers } from '../users/user-responses';
import { getListingById, isListingSaved, listListingsBySeller, type ListingRow } from './listing-queries';
import { buildListing } from './listing-responses';
import { isSellerVisible } from './seller-queries';

export async function buildListingDetail(
  context: Context,
  row: ListingRow,
  viewerId: string | null,
): Promise<ListingDetail> {
  const getUser = await loadPublicUsers(context, [row.sellerId]);
  const dealState = await loadDealState(context, row, viewerId);
  const isFavourite =
    viewerId !== null && (await isListingSaved(context, { userId: viewerId, listingId: row.id }));
  return { ...buildListing(context, row, getUser(row.sellerId)), ...dealState, isFavourite };
}

export async function getListingDetail(
  context: Context,
  viewerId: string | null,
  listingId: string,
): Promise<ListingDetail> {
  const row = await getListingById(context, listingId);
  const isPrivate = row.status === 'archived' && row.sellerId !== viewerId;
  if (isPrivate || !(await isSellerVisible(context, row.sellerId, viewerId))) {
    throw new DomainError('listing_not_found', `Listing ${listingId} does not exist`);
  }
  return buildListingDetail(context, row, viewerId);
}

export async function listOwnListings(
  context: Context,
  sellerId: string,
  { status, cursor }: OwnListingsQuery,
): Promise<Page<OwnListing>> {
  const statuses = status ? [status] : LISTING_STATUSES;
  const { items: rows, nextCursor } = await listListingsBySeller(context, sellerId, { statuses, cursor });
  const getUser = await loadPublicUsers(context, [sellerId]);
  const offerCounts = await countPendingOffers(
    context,
    rows.map(row => row.id),
  );
  const items = rows.map(row => ({
    ...buildListing(context, row, getUser(sellerId)),
    pendingOfferCount: offerCounts.get(row.id) ?? 0,
  }));
  return { items, nextCursor };
}

export async function listMemberListings(
  context: Context,
  viewerId: string | null,
  { sellerId, cursor }: PageQuery & { sellerId: string },
): Promise<Page<Listing>> {
  if (!(await isSellerVisible(context, sellerId, viewerId))) {
    return { items: [], nextCursor: null };
  }
  const page = await listListingsBySeller(context, sellerId, { statuses: ['active', 'reserved'], cursor });
  const getUser = await loadPublicUsers(context, [sellerId]);
  return { ...page, items: page.items.map(row => buildListing(context, row, getUser(sellerId))) };
}
