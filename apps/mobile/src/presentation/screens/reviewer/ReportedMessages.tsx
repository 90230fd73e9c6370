import type { Message } from '@tebdila/domain/schemas/message';
import type { ReportDetail } from '@tebdila/domain/schemas/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VoicePlayer } from '../../../data/chat/voice-player';
import { Text } from '../../components/base/Text';
import { Column } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { VoiceBubble } from '../chat/messages/VoiceBubble';
import { ReportedPhotos } from './ReportedPhotos';

function MessageContent({ message, player }: { message: Message; player: VoicePlayer }): ReactElement {
  const { t } = useTranslation();
  const { type, body, mediaUrl } = message;
  if (type === 'offer' || type === 'meeting' || type === 'system') {
    return (
      <Text variant="small" color="muted">
        {t(`reviewer.messageTypes.${type}`)}
      </Text>
    );
  }
  if (type === 'photo' && mediaUrl) {
    return <ReportedPhotos urls={[mediaUrl]} />;
  }
  if (type === 'voice' && mediaUrl) {
    return <VoiceBubble item={{ itemKey: message.id, message }} uri={mediaUrl} player={player} />;
  }
  return <Text>{body ?? t('reviewer.contentDeleted')}</Text>;
}

/** The reported message among its neighbours, with the reporter's messages at the end edge. */
export function ReportedMessages({
  report,
  player,
}: {
  report: ReportDetail;
  player: VoicePlayer;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName, joinParts } = useFormatters();
  const styles = useStyles();

  return (
    <Column gap="sm">
      {report.messages.map(message => {
        const isReported = message.id === report.targetId;
        const sender = [report.reporter, report.reportedUser].find(({ id }) => id === message.senderId);
        return (
          <Column
            key={message.id}
            gap="xs"
            style={[
              styles.bubble,
              sender === report.reporter && styles.reporterBubble,
              isReported && styles.reportedBubble,
            ]}
          >
            <Text variant="caption" weight="bold" color={isReported ? 'onDangerFill' : 'muted'}>
              {joinParts(
                sender ? formatMemberName(sender) : t('app.name'),
                isReported && t('reviewer.reportedMessage'),
              )}
            </Text>
            <MessageContent message={message} player={player} />
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '96%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
  reporterBubble: { alignSelf: 'flex-end', backgroundColor: colors.tint },
  reportedBubble: { backgroundColor: colors.dangerFill },
}));
