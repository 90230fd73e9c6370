import { describe, expect, it } from 'vitest';

import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

async function createHiddenListing() {
  const viewer = await createUser(server);
  const listing = await createListing(await createUser(server));
  const response = await viewer.put(`/hides/${listing.id}`);
  return { viewer, listing, hide: response.body };
}

async function listHiddenListingIds() {
  const rows = await server.context.database.selectFrom('hides').select('listingId').execute();
  return rows.map(row => row.listingId);
}

describe('hides', () => {
  it('hides a listing for 30 days', async () => {
    const { hide } = await createHiddenListing();

    expect(hide.until).toBe('2100-02-03T09:00:00.000Z');
  });

  it('removes one hide', async () => {
    const { viewer, listing } = await createHiddenListing();

    await viewer.delete(`/hides/${listing.id}`);

    expect(await listHiddenListingIds()).toEqual([]);
  });

  it('removes the hide when the listing is saved', async () => {
    const { viewer, listing } = await createHiddenListing();

    await viewer.put(`/favourites/${listing.id}`);

    expect(await listHiddenListingIds()).toEqual([]);
  });

  it("clears only the viewer's own hides", async () => {
    const { viewer } = await createHiddenListing();
    const { listing: otherListing } = await createHiddenListing();

    await viewer.delete('/hides');

    expect(await listHiddenListingIds()).toEqual([otherListing.id]);
  });

  it.each([
    [-1, 1],
    [0, 0],
  ])('keeps, %i ms after the 30 days, %i rows', async (milliseconds, expectedRowCount) => {
    await createHiddenListing();
    await server.advanceClock({ days: 30, milliseconds });

    await server.runScheduledJobs();

    expect(await listHiddenListingIds()).toHaveLength(expectedRowCount);
  });
});
