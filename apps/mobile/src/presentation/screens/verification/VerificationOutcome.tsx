import { useNavigation } from '@react-navigation/native';
import { REJECTION_REASONS, type Verification } from '@tebdila/domain/schemas/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '../../components/feedback/EmptyState';
import { ScrollBody } from '../../components/layout/ScrollBody';

interface VerificationOutcomeProps {
  verification: Verification;
  onResubmit: () => void;
}

export function VerificationOutcome({
  verification: { status, reason },
  onResubmit,
}: VerificationOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presetReason = REJECTION_REASONS.find(code => code === reason);
  const doneAction = { label: t('common.done'), onPress: navigation.goBack };
  const editProfileAction = { label: t('profile.edit'), onPress: () => navigation.navigate('EditProfile') };

  const outcomes: Record<Verification['status'], EmptyStateProps> = {
    pending: {
      icon: 'hourglass',
      ringIcons: ['id-card', 'bell'],
      title: t('verification.pendingTitle'),
      message: t('verification.pendingMessage'),
      action: doneAction,
    },
    approved: {
      icon: 'badge-check',
      ringIcons: ['star', 'handshake'],
      title: t('verification.approvedTitle'),
      message: t('verification.approvedMessage'),
      action: doneAction,
    },
    rejected: {
      icon: 'badge-alert',
      ringIcons: ['id-card', 'camera'],
      title: t('verification.rejectedTitle'),
      message: presetReason ? t(`verification.rejections.${presetReason}`) : (reason ?? ''),
      action: { label: t('verification.submitAgain'), onPress: onResubmit },
      secondaryAction: presetReason === 'name_mismatch' ? editProfileAction : undefined,
    },
  };

  return (
    <ScrollBody>
      <EmptyState {...outcomes[status]} />
    </ScrollBody>
  );
}
