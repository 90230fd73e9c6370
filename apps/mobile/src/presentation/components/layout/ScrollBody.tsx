import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useServices } from '../../hooks/use-services';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';

/** Room under the focused field for its error and for a footer or submit button. */
const KEYBOARD_CLEARANCE = 128;

/** The scrolling content of a screen, with the screen margin. It keeps the focused field above the keyboard. */
export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const { KeyboardAwareScrollView } = useServices().components;
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});
