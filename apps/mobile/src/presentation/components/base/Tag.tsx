import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A small status label that cannot be pressed. */
export function Tag({ label, tone = 'neutral', icon, style }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, fill } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" weight="bold" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.round,
  },
});
