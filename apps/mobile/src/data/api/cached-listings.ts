import { listingSchema } from '@tebdila/domain/schemas/listing';
import { z } from 'zod';

import type { AppThunk } from '../store/store-types';
import { baseApi } from './base-api';

const LISTING_LIST_TAGS = ['Feed', 'Favourites', 'OwnListings'] as const;

/** The lists of the viewer's own listings have no `isFavourite`. */
const cachedListingSchema = listingSchema.extend({ isFavourite: z.boolean().default(false) });
export type CachedListing = z.infer<typeof cachedListingSchema>;

const pageSchema = z.object({ items: z.array(z.looseObject({ id: z.string() })) });

/** Extracts the items from the cache entry of a query or of an infinite query. */
const cachedItemsSchema = z.union([
  pageSchema.transform(page => page.items),
  z.object({ pages: z.array(pageSchema) }).transform(({ pages }) => pages.flatMap(page => page.items)),
]);

/** Returns the copy of a listing that a deck or a loaded list holds. */
export function findCachedListing(listingId: string): AppThunk<CachedListing | undefined> {
  return (_dispatch, getState) => {
    const state = getState();
    const deckItems = Object.values(state.browsing.decks).flatMap(deck => deck.items);
    const listItems = baseApi.util
      .selectInvalidatedBy(state, LISTING_LIST_TAGS)
      .flatMap(
        ({ queryCacheKey }) => cachedItemsSchema.safeParse(state.api.queries[queryCacheKey]?.data).data ?? [],
      );
    return cachedListingSchema.safeParse([...listItems, ...deckItems].find(item => item.id === listingId))
      .data;
  };
}
