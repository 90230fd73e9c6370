import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../base/Button';
import type { IconName } from '../base/Icon';
import { IconCircle } from '../base/IconCircle';
import { Text } from '../base/Text';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Column, Row } from '../layout/Stack';
import { Sheet, type SheetProps } from './Sheet';

export interface Consequence {
  icon: IconName;
  text: string;
}

interface ConfirmationSheetProps extends Omit<SheetProps, 'children'> {
  consequences: Consequence[];
  confirmLabel: string;
  confirmVariant?: ButtonProps['variant'];
  /** Replaces "Cancel" where the confirmed action is itself a cancellation. */
  cancelLabel?: string;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  children?: ReactNode;
}

export function ConfirmationSheet({
  consequences,
  confirmLabel,
  confirmVariant = 'primary',
  cancelLabel,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [submission, setSubmission] = useState<{ isPending: boolean; error?: unknown }>({ isPending: false });

  async function submitConfirmation(): Promise<void> {
    setSubmission({ isPending: true });
    try {
      await onConfirm();
      sheetProps.onClose();
    } catch (error) {
      setSubmission({ isPending: false, error });
    }
  }

  return (
    <Sheet {...sheetProps}>
      <Column gap="md">
        {consequences.map(({ icon, text }) => (
          <Row key={text} gap="md">
            <IconCircle icon={icon} size={36} tone={confirmVariant === 'danger' ? 'danger' : 'primary'} />
            <Text style={styles.text}>{text}</Text>
          </Row>
        ))}
      </Column>
      {children}
      <ErrorNotice error={submission.error} />
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isLoading={submission.isPending}
          onPress={submitConfirmation}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={sheetProps.onClose} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
