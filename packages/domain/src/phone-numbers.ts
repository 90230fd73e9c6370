import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeTypedInput } from './text';

export const ALGERIA_CALLING_CODE = '+213';

// The library's metadata lags behind real allocations, so it parses and these patterns validate.
const MOBILE_NATIONAL_NUMBER = /^[567]\d{8}$/;
const LANDLINE_NATIONAL_NUMBER = /^[234]\d{7}$/;

export type ParsedPhoneNumber =
  | { isValid: true; phone: string }
  | { isValid: false; errorCode: 'phone_invalid' | 'phone_landline' | 'phone_not_algerian' };

/** Parses an Algerian mobile number in any common spelling to E.164 (`+213551234567`). */
export function parseMobileNumber(text: string): ParsedPhoneNumber {
  const parsed = parsePhoneNumberFromString(normalizeTypedInput(text), {
    defaultCountry: 'DZ',
    extract: false,
  });
  if (!parsed) {
    return { isValid: false, errorCode: 'phone_invalid' };
  }
  if (!parsed.number.startsWith(ALGERIA_CALLING_CODE)) {
    return { isValid: false, errorCode: 'phone_not_algerian' };
  }
  if (LANDLINE_NATIONAL_NUMBER.test(parsed.nationalNumber)) {
    return { isValid: false, errorCode: 'phone_landline' };
  }
  if (!MOBILE_NATIONAL_NUMBER.test(parsed.nationalNumber)) {
    return { isValid: false, errorCode: 'phone_invalid' };
  }
  return { isValid: true, phone: parsed.number };
}

/** Formats an E.164 mobile number as `+213 551 23 45 67`. */
export function formatMobileNumber(phone: string): string {
  return phone.replace(/^(\+213)(\d{3})(\d{2})(\d{2})(\d{2})$/, '$1 $2 $3 $4 $5');
}
