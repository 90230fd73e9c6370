import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RecordingMode, RecordingState } from '../../../../data/chat/voice-recorder';
import { Icon } from '../../../components/base/Icon';
import { Touchable } from '../../../components/base/Touchable';
import { useIsRtl } from '../../../hooks/use-services';
import { RADII, SIZES } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';

const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 90;
const HELD_SCALE = 1.2;
const MAX_HALO_GROWTH = 0.2;
const TRANSITION = { duration: 120 };

interface RecordButtonProps {
  recording: RecordingState | null;
  onStart: (mode: RecordingMode) => void;
  onFinish: () => void;
  onCancel: () => void;
}

/**
 * Holding records until the finger lifts, and sliding towards the start edge cancels. A tap records hands-free until
 * the next tap, which is also how a screen reader or a switch operates it.
 */
export function RecordButton({ recording, onStart, onFinish, onCancel }: RecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDirection = useIsRtl() ? 1 : -1;
  const slideDistance = useSharedValue(0);
  const isHeld = recording?.mode === 'hold';
  const isHandsFree = recording?.mode === 'handsFree';

  const holdGesture = Gesture.Pan()
    .withTestId('record-hold')
    .enabled(!isHandsFree)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => scheduleOnRN(onStart, 'hold'))
    .onUpdate(({ translationX }) => {
      slideDistance.set(clamp(translationX * startDirection, 0, CANCEL_DISTANCE));
      if (slideDistance.get() === CANCEL_DISTANCE) {
        scheduleOnRN(onCancel);
      }
    })
    .onEnd((_event, isSuccessful) => {
      slideDistance.set(0);
      scheduleOnRN(isSuccessful ? onFinish : onCancel);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isHeld ? slideDistance.get() * startDirection : 0 },
      { scale: withTiming(isHeld ? HELD_SCALE : 1, TRANSITION) },
    ],
  }));

  return (
    <GestureDetector gesture={holdGesture}>
      <View collapsable={false}>
        <Animated.View style={animatedStyle}>
          {isHeld && (
            <View style={[styles.halo, { transform: [{ scale: 1 + recording.level * MAX_HALO_GROWTH }] }]} />
          )}
          <Touchable
            aria-label={t(isHandsFree ? 'voice.send' : 'voice.record')}
            onPress={() => (isHandsFree ? onFinish() : onStart('handsFree'))}
            // With a long-press handler, the release that ends a hold does not also count as a press.
            onLongPress={isHandsFree ? undefined : () => undefined}
            delayLongPress={HOLD_DELAY_MS}
            style={[styles.button, isHeld && styles.held]}
          >
            <Icon name={isHandsFree ? 'send-horizontal' : 'mic'} color={isHeld ? 'white' : 'onPrimary'} />
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  halo: { position: 'absolute', inset: -2, borderRadius: RADII.round, backgroundColor: colors.dangerFill },
  button: {
    width: SIZES.touchTarget,
    aspectRatio: 1,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  held: { backgroundColor: colors.badge },
}));
