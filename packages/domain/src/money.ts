import { DZD_PER_MILLION, MAX_PRICE_DZD, MIN_PRICE_DZD } from './limits';
import { normalizeTypedInput } from './text';

/** One dinar is 0.0001 million. */
const MILLION_DECIMAL_COUNT = 4;
const DZD_PER_DISPLAYED_STEP = 100;

const DECIMAL_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[., ]\d{3})+$/;
const INTEGER = /^[1-9]\d*$/;
const INTEGER_FROM_1000 = /^[1-9]\d{3,}$/;
const ZERO_CENTIMES = /[.,]0{0,2}$/;
const CURRENCY_SUFFIX = / ?(?:da|dzd|دج)$/i;

export type PriceErrorCode =
  'price_required' | 'price_not_a_number' | 'price_too_many_decimals' | 'price_too_low' | 'price_too_high';

export type ParsedPrice =
  { isValid: true; amountDzd: number } | { isValid: false; errorCode: PriceErrorCode };

function normalizeAmountText(text: string): string {
  return normalizeTypedInput(text)
    .replace(/[٫،]/g, ',')
    .replace(/[\s٬]+/g, ' ');
}

function checkPriceRange(amountDzd: number): ParsedPrice {
  if (amountDzd < MIN_PRICE_DZD) {
    return { isValid: false, errorCode: 'price_too_low' };
  }
  if (amountDzd > MAX_PRICE_DZD) {
    return { isValid: false, errorCode: 'price_too_high' };
  }
  return { isValid: true, amountDzd };
}

/** Parses an amount typed in millions. Digits are concatenated, so no floating-point rounding applies. */
export function parseMillionsToDzd(text: string): ParsedPrice {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') {
    return { isValid: false, errorCode: 'price_required' };
  }

  const textWithoutGrouping = normalizedText.replace(/ (?=\d{3}(?!\d))/g, '');
  const [, integerDigits = '', decimalDigits = ''] = DECIMAL_NUMBER.exec(textWithoutGrouping) ?? [];
  if (integerDigits === '' && decimalDigits === '') {
    return { isValid: false, errorCode: 'price_not_a_number' };
  }
  if (decimalDigits.length > MILLION_DECIMAL_COUNT) {
    return { isValid: false, errorCode: 'price_too_many_decimals' };
  }
  return checkPriceRange(Number(integerDigits + decimalDigits.padEnd(MILLION_DECIMAL_COUNT, '0')));
}

/** Returns the amount when `text` looks like dinars (`45000`, `45,000`, `45 000,00`, `500 DA`) and is a valid price. */
export function findDinarSuggestion(text: string): number | undefined {
  const normalizedText = normalizeAmountText(text);
  const numberText = normalizedText.replace(CURRENCY_SUFFIX, '').replace(ZERO_CENTIMES, '');
  const ungroupedPattern = CURRENCY_SUFFIX.test(normalizedText) ? INTEGER : INTEGER_FROM_1000;
  if (!GROUPED_INTEGER.test(numberText) && !ungroupedPattern.test(numberText)) {
    return undefined;
  }
  const amountDzd = Number(numberText.replace(/\D/g, ''));
  return checkPriceRange(amountDzd).isValid ? amountDzd : undefined;
}

/** Formats `amountDzd` for a price field. `parseMillionsToDzd` returns exactly `amountDzd` for the result. */
export function formatMillionsInput(amountDzd: number): string {
  const text = String(amountDzd / DZD_PER_MILLION);
  // Exactly three decimals would read as a thousands group and trigger the dinar suggestion.
  return GROUPED_INTEGER.test(text) ? `${text}0` : text;
}

/** Converts `amountDzd` to millions, rounded to the two decimals that prices display. */
export function roundToMillions(amountDzd: number): number {
  const roundedDzd = Math.round(amountDzd / DZD_PER_DISPLAYED_STEP) * DZD_PER_DISPLAYED_STEP;
  return roundedDzd / DZD_PER_MILLION;
}

export function isBelowOneMillion(amountDzd: number): boolean {
  return amountDzd < DZD_PER_MILLION;
}

export function isExactInMillions(amountDzd: number): boolean {
  return amountDzd % DZD_PER_DISPLAYED_STEP === 0;
}
