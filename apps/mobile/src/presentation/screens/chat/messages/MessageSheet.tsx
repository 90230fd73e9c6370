import { formatDayAtTime } from '@tebdila/locales/date-formats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteOutboxMessage } from '../../../../data/outbox/outbox-thunks';
import { Text } from '../../../components/base/Text';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useFormatters } from '../../../hooks/use-formatters';
import { useNow } from '../../../hooks/use-now';
import { useAppDispatch } from '../../../hooks/use-store';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { ReportSheet } from '../../safety/ReportSheet';
import type { ThreadItem } from './thread-items';

interface MessageSheetProps {
  item: ThreadItem;
  onClose: () => void;
}

/** Opened by a long press: the text to select and copy, Report for a received message, Delete for an unsent one. */
export function MessageSheet({ item, onClose }: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { language, joinParts } = useFormatters();
  const now = useNow();
  const [isReporting, setIsReporting] = useState(false);
  const { message, outboxMessage, deliveryStatus } = item;

  if (isReporting && 'id' in message) {
    return <ReportSheet targetType="message" targetId={message.id} onClose={onClose} />;
  }
  const subtitle = joinParts(
    formatDayAtTime(message.sentAt, now, language),
    deliveryStatus && t(`chat.delivery.${deliveryStatus}`),
  );
  return (
    <Sheet title={t('chat.message')} subtitle={subtitle} onClose={onClose}>
      {message.body !== null && (
        <Text selectable style={styles.body}>
          {message.body}
        </Text>
      )}
      {!deliveryStatus && (
        <ListRow
          icon="flag"
          label={t('report.titles.message')}
          isDestructive
          onPress={() => setIsReporting(true)}
        />
      )}
      {outboxMessage && (
        <ListRow
          icon="trash-2"
          label={t('common.delete')}
          isDestructive
          hasChevron={false}
          onPress={() => {
            onClose();
            dispatch(deleteOutboxMessage(outboxMessage));
          }}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  body: { padding: SPACING.lg, borderRadius: RADII.field, backgroundColor: colors.field },
}));
