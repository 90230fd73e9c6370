import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { useServices } from '../../hooks/use-services';
import { useToastClearance } from '../../hooks/use-toast-clearance';
import { SHADOWS } from '../../theme/colors';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Column, type StackProps } from './Stack';

/** The bar that holds a screen's main buttons. It stays above the keyboard. */
export function Footer({ style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  const { KeyboardStickyView } = useServices().components;
  const safeBottom = useSafeBottom();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <KeyboardStickyView bottomInset={safeBottom - SPACING.md}>
      <Column
        gap="sm"
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: safeBottom }, style]}
        {...props}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.footer,
  },
}));
