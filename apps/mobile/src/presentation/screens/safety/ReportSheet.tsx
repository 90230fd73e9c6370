import type { ReasonFormValues } from '@tebdila/domain/schemas/reason';
import { REPORT_REASONS_BY_TARGET, type ReportTargetType } from '@tebdila/domain/schemas/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateReportMutation } from '../../../data/api/reports-api';
import { Notice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { useToast } from '../../hooks/use-toast';
import { ReasonForm } from './ReasonForm';

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
  onClose: () => void;
}

export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [createReport] = useCreateReportMutation();
  const presets = REPORT_REASONS_BY_TARGET[targetType].map(value => ({
    value,
    label: t(`report.reasons.${value}`),
  }));

  async function sendReport(values: ReasonFormValues): Promise<void> {
    await createReport({ targetType, targetId, ...values }).unwrap();
    showToast({ message: t('report.sent') });
    onClose();
  }

  return (
    <Sheet
      shouldConfirmDiscard
      title={t(`report.titles.${targetType}`)}
      subtitle={t('report.anonymous')}
      onClose={onClose}
    >
      {targetType === 'message' && <Notice tone="primary" icon="lock" message={t('report.messagePrivacy')} />}
      <ReasonForm
        presets={presets}
        hasPresetDetails
        detailsPlaceholder={t('report.detailsPlaceholder')}
        submitLabel={t('report.send')}
        onSubmit={sendReport}
      />
    </Sheet>
  );
}
