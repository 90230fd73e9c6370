import { describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { reserveListing } from '../../../test/deal-factory';
import { createListing } from '../../../test/listing-factory';
import { insertListingRows, listAlertedListingIds } from '../../../test/search-helpers';
import { setUpServer } from '../../../test/server-fixture';
import { createUser, insertBlockRow, type TestUser } from '../../../test/user-factory';

const server = await setUpServer();

const MATCHES_PATH = '/swap-matches?lat=36.75&lng=3.06&radius=25';
const BICYCLE = {
  title: 'Vélo de course',
  category: 'sport',
  priceDzd: 60_000,
  swapWishes: 'نحوس على ايفون',
} as const;
const MUTUAL_WISH = { swapWishes: 'Je cherche un vélo' };

/** The seller's bicycle asks for the viewer's phone. The jobs of the phone have not run yet. */
async function createMatch(phoneOverrides = {}) {
  const [viewer, seller] = await Promise.all([createUser(server), createUser(server)]);
  const bicycle = await createListing(seller, BICYCLE);
  await server.runDueJobs();
  const phone = await createListing(viewer, phoneOverrides);
  return { viewer, seller, bicycle, phone };
}

async function runJobsAndListAlerts(user: TestUser) {
  await server.runDueJobs();
  return listAlertedListingIds(user, 'swap_match');
}

describe('GET /swap-matches', () => {
  it('says why a listing matches and what to offer', async () => {
    const { viewer, bicycle, phone } = await createMatch({ wishCategories: ['sport'] });

    const response = await viewer.get(MATCHES_PATH);

    expect(response.body.items).toMatchObject([
      {
        id: bicycle.id,
        offeredListingId: phone.id,
        offeredListing: { title: 'iPhone 13 128 Go', priceDzd: 45_000 },
        suggestedTopUpDzd: 15_000,
        sellerWish: 'named',
        viewerWish: 'category',
        isMutual: true,
      },
    ]);
  });

  it("ignores the seller's favourites", async () => {
    const { viewer, seller, phone } = await createMatch();
    await seller.put(`/favourites/${phone.id}`);

    const response = await viewer.get(MATCHES_PATH);

    expect(response.body.items).toMatchObject([{ isMutual: false }]);
  });

  it('narrows the matches to listingId', async () => {
    const { viewer, phone } = await createMatch();
    await createListing(viewer, { priceDzd: 60_000 });

    const response = await viewer.get(`${MATCHES_PATH}&listingId=${phone.id}`);

    expect(response.body.items).toMatchObject([{ offeredListingId: phone.id }]);
  });

  it("returns 403 for another member's listingId", async () => {
    const { viewer, bicycle } = await createMatch();

    const response = await viewer.get(`${MATCHES_PATH}&listingId=${bicycle.id}`);

    expect(response.status).toBe(403);
  });

  it('omits a listing once it is reserved', async () => {
    const { viewer, seller, bicycle } = await createMatch();
    await reserveListing(seller, await createUser(server), bicycle);

    expect(getItemIds(await viewer.get(MATCHES_PATH))).toEqual([]);
  });

  it('omits a listing once its wishes are edited', async () => {
    const { viewer, seller, bicycle } = await createMatch();
    await seller.patch(`/listings/${bicycle.id}`, { swapWishes: 'Une guitare' });

    expect(getItemIds(await viewer.get(MATCHES_PATH))).toEqual([]);
  });

  it('matches at the highest price', async () => {
    const { viewer, seller, bicycle } = await createMatch({ priceDzd: 500_000_000 });
    await seller.patch(`/listings/${bicycle.id}`, { priceDzd: 500_000_000 });

    expect(getItemIds(await viewer.get(MATCHES_PATH))).toEqual([bicycle.id]);
  });

  it('returns 400 for a malformed cursor', async () => {
    const viewer = await createUser(server);

    const response = await viewer.get(`${MATCHES_PATH}&cursor=0_1.5_0_1`);

    expect(response.status).toBe(400);
  });
});

describe('keyword refresh', () => {
  it('recomputes keywords that an earlier synonym table stored', async () => {
    const { viewer, bicycle } = await createMatch();
    await server.pool.query(`UPDATE listings SET wish_keywords = '{ايفون}' WHERE id = $1`, [bicycle.id]);
    await server.pool.query(`INSERT INTO keyword_dictionaries VALUES ('earlier hash')`);

    await server.runScheduledJobs();
    await server.runDueJobs();

    expect(getItemIds(await viewer.get(MATCHES_PATH))).toEqual([bicycle.id]);
  });
});

describe('swap match alerts', () => {
  it('sends none inside the publish request', async () => {
    const { seller } = await createMatch(MUTUAL_WISH);

    expect(await listAlertedListingIds(seller, 'swap_match')).toEqual([]);
  });

  it('tells the publisher about the listing of a mutual match', async () => {
    const { viewer, bicycle } = await createMatch(MUTUAL_WISH);

    expect(await runJobsAndListAlerts(viewer)).toEqual([bicycle.id]);
  });

  it('tells the other side of a mutual match about the published listing', async () => {
    const { seller, phone } = await createMatch(MUTUAL_WISH);

    expect(await runJobsAndListAlerts(seller)).toEqual([phone.id]);
  });

  it('sends one for a pair however often it is edited', async () => {
    const { viewer, seller, bicycle, phone } = await createMatch(MUTUAL_WISH);
    await viewer.patch(`/listings/${phone.id}`, { priceDzd: 50_000 });
    await seller.patch(`/listings/${bicycle.id}`, { priceDzd: 55_000 });

    expect(await runJobsAndListAlerts(seller)).toEqual([phone.id]);
  });

  it.each([
    ['one-sided', {}],
    ['beyond 25 km', { ...MUTUAL_WISH, geo: { lat: 36.47, lng: 2.83 } }],
  ])('sends none for a match that is %s', async (_description, phoneOverrides) => {
    const { viewer } = await createMatch(phoneOverrides);

    expect(await runJobsAndListAlerts(viewer)).toEqual([]);
  });

  it('tells the member whose favourite makes a match mutual', async () => {
    const { viewer, bicycle } = await createMatch();
    await server.runDueJobs();

    await viewer.put(`/favourites/${bicycle.id}`);

    expect(await runJobsAndListAlerts(viewer)).toEqual([bicycle.id]);
  });

  it('sends none to the seller when a favourite makes a match mutual', async () => {
    const { viewer, seller, bicycle } = await createMatch();
    await server.runDueJobs();

    await viewer.put(`/favourites/${bicycle.id}`);

    expect(await runJobsAndListAlerts(seller)).toEqual([]);
  });

  it('sends none to a member who turned the alert off', async () => {
    const { viewer } = await createMatch(MUTUAL_WISH);
    await viewer.patch('/me', { alerts: { swapMatches: false } });

    expect(await runJobsAndListAlerts(viewer)).toEqual([]);
  });

  it('tells the other side although the publisher turned the alert off', async () => {
    const { viewer, seller, phone } = await createMatch(MUTUAL_WISH);
    await viewer.patch('/me', { alerts: { swapMatches: false } });

    expect(await runJobsAndListAlerts(seller)).toEqual([phone.id]);
  });

  it('sends none about a listing that the member hid', async () => {
    const { viewer, bicycle } = await createMatch(MUTUAL_WISH);
    await viewer.put(`/hides/${bicycle.id}`);

    expect(await runJobsAndListAlerts(viewer)).toEqual([]);
  });

  it('tells the other side although the publisher hid their listing', async () => {
    const { viewer, seller, bicycle, phone } = await createMatch(MUTUAL_WISH);
    await viewer.put(`/hides/${bicycle.id}`);

    expect(await runJobsAndListAlerts(seller)).toEqual([phone.id]);
  });

  it.each(['viewer', 'seller'] as const)('sends none to the %s across a block', async role => {
    const match = await createMatch(MUTUAL_WISH);
    await insertBlockRow(match.seller, match.viewer);

    expect(await runJobsAndListAlerts(match[role])).toEqual([]);
  });

  it('tells the publisher about the three best matches only', async () => {
    const { viewer, seller } = await createMatch(MUTUAL_WISH);
    await insertListingRows(seller, Array(4).fill(BICYCLE));

    expect(await runJobsAndListAlerts(viewer)).toHaveLength(3);
  });

  it('tells a member once about a listing that matches several of theirs', async () => {
    const { seller, phone } = await createMatch(MUTUAL_WISH);
    await insertListingRows(seller, [BICYCLE]);

    expect(await runJobsAndListAlerts(seller)).toEqual([phone.id]);
  });
});
