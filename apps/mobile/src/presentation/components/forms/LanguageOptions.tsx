import { LANGUAGES, type Language } from '@tebdila/domain/languages';
import { getTranslator } from '@tebdila/locales/translator';
import type { ReactElement } from 'react';

import { Column } from '../layout/Stack';
import { RadioCard } from './RadioCard';

interface LanguageOptionsProps {
  value: Language;
  onChange: (language: Language) => void;
}

/** Each language is named in itself. */
export function LanguageOptions({ value, onChange }: LanguageOptionsProps): ReactElement {
  return (
    <Column role="radiogroup" gap="md">
      {LANGUAGES.map(language => {
        const t = getTranslator(language);
        return (
          <RadioCard
            key={language}
            label={t('language.name')}
            description={t('language.sample')}
            isSelected={language === value}
            onPress={() => onChange(language)}
          />
        );
      })}
    </Column>
  );
}
