import { OTHER_REASON, type ReasonFormValues } from '@tebdila/domain/schemas/reason';
import { REJECTION_REASONS, type Verification } from '@tebdila/domain/schemas/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useApproveVerificationMutation,
  useRejectVerificationMutation,
} from '../../../data/api/verifications-api';
import { Avatar } from '../../components/member/Avatar';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useToast } from '../../hooks/use-toast';
import { ReasonForm } from '../safety/ReasonForm';

interface VerificationSheetProps {
  verification: Verification;
  onClose: () => void;
}

export function ApprovalSheet({ verification: { id, user }, onClose }: VerificationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [approveVerification] = useApproveVerificationMutation();

  async function confirmApproval(): Promise<void> {
    await approveVerification(id).unwrap();
    showToast({ message: t('reviewer.decisionSaved'), tone: 'success' });
  }

  return (
    <ConfirmationSheet
      title={t('reviewer.approveTitle')}
      subtitle={user.displayName}
      headerStart={<Avatar member={user} size={44} />}
      consequences={[
        { icon: 'id-card', text: t('reviewer.checkDocument') },
        { icon: 'user-check', text: t('reviewer.checkName') },
        { icon: 'scan-face', text: t('reviewer.checkFace') },
      ]}
      confirmLabel={t('reviewer.giveBadge')}
      confirmVariant="accept"
      onConfirm={confirmApproval}
      onClose={onClose}
    />
  );
}

export function RejectionSheet({
  verification: { id, user },
  onClose,
}: VerificationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [rejectVerification] = useRejectVerificationMutation();

  async function sendRejection({ reason, details }: ReasonFormValues): Promise<void> {
    await rejectVerification({
      verificationId: id,
      reason: reason === OTHER_REASON ? details : reason,
    }).unwrap();
    showToast({ message: t('reviewer.decisionSaved'), tone: 'success' });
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
