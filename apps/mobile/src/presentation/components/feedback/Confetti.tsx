import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useServices } from '../../hooks/use-services';
import { CONFETTI_COLORS } from '../../theme/colors';

const PARTICLE_COUNT = 28;
const DURATION_MS = 1800;
const FALL_DISTANCE = 110;

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = 90 + (index % 4) * 30;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 8,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() + FALL_DISTANCE * progress.get() ** 4 },
      { rotate: `${angle + 6 * progress.get()}rad` },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.particle,
        { backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length] },
        animatedStyle,
      ]}
    />
  );
}

/** One burst over its parent, with a success haptic. With reduced motion only the haptic remains. */
export function Confetti(): ReactElement {
  const { haptics } = useServices();
  const progress = useSharedValue(0);

  useEffect(() => {
    haptics.triggerFeedback('success');
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [haptics, progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '28%', start: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
