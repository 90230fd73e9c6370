import { OTHER_REASON, type ReasonFormValues } from '@tebdila/domain/schemas/reason';
import { REJECTION_REASONS, type Verification } from '@tebdila/domain/schemas/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRejectVerificationMutation } from '../../../data/api/verifications-api';
import { Sheet } from '../../components/sheets/Sheet';
import { useToast } from '../../hooks/use-toast';
import { ReasonForm } from '../safety/ReasonForm';

interface RejectionSheetProps {
  verification: Verification;
  onClose: () => void;
}

export function RejectionSheet({ verification: { id, user }, onClose }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [rejectVerification] = useRejectVerificationMutation();

  async function sendRejection({ reason, details }: ReasonFormValues): Promise<void> {
    await rejectVerification({
      verificationId: id,
      reason: reason === OTHER_REASON ? details : reason,
    }).unwrap();
    showToast({ message: t('reviewer.decisionSaved') });
    onClose();
  }

  return (
    <Sheet
      shouldConfirmDiscard
      title={t('reviewer.rejectTitle')}
      subtitle={t('reviewer.rejectSubtitle', { name: user.displayName })}
      onClose={onClose}
    >
      <ReasonForm
        presets={REJECTION_REASONS.map(value => ({ value, label: t(`reviewer.rejections.${value}`) }))}
        hasPresetDetails={false}
        detailsPlaceholder={t('reviewer.rejectPlaceholder')}
        submitLabel={t('reviewer.sendRejection')}
        onSubmit={sendRejection}
      />
    </Sheet>
  );
}
