import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@tebdila/domain/schemas/conversation';
import { calculateDayOffset, formatClockTime, formatDay } from '@tebdila/locales/date-formats';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectScopedMessages } from '../../../data/outbox/outbox-slice';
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
import { ConversationPreview } from './ConversationPreview';

interface ConversationRowProps {
  conversation: Conversation;
  userId: string;
  nowMs: number;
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
    selectScopedMessages(state, { userId, conversationId }).at(-1),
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
          <ConversationPreview conversation={conversation} userId={userId} unsentMessage={unsentMessage} />
          {unsentMessage?.errorCode === null && <Tag icon="clock" label={t('chat.delivery.pending')} />}
          {unsentMessage?.errorCode && <Tag tone="danger" label={t('chat.delivery.failed')} />}
          <CountBadge count={unreadCount} fill="primary" />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 7 },
  heading: { justifyContent: 'space-between' },
});
