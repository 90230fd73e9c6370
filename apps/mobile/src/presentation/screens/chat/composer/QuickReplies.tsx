import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectThread } from '../../../../data/api/messages-api';
import type { OutboxContent, OutboxScope } from '../../../../data/outbox/outbox-slice';
import { Chip } from '../../../components/forms/Chip';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { useAppSelector } from '../../../hooks/use-store';
import { SPACING } from '../../../theme/metrics';

const REPLY_KEYS = {
  buyer: ['isAvailable', 'lastPrice', 'seeFirst', 'morePhotos'],
  seller: ['available', 'makeOffer', 'fixedPrice', 'whenFree'],
} as const;

interface QuickRepliesProps {
  scope: OutboxScope;
  role: keyof typeof REPLY_KEYS;
  onSend: (content: OutboxContent) => void;
  onProposeMeeting: () => void;
}

/** Common sentences that one tap sends. A sentence that the thread already holds is left out. */
export function QuickReplies({ scope, role, onSend, onProposeMeeting }: QuickRepliesProps): ReactElement {
  const { t } = useTranslation();
  const thread = useAppSelector(state => selectThread(state, scope.conversationId)) ?? [];
  const replies = REPLY_KEYS[role]
    .map(key => t(`chat.quickReplies.${key}`))
    .filter(reply => !thread.some(message => message.body === reply));

  return (
    <View style={styles.replies}>
      <HorizontalScroll>
        {thread.length > 0 && (
          <Chip icon="calendar-plus" label={t('meeting.propose')} onPress={onProposeMeeting} />
        )}
        {replies.map(body => (
          <Chip key={body} label={body} onPress={() => onSend({ type: 'text', body })} />
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({ replies: { paddingBottom: SPACING.xs } });
