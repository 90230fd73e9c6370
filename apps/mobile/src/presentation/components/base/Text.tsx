import { hasArabicLetters } from '@tebdila/domain/text';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useIsRtl, useServices } from '../../hooks/use-services';
import { useTextStyle } from '../../hooks/use-text-style';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { MAX_FONT_SCALE, type FontWeight, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** For a paragraph that a member wrote. Members mix Arabic and French, whatever the layout's direction. */
  isAlignedByScript?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isAlignedByScript,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const text = typeof props.children === 'string' ? props.children : '';
  const textStyle = useTextStyle(text, variant, weight);
  const startAlign = useServices().layoutDirection.getStartTextAlign();
  const endAlign = startAlign === 'left' ? 'right' : 'left';
  const isRtl = useIsRtl();
  const edgeAlign = isAlignedByScript && hasArabicLetters(text) !== isRtl ? endAlign : startAlign;
  const textAlign = isCentered ? 'center' : edgeAlign;

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color], textAlign }, style]}
      {...props}
    />
  );
}
