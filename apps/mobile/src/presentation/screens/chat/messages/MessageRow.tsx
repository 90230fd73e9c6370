import { formatDay } from '@tebdila/locales/date-formats';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VoicePlayer } from '../../../../data/chat/voice-player';
import { Text } from '../../../components/base/Text';
import { useFormatters } from '../../../hooks/use-formatters';
import { useNow } from '../../../hooks/use-now';
import { SPACING } from '../../../theme/metrics';
import type { DealConversation } from '../../deals/deal-conversation';
import { SystemMessage } from '../../deals/SystemMessage';
import { OfferCard } from '../../offers/OfferCard';
import { MeetingCard } from '../meetings/MeetingCard';
import { DeliveryFailure } from './DeliveryFailure';
import { PhotoBubble } from './PhotoBubble';
import { TextBubble } from './TextBubble';
import type { ThreadItem } from './thread-items';
import { VoiceBubble } from './VoiceBubble';

interface MessageViewProps extends ThreadItem {
  conversation: DealConversation;
  player: VoicePlayer;
  /** Opens the sheet with the options of a message. */
  onSelect: (itemKey: string) => void;
}

function DaySeparator({ time }: { time: string }): ReactElement {
  const { language } = useFormatters();
  return (
    <Text role="heading" variant="caption" color="muted" isCentered style={styles.day}>
      {formatDay(time, useNow(), language)}
    </Text>
  );
}

function MessageView({ conversation, player, onSelect, ...item }: MessageViewProps): ReactElement {
  const { message, itemKey } = item;
  const { type, payload, mediaUrl } = message;
  const bubbleProps = { item, onLongPress: () => onSelect(itemKey) };

  if (type === 'system') {
    return (
      <View style={styles.fullWidth}>
        <SystemMessage message={message} conversation={conversation} />
      </View>
    );
  }
  if (type === 'offer' || type === 'meeting') {
    return (
      <View style={styles.card}>
        {payload?.offerId !== undefined && <OfferCard offerId={payload.offerId} />}
        {payload?.meetingId !== undefined && <MeetingCard meetingId={payload.meetingId} />}
      </View>
    );
  }
  if (type === 'photo' && mediaUrl) {
    return <PhotoBubble {...bubbleProps} url={mediaUrl} />;
  }
  if (type === 'voice' && mediaUrl) {
    return <VoiceBubble {...bubbleProps} uri={mediaUrl} player={player} />;
  }
  return <TextBubble {...bubbleProps} />;
}

/** The props are primitives and stable references, so a row renders again only when its own message changes. */
export const MessageRow = memo(function MessageRow({
  hasDaySeparator,
  ...props
}: MessageViewProps & { hasDaySeparator: boolean }): ReactElement {
  const { message, deliveryStatus, outboxMessage } = props;
  return (
    <View style={[styles.row, deliveryStatus && styles.ownRow]}>
      {hasDaySeparator && <DaySeparator time={message.sentAt} />}
      <MessageView {...props} />
      {outboxMessage?.errorCode && (
        <DeliveryFailure message={outboxMessage} errorCode={outboxMessage.errorCode} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.xs },
  ownRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'stretch', paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  fullWidth: { alignSelf: 'stretch' },
  card: { width: '88%', maxWidth: 360 },
});
