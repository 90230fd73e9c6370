import { StackActions, useNavigation } from '@react-navigation/native';
import { isBelowOneMillion } from '@tebdila/domain/money';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column, Row } from '../../components/layout/Stack';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { ListingStatusTag } from '../../components/listing/ListingStatusTag';
import { Photo } from '../../components/listing/Photo';
import { useDistanceLabel } from '../../hooks/use-distance-label';
import { useFormatters } from '../../hooks/use-formatters';
import { DISABLED_OPACITY, RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { FavouriteButton } from './FavouriteButton';

export const TILE_ASPECT_RATIO = 0.92;

/** A tile has a heart only when the response says whether the listing is a favourite. */
export type GridItem = Listing & { isFavourite?: boolean; hasPriceDropped?: boolean };

export function ListingTile({ listing }: { listing: GridItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatMillions, formatDinars, formatWilaya, joinParts } = useFormatters();
  const distance = useDistanceLabel(listing.geo);
  const { id, priceDzd, status, isFavourite } = listing;
  const price = formatMillions(priceDzd);
  const hasPriceDropTag = listing.hasPriceDropped === true && status !== 'sold';
  const details = isBelowOneMillion(priceDzd)
    ? joinParts(formatDinars(priceDzd), distance)
    : joinParts(distance, formatWilaya(listing.wilaya));

  return (
    <View>
      <Touchable
        aria-label={joinParts(
          listing.title,
          price,
          distance,
          status !== 'active' && t(`listingStatuses.${status}`),
          hasPriceDropTag && t('favourites.priceDropped'),
        )}
        // A push, because a similar listing opens above the detail screen that shows it.
        onPress={() => navigation.dispatch(StackActions.push('ListingDetail', { listingId: id }))}
      >
        <View style={styles.photoFrame}>
          <Photo
            url={listing.photos[0] ?? null}
            rendition="thumbnail"
            style={[styles.photo, status === 'sold' && styles.soldPhoto]}
          />
          {listing.mode === 'swap' && (
            <Tag label={t('price.estimatedValue')} tone="scrim" style={styles.valueTag} />
          )}
        </View>
        <Column gap="xs" style={styles.tags}>
          {status !== 'active' && <ListingStatusTag status={status} />}
          {hasPriceDropTag && <Tag label={t('favourites.priceDropped')} tone="success" />}
        </Column>
        <Row gap="xs">
          <Text variant="button" style={styles.price}>
            {price}
          </Text>
          {listing.mode !== 'cash' && <Icon name={MODE_ICONS.swap} size={SIZES.smallIcon} color="primary" />}
        </Row>
        <Text variant="small" numberOfLines={1}>
          {listing.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {details}
        </Text>
      </Touchable>
      {isFavourite !== undefined && (
        // The key resets the heart when the tile is recycled.
        <FavouriteButton key={id} listingId={id} isFavouriteOnServer={isFavourite} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  photoFrame: { marginBottom: SPACING.sm },
  // The border separates a white photo from the screen.
  photo: {
    aspectRatio: TILE_ASPECT_RATIO,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  soldPhoto: { opacity: DISABLED_OPACITY },
  tags: { position: 'absolute', top: SPACING.sm, start: SPACING.sm, alignItems: 'flex-start' },
  valueTag: { position: 'absolute', bottom: SPACING.sm, start: SPACING.sm },
  price: { flexShrink: 1 },
}));
