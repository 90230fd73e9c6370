import { describe, expect, it } from 'vitest';

import { formatDate, formatDay, formatDayAtTime, formatTimeAgo, formatTimeLeft } from './date-formats';
import { formatDistance, formatExactPrice, formatPrice } from './number-formats';
import { getTranslator } from './translator';

const NOW = '2027-01-08T11:00:00Z';

describe('formatPrice', () => {
  it.each([
    [45_000, 'en', '4.5 millions'],
    [19_900, 'en', '1.99 million'],
    [20_000, 'fr', '2 millions'],
    [8500, 'en', '0.85 million (8,500\u00A0DA)'],
    [8500, 'fr', '0.85 million (8\u00A0500\u00A0DA)'],
    [10_050, 'en', '1.01 million'],
    [45_000, 'ar-DZ', '4.5 مليون'],
    [20_000, 'ar-DZ', '2 ملاين'],
    [100_000, 'ar-DZ', '10 ملاين'],
    [110_000, 'ar-DZ', '11 مليون'],
    [1_030_000, 'ar-DZ', '103 مليون'],
  ])('formats %i DZD in %s as %j', (amountDzd, language, expectedText) => {
    expect(formatPrice(amountDzd, language)).toBe(expectedText);
  });
});

describe('formatExactPrice', () => {
  it('adds the dinars that two decimals would lose', () => {
    expect(formatExactPrice(10_050, 'en')).toBe('1.01 million (10,050\u00A0DA)');
  });
});

describe('formatDistance', () => {
  it.each([
    [0.99, 'under 1 km'],
    [1, '1 km'],
    [2.5, '3 km'],
  ])('formats %d km as %j', (distanceKm, expectedText) => {
    expect(formatDistance(distanceKm, 'en')).toBe(expectedText);
  });
});

describe('dates', () => {
  it('shows Algerian time on a 24-hour clock', () => {
    expect(formatDayAtTime('2027-01-09T14:00:00Z', NOW, 'en')).toBe('Tomorrow at 15:00');
  });

  it('starts the day at midnight in Algeria', () => {
    expect(formatDay('2027-01-07T23:00:00Z', NOW, 'en')).toBe('Today');
  });

  it.each([
    ['ar-DZ', '5 جويلية'],
    ['fr', '5 juillet'],
    ['en', '5 July'],
  ])('formats a date in %s as %j', (language, expectedText) => {
    expect(formatDate('2027-07-05T10:00:00Z', NOW, language)).toBe(expectedText);
  });

  it.each([
    ['2027-01-08T10:00:00Z', 'قبل ساعة'],
    ['2027-01-08T09:00:00Z', 'قبل ساعتين'],
    ['2027-01-08T08:00:00Z', 'قبل 3 سوايع'],
    ['2027-01-08T00:00:00Z', 'قبل 11 ساعة'],
  ])('uses the Arabic plural form for %s', (time, expectedText) => {
    expect(formatTimeAgo(time, NOW, 'ar-DZ')).toBe(expectedText);
  });

  it('rounds the time left down', () => {
    expect(formatTimeLeft('2027-01-11T10:59:00Z', NOW, 'en')).toBe('71 h left');
  });
});

describe('interpolation', () => {
  it('keeps an English sentence left to right when it starts with an Arabic value', () => {
    expect(getTranslator('en')('time.left', { duration: 'يوم' })).toBe('\u200E\u2068يوم\u2069 left');
  });

  it('isolates a Latin value in an Arabic sentence', () => {
    expect(getTranslator('ar-DZ')('price.didYouMean', { dinars: '5 DA' })).toBe('تقصد \u20685 DA\u2069؟');
  });

  it.each(['<b>&', '$t(app.name)', '{{wilaya}}', '$& $1'])('keeps the value %j as text', wilaya => {
    expect(getTranslator('en')('onboarding.showListingsIn', { wilaya })).toBe(`Show listings in ${wilaya}`);
  });
});
