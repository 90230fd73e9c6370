import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../theme/metrics';
import { useReservedUntilLabel } from './use-reserved-until-label';

interface WaitlistCardProps {
  listing: ListingSummary;
  reservedUntil: string | null;
  /** The footer: a status and an action. */
  children: ReactNode;
}

export function WaitlistCard({ listing, reservedUntil, children }: WaitlistCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatPrice, joinParts } = useFormatters();
  const price = formatPrice(listing.priceDzd);
  const reservedUntilLabel = useReservedUntilLabel(reservedUntil);
  return (
    <Card gap="sm" style={styles.card}>
      <Touchable
        role="link"
        aria-label={joinParts(listing.title, price, reservedUntilLabel)}
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      >
        <Row gap="md">
          <Thumbnail url={listing.photo} size={68} />
          <Column isFlexible>
            <Text weight="medium" numberOfLines={1}>
              {listing.title}
            </Text>
            <Text variant="button">{price}</Text>
            <Text variant="caption" color="muted">
              {reservedUntilLabel}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Row style={styles.footer}>{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
