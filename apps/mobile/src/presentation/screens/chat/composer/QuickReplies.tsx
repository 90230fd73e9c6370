import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectThread } from '../../../../data/api/messages-api';
import {
  selectScopedMessages,
  type OutboxContent,
  type OutboxScope,
} from '../../../../data/outbox/outbox-slice';
import { Chip } from '../../../components/forms/Chip';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { useAppSelector } from '../../../hooks/use-store';
import { SPACING } from '../../../theme/metrics';
import type { ComposerSheetName } from './ComposerSheets';
import { suggestNextSteps } from './suggestions';

interface QuickRepliesProps {
  scope: OutboxScope;
  listing: ListingSummary;
  onSend: (content: OutboxContent) => void;
  onOpenSheet: (name: ComposerSheetName) => void;
}

/** The likely next actions, then sentences that one tap sends. A sentence that is sent or queued is left out. */
export function QuickReplies({ scope, listing, onSend, onOpenSheet }: QuickRepliesProps): ReactElement {
  const { t } = useTranslation();
  const thread = useAppSelector(state => selectThread(state, scope.conversationId)) ?? [];
  const outboxMessages = useAppSelector(state => selectScopedMessages(state, scope), shallowEqual);
  const { hasOfferShortcut, hasMeetingShortcut, replyKeys } = suggestNextSteps(listing, thread, scope.userId);
  const replies = replyKeys
    .map(key => t(`chat.quickReplies.${key}`))
    .filter(reply => !thread.some(({ senderId, body }) => senderId === scope.userId && body === reply))
    .filter(
      reply => !outboxMessages.some(({ content }) => content.type === 'text' && content.body === reply),
    );

  return (
    <View style={styles.replies}>
      <HorizontalScroll>
        {hasOfferShortcut && (
          <Chip icon="tag" label={t('offerForm.title')} onPress={() => onOpenSheet('offer')} />
        )}
        {hasMeetingShortcut && (
          <Chip icon="calendar-plus" label={t('meeting.propose')} onPress={() => onOpenSheet('meeting')} />
        )}
        {replies.map(body => (
          <Chip key={body} label={body} onPress={() => onSend({ type: 'text', body })} />
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({ replies: { paddingBottom: SPACING.xs } });
