import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../theme/colors';
import { RADII, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = SIZES.touchTarget,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, fill } = TONES[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
