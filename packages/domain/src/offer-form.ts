import { z } from 'zod';

import { MAX_OFFERED_LISTINGS, MAX_PRICE_DZD, MIN_PRICE_DZD } from './limits';
import { formatMillionsInput, parseMillionsToDzd } from './money';
import { OFFER_TYPES, type OfferItem, type OfferTerms } from './schemas/offer';

const OPENING_PRICE_RATIOS = [0.95, 0.9];
const COUNTER_PRICE_RATIOS = [0.95, 0.9, 0.85];
const COUNTER_GAP_RATIOS = [0.75, 0.5];

export type SwapItem = Omit<OfferItem, 'isAvailable'>;

const offerFormFieldsSchema = z.object({
  type: z.enum(OFFER_TYPES),
  amountText: z.string(),
  items: z.array(z.custom<SwapItem>()),
  topUpPayer: z.enum(['none', 'buyer', 'seller']),
  topUpText: z.string(),
});
export type OfferFormValues = z.infer<typeof offerFormFieldsSchema>;
type TopUpValues = Pick<OfferFormValues, 'topUpPayer' | 'topUpText'>;

/** `amountDzd` is negative when the seller pays. */
export function parseTopUp({ topUpPayer, topUpText }: TopUpValues): ReturnType<typeof parseMillionsToDzd> {
  if (topUpPayer === 'none') {
    return { isValid: true, amountDzd: 0 };
  }
  const topUp = parseMillionsToDzd(topUpText);
  return topUp.isValid && topUpPayer === 'seller' ? { isValid: true, amountDzd: -topUp.amountDzd } : topUp;
}

/** A top-up below the lowest price that a field accepts becomes no top-up. */
export function buildTopUpValues(topUpDzd: number): TopUpValues {
  const amountDzd = Math.min(Math.abs(topUpDzd), MAX_PRICE_DZD);
  if (amountDzd < MIN_PRICE_DZD) {
    return { topUpPayer: 'none', topUpText: '' };
  }
  return { topUpPayer: topUpDzd > 0 ? 'buyer' : 'seller', topUpText: formatMillionsInput(amountDzd) };
}

/** Converts the fields of the selected type to the terms of an offer, and ignores those of the other type. */
export const offerFormSchema = offerFormFieldsSchema.transform((values, context): OfferTerms => {
  function rejectField(name: keyof OfferFormValues, errorCode: string): never {
    context.addIssue({ code: 'custom', path: [name], message: errorCode });
    return z.NEVER;
  }

  if (values.type === 'cash') {
    const price = parseMillionsToDzd(values.amountText);
    return price.isValid
      ? { type: 'cash', amountDzd: price.amountDzd, offeredListingIds: [], topUpDzd: 0 }
      : rejectField('amountText', price.errorCode);
  }

  const offeredListingIds = values.items.map(item => item.listingId);
  if (offeredListingIds.length === 0 || offeredListingIds.length > MAX_OFFERED_LISTINGS) {
    return rejectField('items', 'offered_items_required');
  }
  const topUp = parseTopUp(values);
  return topUp.isValid
    ? { type: 'swap', amountDzd: null, offeredListingIds, topUpDzd: topUp.amountDzd }
    : rejectField('topUpText', topUp.errorCode);
});

/** The value that each side gives, with the top-up on the side that pays it. */
export function calculateSwapValues(
  priceDzd: number,
  items: SwapItem[],
  topUpDzd: number,
): { buyerDzd: number; sellerDzd: number } {
  const itemsDzd = items.reduce((sum, item) => sum + item.priceDzd, 0);
  return { buyerDzd: itemsDzd + Math.max(topUpDzd, 0), sellerDzd: priceDzd + Math.max(-topUpDzd, 0) };
}

/** The top-up that gives both sides the same value. */
export function suggestTopUp(priceDzd: number, items: SwapItem[]): number {
  const { buyerDzd, sellerDzd } = calculateSwapValues(priceDzd, items, 0);
  return items.length === 0 ? 0 : sellerDzd - buyerDzd;
}

/** Rounds to half a unit of the second digit: 42,750 to 43,000, and 137,750 to 140,000. */
function roundSuggestion(amountDzd: number): number {
  const stepDzd = 10 ** (Math.floor(Math.log10(amountDzd)) - 1) / 2;
  return Math.round(amountDzd / stepDzd) * stepDzd;
}

function listValidAmounts(amountsDzd: number[]): number[] {
  return [...new Set(amountsDzd)].filter(amountDzd => amountDzd >= MIN_PRICE_DZD);
}

interface SuggestionInput {
  role: 'buyer' | 'seller';
  priceDzd: number;
  /** The amount of the cash offer that is being countered, or null. */
  counteredDzd: number | null;
}

/** Up to three amounts, highest first: below the last amount for a buyer, up to the price for a seller. */
export function suggestCashAmounts({ role, priceDzd, counteredDzd }: SuggestionInput): number[] {
  if (counteredDzd === null) {
    return listValidAmounts([
      priceDzd,
      ...OPENING_PRICE_RATIOS.map(ratio => roundSuggestion(priceDzd * ratio)),
    ]);
  }
  if (role === 'buyer') {
    return listValidAmounts(COUNTER_PRICE_RATIOS.map(ratio => roundSuggestion(counteredDzd * ratio)));
  }
  const compromisesDzd = COUNTER_GAP_RATIOS.map(ratio =>
    roundSuggestion(counteredDzd + (priceDzd - counteredDzd) * ratio),
  );
  return listValidAmounts([priceDzd, ...compromisesDzd]).filter(
    amountDzd => amountDzd > counteredDzd && amountDzd <= priceDzd,
  );
}
