import type { Page, PageQuery } from '@tebdila/domain/schemas/common';
import {
  LISTING_STATUSES,
  type Listing,
  type OwnListing,
  type OwnListingsQuery,
} from '@tebdila/domain/schemas/listing';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';

import type { Context } from '../../context';
import { createLookup } from '../../database/lookup';
import { listSellerDealStates } from '../reservations/deal-queries';
import { loadDealState } from '../reservations/deal-state';
import { getExistingUser } from '../users/user-queries';
import { buildPublicUser, loadPublicUsers } from '../users/user-responses';
import { getVisibleListing } from './listing-access';
import { isListingSaved, listListingsBySeller, type ListingRow } from './listing-queries';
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
  return buildListingDetail(context, await getVisibleListing(context, viewerId, listingId), viewerId);
}

export async function listOwnListings(
  context: Context,
  sellerId: string,
  { status, cursor }: OwnListingsQuery,
): Promise<Page<OwnListing>> {
  const statuses = status ? [status] : LISTING_STATUSES;
  const { items: rows, nextCursor } = await listListingsBySeller(context, sellerId, { statuses, cursor });
  const getUser = await loadPublicUsers(context, [sellerId]);
  const listingIds = rows.map(row => row.id);
  const getDealState = createLookup('listings', await listSellerDealStates(context, listingIds));
  const items = rows.map(row => ({
    ...buildListing(context, row, getUser(sellerId)),
    ...getDealState(row.id),
  }));
  return { items, nextCursor };
}

export async function listMemberListings(
  context: Context,
  viewerId: string | null,
  { sellerId, cursor }: PageQuery & { sellerId: string },
): Promise<Page<Listing>> {
  const seller = buildPublicUser(await getExistingUser(context, sellerId));
  if (!(await isSellerVisible(context, sellerId, viewerId))) {
    return { items: [], nextCursor: null };
  }
  const page = await listListingsBySeller(context, sellerId, { statuses: ['active', 'reserved'], cursor });
  return { ...page, items: page.items.map(row => buildListing(context, row, seller)) };
}
