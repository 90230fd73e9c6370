import type { ReportAction, ReportDetail } from '@tebdila/domain/schemas/report';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiftSuspensionMutation, useResolveReportMutation } from '../../../data/api/reports-api';
import { ConfirmationSheet, type Consequence } from '../../components/sheets/ConfirmationSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useToast } from '../../hooks/use-toast';

export type ReportDecision = ReportAction | 'liftSuspension';

type DecisionProps = Omit<ComponentProps<typeof ConfirmationSheet>, 'onConfirm' | 'onClose'>;

interface ReportDecisionSheetProps {
  report: ReportDetail;
  decision: ReportDecision;
  onClose: () => void;
}

export function ReportDecisionSheet({
  report: { id, targetType, reportedUser },
  decision,
  onClose,
}: ReportDecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const name = useFormatters().formatMemberName(reportedUser);
  const [resolveReport] = useResolveReportMutation();
  const [liftSuspension] = useLiftSuspensionMutation();

  async function confirmDecision(): Promise<void> {
    const request =
      decision === 'liftSuspension'
        ? liftSuspension(reportedUser.id)
        : resolveReport({ reportId: id, action: decision });
    await request.unwrap();
    showToast({ message: t('reviewer.decisionSaved') });
  }

  const removalConsequences: Consequence[] =
    targetType === 'user' ? [] : [{ icon: 'trash-2', text: t(`reviewer.removal.${targetType}`) }];
  const propsByDecision: Record<ReportDecision, DecisionProps> = {
    dismiss: {
      title: t('reviewer.dismissTitle'),
      consequences: [{ icon: 'flag-off', text: t('reviewer.dismissConsequence') }],
      confirmLabel: t('reviewer.dismissConfirm'),
    },
    remove: {
      title: t('reviewer.removeTitle'),
      consequences: removalConsequences,
      confirmLabel: t('reviewer.removeConfirm'),
      confirmVariant: 'danger',
    },
    suspend: {
      title: t('reviewer.suspendTitle', { name }),
      consequences: [
        { icon: 'ban', text: t('reviewer.suspendReadOnly') },
        { icon: 'eye-off', text: t('reviewer.suspendListings') },
        ...removalConsequences,
      ],
      confirmLabel: t('reviewer.suspendConfirm'),
      confirmVariant: 'danger',
    },
    liftSuspension: {
      title: t('reviewer.liftTitle', { name }),
      consequences: [{ icon: 'user-check', text: t('reviewer.liftConsequence') }],
      confirmLabel: t('reviewer.liftConfirm'),
    },
  };

  return <ConfirmationSheet {...propsByDecision[decision]} onConfirm={confirmDecision} onClose={onClose} />;
}
