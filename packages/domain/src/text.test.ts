import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { foldText } from './text';

describe('foldText', () => {
  it.each([
    ['Vélo', 'velo'],
    ['CŒUR', 'coeur'],
    ['ثلّاجة', 'ثلاجه'],
    ['آيفـــون', 'ايفون'],
    ['ڤيتارة', 'فيتاره'],
    ['\u200F١٣', '13'],
  ])('folds %j to %j', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });

  it('returns the same text for composed and decomposed input', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
    });

    fc.assert(property, { seed: 1 });
  });
});
