import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { useIsRtl } from '../../../hooks/use-services';
import { RADII, SIZES } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { formatVoiceDuration } from '../voice-duration';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 28;
const ACCESSIBLE_STEP_SEC = 5;
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A message from a client that sent no levels is drawn as a flat line. */
const FLAT_LEVELS = Array.from({ length: 28 }, () => 0);

interface WaveformProps {
  /** Recorded input levels, each from 0 to 1. */
  levels: number[];
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

/** The levels of a voice message, as a slider for its playback position. */
export function Waveform({ levels, positionSec, durationSec, onSeek }: WaveformProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(1);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);

  function convertToPositionSec(x: number): number {
    const fraction = clamp(x / width, 0, 1);
    return (isRtl ? 1 - fraction : fraction) * durationSec;
  }

  function finishSeek({ x }: { x: number }, isSuccessful: boolean): void {
    setDragPositionSec(null);
    if (isSuccessful) {
      onSeek(convertToPositionSec(x));
    }
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setDragPositionSec(convertToPositionSec(x)))
      .onEnd(finishSeek),
    Gesture.Tap().runOnJS(true).onEnd(finishSeek),
  );
  const barLevels = levels.length > 0 ? levels : FLAT_LEVELS;
  const playedBarCount = ((dragPositionSec ?? positionSec) / durationSec) * barLevels.length;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('voice.position')}
        aria-valuetext={`${formatVoiceDuration(positionSec)} / ${formatVoiceDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const stepSec = nativeEvent.actionName === 'increment' ? ACCESSIBLE_STEP_SEC : -ACCESSIBLE_STEP_SEC;
          onSeek(clamp(positionSec + stepSec, 0, durationSec));
        }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.waveform}
      >
        {barLevels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT) },
              index < playedBarCount ? styles.played : styles.unplayed,
            ]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  waveform: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: RADII.round },
  played: { backgroundColor: colors.primary },
  unplayed: { backgroundColor: colors.muted, opacity: 0.6 },
}));
