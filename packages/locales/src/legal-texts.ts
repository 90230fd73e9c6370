import type { Language } from '@tebdila/domain/languages';
import { IDENTITY_IMAGE_TTL_DAYS } from '@tebdila/domain/limits';

import { getTranslator } from './translator';

// The app and the server's web pages both draw these texts.

export const LEGAL_PAGES = ['terms', 'privacy'] as const;

const SECTION_NAMES = {
  terms: ['service', 'account', 'listings', 'prohibited', 'deals', 'conduct', 'law'],
  privacy: ['collected', 'visibility', 'location', 'identity', 'processors', 'deletion', 'rights'],
} as const;

export const DELETION_EFFECT_NAMES = ['profile', 'content', 'deals', 'reviews'] as const;

interface LegalText {
  title: string;
  summary: string;
  sections: { title: string; text: string }[];
}

export function getLegalText(page: (typeof LEGAL_PAGES)[number], language: Language): LegalText {
  const t = getTranslator(language);
  return {
    title: t(`legal.titles.${page}`),
    summary: t(`legal.summaries.${page}`),
    sections: SECTION_NAMES[page].map(name => ({
      title: t(`legal.sections.${name}.title`),
      text: t(`legal.sections.${name}.text`, { dayCount: IDENTITY_IMAGE_TTL_DAYS }),
    })),
  };
}
