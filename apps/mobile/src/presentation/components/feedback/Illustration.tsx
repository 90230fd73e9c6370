import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { useServices } from '../../hooks/use-services';
import { GRADIENTS, SHADOWS } from '../../theme/colors';
import { RADII, SIZES } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Icon, type IconName } from '../base/Icon';

const WINDOW_HEIGHT_FRACTION = 0.25;
const MIN_DIAMETER = 144;
const MAX_DIAMETER = 240;
const RING_SCALES = [1, 0.73, 0.47];

export interface IllustrationProps {
  icon: IconName;
  /** Two related objects, drawn on the outer ring. */
  ringIcons: readonly [IconName, IconName];
}

/** A gradient disc inside concentric rings, for empty, error and success states. */
export function Illustration({ icon, ringIcons }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const { Gradient } = useServices().components;
  const { height, fontScale } = useWindowDimensions();
  const diameter = clamp((height * WINDOW_HEIGHT_FRACTION) / fontScale, MIN_DIAMETER, MAX_DIAMETER);

  return (
    <View aria-hidden style={[styles.centered, { width: diameter, height: diameter }]}>
      {RING_SCALES.map(scale => (
        <View key={scale} style={[styles.ring, { width: diameter * scale, height: diameter * scale }]} />
      ))}
      <Gradient colors={GRADIENTS.brand} direction="diagonal" style={[styles.centered, styles.disc]}>
        <Icon name={icon} size={28} color="white" />
      </Gradient>
      <View style={[styles.centered, styles.ringIcon, styles.topIcon]}>
        <Icon name={ringIcons[0]} size={20} />
      </View>
      <View style={[styles.centered, styles.ringIcon, styles.bottomIcon]}>
        <Icon name={ringIcons[1]} size={20} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.illustrationRing,
    backgroundColor: colors.illustrationFill,
  },
  disc: { width: 62, height: 62, borderRadius: 31 },
  ringIcon: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    backgroundColor: colors.field,
    boxShadow: SHADOWS.card,
  },
  topIcon: { top: '2%', end: '4%' },
  bottomIcon: { bottom: '10%', start: '-2%' },
}));
