import type { Verification } from '@tebdila/domain/schemas/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApproveVerificationMutation } from '../../../data/api/verifications-api';
import { Avatar } from '../../components/member/Avatar';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useToast } from '../../hooks/use-toast';
import { SIZES } from '../../theme/metrics';

interface ApprovalSheetProps {
  verification: Verification;
  onClose: () => void;
}

export function ApprovalSheet({ verification: { id, user }, onClose }: ApprovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [approveVerification] = useApproveVerificationMutation();

  async function confirmApproval(): Promise<void> {
    await approveVerification(id).unwrap();
    showToast({ message: t('reviewer.decisionSaved') });
  }

  return (
    <ConfirmationSheet
      title={t('reviewer.approveTitle')}
      subtitle={user.displayName}
      headerStart={<Avatar member={user} size={SIZES.touchTarget} />}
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
