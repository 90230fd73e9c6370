import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findDinarSuggestion, formatMillionsInput, parseMillionsToDzd, roundToMillions } from './money';

describe('parseMillionsToDzd', () => {
  it.each([
    ['4.5', 45_000],
    ['4,5', 45_000],
    ['٤٫٥', 45_000],
    ['٤،٥', 45_000],
    ['۴.۵', 45_000],
    [' 4.5 ', 45_000],
    ['\u202A4.5\u202C', 45_000],
    ['1.13', 11_300],
    ['1.0051', 10_051],
    ['.5', 5000],
    ['4.', 40_000],
    ['0.01', 100],
    ['1 200', 12_000_000],
    ['50000', 500_000_000],
  ])('parses %j as %i DZD', (text, expectedDzd) => {
    expect(parseMillionsToDzd(text)).toEqual({ isValid: true, amountDzd: expectedDzd });
  });

  it.each([
    [' ', 'price_required'],
    ['abc', 'price_not_a_number'],
    ['.', 'price_not_a_number'],
    ['-4', 'price_not_a_number'],
    ['4 5', 'price_not_a_number'],
    ['1e3', 'price_not_a_number'],
    ['4.5.6', 'price_not_a_number'],
    ['4.50001', 'price_too_many_decimals'],
    ['0.0099', 'price_too_low'],
    ['50000.0001', 'price_too_high'],
  ])('rejects %j with %s', (text, expectedCode) => {
    expect(parseMillionsToDzd(text)).toEqual({ isValid: false, errorCode: expectedCode });
  });
});

describe('findDinarSuggestion', () => {
  it.each([
    ['45000', 45_000],
    ['45 000', 45_000],
    ['45\u202F000', 45_000],
    ['45,000', 45_000],
    ['٤٥٬٠٠٠', 45_000],
    ['1.200.000', 1_200_000],
    ['1000', 1000],
    ['45 000,00', 45_000],
    ['45000.00', 45_000],
    ['45.000,00 DA', 45_000],
    ['500da', 500],
    ['٤٥٠٠٠ دج', 45_000],
  ])('suggests dinars for %j', (text, expectedDzd) => {
    expect(findDinarSuggestion(text)).toBe(expectedDzd);
  });

  it.each(['999', '45.00', '4.5', '4.5 DA', '4.5000', '0.125', '600000000'])(
    'suggests nothing for %j',
    text => {
      expect(findDinarSuggestion(text)).toBeUndefined();
    },
  );
});

describe('formatMillionsInput', () => {
  it('round-trips every valid price through parseMillionsToDzd', () => {
    const property = fc.property(fc.integer({ min: 100, max: 500_000_000 }), amountDzd => {
      expect(parseMillionsToDzd(formatMillionsInput(amountDzd))).toEqual({ isValid: true, amountDzd });
    });

    fc.assert(property, { seed: 1, numRuns: 5000 });
  });

  it('pads three decimals so that they do not read as a thousands group', () => {
    expect(formatMillionsInput(10_050)).toBe('1.0050');
  });
});

describe('roundToMillions', () => {
  it.each([
    [45_000, 4.5],
    [10_049, 1],
    [10_050, 1.01],
    [100, 0.01],
  ])('rounds %i DZD to %d', (amountDzd, expectedMillions) => {
    expect(roundToMillions(amountDzd)).toBe(expectedMillions);
  });
});
