import { useNavigation } from '@react-navigation/native';
import { isBelowOneMillion } from '@tebdila/domain/money';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { ListingStatusTag } from '../../components/listing/ListingStatusTag';
import { Photo } from '../../components/listing/Photo';
import { useFormatters } from '../../hooks/use-formatters';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

const OVERLAY_STOPS = [0, 0.4, 1];

export function OwnListingTile({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, formatMillions, formatDinars, joinParts } = useFormatters();
  const { Gradient } = useServices().components;
  const { title, priceDzd, status } = listing;
  return (
    <Touchable
      aria-label={joinParts(title, formatPrice(priceDzd), t(`listingStatuses.${status}`))}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      style={styles.tile}
    >
      <Photo url={listing.photos[0] ?? null} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      {status !== 'active' && (
        <View style={styles.status}>
          <ListingStatusTag status={status} />
        </View>
      )}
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

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: RADII.field },
  status: { position: 'absolute', top: SPACING.sm, start: SPACING.sm },
  priceOverlay: { padding: SPACING.sm, paddingTop: SPACING.xxl },
});
