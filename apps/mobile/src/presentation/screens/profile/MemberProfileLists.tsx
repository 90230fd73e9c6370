import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListMemberListingsInfiniteQuery } from '../../../data/api/listings-api';
import { useListMemberReviewsInfiniteQuery } from '../../../data/api/users-api';
import type { IconName } from '../../components/base/Icon';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { PagedList } from '../../components/layout/PagedList';
import { Column } from '../../components/layout/Stack';
import { useNow } from '../../hooks/use-now';
import type { ScreenProps } from '../../navigation/route-types';
import { SPACING } from '../../theme/metrics';
import { ListingGrid } from '../listing-grid/ListingGrid';
import { ReviewCard } from './ReviewCard';

interface MemberListProps {
  userId: string;
  header: ReactElement;
}

/** Smaller than `EmptyState`, because the profile header takes half of the screen. */
function EmptyList({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}): ReactElement {
  return (
    <Column gap="xs" style={styles.empty}>
      <IconCircle icon={icon} size={56} />
      <Text variant="heading" isCentered style={styles.emptyTitle}>
        {title}
      </Text>
      <Text variant="small" color="muted" isCentered>
        {message}
      </Text>
    </Column>
  );
}

export function MemberListings({ userId, header }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const query = useListMemberListingsInfiniteQuery(userId);
  return (
    <ListingGrid
      query={query}
      header={header}
      emptyState={
        <EmptyList
          icon="package-open"
          title={t('profile.noListings')}
          message={t('profile.noListingsMessage')}
        />
      }
    />
  );
}

export function MemberReviews({ userId, header }: MemberListProps): ReactElement {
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
        <EmptyList icon="star" title={t('profile.noReviews')} message={t('profile.noReviewsMessage')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', padding: SPACING.xxl },
  emptyTitle: { marginTop: SPACING.sm },
});
