import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../components/base/Icon';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tone;
}

export function ExplanationRow({ icon, title, text, tone }: ExplanationRowProps): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="muted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', paddingVertical: SPACING.md } });
