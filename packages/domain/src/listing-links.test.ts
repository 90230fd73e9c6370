import { describe, expect, it } from 'vitest';

import { parseListingLink } from './listing-links';

const SERVER_URL = 'https://tebdila.example';

describe('parseListingLink', () => {
  it.each([
    'tebdila://listing/42',
    'https://tebdila.example/l/42',
    'https://tebdila.example/l/42/',
    'https://Tebdila.example/l/42?fbclid=abc',
    'https://tebdila.example/l/42#photo-2',
  ])('reads the listing id of %s', url => {
    expect(parseListingLink(SERVER_URL, url)).toBe('42');
  });

  it.each([
    '',
    'tebdila://listing/',
    'tebdila://listing/../me',
    'tebdila://chat/42',
    'https://tebdila.example/l/42abc',
    'https://tebdila.example/terms',
    'https://tebdila.example.other.example/l/42',
  ])('returns undefined for "%s"', url => {
    expect(parseListingLink(SERVER_URL, url)).toBeUndefined();
  });
});
