import { ERROR_STATUSES } from '@tebdila/domain/errors';
import { describe, expect, it } from 'vitest';

import arabic from './ar-DZ.json' with { type: 'json' };
import english from './en.json' with { type: 'json' };
import french from './fr.json' with { type: 'json' };

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(group, prefix = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + key, text: value }]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because a form such as the Arabic dual expresses it in the word. */
function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenStrings(translations).map(({ key, text }) => [
      key.replace(PLURAL_SUFFIX, ''),
      new Set(text.match(/{{(?!count}})\w+}}|<\w+>/g)),
    ]),
  );
}

describe.each([
  ['ar-DZ', arabic],
  ['fr', french],
  ['en', english],
])('locale %s', (language, translations) => {
  it('has the keys of English with the same placeholders', () => {
    expect(getPlaceholdersByKey(translations)).toEqual(getPlaceholdersByKey(english));
  });

  it('has every plural form of the language', () => {
    const keys = flattenStrings(translations).map(({ key }) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys
      .filter(key => key.endsWith('_other'))
      .flatMap(key => pluralCategories.map(category => key.replace(/other$/, category)));

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });

  it('translates every error code', () => {
    expect(Object.keys(ERROR_STATUSES).filter(code => !translations.errors[code])).toEqual([]);
  });
});
