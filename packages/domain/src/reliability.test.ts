import { describe, expect, it } from 'vitest';

import { calculateCompletionRate, getReliabilityLevel } from './reliability';

describe('calculateCompletionRate', () => {
  it('divides the completed deals by all deals', () => {
    expect(calculateCompletionRate({ completedDeals: 3, cancelledDeals: 1 })).toBe(0.75);
  });

  it('returns null without any deal', () => {
    expect(calculateCompletionRate({ completedDeals: 0, cancelledDeals: 0 })).toBeNull();
  });
});

describe('getReliabilityLevel', () => {
  it.each([
    [2, 0, 5, 'new'],
    [3, 0, 5, 'high'],
    [2, 1, 5, 'low'],
    [9, 1, 120, 'high'],
    [9, 1, 120.1, 'medium'],
    [9, 1, null, 'high'],
    [899, 101, 5, 'medium'],
    [7, 3, 5, 'medium'],
    [699, 301, 5, 'low'],
  ])(
    'rates %i completed, %i cancelled, %s reply minutes as %s',
    (completedDeals, cancelledDeals, avgReplyMinutes, expectedLevel) => {
      expect(getReliabilityLevel({ completedDeals, cancelledDeals, avgReplyMinutes })).toBe(expectedLevel);
    },
  );
});
