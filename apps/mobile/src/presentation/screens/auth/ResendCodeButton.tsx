import { RATE_LIMITS } from '@tebdila/domain/rate-limits';
import type { CodeDelivery } from '@tebdila/domain/schemas/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isApiError } from '../../../data/api/api-error';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { useToast } from '../../hooks/use-toast';
import { SPACING } from '../../theme/metrics';
import { useCountdown } from './use-countdown';

const RESEND_INTERVAL_MS = RATE_LIMITS.codesPerMinute.windowSec * 1000;

/** Is mounted when a code has just been sent, so it starts with a countdown. `onResend` rejects with an `ApiError`. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<CodeDelivery> }): ReactElement {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const [resendTimeMs, setResendTimeMs] = useState(() => Date.now() + RESEND_INTERVAL_MS);
  const [isSending, setIsSending] = useState(false);
  const countdown = useCountdown(resendTimeMs);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      const { resendAfterSec } = await onResend();
      setResendTimeMs(Date.now() + resendAfterSec * 1000);
      showToast({ message: t('auth.codeResent') });
    } catch (error) {
      if (isApiError(error) && error.retryAfterSec !== undefined) {
        setResendTimeMs(Date.now() + error.retryAfterSec * 1000);
      }
      showError(error);
    }
    setIsSending(false);
  }

  if (countdown !== null) {
    return (
      <Text variant="small" weight="medium" color="muted" isCentered style={styles.countdown}>
        {t('auth.resendIn', { countdown })}
      </Text>
    );
  }
  return (
    <Button label={t('auth.resend')} variant="link" isCompact isLoading={isSending} onPress={resendCode} />
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACING.md } });
