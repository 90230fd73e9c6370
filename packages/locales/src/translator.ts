import { getLanguageDirection, type Language } from '@tebdila/domain/languages';
import { hasArabicLetters, isolateText } from '@tebdila/domain/text';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import arabic from './ar-DZ.json' with { type: 'json' };
import english from './en.json' with { type: 'json' };
import french from './fr.json' with { type: 'json' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const TRANSLATIONS = { 'ar-DZ': arabic, fr: french, en: english };

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };
const STARTS_WITH_ISOLATE = /^\P{L}*\u2068/u;

export type FieldErrorCode = keyof typeof english.fieldErrors;

export function isFieldErrorCode(value: string): value is FieldErrorCode {
  return Object.keys(english.fieldErrors).includes(value);
}

/** Isolates a value whose direction can differ from that of a sentence in `language`. */
export function isolateValue(value: string, language: Language): string {
  const needsIsolation =
    getLanguageDirection(language) === 'rtl' ? /[^\d.,:]/.test(value) : hasArabicLetters(value);
  return needsIsolation ? isolateText(value) : value;
}

/** Platforms take a line's direction from its first letter. A mark sets it when an isolate comes before any letter. */
export function markDirection(text: string, language: Language): string {
  return STARTS_WITH_ISOLATE.test(text) ? DIRECTION_MARKS[getLanguageDirection(language)] + text : text;
}

function createI18n(language: Language): I18n {
  // i18next shares its registry of post-processors between instances.
  const postProcessorName = `direction-${language}`;
  const i18n = createInstance().use({
    type: 'postProcessor',
    name: postProcessorName,
    process: (text: string) => markDirection(text, language),
  });
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    postProcess: postProcessorName,
    // The result is plain text. A caller that writes it into HTML escapes it there.
    interpolation: { escape: value => isolateValue(value, language) },
  });
  return i18n;
}

const instancesByLanguage = new Map<Language, I18n>();

export function getI18n(language: Language): I18n {
  const i18n = instancesByLanguage.get(language) ?? createI18n(language);
  instancesByLanguage.set(language, i18n);
  return i18n;
}

export function getTranslator(language: Language): TFunction {
  return getI18n(language).t;
}
