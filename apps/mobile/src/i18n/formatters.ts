import type { Language } from '@tebdila/domain/languages';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import { getWilayaName } from '@tebdila/domain/wilayas';
import { formatDuration } from '@tebdila/locales/date-formats';
import {
  formatDinars,
  formatDistance,
  formatExactPrice,
  formatMillions,
  formatPrice,
} from '@tebdila/locales/number-formats';
import { getTranslator, isFieldErrorCode, isolateValue, markDirection } from '@tebdila/locales/translator';

import { getErrorCode } from '../data/api/api-error';

/** The formatting functions of `@tebdila/locales`, bound to one language. */
export interface Formatters {
  language: Language;
  formatPrice: (amountDzd: number) => string;
  formatExactPrice: (amountDzd: number) => string;
  formatMillions: (amountDzd: number) => string;
  formatDinars: (amountDzd: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatDuration: (minuteCount: number) => string;
  formatWilaya: (code: number) => string;
  formatMemberName: (member: Pick<PublicUser, 'displayName' | 'isDeleted'>) => string;
  /** Translates the error of a query, mutation or request. */
  formatError: (error: unknown) => string;
  /** Translates the message of a schema check. Returns undefined for undefined. */
  formatFieldError: (code: string | undefined) => string | undefined;
  /** Joins the non-empty `parts` with a middle dot, in reading order: `2 km · Algiers`. */
  joinParts: (...parts: (string | false | null | undefined)[]) => string;
}

export function createFormatters(language: Language): Formatters {
  const t = getTranslator(language);
  return {
    language,
    formatPrice: amountDzd => formatPrice(amountDzd, language),
    formatExactPrice: amountDzd => formatExactPrice(amountDzd, language),
    formatMillions: amountDzd => formatMillions(amountDzd, language),
    formatDinars: amountDzd => formatDinars(amountDzd, language),
    formatDistance: distanceKm => formatDistance(distanceKm, language),
    formatDuration: minuteCount => formatDuration(minuteCount, language),
    formatWilaya: code => getWilayaName(code, language),
    formatMemberName: member => (member.isDeleted ? t('member.deleted') : member.displayName),
    formatError: error => t(`errors.${getErrorCode(error)}`),
    formatFieldError: code => code && t(`fieldErrors.${isFieldErrorCode(code) ? code : 'invalid'}`),
    joinParts(...parts) {
      const text = parts.flatMap(part => (part ? isolateValue(part, language) : [])).join(' · ');
      return markDirection(text, language);
    },
  };
}
