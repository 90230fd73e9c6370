import { hasArabicLetters } from '@tebdila/domain/text';
import type { TextStyle } from 'react-native';

import { getTextStyle, type FontWeight, type TextVariant } from '../theme/typography';
import { useFormatters } from './use-formatters';

/** Chooses the font for `text`. Noto Sans Arabic also has Latin letters, so it serves mixed text. */
export function useTextStyle(text: string, variant: TextVariant, weight?: FontWeight): TextStyle {
  const { language } = useFormatters();
  return getTextStyle(variant, language === 'ar-DZ' || hasArabicLetters(text) ? 'arabic' : 'latin', weight);
}
