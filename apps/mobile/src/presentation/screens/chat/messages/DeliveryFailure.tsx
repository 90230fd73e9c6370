import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ApiError } from '../../../../data/api/api-error';
import { useGetConversationQuery } from '../../../../data/api/conversations-api';
import type { OutboxMessage } from '../../../../data/outbox/outbox-slice';
import { deleteOutboxMessage, retryMessage } from '../../../../data/outbox/outbox-thunks';
import { Button } from '../../../components/base/Button';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Stack';
import { useAppDispatch } from '../../../hooks/use-store';
import { SPACING } from '../../../theme/metrics';

interface DeliveryFailureProps {
  message: OutboxMessage;
  errorCode: ApiError['code'];
}

/** The reason and the actions under a message that the server refused. */
export function DeliveryFailure({ message, errorCode }: DeliveryFailureProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isReadOnly = Boolean(useGetConversationQuery(message.conversationId).currentData?.readOnlyReason);
  return (
    <Row style={styles.row}>
      <Text role="alert" variant="caption" color="danger" style={styles.reason}>
        {t(`errors.${errorCode}`)}
      </Text>
      <Row gap="sm">
        {!isReadOnly && (
          <Button
            variant="link"
            isCompact
            label={t('common.retry')}
            onPress={() => dispatch(retryMessage(message))}
          />
        )}
        <Button
          variant="link"
          isCompact
          label={t('common.delete')}
          onPress={() => dispatch(deleteOutboxMessage(message))}
        />
      </Row>
    </Row>
  );
}

// The buttons wrap below a long reason.
const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  reason: { flexShrink: 1 },
});
