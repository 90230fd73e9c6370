import { LANGUAGES } from '@tebdila/domain/languages';
import { NOTIFICATION_TYPES } from '@tebdila/domain/schemas/notification';
import { describe, expect, it } from 'vitest';

import { formatNotificationText } from './notification-text';

const OFFER = { type: 'offer_received', actor: { displayName: 'Sara' }, listing: { title: 'iPhone 13' } };

describe('formatNotificationText', () => {
  it.each(LANGUAGES)('leaves no key or placeholder in any %s sentence', language => {
    const sentences = NOTIFICATION_TYPES.map(type => formatNotificationText({ ...OFFER, type }, language));

    expect(sentences.filter(sentence => /notifications\.|{{/.test(sentence))).toEqual([]);
  });

  it.each([
    ['a deleted member', { actor: { isDeleted: true } }, 'Deleted user made an offer on iPhone 13.'],
    ['an erased title', { listing: { title: '' } }, 'Sara made an offer on a deleted listing.'],
    [
      'a name that looks like a placeholder',
      { actor: { displayName: '{{title}}' } },
      '{{title}} made an offer on iPhone 13.',
    ],
    ['a long title', { listing: { title: 'x'.repeat(80) } }, `Sara made an offer on ${'x'.repeat(39)}….`],
    [
      'a leading Arabic name',
      { actor: { displayName: 'أمين' } },
      '\u200E\u2068أمين\u2069 made an offer on iPhone 13.',
    ],
  ])('formats %s', (_description, overrides, expectedText) => {
    expect(formatNotificationText({ ...OFFER, ...overrides }, 'en')).toBe(expectedText);
  });
});
