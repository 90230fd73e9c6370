import { randomUUID } from 'node:crypto';

import { snapToCell, type Coordinates } from '@tebdila/domain/geo';

import { runInTransaction } from '../src/database/transaction';
import { prepareFeedColumns } from '../src/modules/feed/feed-index';
import { insertListing, type ListingRow } from '../src/modules/listings/listing-queries';
import { getSuccessBody, type ApiClient } from './api-client';
import type { TestUser } from './user-factory';

/** Stores listing rows directly, in one transaction. Unlike `POST /listings`, this enqueues no job. */
export function insertListingRows(seller: TestUser, listings: Partial<ListingRow & { geo: Coordinates }>[]) {
  return runInTransaction(seller.server.context, async transaction => {
    const rows = [];
    for (const { geo = { lat: 36.75, lng: 3.06 }, title = 'iPhone 13 128 Go', ...fields } of listings) {
      const feedColumns = await prepareFeedColumns(transaction, { ...fields, title, cell: snapToCell(geo) });
      const row = await insertListing(transaction, {
        sellerId: seller.id,
        clientId: randomUUID(),
        title,
        description: '',
        category: 'phones',
        condition: 'good',
        priceDzd: 45_000,
        mode: 'both',
        wishCategories: [],
        photoKeys: [],
        wilaya: 16,
        createdAt: transaction.now,
        updatedAt: transaction.now,
        ...fields,
        ...feedColumns,
      });
      rows.push(row);
    }
    return rows;
  });
}

/** Follows `nextCursor` from `path`, which has a query string. `afterPage` runs between two requests. */
export async function fetchAllItems(client: ApiClient, path: string, afterPage?: () => Promise<unknown>) {
  let page = await getSuccessBody(client.get(path));
  const items = [...page.items];
  while (page.nextCursor !== null) {
    await afterPage?.();
    page = await getSuccessBody(client.get(`${path}&cursor=${page.nextCursor}`));
    items.push(...page.items);
  }
  return items;
}

/** Returns the ids of the listings in the user's notifications of `type`, latest first. */
export async function listAlertedListingIds(user: TestUser, type: string) {
  const notifications = await fetchAllItems(user, '/notifications?');
  return notifications.filter(item => item.type === type).map(item => item.listing.id);
}
