import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMemberReviewsInfiniteQuery } from '../../../data/api/users-api';
import { PagedList } from '../../components/layout/PagedList';
import { useNow } from '../../hooks/use-now';
import type { ScreenProps } from '../../navigation/route-types';
import { CompactEmptyState } from './CompactEmptyState';
import { ReviewCard } from './ReviewCard';

export function MemberReviews({ userId, header }: { userId: string; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'MemberProfile'>['navigation']>();
  const now = useNow();
  const query = useListMemberReviewsInfiniteQuery(userId);
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={review => (
        <ReviewCard
          review={review}
          now={now}
          onAuthorPress={() => navigation.push('MemberProfile', { userId: review.authorId })}
        />
      )}
      emptyState={
        <CompactEmptyState
          icon="star"
          title={t('profile.noReviews')}
          message={t('profile.noReviewsMessage')}
        />
      }
    />
  );
}
