import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListOwnListingsInfiniteQuery } from '../../../data/api/listings-api';
import { selectOwnDrafts } from '../../../data/drafts/drafts-slice';
import { Button } from '../../components/base/Button';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Column, Row } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/use-store';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { OwnListingTile } from './OwnListingTile';

const TILE_COUNT = 3;

/** Fills the columns that no listing takes. */
function SellTile({ columnCount }: { columnCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('profile.sellSomething')}
      onPress={() => navigation.navigate('ListingForm', {})}
      style={[styles.sellTile, { flex: columnCount }]}
    >
      <IconCircle icon="plus" />
      <Text variant="small" weight="bold" color="primary" isCentered style={styles.sellLabel}>
        {t('profile.sellSomething')}
      </Text>
    </Touchable>
  );
}

function PreviewTiles(): ReactElement {
  const styles = useStyles();
  const { currentData, error, isFetching, refetch } = useListOwnListingsInfiniteQuery('active');
  const reservedPages = useListOwnListingsInfiniteQuery('reserved').currentData?.pages ?? [];

  if (currentData) {
    // After a change of status, a listing is in both lists until the second one has been refetched.
    const items = [...reservedPages, ...currentData.pages].flatMap(page => page.items);
    const listingsById = new Map(items.map(listing => [listing.id, listing]));
    const listings = [...listingsById.values()].slice(0, TILE_COUNT);
    return (
      <View style={styles.tiles}>
        {listings.map(listing => (
          <OwnListingTile key={listing.id} listing={listing} />
        ))}
        {listings.length < TILE_COUNT && <SellTile columnCount={TILE_COUNT - listings.length} />}
      </View>
    );
  }
  if (error && !isFetching) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  return (
    <Skeleton style={styles.tiles}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <SkeletonBlock key={index} flex={1} borderRadius={RADII.field} />
      ))}
    </Skeleton>
  );
}

/** The member's reserved and latest active listings, with a link to all of them. */
export function OwnListingsPreview(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const failedDraft = useAppSelector(selectOwnDrafts).find(draft => draft.status === 'failed');
  return (
    <Column>
      <Row style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('myListings.title')}
        </Text>
        <Button
          label={t('common.seeAll')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('MyListings', {})}
        />
      </Row>
      {failedDraft && (
        <Notice
          tone="danger"
          icon="circle-alert"
          message={t('drafts.notSent', { title: failedDraft.values.title })}
          action={{
            label: t('common.view'),
            onPress: () => navigation.navigate('ListingForm', { draftId: failedDraft.id }),
          }}
          style={styles.notice}
        />
      )}
      <PreviewTiles />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: { justifyContent: 'space-between', marginTop: -SPACING.sm },
  notice: { marginBottom: SPACING.sm },
  tiles: { minHeight: 136, flexDirection: 'row', gap: SPACING.sm },
  sellTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.illustrationRing,
    backgroundColor: colors.card,
  },
  sellLabel: { paddingHorizontal: SPACING.sm },
}));
