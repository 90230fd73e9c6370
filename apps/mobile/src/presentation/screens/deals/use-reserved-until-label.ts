import { formatDeadline } from '@tebdila/locales/date-formats';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';

/** `Reserved until Monday, 18:30`, or undefined without a deadline. */
export function useReservedUntilLabel(reservedUntil: string | null): string | undefined {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const nowMs = useNow();
  return reservedUntil === null
    ? undefined
    : t('deals.reservedUntil', { deadline: formatDeadline(reservedUntil, nowMs, language) });
}
