import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../data/api/api-error';
import { useFormatters } from '../../hooks/use-formatters';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'cloud-alert'}
      ringIcons={['refresh-cw', 'smartphone']}
      title={t(isOffline ? 'states.offlineTitle' : 'states.errorTitle')}
      message={formatError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
