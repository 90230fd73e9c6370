import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../components/base/Icon';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Column } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';

interface CompactEmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Smaller than `EmptyState`, because the profile header takes half of the screen. */
export function CompactEmptyState({ icon, title, message }: CompactEmptyStateProps): ReactElement {
  return (
    <Column gap="xs" style={styles.container}>
      <IconCircle icon={icon} size={56} />
      <Text variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="small" color="muted" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACING.xxl },
  title: { marginTop: SPACING.sm },
});
