import type { Verification } from '@tebdila/domain/schemas/verification';
import { formatTimeAgo } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { IdentityImages } from './IdentityImages';

interface VerificationCardProps {
  verification: Verification;
  onApprove: () => void;
  onReject: () => void;
}

export function VerificationCard({ verification, onApprove, onReject }: VerificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatWilaya, joinParts } = useFormatters();
  const { user, createdAt } = verification;
  const timeAgo = formatTimeAgo(createdAt, useNow(), language);

  return (
    <Card gap="md">
      <Column>
        <Text role="heading" variant="heading">
          {user.displayName}
        </Text>
        <Text variant="small" color="muted">
          {joinParts(user.wilaya !== null && formatWilaya(user.wilaya), timeAgo)}
        </Text>
      </Column>
      <IdentityImages verification={verification} />
      <Row gap="sm">
        <Button
          label={t('reviewer.reject')}
          icon="x"
          variant="neutral"
          isCompact
          onPress={onReject}
          style={styles.button}
        />
        <Button
          label={t('reviewer.approve')}
          icon="check"
          variant="accept"
          isCompact
          onPress={onApprove}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
