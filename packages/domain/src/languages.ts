export const LANGUAGES = ['ar-DZ', 'fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'fr';

export function getLanguageDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar-DZ' ? 'rtl' : 'ltr';
}

/** Maps a locale tag such as `ar-EG` or `en_US` to the supported language with the same primary subtag. */
export function findLanguageByLocale(locale: string): Language | undefined {
  const primarySubtag = locale.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find(language => language.split('-')[0] === primarySubtag);
}
