import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../../data/api/api-error';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { isCodeError } from './code-errors';
import { useCountdown } from './use-countdown';

/** The part of an RTK Query mutation result that a form shows. */
export interface Submission {
  isLoading: boolean;
  error?: unknown;
  startedTimeStamp?: number;
}

/** Returns the time at which a rate-limited request can be sent again, or 0 for any other outcome. */
function getRetryTimeMs({ error, startedTimeStamp = 0 }: Submission): number {
  const isRateLimited = isApiError(error) && error.code === 'rate_limited';
  return isRateLimited ? startedTimeStamp + (error.retryAfterSec ?? 0) * 1000 : 0;
}

interface SubmitButtonProps {
  label: string;
  submission: Submission;
  onPress: () => void;
}

/**
 * A form's button with the error of its last request, unless `CodeField` shows it. After a 429 it counts down
 * until the next attempt.
 */
export function SubmitButton({ label, submission, onPress }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const retryTimeMs = getRetryTimeMs(submission);
  const countdown = useCountdown(retryTimeMs);
  const hasLimitEnded = retryTimeMs > 0 && countdown === null;

  return (
    <>
      {!hasLimitEnded && !isCodeError(submission.error) && <ErrorNotice error={submission.error} />}
      <Button
        label={countdown === null ? label : t('auth.retryIn', { countdown })}
        isLoading={submission.isLoading}
        isDisabled={countdown !== null}
        onPress={onPress}
      />
    </>
  );
}
