import type { MemberProfile } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../../data/api/api-error';
import { useGetMemberProfileQuery } from '../../../data/api/users-api';
import { selectAccount } from '../../../data/session/session-slice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Column } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { RADII, SCREEN_MARGIN, SIZES } from '../../theme/metrics';
import { BlockSheet } from '../safety/BlockSheet';
import { MemberListings } from './MemberListings';
import { MemberMenu } from './MemberMenu';
import { MemberReviews } from './MemberReviews';
import { ProfileHeader } from './ProfileHeader';
import { ReliabilitySheet } from './ReliabilitySheet';
import { StarHistogram } from './StarHistogram';

type ProfileTab = 'listings' | 'reviews';

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={90} height={90} borderRadius={RADII.round} />
      <SkeletonBlock width="40%" height={24} />
      <SkeletonBlock width="65%" height={20} />
      <SkeletonBlock width="100%" height={68} borderRadius={RADII.card} />
      <SkeletonBlock width="100%" height={SIZES.control} borderRadius={RADII.field} />
      <SkeletonBlock width="100%" height={180} borderRadius={RADII.card} />
    </Skeleton>
  );
}

interface ProfileContentProps {
  profile: MemberProfile;
  initialTab: ProfileTab;
  isBlocked: boolean;
}

function ProfileContent({ profile, initialTab, isBlocked }: ProfileContentProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState(initialTab);
  // The sheets are outside the header, because the list mounts its header again when its rows arrive.
  const [openSheet, setOpenSheet] = useState<'reliability' | 'unblock' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const tab = isBlocked ? 'reviews' : selectedTab;
  const MemberList = tab === 'listings' ? MemberListings : MemberReviews;

  const header = (
    <Column gap="md">
      <ProfileHeader
        member={profile}
        onRatingPress={() => setSelectedTab('reviews')}
        onReliabilityPress={() => setOpenSheet('reliability')}
      />
      {isBlocked ? (
        <Notice
          tone="warning"
          icon="ban"
          message={t('profile.blocked')}
          action={{ label: t('block.unblock'), onPress: () => setOpenSheet('unblock') }}
        />
      ) : (
        <SegmentedControl
          options={[
            { value: 'listings', label: t('profile.listings') },
            { value: 'reviews', label: t('profile.reviews') },
          ]}
          value={tab}
          onChange={setSelectedTab}
        />
      )}
      {tab === 'reviews' && profile.ratingCount > 0 && <StarHistogram profile={profile} />}
    </Column>
  );
  return (
    <>
      <MemberList userId={profile.id} header={header} />
      {openSheet === 'reliability' && <ReliabilitySheet member={profile} onClose={closeSheet} />}
      {openSheet === 'unblock' && <BlockSheet member={profile} onClose={closeSheet} />}
    </>
  );
}

export function MemberProfileScreen({ navigation, route }: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation();
  const { userId, tab = 'listings' } = route.params;
  const account = useAppSelector(selectAccount);
  const query = useGetMemberProfileQuery(userId);
  const isBlocked = account?.blockedIds.includes(userId) ?? false;

  return (
    <Screen background="canvas">
      <ScreenHeader
        title={t('profile.memberTitle')}
        endAction={
          query.currentData &&
          account?.id !== userId && <MemberMenu member={query.currentData} isBlocked={isBlocked} />
        }
      />
      <OfflineBanner />
      {getErrorCode(query.error) === 'user_not_found' ? (
        <EmptyState
          icon="user-round-x"
          ringIcons={['search', 'package-open']}
          title={t('member.deleted')}
          message={t('errors.user_not_found')}
          action={{ label: t('common.keepBrowsing'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryContent query={query} skeleton={<ProfileSkeleton />}>
          {profile => <ProfileContent profile={profile} initialTab={tab} isBlocked={isBlocked} />}
        </QueryContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { alignItems: 'center', paddingHorizontal: SCREEN_MARGIN } });
