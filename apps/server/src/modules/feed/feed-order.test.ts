import { calculateDistanceKm, snapToCell } from '@tebdila/domain/geo';
import type { SearchCriteria } from '@tebdila/domain/schemas/feed';
import { LISTING_MODES } from '@tebdila/domain/schemas/listing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { createListing } from '../../../test/listing-factory';
import { fetchAllItems, insertListingRows } from '../../../test/search-helpers';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';
import type { ListingRow } from '../listings/listing-queries';

const server = await setUpServer();

const ALGIERS = { lat: 36.75, lng: 3.06 };
const MOSTAGANEM = { lat: 35.93, lng: 0.09 };
const TAMANRASSET = { lat: 22.79, lng: 5.52 };
const PARIS = { lat: 48.86, lng: 2.35 };

const offsetArbitrary = fc.integer({ min: -100, max: 100 });
const positionArbitrary = fc
  .tuple(
    fc.constantFrom(ALGIERS, MOSTAGANEM, TAMANRASSET),
    fc.constantFrom(0.0002, 0.002, 0.03),
    offsetArbitrary,
    offsetArbitrary,
  )
  .map(([city, scale, north, east]) => ({ lat: city.lat + north * scale, lng: city.lng + east * scale }));
const categoryArbitrary = fc.constantFrom('phones', 'home', 'sport');
const wordArbitrary = fc.constantFrom('lampe', 'raquette', 'tabouret');

const listingArbitrary = fc.record({
  geo: positionArbitrary,
  title: wordArbitrary,
  category: categoryArbitrary,
  mode: fc.constantFrom(...LISTING_MODES),
  priceDzd: fc.constantFrom(4999, 5000, 5001, 20_000, 90_000),
  status: fc.constantFrom('active', 'active', 'active', 'archived', 'deleted'),
  createdAt: fc.constantFrom(new Date('2099-01-01'), new Date('2099-06-01')),
});

const textFilterArbitrary = fc.oneof(
  fc.record({ q: wordArbitrary, category: categoryArbitrary }, { requiredKeys: ['q'] }),
  fc.record({ q: wordArbitrary, min: fc.constant(5000), max: fc.constantFrom(5000, 90_000) }),
);
const otherFilterArbitrary = fc.oneof(
  fc.constant({}),
  fc.record({ mode: fc.constantFrom(...LISTING_MODES) }),
  fc.record({ min: fc.constant(5000) }),
  fc.record({ category: categoryArbitrary, mode: fc.constant('swap'), max: fc.constant(20_000) }),
);

function generateCriteria(filterArbitrary: fc.Arbitrary<object>, numRuns: number) {
  const criteriaArbitrary = fc
    .tuple(
      fc.oneof({ arbitrary: positionArbitrary, weight: 7 }, { arbitrary: fc.constant(PARIS), weight: 1 }),
      fc.constantFrom({ radius: 5 }, { radius: 25 }, { radius: 100 }, {}, {}),
      filterArbitrary,
    )
    .map(([origin, radius, filters]) => ({ ...origin, ...radius, ...filters }));
  return fc.sample(criteriaArbitrary, { seed: 2, numRuns, unbiased: true });
}

function searchByBruteForce(rows: ListingRow[], criteria: SearchCriteria) {
  const { radius = Infinity, category, mode, min = 0, max = Infinity, q } = criteria;
  return rows
    .map(row => ({ ...row, distanceKm: calculateDistanceKm(snapToCell(criteria), row) }))
    .filter(row => row.status === 'active' && row.distanceKm <= radius)
    .filter(row => row.priceDzd >= min && row.priceDzd <= max)
    .filter(row => !category || row.category === category)
    .filter(row => !mode || row.mode === mode || row.mode === 'both')
    .filter(row => !q || row.title === q)
    .sort(
      (first, second) =>
        first.distanceKm - second.distanceKm ||
        second.createdAt.getTime() - first.createdAt.getTime() ||
        Number(second.id) - Number(first.id),
    )
    .map(row => row.id);
}

describe('order and paging of GET /listings', () => {
  // A word counts as frequent when it is in enough of the listings whose id is a multiple of 128.
  it.each([
    { kind: 'no word', filterArbitrary: otherFilterArbitrary, searchCount: 50, idStep: 1 },
    { kind: 'a rare word', filterArbitrary: textFilterArbitrary, searchCount: 25, idStep: 1 },
    { kind: 'a frequent word', filterArbitrary: textFilterArbitrary, searchCount: 25, idStep: 128 },
  ])('equals a brute-force search with $kind', async ({ filterArbitrary, searchCount, idStep }) => {
    const [seller, viewer] = await Promise.all([createUser(server), createUser(server)]);
    const listings = fc.sample(listingArbitrary, { seed: 1, numRuns: 400, unbiased: true });
    const rows = await insertListingRows(
      seller,
      listings.map((listing, index) => ({ ...listing, id: String((index + 1) * idStep) })),
    );

    for (const criteria of generateCriteria(filterArbitrary, searchCount)) {
      const query = Object.entries(criteria)
        .map(entry => entry.join('='))
        .join('&');

      const items = await fetchAllItems(viewer, `/listings?${query}`);

      expect(
        items.map(item => item.id),
        query,
      ).toEqual(searchByBruteForce(rows, criteria));
    }
  });

  it.each([
    ['longitude 0', 'lat=35.93&lng=0.09', { lat: 35.83, lng: -0.01 }],
    ['the antimeridian', 'lat=-16.8&lng=179.99', { lat: -16.8, lng: -179.99 }],
    ['the pole', 'lat=90&lng=0', { lat: 89.95, lng: 180 }],
  ])('finds a listing across %s', async (_boundary, origin, geo) => {
    const [listing] = await insertListingRows(await createUser(server), [{ geo }]);

    const response = await server.visitor.get(`/listings?${origin}&radius=25`);

    expect(getItemIds(response)).toEqual([listing?.id]);
  });

  it.each(['', '&category=phones', '&q=iphone'])(
    'returns each of 200 listings at one point once while others are published, with filter "%s"',
    async filter => {
      const seller = await createUser(server);
      const rows = await insertListingRows(seller, Array(200).fill({}));

      const items = await fetchAllItems(server.visitor, `/listings?lat=36.7&lng=3.1${filter}`, () =>
        insertListingRows(seller, [{}]),
      );

      expect(items.map(item => item.id)).toEqual(rows.map(row => row.id).reverse());
    },
  );

  it('returns no nextCursor for exactly one full page', async () => {
    await insertListingRows(await createUser(server), Array(20).fill({}));

    const response = await server.visitor.get('/listings?lat=36.75&lng=3.06');

    expect(response.body.nextCursor).toBeNull();
  });

  it('measures distanceKm from the centre of the cell of the origin', async () => {
    await createListing(await createUser(server), { geo: { lat: 36.7501, lng: 3.0601 } });

    const response = await server.visitor.get('/listings?lat=36.7512&lng=3.0623');

    expect(response.body.items[0].distanceKm).toBe(0);
  });

  it('returns the haversine distance from Algiers to Oran', async () => {
    await createListing(await createUser(server), { geo: { lat: 35.7, lng: -0.63 } });

    const response = await server.visitor.get('/listings?lat=36.75&lng=3.06');

    expect(response.body.items[0].distanceKm).toBeCloseTo(351, 0);
  });
});
