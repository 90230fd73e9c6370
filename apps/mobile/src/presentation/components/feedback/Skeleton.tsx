import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Stack';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;
const DEFAULT_ROW_COUNT = 5;

/** Pulses the `SkeletonBlock`s inside it, and announces them as one progress indicator. */
export function Skeleton({ style, ...props }: ViewProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, animatedStyle]}
      {...props}
    />
  );
}

export function SkeletonBlock(
  shape: Pick<ViewStyle, 'width' | 'height' | 'flex' | 'aspectRatio' | 'borderRadius'>,
): ReactElement {
  return (
    <View style={{ backgroundColor: useTheme().colors.skeleton, borderRadius: RADII.small, ...shape }} />
  );
}

/** Cards with a thumbnail and two lines. */
export function RowsSkeleton({ rowCount = DEFAULT_ROW_COUNT }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={56} height={56} borderRadius={RADII.field} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="45%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md } });
