import { useNavigation } from '@react-navigation/native';
import type { OwnListing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/base/IconButton';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Row } from '../../components/layout/Stack';
import { ListingStatusTag } from '../../components/listing/ListingStatusTag';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../theme/metrics';
import { CountdownTag } from '../deals/CountdownTag';
import { ItemRow } from './ItemRow';

interface OwnListingRowProps {
  listing: OwnListing;
  onOpenMenu: () => void;
}

export function OwnListingRow({ listing, onOpenMenu }: OwnListingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMillions, formatDinars } = useFormatters();
  const { id, title, priceDzd, status, reservedUntil, pendingOfferCount } = listing;

  return (
    <ItemRow
      title={title}
      photoUri={listing.photos[0]}
      onPress={() => navigation.navigate('ListingDetail', { listingId: id })}
      endAction={
        <IconButton
          icon="ellipsis-vertical"
          variant="plain"
          label={t('myListings.openMenu', { title })}
          onPress={onOpenMenu}
        />
      }
    >
      <Row style={styles.wrappingLine}>
        <Text variant="label" color="primary">
          {formatMillions(priceDzd)}
        </Text>
        <Text variant="caption" color="muted">
          {formatDinars(priceDzd)}
        </Text>
      </Row>
      <Row style={styles.wrappingLine}>
        <ListingStatusTag status={status} />
        {reservedUntil !== null && <CountdownTag deadline={reservedUntil} />}
        {pendingOfferCount > 0 && (
          <Tag tone="primary" icon="tag" label={t('myListings.offerCount', { count: pendingOfferCount })} />
        )}
      </Row>
    </ItemRow>
  );
}

const styles = StyleSheet.create({ wrappingLine: { flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 } });
