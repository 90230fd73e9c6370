import { useNavigation } from '@react-navigation/native';
import { isBelowOneMillion } from '@tebdila/domain/money';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListOwnListingsInfiniteQuery } from '../../../data/api/listings-api';
import { Button } from '../../components/base/Button';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Column, Row } from '../../components/layout/Stack';
import { Photo } from '../../components/listing/Photo';
import { useFormatters } from '../../hooks/use-formatters';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const TILE_COUNT = 3;
const OVERLAY_STOPS = [0, 0.4, 1];

function PreviewTile({ listing }: { listing: Listing }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatPrice, formatMillions, formatDinars, joinParts } = useFormatters();
  const { Gradient } = useServices().components;
  const { title, priceDzd } = listing;
  return (
    <Touchable
      aria-label={joinParts(title, formatPrice(priceDzd))}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      style={styles.tile}
    >
      <Photo url={listing.photos[0] ?? null} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      <Gradient
        colors={GRADIENTS.photoBottom}
        direction="vertical"
        locations={OVERLAY_STOPS}
        style={styles.priceOverlay}
      >
        <Text variant="caption" weight="bold" color="white">
          {formatMillions(priceDzd)}
        </Text>
        {isBelowOneMillion(priceDzd) && (
          <Text variant="caption" color="white">
            {formatDinars(priceDzd)}
          </Text>
        )}
      </Gradient>
    </Touchable>
  );
}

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
  const listings = currentData?.pages[0]?.items.slice(0, TILE_COUNT);

  if (listings) {
    return (
      <View style={styles.tiles}>
        {listings.map(listing => (
          <PreviewTile key={listing.id} listing={listing} />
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

/** The member's latest active listings, with the way to all of them. */
export function OwnListingsPreview(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Column>
      <Row style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('profile.myListings')}
        </Text>
        <Button
          label={t('common.seeAll')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('MyListings', {})}
        />
      </Row>
      <PreviewTiles />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: { justifyContent: 'space-between', marginTop: -SPACING.sm },
  tiles: { minHeight: 136, flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: RADII.field },
  priceOverlay: { padding: SPACING.sm, paddingTop: SPACING.xxl },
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
