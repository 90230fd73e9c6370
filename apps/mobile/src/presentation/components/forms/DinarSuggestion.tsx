import { findDinarSuggestion, formatMillionsInput } from '@tebdila/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { Notice } from '../feedback/Notice';

interface DinarSuggestionProps {
  /** The text of a field that expects millions. */
  text: string;
  onAccept: (correctedText: string) => void;
}

/** Offers a one-tap correction when `text` looks like dinars. */
export function DinarSuggestion({ text, onAccept }: DinarSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDinars } = useFormatters();
  const suggestedDzd = findDinarSuggestion(text);
  if (suggestedDzd === undefined) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="circle-help"
      message={t('price.didYouMean', { dinars: formatDinars(suggestedDzd) })}
      action={{
        label: t('price.acceptSuggestion'),
        onPress: () => onAccept(formatMillionsInput(suggestedDzd)),
      }}
    />
  );
}
