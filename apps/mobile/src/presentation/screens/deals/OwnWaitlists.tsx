import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { OwnWaitlistEntry } from '@tebdila/domain/schemas/waitlist';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListOwnWaitlistsInfiniteQuery } from '../../../data/api/waitlists-api';
import { Button } from '../../components/base/Button';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Column, Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../theme/metrics';
import { LeaveWaitlistSheet } from './LeaveWaitlistSheet';
import { useReservedUntilLabel } from './use-reserved-until-label';

function OwnWaitlistCard({ entry, onLeave }: { entry: OwnWaitlistEntry; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, joinParts } = useFormatters();
  const { listing, position } = entry;
  const price = formatPrice(listing.priceDzd);
  const reservedUntilLabel = useReservedUntilLabel(entry.reservedUntil);
  return (
    <Card gap="xs" style={styles.card}>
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
      <Row style={styles.footer}>
        {position === 1 ? (
          <Tag tone="success" icon="bell-ring" label={t('waitlist.next')} />
        ) : (
          <Tag tone="primary" icon="users" label={t('waitlist.position', { position })} />
        )}
        <Button label={t('waitlist.leave')} variant="link" isCompact onPress={onLeave} />
      </Row>
    </Card>
  );
}

export function OwnWaitlists(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListOwnWaitlistsInfiniteQuery();
  const [listingToLeave, setListingToLeave] = useState<ListingSummary | null>(null);
  return (
    <>
      <PagedList
        query={query}
        renderItem={entry => (
          <OwnWaitlistCard entry={entry} onLeave={() => setListingToLeave(entry.listing)} />
        )}
        emptyState={
          <EmptyState
            icon="users"
            ringIcons={['bell-ring', 'clock']}
            title={t('waitlist.emptyTitle')}
            message={t('waitlist.emptyMessage')}
            action={{
              label: t('deals.browse'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
      {listingToLeave && (
        <LeaveWaitlistSheet listing={listingToLeave} onClose={() => setListingToLeave(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingBottom: SPACING.xs },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
