import { describe, expect, it } from 'vitest';

import { findNearestWilaya, searchWilayas } from './wilayas';

describe('searchWilayas', () => {
  it.each([
    ['16', 16],
    ['٣١', 31],
    ['09', 9],
    ['16 - Alger', 16],
    ['وهران 31', 31],
    ['bejaia', 6],
    ['SÉTIF ', 19],
    ['msila', 28],
    ['tizi-ouzou', 15],
    ['قسنطينه', 25],
    ['ادرار', 1],
  ])('matches %j to wilaya %i', (query, expectedCode) => {
    expect(searchWilayas(query).map(wilaya => wilaya.code)).toEqual([expectedCode]);
  });

  it('returns every wilaya for an empty query', () => {
    expect(searchWilayas('')).toHaveLength(58);
  });
});

describe('findNearestWilaya', () => {
  it('returns Oran for a position in Es Senia', () => {
    expect(findNearestWilaya({ lat: 35.65, lng: -0.62 }).code).toBe(31);
  });
});
