import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@tebdila/domain/schemas/conversation';
import type { Message } from '@tebdila/domain/schemas/message';
import { calculateDayOffset, formatClockTime, formatDay } from '@tebdila/locales/date-formats';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isInScope, selectComposerText, selectOutboxMessages } from '../../../data/outbox/outbox-slice';
import { CountBadge } from '../../components/base/CountBadge';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column, Row } from '../../components/layout/Stack';
import { Avatar } from '../../components/member/Avatar';
import { MemberName } from '../../components/member/MemberName';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppSelector } from '../../hooks/use-store';
import { SPACING } from '../../theme/metrics';
import { formatVoiceDuration } from '../chat/voice-duration';
import { useDealMessagePreview } from '../deals/use-deal-message-preview';

interface ConversationRowProps {
  conversation: Conversation;
  userId: string;
  nowMs: number;
}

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

function MessagePreview({
  message,
  conversation,
}: {
  message: Message;
  conversation: Conversation;
}): ReactElement {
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

/** An unread message takes precedence over the user's unsent text. */
function ConversationPreview({ conversation, userId }: Omit<ConversationRowProps, 'nowMs'>): ReactElement {
  const { t } = useTranslation();
  const { id: conversationId, lastMessage, unreadCount } = conversation;
  const composerText = useAppSelector(state => selectComposerText(state, { userId, conversationId }));
  if (composerText !== '' && unreadCount === 0) {
    return <PreviewText text={t('inbox.draftPreview', { text: composerText })} />;
  }
  if (!lastMessage) {
    return <PreviewText text={t('inbox.noMessages')} />;
  }
  return <MessagePreview message={lastMessage} conversation={conversation} />;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  userId,
  nowMs,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormatters();
  const { id: conversationId, otherMember, lastMessageAt, unreadCount } = conversation;
  const unsentMessage = useAppSelector(state =>
    selectOutboxMessages(state).find(message => isInScope(message, { userId, conversationId })),
  );
  const isToday = calculateDayOffset(lastMessageAt, nowMs) >= 0;

  return (
    <Touchable
      aria-valuetext={unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : undefined}
      onPress={() => navigation.navigate('Chat', { conversationId })}
      style={styles.row}
    >
      <Avatar member={otherMember} />
      <Column isFlexible>
        <Row gap="sm" style={styles.heading}>
          <MemberName member={otherMember} />
          <Text variant="caption" color="muted">
            {isToday ? formatClockTime(lastMessageAt) : formatDay(lastMessageAt, nowMs, language)}
          </Text>
        </Row>
        <Row gap="sm">
          <ConversationPreview conversation={conversation} userId={userId} />
          {unsentMessage?.errorCode === null && <Tag icon="clock" label={t('chat.delivery.pending')} />}
          {unsentMessage?.errorCode && <Tag tone="danger" label={t('chat.delivery.failed')} />}
          <CountBadge count={unreadCount} fill="brand" />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 7 },
  heading: { justifyContent: 'space-between' },
  preview: { flex: 1 },
});
