import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sendReadMarker } from '../../../data/chat/chat-thunks';
import { getHighestContiguousNumber } from '../../../data/chat/thread';
import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { useServices } from '../../hooks/use-services';
import { useAppDispatch } from '../../hooks/use-store';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Composer } from './composer/Composer';
import { MessageList } from './messages/MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import type { Chat } from './use-chat-query';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useVoicePlayer } from './use-voice-player';

export function ChatBody({ conversation, thread, fetchedAtMs }: Chat): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { KeyboardAvoidingView } = useServices().components;
  const player = useVoicePlayer();
  const safeBottom = useSafeBottom();
  const isVisible = useIsScreenVisible();

  const { id: conversationId, buyerId, sellerId, otherMember, readOnlyReason } = conversation;
  const userId = otherMember.id === buyerId ? sellerId : buyerId;
  const scope = useMemo(() => ({ userId, conversationId }), [userId, conversationId]);

  const highestNumber = getHighestContiguousNumber(thread);
  const lastReceivedNumber = thread
    .filter(message => message.senderId !== userId && message.sequenceNumber <= highestNumber)
    .at(-1)?.sequenceNumber;
  // A marker has no acknowledgement, so `fetchedAtMs` sends it again in case a dead connection dropped it.
  useEffect(() => {
    if (isVisible && fetchedAtMs !== undefined && lastReceivedNumber !== undefined) {
      dispatch(sendReadMarker({ conversationId, sequenceNumber: lastReceivedNumber }));
    }
  }, [dispatch, conversationId, isVisible, lastReceivedNumber, fetchedAtMs]);

  return (
    <>
      <KeyboardAvoidingView style={styles.body}>
        <MessageList conversation={conversation} thread={thread} scope={scope} player={player} />
        {readOnlyReason ? (
          <ReadOnlyNotice reason={readOnlyReason} otherMember={otherMember} />
        ) : (
          <Composer scope={scope} listing={conversation.listing} onRecordingStart={player.stopPlayback} />
        )}
      </KeyboardAvoidingView>
      {/* Outside the avoiding view, so that the keyboard covers this inset and touches the composer. */}
      <View style={{ height: safeBottom - SPACING.sm, backgroundColor: colors.card }} />
    </>
  );
}

const styles = StyleSheet.create({
  // Above the inset, which the enlarged record button overlaps.
  body: { flex: 1, zIndex: 1 },
});
