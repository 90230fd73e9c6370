import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createVoicePlayer, type VoicePlayer } from '../../../data/chat/voice-player';
import { useServices } from '../../hooks/use-services';
import { useToast } from '../../hooks/use-toast';
import { useOnScreenHide } from './use-is-screen-visible';

/** Returns the player that the voice messages of a screen share. It stops when the screen is hidden. */
export function useVoicePlayer(): VoicePlayer {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { audioPlayer } = useServices();
  const player = useMemo(
    () =>
      createVoicePlayer(audioPlayer, () => showToast({ message: t('voice.playbackFailed'), tone: 'danger' })),
    [audioPlayer, showToast, t],
  );
  useOnScreenHide(player.stopPlayback);
  return player;
}
