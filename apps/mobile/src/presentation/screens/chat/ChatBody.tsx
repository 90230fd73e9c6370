import type { Conversation } from '@tebdila/domain/schemas/conversation';
import type { Message } from '@tebdila/domain/schemas/message';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sendReadMarker } from '../../../data/chat/chat-thunks';
import { getHighestContiguousNumber } from '../../../data/chat/thread';
import { createVoicePlayer } from '../../../data/chat/voice-player';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { useServices } from '../../hooks/use-services';
import { useAppDispatch } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Composer } from './composer/Composer';
import { MessageList } from './messages/MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useIsScreenVisible, useOnScreenHide } from './use-is-screen-visible';

interface ChatBodyProps {
  conversation: Conversation;
  thread: Message[];
  /** The time of the thread's latest fetch, which follows every reconnection. */
  fetchedAtMs: number | undefined;
}

export function ChatBody({ conversation, thread, fetchedAtMs }: ChatBodyProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const { audioPlayer, components } = useServices();
  const safeBottom = useSafeBottom();
  const isVisible = useIsScreenVisible();

  const { id: conversationId, buyerId, sellerId, otherMember, readOnlyReason } = conversation;
  const userId = otherMember.id === buyerId ? sellerId : buyerId;
  const scope = useMemo(() => ({ userId, conversationId }), [userId, conversationId]);

  const player = useMemo(
    () =>
      createVoicePlayer(audioPlayer, () => showToast({ message: t('voice.playbackFailed'), tone: 'danger' })),
    [audioPlayer, showToast, t],
  );
  useOnScreenHide(player.stopPlayback);

  const highestNumber = getHighestContiguousNumber(thread);
  const lastReceivedNumber = thread
    .filter(message => message.senderId !== userId && message.sequenceNumber <= highestNumber)
    .at(-1)?.sequenceNumber;
  // A marker has no acknowledgement, so `fetchedAtMs` sends it again in case a dead connection dropped it.
  useEffect(() => {
    if (isVisible && lastReceivedNumber !== undefined) {
      dispatch(sendReadMarker({ conversationId, sequenceNumber: lastReceivedNumber }));
    }
  }, [dispatch, conversationId, isVisible, lastReceivedNumber, fetchedAtMs]);

  return (
    <>
      <components.KeyboardAvoidingView style={styles.body}>
        <MessageList conversation={conversation} thread={thread} scope={scope} player={player} />
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
        {readOnlyReason ? (
          <ReadOnlyNotice reason={readOnlyReason} otherMember={otherMember} />
        ) : (
          <Composer scope={scope} listing={conversation.listing} onRecordingStart={player.stopPlayback} />
        )}
      </components.KeyboardAvoidingView>
      {/* Outside the avoiding view, so that the keyboard covers this inset and touches the composer. */}
      <View style={{ height: safeBottom - SPACING.sm, backgroundColor: colors.card }} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  banner: { position: 'absolute', top: SPACING.sm, start: 0, end: 0 },
});
