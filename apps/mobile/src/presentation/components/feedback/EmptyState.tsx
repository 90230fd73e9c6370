import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Button, type ButtonProps } from '../base/Button';
import { Text } from '../base/Text';
import { Column } from '../layout/Stack';
import { FadeInView } from './FadeInView';
import { Illustration, type IllustrationProps } from './Illustration';

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  ringIcons,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <FadeInView style={styles.container}>
      <Illustration icon={icon} ringIcons={ringIcons} />
      <Column gap="sm" style={styles.column}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="xs" style={styles.column}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="link" isCompact {...secondaryAction} />}
      </Column>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  column: { width: '100%', maxWidth: 320 },
});
