import type { BlockedMember } from '@tebdila/domain/schemas/block';
import { formatDate } from '@tebdila/locales/date-formats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListBlockedMembersInfiniteQuery } from '../../../data/api/blocks-api';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import type { ScreenProps } from '../../navigation/route-types';
import { BlockSheet } from './BlockSheet';
import { MemberSummary } from './MemberSummary';

export function BlockedMembersScreen({ navigation }: ScreenProps<'BlockedMembers'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const now = useNow();
  const query = useListBlockedMembersInfiniteQuery();
  const [selectedMember, setSelectedMember] = useState<BlockedMember | null>(null);

  return (
    <Screen background="canvas">
      <ScreenHeader title={t('block.listTitle')} />
      <OfflineBanner />
      <PagedList
        query={query}
        renderItem={member => (
          <Card>
            <MemberSummary
              member={member}
              detail={t('block.blockedOn', { date: formatDate(member.blockedAt, now, language) })}
            >
              <Button
                label={t('block.unblock')}
                variant="tinted"
                isCompact
                onPress={() => setSelectedMember(member)}
              />
            </MemberSummary>
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="shield-check"
            ringIcons={['ban', 'message-circle']}
            title={t('block.emptyTitle')}
            message={t('block.emptyMessage')}
            action={{
              label: t('safetyTips.title'),
              variant: 'tinted',
              onPress: () => navigation.navigate('SafetyTips'),
            }}
          />
        }
      />
      {selectedMember && (
        <BlockSheet member={selectedMember} isKnownBlocked onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}
