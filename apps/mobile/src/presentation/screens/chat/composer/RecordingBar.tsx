import { MAX_VOICE_DURATION_SEC } from '@tebdila/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordingState } from '../../../../data/chat/voice-recorder';
import { Button } from '../../../components/base/Button';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Stack';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { formatVoiceDuration } from '../voice-duration';

/** The limit is shown for this long before the recording stops at it. */
const LIMIT_WARNING_SEC = 15;

interface RecordingBarProps {
  recording: RecordingState;
  onCancel: () => void;
}

/** Replaces the text input during a recording. The dot pulses with the input level. */
export function RecordingBar({ recording, onCancel }: RecordingBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const elapsedSec = recording.elapsedMs / 1000;
  const isNearLimit = elapsedSec >= MAX_VOICE_DURATION_SEC - LIMIT_WARNING_SEC;
  const durations = isNearLimit ? [elapsedSec, MAX_VOICE_DURATION_SEC] : [elapsedSec];

  return (
    <Row gap="md" isFlexible style={styles.bar}>
      <View style={[styles.dot, { transform: [{ scale: 1 + recording.level / 2 }] }]} />
      <Text role="timer" variant="label" color={isNearLimit ? 'danger' : 'text'}>
        {durations.map(formatVoiceDuration).join(' / ')}
      </Text>
      <Row gap="xs" isFlexible style={styles.cancellation}>
        {recording.mode === 'hold' ? (
          <>
            <Icon name="chevron-left" size={SIZES.smallIcon} color="muted" />
            <Text variant="small" color="muted" style={styles.hint}>
              {t('voice.slideToCancel')}
            </Text>
          </>
        ) : (
          <Button isCompact variant="neutral" icon="trash-2" label={t('common.cancel')} onPress={onCancel} />
        )}
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  dot: { width: 10, height: 10, borderRadius: RADII.round, backgroundColor: colors.badge },
  cancellation: { justifyContent: 'center' },
  hint: { flexShrink: 1 },
}));
