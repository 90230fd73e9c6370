import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListSimilarListingsQuery } from '../../../data/api/feed-api';
import { Text } from '../../components/base/Text';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { Column } from '../../components/layout/Stack';
import { ListingTile } from './ListingTile';

/** A section for a parent that has the screen margin. It renders nothing until there are listings to show. */
export function SimilarListings({ listing }: { listing: Pick<Listing, 'id'> }): ReactElement | null {
  const { t } = useTranslation();
  const similarListings = useListSimilarListingsQuery(listing.id).currentData?.items ?? [];
  if (similarListings.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <Text role="heading" variant="heading">
        {t('grid.similar')}
      </Text>
      <HorizontalScroll isInsideMargin>
        {similarListings.map(similarListing => (
          <View key={similarListing.id} style={styles.tile}>
            <ListingTile listing={similarListing} />
          </View>
        ))}
      </HorizontalScroll>
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { width: 148 } });
