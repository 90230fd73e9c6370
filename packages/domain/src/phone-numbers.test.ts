import { describe, expect, it } from 'vitest';

import { formatMobileNumber, parseMobileNumber } from './phone-numbers';

describe('parseMobileNumber', () => {
  it.each([
    '0551234567',
    '0551 23 45 67',
    '05.51.23.45.67',
    '551234567',
    '+213551234567',
    '+213 (0) 551 23 45 67',
    '00213551234567',
    '213551234567',
    '٠٥٥١٢٣٤٥٦٧',
    '\u202A0551 23 45 67\u202C',
  ])('normalises %j', text => {
    expect(parseMobileNumber(text)).toEqual({ isValid: true, phone: '+213551234567' });
  });

  it.each(['500000000', '619999999', '700000000'])('accepts the unallocated range of 0%s', nationalNumber => {
    expect(parseMobileNumber(`0${nationalNumber}`)).toEqual({
      isValid: true,
      phone: `+213${nationalNumber}`,
    });
  });

  it.each([
    ['021 23 45 67', 'phone_landline'],
    ['+33612345678', 'phone_not_algerian'],
    ['055123456', 'phone_invalid'],
    ['05512345678', 'phone_invalid'],
    ['', 'phone_invalid'],
  ])('rejects %j with %s', (text, expectedCode) => {
    expect(parseMobileNumber(text)).toEqual({ isValid: false, errorCode: expectedCode });
  });
});

describe('formatMobileNumber', () => {
  it('groups the national digits', () => {
    expect(formatMobileNumber('+213551234567')).toBe('+213 551 23 45 67');
  });
});
