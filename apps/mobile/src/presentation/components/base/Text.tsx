import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useServices } from '../../hooks/use-services';
import { useTextStyle } from '../../hooks/use-text-style';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { MAX_FONT_SCALE, type FontWeight, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { layoutDirection } = useServices();
  const textStyle = useTextStyle(typeof props.children === 'string' ? props.children : '', variant, weight);
  const textAlign = isCentered ? 'center' : layoutDirection.getStartTextAlign();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color], textAlign }, style]}
      {...props}
    />
  );
}
