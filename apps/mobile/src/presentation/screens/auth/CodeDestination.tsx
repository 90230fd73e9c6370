import { isolateText } from '@tebdila/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Row } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';

interface CodeDestinationProps {
  /** A formatted phone number or an e-mail address. */
  destination: string;
  onChange: () => void;
}

export function CodeDestination({ destination, onChange }: CodeDestinationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.row}>
      <Text variant="button" style={styles.destination}>
        {isolateText(destination)}
      </Text>
      <Button label={t('common.change')} variant="link" isCompact onPress={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row continues the sentence above it.
  row: { marginTop: -SPACING.xxl },
  destination: { flexShrink: 1 },
});
