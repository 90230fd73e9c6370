import type { Verification } from '@tebdila/domain/schemas/verification';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListPendingVerificationsInfiniteQuery } from '../../../data/api/verifications-api';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { ApprovalSheet } from './ApprovalSheet';
import { QueueSkeleton } from './QueueSkeleton';
import { RejectionSheet } from './RejectionSheet';
import { VerificationCard } from './VerificationCard';

export function VerificationQueue(): ReactElement {
  const { t } = useTranslation();
  const query = useListPendingVerificationsInfiniteQuery();
  const [verificationToApprove, setVerificationToApprove] = useState<Verification | null>(null);
  const [verificationToReject, setVerificationToReject] = useState<Verification | null>(null);

  return (
    <>
      <PagedList
        query={query}
        skeleton={<QueueSkeleton />}
        renderItem={verification => (
          <VerificationCard
            verification={verification}
            onApprove={() => setVerificationToApprove(verification)}
            onReject={() => setVerificationToReject(verification)}
          />
        )}
        emptyState={
          <EmptyState
            icon="check-check"
            ringIcons={['id-card', 'scan-face']}
            title={t('reviewer.noVerificationsTitle')}
            message={t('reviewer.noVerificationsMessage')}
            action={{
              label: t('reviewer.refresh'),
              variant: 'tinted',
              isLoading: query.isFetching,
              onPress: query.refetch,
            }}
          />
        }
      />
      {verificationToApprove && (
        <ApprovalSheet verification={verificationToApprove} onClose={() => setVerificationToApprove(null)} />
      )}
      {verificationToReject && (
        <RejectionSheet verification={verificationToReject} onClose={() => setVerificationToReject(null)} />
      )}
    </>
  );
}
