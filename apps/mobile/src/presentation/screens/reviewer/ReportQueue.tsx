import type { ReportDetail, ReportStatus } from '@tebdila/domain/schemas/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListReportsInfiniteQuery } from '../../../data/api/reports-api';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ChipTabs } from '../../components/forms/ChipTabs';
import { PagedList } from '../../components/layout/PagedList';
import { useVoicePlayer } from '../chat/use-voice-player';
import { QueueSkeleton } from './QueueSkeleton';
import { ReportCard } from './ReportCard';
import { ReportDecisionSheet, type ReportDecision } from './ReportDecisionSheet';

const STATUSES = ['open', 'resolved'] as const;

export function ReportQueue(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const [selection, setSelection] = useState<{ report: ReportDetail; decision: ReportDecision } | null>(null);
  const query = useListReportsInfiniteQuery(status);
  const player = useVoicePlayer();

  // A change of tab and a decision each remove the card that holds the pause button.
  function selectStatus(nextStatus: ReportStatus): void {
    player.stopPlayback();
    setStatus(nextStatus);
  }

  function openDecision(report: ReportDetail, decision: ReportDecision): void {
    player.stopPlayback();
    setSelection({ report, decision });
  }

  return (
    <>
      <ChipTabs
        options={STATUSES.map(value => ({ value, label: t(`reviewer.statuses.${value}`) }))}
        value={status}
        onChange={selectStatus}
      />
      <PagedList
        key={status}
        query={query}
        skeleton={<QueueSkeleton />}
        renderItem={report => (
          <ReportCard report={report} player={player} onDecide={decision => openDecision(report, decision)} />
        )}
        emptyState={
          <EmptyState
            icon="shield-check"
            ringIcons={['flag', 'message-circle']}
            title={t(`reviewer.noReports.${status}`)}
            message={t('reviewer.noReportsMessage')}
            action={{
              label: t('reviewer.refresh'),
              variant: 'tinted',
              isLoading: query.isFetching,
              onPress: query.refetch,
            }}
          />
        }
      />
      {selection && <ReportDecisionSheet {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
