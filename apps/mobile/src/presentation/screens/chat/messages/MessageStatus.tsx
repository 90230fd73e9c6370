import { formatClockTime } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Stack';
import type { ThreadItem } from './thread-items';

const MARKS = {
  pending: { icon: 'clock', color: 'muted' },
  failed: { icon: 'circle-alert', color: 'onDangerFill' },
  sent: { icon: 'check', color: 'muted' },
  read: { icon: 'check-check', color: 'primary' },
} as const;

interface MessageStatusProps {
  item: ThreadItem;
  /** Replaces the theme's colours over a photo. */
  color?: 'white';
  style?: StyleProp<ViewStyle>;
}

/** The time of a stored message or the status of an unsent one, then the delivery mark of an own message. */
export function MessageStatus({ item, color, style }: MessageStatusProps): ReactElement {
  const { t } = useTranslation();
  const { message, deliveryStatus, outboxMessage } = item;
  const mark = deliveryStatus && { ...MARKS[deliveryStatus], label: t(`chat.delivery.${deliveryStatus}`) };
  const isUnsent = outboxMessage !== undefined;
  const caption =
    isUnsent && mark ? mark : { label: formatClockTime(message.sentAt), color: 'muted' as const };

  return (
    <Row gap="xs" style={style}>
      <Text variant="tab" weight="medium" color={color ?? caption.color}>
        {caption.label}
      </Text>
      {mark && (
        <View accessible role="img" aria-label={mark.label} aria-hidden={isUnsent}>
          <Icon name={mark.icon} size={14} color={color ?? mark.color} />
        </View>
      )}
    </Row>
  );
}
