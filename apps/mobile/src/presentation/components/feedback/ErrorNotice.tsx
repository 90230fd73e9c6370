import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** The error of a query or mutation. Nothing renders without one. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="circle-alert"
      message={formatError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
