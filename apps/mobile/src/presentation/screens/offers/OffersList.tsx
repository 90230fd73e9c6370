import { useNavigation } from '@react-navigation/native';
import type { OfferDirection } from '@tebdila/domain/schemas/offer';
import type { Reservation } from '@tebdila/domain/schemas/reservation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListOffersInfiniteQuery } from '../../../data/api/offers-api';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ChipTabs } from '../../components/forms/ChipTabs';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Column } from '../../components/layout/Stack';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { usePublishAction } from '../../hooks/use-publish-action';
import { SPACING } from '../../theme/metrics';
import { ReviewReminder } from '../reviews/ReviewReminder';
import { ReviewSheet } from '../reviews/ReviewSheet';
import { useReviewableReservation } from '../reviews/use-reviewable-reservation';
import { OfferActionSheet, type OfferSelection } from './OfferActionSheet';
import { OfferButtons } from './OfferButtons';
import { OfferRow } from './OfferRow';

const DIRECTIONS = ['received', 'sent'] as const;

function OffersEmptyState({ direction }: { direction: OfferDirection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = {
    received: usePublishAction(),
    sent: {
      label: t('common.browseListings'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
    },
  };
  return (
    <EmptyState
      icon="handshake"
      ringIcons={[MODE_ICONS.cash, MODE_ICONS.swap]}
      title={t(`offers.empty.${direction}.title`)}
      message={t(`offers.empty.${direction}.message`)}
      action={actions[direction]}
    />
  );
}

export function OffersList(): ReactElement {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<OfferDirection>('received');
  const [selection, setSelection] = useState<OfferSelection | null>(null);
  const [reservationInReview, setReservationInReview] = useState<Reservation | null>(null);
  const reviewableReservation = useReviewableReservation();
  const query = useListOffersInfiniteQuery(direction);
  return (
    <Column gap="xs" isFlexible>
      <ChipTabs
        options={DIRECTIONS.map(value => ({ value, label: t(`offers.directions.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <PagedList
        key={direction}
        query={query}
        header={
          query.currentData &&
          reviewableReservation && (
            <ReviewReminder reservation={reviewableReservation} onReview={setReservationInReview} />
          )
        }
        emptyState={<OffersEmptyState direction={direction} />}
        renderItem={offer => (
          <Card gap="md" style={styles.card}>
            <OfferRow offer={offer} />
            <OfferButtons offer={offer} layout="inline" onSelect={setSelection} />
          </Card>
        )}
      />
      {selection && <OfferActionSheet {...selection} onClose={() => setSelection(null)} />}
      {reservationInReview && (
        <ReviewSheet reservation={reservationInReview} onClose={() => setReservationInReview(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
