import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import type { ThreadItem } from './thread-items';

export interface BubbleProps {
  item: ThreadItem;
  onLongPress?: () => void;
}

const useStyles = createStylesHook(colors => ({
  bubble: { maxWidth: '84%', borderRadius: RADII.card, overflow: 'hidden' },
  own: { borderTopEndRadius: SPACING.xs, backgroundColor: colors.tint },
  received: {
    borderTopStartRadius: SPACING.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

/** The square corner points to the sender's side. */
export function useBubbleStyle({ deliveryStatus }: ThreadItem): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.bubble, deliveryStatus ? styles.own : styles.received];
}
