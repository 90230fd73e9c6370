import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';

interface HorizontalScrollProps extends Pick<ScrollViewProps, 'role' | 'children'> {
  /** Set inside a parent that has the screen margin, so that the row still scrolls from edge to edge. */
  isInsideMargin?: boolean;
}

/** Uses the ScrollView of gesture-handler, because React Native's does not scroll inside a sheet on Android. */
export function HorizontalScroll({ isInsideMargin = false, ...props }: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, isInsideMargin && styles.fullWidth]}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  fullWidth: { marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
