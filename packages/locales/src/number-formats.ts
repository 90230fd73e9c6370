import type { Language } from '@tebdila/domain/languages';
import { isBelowOneMillion, isExactInMillions, roundToMillions } from '@tebdila/domain/money';

import { getTranslator } from './translator';

// A space would split a number in right-to-left text, so Arabic uses a comma.
const GROUP_SEPARATORS = { 'ar-DZ': ',', fr: '\u00A0', en: ',' };

/** Local usage differs from the CLDR plural rules: English says "1.5 million", and Darja "103 مليون". */
function isPluralAmount(millions: number, language: Language): boolean {
  if (language === 'ar-DZ') {
    return Number.isInteger(millions) && millions >= 2 && millions <= 10;
  }
  return millions >= 2;
}

/** `45,000 DA` */
export function formatDinars(amountDzd: number, language: Language): string {
  const amount = String(amountDzd).replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
  return getTranslator(language)('price.dinars', { amount });
}

/** `4.5 millions`. Below one million, the caller also shows the dinars. */
export function formatMillions(amountDzd: number, language: Language): string {
  const millions = roundToMillions(amountDzd);
  const key = isPluralAmount(millions, language) ? 'price.pluralMillions' : 'price.singularMillions';
  return getTranslator(language)(key, { amount: millions });
}

function formatMillionsWithDinars(amountDzd: number, language: Language): string {
  return getTranslator(language)('price.millionsWithDinars', {
    millions: formatMillions(amountDzd, language),
    dinars: formatDinars(amountDzd, language),
  });
}

/** For cards and rows: `4.5 millions`, or `0.85 million (8,500 DA)`. */
export function formatPrice(amountDzd: number, language: Language): string {
  return isBelowOneMillion(amountDzd)
    ? formatMillionsWithDinars(amountDzd, language)
    : formatMillions(amountDzd, language);
}

/** For details and offers: also adds the dinars when two decimals would lose some. */
export function formatExactPrice(amountDzd: number, language: Language): string {
  return isExactInMillions(amountDzd)
    ? formatPrice(amountDzd, language)
    : formatMillionsWithDinars(amountDzd, language);
}

export function formatDistance(distanceKm: number, language: Language): string {
  const t = getTranslator(language);
  return distanceKm < 1 ? t('distance.underOneKm') : t('distance.km', { distance: Math.round(distanceKm) });
}
