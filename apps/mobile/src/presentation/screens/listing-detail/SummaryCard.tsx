import type { Listing } from '@tebdila/domain/schemas/listing';
import { formatTimeAgo } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Stack';
import { ListingStatusTag } from '../../components/listing/ListingStatusTag';
import { ModeTags } from '../../components/listing/ModeTags';
import { PricePill } from '../../components/listing/PricePill';
import { useDistanceLabel } from '../../hooks/use-distance-label';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../theme/metrics';

interface FactProps {
  label: string;
  value: string;
  /** Set on the one fact that wraps when the row is too narrow. */
  canShrink?: boolean;
}

function Fact({ label, value, canShrink = false }: FactProps): ReactElement {
  return (
    <Column accessible style={canShrink ? styles.shrinkingFact : styles.fact}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="small" weight="bold">
        {value}
      </Text>
    </Column>
  );
}

export function SummaryCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { language, formatWilaya, joinParts } = useFormatters();
  const distance = useDistanceLabel(listing.geo);
  const now = useNow();

  return (
    <Card gap="sm">
      <Row gap="sm" style={styles.priceLine}>
        <Column>
          {listing.mode === 'swap' && (
            <Text variant="caption" color="muted" style={styles.priceLabel}>
              {t('price.estimatedValue')}
            </Text>
          )}
          <PricePill priceDzd={listing.priceDzd} isExact />
        </Column>
        {listing.status === 'active' ? (
          <ModeTags mode={listing.mode} />
        ) : (
          <ListingStatusTag status={listing.status} />
        )}
      </Row>
      <Text role="heading" variant="heading" selectable>
        {listing.title}
      </Text>
      <Divider />
      <Row gap="lg" style={styles.facts}>
        <Fact label={t('listingFields.condition')} value={t(`conditions.${listing.condition}`)} />
        <Fact
          canShrink
          label={t('listingDetail.distance')}
          value={joinParts(distance, formatWilaya(listing.wilaya))}
        />
        <Fact label={t('listingDetail.published')} value={formatTimeAgo(listing.createdAt, now, language)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  priceLine: { flexWrap: 'wrap', justifyContent: 'space-between' },
  priceLabel: { marginBottom: SPACING.xs },
  facts: { alignItems: 'flex-start', justifyContent: 'space-between' },
  fact: { maxWidth: '32%' },
  shrinkingFact: { flexShrink: 1 },
});
