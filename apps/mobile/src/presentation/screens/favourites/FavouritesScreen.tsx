import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListFavouritesInfiniteQuery } from '../../../data/api/favourites-api';
import { selectIsSignedIn } from '../../../data/session/session-slice';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { IllustrationProps } from '../../components/feedback/Illustration';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SignedOutState } from '../../components/feedback/SignedOutState';
import { ChipTabs } from '../../components/forms/ChipTabs';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { Column } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/use-store';
import type { TabParamList } from '../../navigation/route-types';
import { OwnWaitlists } from '../deals/OwnWaitlists';
import { ListingGrid } from '../listing-grid/ListingGrid';
import { SavedSearchList } from './SavedSearchList';

const TAB_NAMES = ['listings', 'searches', 'waitlists'] as const;
const ILLUSTRATION: IllustrationProps = { icon: 'heart', ringIcons: ['camera', 'sofa'] };

function FavouriteGrid(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListingGrid
      query={useListFavouritesInfiniteQuery()}
      emptyState={
        <EmptyState
          {...ILLUSTRATION}
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          action={{
            label: t('common.browseListings'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      }
    />
  );
}

export function FavouritesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Favourites'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // A mounted grid would download its pages again after every right swipe in the feed.
  const isSelectedTab = useNavigationState(state => state.routes[state.index]?.key === route.key);
  const tab = route.params?.tab ?? 'listings';

  return (
    <Screen>
      <TabHeader title={t('tabs.favourites')} />
      <OfflineBanner />
      {isSignedIn ? (
        <Column gap="xs" isFlexible>
          <ChipTabs
            options={TAB_NAMES.map(value => ({ value, label: t(`favourites.tabs.${value}`) }))}
            value={tab}
            onChange={newTab => navigation.setParams({ tab: newTab })}
          />
          {tab === 'listings' && isSelectedTab && <FavouriteGrid />}
          {tab === 'searches' && <SavedSearchList />}
          {tab === 'waitlists' && <OwnWaitlists />}
        </Column>
      ) : (
        <SignedOutState
          {...ILLUSTRATION}
          reason="save"
          title={t('favourites.signedOutTitle')}
          message={t('favourites.signedOutMessage')}
        />
      )}
    </Screen>
  );
}
