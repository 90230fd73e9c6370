import { describe, expect, it } from 'vitest';

import { buildTopUpValues, offerFormSchema, suggestCashAmounts, suggestTopUp } from './offer-form';

const ITEM = { listingId: '7', title: 'MacBook Air 13', priceDzd: 125_000, photo: null };
const SWAP_VALUES = { type: 'swap', amountText: 'abc', items: [ITEM], topUpPayer: 'buyer', topUpText: '2' };

describe('offerFormSchema', () => {
  it.each([
    ['buyer', 20_000],
    ['seller', -20_000],
    ['none', 0],
  ])('gives the payer %s the top-up %i', (topUpPayer, expectedDzd) => {
    expect(offerFormSchema.parse({ ...SWAP_VALUES, topUpPayer }).topUpDzd).toBe(expectedDzd);
  });

  it('ignores the swap fields in a cash offer', () => {
    expect(offerFormSchema.parse({ ...SWAP_VALUES, type: 'cash', amountText: '4' })).toEqual({
      type: 'cash',
      amountDzd: 40_000,
      offeredListingIds: [],
      topUpDzd: 0,
    });
  });

  it.each([
    [{ type: 'cash' }, 'amountText', 'price_not_a_number'],
    [{ items: [] }, 'items', 'offered_items_required'],
    [{ topUpText: '' }, 'topUpText', 'price_required'],
  ])('reports %j on %s as %s', (changes, expectedField, expectedCode) => {
    const { error } = offerFormSchema.safeParse({ ...SWAP_VALUES, ...changes });

    expect(error?.issues).toMatchObject([{ path: [expectedField], message: expectedCode }]);
  });
});

describe('suggestTopUp', () => {
  it.each([
    [[ITEM], 20_000],
    [[ITEM, ITEM], -105_000],
    [[], 0],
  ])('is the difference in value (case %#)', (items, expectedDzd) => {
    expect(suggestTopUp(145_000, items)).toBe(expectedDzd);
  });
});

describe('buildTopUpValues', () => {
  it.each([
    [-45_000, { topUpPayer: 'seller', topUpText: '4.5' }],
    [99, { topUpPayer: 'none', topUpText: '' }],
    [900_000_000, { topUpPayer: 'buyer', topUpText: '50000' }],
  ])('converts %i to %j', (topUpDzd, expectedValues) => {
    expect(buildTopUpValues(topUpDzd)).toEqual(expectedValues);
  });
});

describe('suggestCashAmounts', () => {
  it.each([
    ['buyer', 45_000, null, [45_000, 43_000, 40_500]],
    ['buyer', 100, null, [100]],
    ['buyer', 45_000, 40_000, [38_000, 36_000, 34_000]],
    ['seller', 45_000, 35_000, [45_000, 42_500, 40_000]],
    ['seller', 45_000, 50_000, []],
  ] as const)(
    'gives a %s at price %i after %s the amounts %j',
    (role, priceDzd, counteredDzd, expectedAmounts) => {
      expect(suggestCashAmounts({ role, priceDzd, counteredDzd })).toEqual(expectedAmounts);
    },
  );
});
