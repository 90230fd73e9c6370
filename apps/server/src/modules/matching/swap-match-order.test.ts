import { calculateDistanceKm, snapToCell } from '@tebdila/domain/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { fetchAllItems, insertListingRows } from '../../../test/search-helpers';
import { setUpServer } from '../../../test/server-fixture';
import { createUser, insertBlockRow } from '../../../test/user-factory';
import type { ListingRow } from '../listings/listing-queries';

const server = await setUpServer();

// The reference reads the meaning of each text from these two tables, and never calls the normaliser.
const PRODUCT_BY_TITLE: Record<string, string> = {
  'iPhone 13 en bon état': 'iphone',
  'آيفون 11 نقي بزاف': 'iphone',
  'Vélo VTT 26 pouces noir': 'bicycle',
  'دراجة هوائية جديدة': 'bicycle',
  'دراجة نارية حالة مليحة': 'motorcycle',
  'Réfrigérateur 400 litres comme neuf': 'fridge',
  'الثلاجة للبيع': 'fridge',
  'Machine à laver 8 kg': 'washer',
  'Machine à coudre Singer': 'sewing machine',
  'PC portable Dell avec chargeur': 'laptop',
};
const PRODUCTS_BY_WISH: Record<string, string[]> = {
  "Je cherche un iPhone ou un ordinateur portable en bon état, j'ajoute la différence": ['iphone', 'laptop'],
  'Échange contre FRIGO / lave-linge. Pas de vélo svp': ['fridge', 'washer'],
  'des velos pour mes enfants, ou une moto pas trop chère': ['bicycle', 'motorcycle'],
  "J'échange mon iPhone contre une machine a coudre": ['sewing machine'],
  'نحوس على ثلاجه ولا غسالة تكون نقية': ['fridge', 'washer'],
  'نبدل بايفون١٣ ولا لابتوب ونزيد الفرق': ['iphone', 'laptop'],
  'حاب فيلو ماشي موطو': ['bicycle'],
  'Ouvert à toute proposition, comme neuf de préférence': [],
  '': [],
};
const CATEGORIES = ['phones', 'sport', 'appliances', 'computers'] as const;
const ORIGIN = { lat: 36.75, lng: 3.06 };

const offsetArbitrary = fc.integer({ min: -5, max: 5 }).map(step => step * 0.02);
const itemArbitrary = fc.record({
  geo: fc
    .tuple(offsetArbitrary, offsetArbitrary)
    .map(([north, east]) => ({ lat: ORIGIN.lat + north, lng: ORIGIN.lng + east })),
  title: fc.constantFrom(...Object.keys(PRODUCT_BY_TITLE)),
  swapWishes: fc.constantFrom(...Object.keys(PRODUCTS_BY_WISH)),
  category: fc.constantFrom(...CATEGORIES),
  wishCategories: fc.subarray([...CATEGORIES], { maxLength: 2 }),
  priceDzd: fc.constantFrom(4000, 10_000, 20_000, 30_000, 40_000, 50_000, 50_001, 150_000),
  mode: fc.constantFrom('swap', 'both', 'both', 'both', 'cash'),
  status: fc.constantFrom('active', 'active', 'active', 'active', 'archived'),
});

function generateItems(seed: number, numRuns: number) {
  return fc.sample(itemArbitrary, { seed, numRuns, unbiased: true });
}

function isOpenToSwaps(row: ListingRow) {
  return row.status === 'active' && row.mode !== 'cash';
}

function getWish(wisher: ListingRow, item: ListingRow) {
  if (PRODUCTS_BY_WISH[wisher.swapWishes ?? '']?.includes(PRODUCT_BY_TITLE[item.title] ?? '')) {
    return 'named';
  }
  return wisher.wishCategories.includes(item.category) ? 'category' : null;
}

function matchByBruteForce(
  ownRows: ListingRow[],
  otherRows: ListingRow[],
  savedRows: ListingRow[],
  radiusKm: number,
) {
  const pairs = otherRows.filter(isOpenToSwaps).flatMap(other =>
    ownRows.filter(isOpenToSwaps).map(own => ({
      id: other.id,
      offeredListingId: own.id,
      suggestedTopUpDzd: other.priceDzd - own.priceDzd,
      sellerWish: getWish(other, own),
      viewerWish: getWish(own, other) ?? (savedRows.includes(other) ? 'saved' : null),
      distanceKm: calculateDistanceKm(snapToCell(ORIGIN), other),
      valueRatio: Math.max(other.priceDzd / own.priceDzd, own.priceDzd / other.priceDzd),
    })),
  );
  return pairs
    .filter(pair => pair.sellerWish !== null && pair.valueRatio <= 5 && pair.distanceKm <= radiusKm)
    .sort(
      (first, second) =>
        Number(first.viewerWish === null) - Number(second.viewerWish === null) ||
        Number(first.sellerWish === 'category') - Number(second.sellerWish === 'category') ||
        Math.abs(first.suggestedTopUpDzd) - Math.abs(second.suggestedTopUpDzd) ||
        first.distanceKm - second.distanceKm ||
        Number(second.id) - Number(first.id) ||
        Number(second.offeredListingId) - Number(first.offeredListingId),
    )
    .filter((pair, index, sortedPairs) => sortedPairs.findIndex(({ id }) => id === pair.id) === index);
}

function formatMatch(match: Record<string, unknown>) {
  return [match.id, match.offeredListingId, match.suggestedTopUpDzd, match.sellerWish, match.viewerWish].join(
    ' ',
  );
}

describe('order and paging of GET /swap-matches', () => {
  it.each([
    { seed: 1, ownCount: 3, radiusKm: 100 },
    { seed: 2, ownCount: 10, radiusKm: 12 },
    { seed: 3, ownCount: 6, radiusKm: 8 },
  ])('equals a brute-force reference for %o', async ({ seed, ownCount, radiusKm }) => {
    const [viewer, seller, blockedSeller] = await Promise.all([
      createUser(server),
      createUser(server),
      createUser(server),
    ]);
    const ownRows = await insertListingRows(viewer, generateItems(seed, ownCount));
    const otherRows = await insertListingRows(seller, generateItems(seed + 100, 300));
    await insertListingRows(blockedSeller, generateItems(seed + 200, 10));
    await insertBlockRow(viewer, blockedSeller);
    const hiddenRows = otherRows.splice(0, 10);
    const savedRows = otherRows.slice(0, 25);
    await Promise.all(hiddenRows.map(row => viewer.put(`/hides/${row.id}`)));
    await Promise.all(savedRows.map(row => viewer.put(`/favourites/${row.id}`)));

    const matches = await fetchAllItems(viewer, `/swap-matches?lat=36.75&lng=3.06&radius=${radiusKm}`);

    expect(matches.length).toBeGreaterThan(20);
    expect(matches.map(formatMatch)).toEqual(
      matchByBruteForce(ownRows, otherRows, savedRows, radiusKm).map(formatMatch),
    );
  });
});
