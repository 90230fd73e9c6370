import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  fill?: 'badge' | 'primary';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for zero. The parent control includes the count in its accessible name. */
export function CountBadge({ count, fill = 'badge', style }: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <Text
        variant="tab"
        color={fill === 'primary' ? 'onPrimary' : 'white'}
        isCentered
        allowFontScaling={false}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.round,
    justifyContent: 'center',
  },
});
