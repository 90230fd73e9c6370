import type { TextStyle } from 'react-native';

/** Each value is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const FONT_FAMILIES = {
  latin: {
    regular: 'NotoSans-Regular',
    medium: 'NotoSans-Medium',
    bold: 'NotoSans-Bold',
    heavy: 'NotoSans-ExtraBold',
  },
  arabic: {
    regular: 'NotoSansArabic-Regular',
    medium: 'NotoSansArabic-Medium',
    bold: 'NotoSansArabic-Bold',
    heavy: 'NotoSansArabic-ExtraBold',
  },
};

type Script = keyof typeof FONT_FAMILIES;
export type FontWeight = keyof typeof FONT_FAMILIES.latin;

const LINE_HEIGHT_RATIOS = { latin: 1.36, arabic: 1.62 };

const TEXT_VARIANTS = {
  wordmark: { fontSize: 46, weight: 'heavy' },
  display: { fontSize: 30, weight: 'heavy' },
  title: { fontSize: 23, weight: 'heavy' },
  heading: { fontSize: 18, weight: 'heavy' },
  button: { fontSize: 16, weight: 'bold' },
  input: { fontSize: 16, weight: 'medium' },
  label: { fontSize: 15, weight: 'bold' },
  body: { fontSize: 15, weight: 'regular' },
  small: { fontSize: 13.5, weight: 'regular' },
  caption: { fontSize: 12, weight: 'medium' },
  tab: { fontSize: 11, weight: 'bold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The system's text size applies up to this factor. */
export const MAX_FONT_SCALE = 1.6;

/** The limit for text in a bar or over a card, where there is no room to wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

export function getTextStyle(variant: TextVariant, script: Script, weight?: FontWeight): TextStyle {
  const { fontSize, weight: defaultWeight } = TEXT_VARIANTS[variant];
  return {
    fontFamily: FONT_FAMILIES[script][weight ?? defaultWeight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[script]),
  };
}
