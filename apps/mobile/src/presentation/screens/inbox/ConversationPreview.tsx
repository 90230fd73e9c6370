import type { Conversation } from '@tebdila/domain/schemas/conversation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildMessageContent, type MessageContent } from '../../../data/outbox/message-delivery';
import { selectComposerText, type OutboxMessage } from '../../../data/outbox/outbox-slice';
import { Text } from '../../components/base/Text';
import { useAppSelector } from '../../hooks/use-store';
import { formatVoiceDuration } from '../chat/voice-duration';
import { useDealMessagePreview } from '../deals/use-deal-message-preview';

function PreviewText({ text, isUnread = false }: { text: string; isUnread?: boolean }): ReactElement {
  return (
    <Text
      variant="small"
      weight={isUnread ? 'bold' : 'regular'}
      color={isUnread ? 'text' : 'muted'}
      numberOfLines={1}
      style={styles.preview}
    >
      {text.replace(/\s+/g, ' ')}
    </Text>
  );
}

interface MessagePreviewProps {
  message: MessageContent;
  conversation: Conversation;
}

function MessagePreview({ message, conversation }: MessagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const dealPreview = useDealMessagePreview(message, conversation);
  const isUnread = conversation.unreadCount > 0;
  if (message.type === 'offer' || message.type === 'system') {
    return <PreviewText text={dealPreview} isUnread={isUnread} />;
  }

  const summaries = {
    text: message.body ?? '',
    photo: t('chat.photo'),
    voice: t('inbox.voicePreview', { duration: formatVoiceDuration(message.durationSec ?? 0) }),
    meeting: t('inbox.meetingPreview'),
  };
  const text = message.isRemoved ? t('chat.removedMessage') : summaries[message.type];
  const isOwn = message.senderId !== conversation.otherMember.id;
  return <PreviewText text={isOwn ? t('inbox.ownPreview', { text }) : text} isUnread={isUnread} />;
}

interface ConversationPreviewProps {
  conversation: Conversation;
  userId: string;
  /** The conversation's latest message in the outbox. */
  unsentMessage: OutboxMessage | undefined;
}

/** Shows the first that exists of: an unread message, typed text, an unsent message, the last message. */
export function ConversationPreview({
  conversation,
  userId,
  unsentMessage,
}: ConversationPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { id: conversationId, lastMessage, unreadCount } = conversation;
  const composerText = useAppSelector(state => selectComposerText(state, { userId, conversationId }));
  if (composerText !== '' && unreadCount === 0) {
    return <PreviewText text={t('inbox.draftPreview', { text: composerText })} />;
  }
  const message = unsentMessage && unreadCount === 0 ? buildMessageContent(unsentMessage, null) : lastMessage;
  if (!message) {
    return <PreviewText text={t('inbox.noMessages')} />;
  }
  return <MessagePreview message={message} conversation={conversation} />;
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
