import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { clamp, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { SwipeType } from '../../../data/browsing/swipes-slice';
import { FilledIcon } from '../../components/base/FilledIcon';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { useIsRtl } from '../../hooks/use-services';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { SWIPE_DIRECTIONS } from './use-swipe-gesture';

const ICON_SIZE = 26;
const ROTATION_DEG = -12;
const INITIAL_SCALE = 0.8;

interface SwipeStampProps {
  type: SwipeType;
  progress: DerivedValue<number>;
}

/** Says what a release will do. It is opaque from the commit distance on. */
export function SwipeStamp({ type, progress }: SwipeStampProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = SWIPE_DIRECTIONS[type];
  // The stamp is on the edge that stays in view, which is the physical left for Save.
  const startEdgeType = useIsRtl() ? 'hide' : 'save';

  const animatedStyle = useAnimatedStyle(() => {
    const visibility = clamp(progress.get() * direction, 0, 1);
    return {
      opacity: visibility,
      transform: [
        { rotate: `${direction * ROTATION_DEG}deg` },
        { scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * visibility },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, styles[type], type === startEdgeType ? styles.start : styles.end, animatedStyle]}
    >
      {type === 'save' ? (
        <FilledIcon name="heart" size={ICON_SIZE} color="white" />
      ) : (
        <Icon name="x" size={ICON_SIZE} color="feedBackground" />
      )}
      <Text variant="title" color={type === 'save' ? 'white' : 'feedBackground'}>
        {t(`deck.${type}`)}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  stamp: {
    position: 'absolute',
    top: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  save: { backgroundColor: colors.heart },
  hide: { backgroundColor: colors.white },
  start: { start: SPACING.xxl },
  end: { end: SPACING.xxl },
}));
