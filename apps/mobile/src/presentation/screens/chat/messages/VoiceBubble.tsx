import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { VoicePlayer } from '../../../../data/chat/voice-player';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { Column, Row } from '../../../components/layout/Stack';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { formatVoiceDuration } from '../voice-duration';
import { useBubbleStyle, type BubbleProps } from './bubble-styles';
import { MessageStatus } from './MessageStatus';
import { Waveform } from './Waveform';

interface VoiceBubbleProps extends BubbleProps {
  uri: string;
  player: VoicePlayer;
}

export function VoiceBubble({ item, uri, player, onLongPress }: VoiceBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bubbleStyle = useBubbleStyle(item);
  const track = { key: item.itemKey, uri };
  const playback = useSyncExternalStore(player.subscribe, () => player.getPlayback(track.key));
  const durationSec = item.message.durationSec ?? 1;
  const positionSec = (playback?.positionMs ?? 0) / 1000;

  // The bubble is not one accessible element, because a screen reader must reach the controls inside it.
  return (
    <Pressable accessible={false} onLongPress={onLongPress} style={[bubbleStyle, styles.content]}>
      <Touchable
        aria-label={t(playback?.isPlaying ? 'voice.pause' : 'voice.play')}
        accessibilityHint={onLongPress && t('chat.longPressHint')}
        onPress={() => player.togglePlayback(track)}
        onLongPress={onLongPress}
        style={styles.button}
      >
        <Icon name={playback?.isPlaying ? 'pause' : 'play'} size={20} color="onPrimary" />
      </Touchable>
      <Column isFlexible>
        <Waveform
          levels={item.message.payload?.levels ?? []}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={targetSec => player.seekPlayback(track, targetSec * 1000)}
        />
        <Row style={styles.footer}>
          <Text variant="tab" weight="medium" color={playback ? 'primary' : 'muted'}>
            {formatVoiceDuration(playback ? positionSec : durationSec)}
          </Text>
          <MessageStatus item={item} />
        </Row>
      </Column>
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    width: 256,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 10,
    paddingEnd: 14,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginTop: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
  footer: { justifyContent: 'space-between', marginTop: -SPACING.xs },
}));
