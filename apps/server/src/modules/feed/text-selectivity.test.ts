import { describe, expect, it } from 'vitest';

import { insertListingRows } from '../../../test/search-helpers';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';
import { buildFeedSearch } from './feed-operations';
import { estimateTextSelectivity } from './text-selectivity';

const server = await setUpServer();

const SEARCH = buildFeedSearch(null, { lat: 36.75, lng: 3.06, q: 'iphone', max: 10_000 });

/** Fills the sample with listings that match the word of `SEARCH`, inside and outside its price range. */
async function insertSample({ insideCount, outsideCount }: { insideCount: number; outsideCount: number }) {
  const pricesDzd = [...Array(insideCount).fill(10_000), ...Array(outsideCount).fill(45_000)];
  await insertListingRows(
    await createUser(server),
    pricesDzd.map((priceDzd, index) => ({ id: String((index + 1) * 128), priceDzd })),
  );
}

describe('estimateTextSelectivity', () => {
  it.each([
    { insideCount: 5, outsideCount: 10, expected: true },
    { insideCount: 6, outsideCount: 0, expected: false },
    { insideCount: 0, outsideCount: 100, expected: true },
    { insideCount: 1, outsideCount: 99, expected: false },
  ])('sets hasFewMatches for %o', async ({ expected, ...counts }) => {
    await insertSample(counts);

    const { hasFewMatches } = await estimateTextSelectivity(server.context, SEARCH);

    expect(hasFewMatches).toBe(expected);
  });

  it.each([
    { insideCount: 0, outsideCount: 0, expected: false },
    { insideCount: 2, outsideCount: 2, expected: false },
    { insideCount: 2, outsideCount: 3, expected: true },
  ])('sets isPriceSelective for %o', async ({ expected, ...counts }) => {
    await insertSample(counts);

    const { isPriceSelective } = await estimateTextSelectivity(server.context, SEARCH);

    expect(isPriceSelective).toBe(expected);
  });
});
