import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../base/Text';
import { Column, Row } from '../layout/Stack';

interface FieldGroupProps {
  label?: string;
  /** Shown at the end of the label's line, such as a counter. */
  labelDetail?: string;
  /** A translated message. It replaces `hint`. */
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** The label above a control, and the error or hint below it. */
export function FieldGroup({ label, labelDetail, error, hint, children }: FieldGroupProps): ReactElement {
  return (
    <Column style={styles.group}>
      {label !== undefined && (
        <Row gap="sm">
          <Text variant="small" weight="bold" style={styles.label}>
            {label}
          </Text>
          {labelDetail !== undefined && (
            <Text variant="caption" color="muted">
              {labelDetail}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 }, label: { flex: 1 } });
