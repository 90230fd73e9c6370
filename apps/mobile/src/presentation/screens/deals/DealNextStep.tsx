import { skipToken } from '@reduxjs/toolkit/query';
import { getAllowedReservationActions } from '@tebdila/domain/reservation-rules';
import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListActionableReservationsQuery } from '../../../data/api/reservations-api';
import { Button } from '../../components/base/Button';
import { ListingStatusTag } from '../../components/listing/ListingStatusTag';
import { SPACING } from '../../theme/metrics';
import type { DealConversation } from './deal-conversation';
import { ReservationActionSheet, type ReservationSelection } from './ReservationActionSheet';
import { useDealActor } from './use-deal-actor';

/** The first allowed action is the next step. Declining precedes releasing because it has no penalty. */
const ACTIONS_BY_PRIORITY = ['complete', 'review', 'decline', 'release'] as const;

interface DealNextStepProps {
  conversation: DealConversation & { listing: ListingSummary };
}

export function DealNextStep({ conversation }: DealNextStepProps): ReactElement {
  const { t } = useTranslation();
  const { listingId, buyerId, listing } = conversation;
  const actor = useDealActor(conversation);
  const [selection, setSelection] = useState<ReservationSelection | null>(null);
  const { currentData } = useListActionableReservationsQuery(
    listing.status === 'active' ? skipToken : { listingId },
  );
  const reservation = currentData?.items.find(item => item.buyerId === buyerId);
  const allowedActions = reservation ? getAllowedReservationActions(reservation, actor) : [];
  const action = ACTIONS_BY_PRIORITY.find(candidate => allowedActions.includes(candidate));
  return (
    <>
      {reservation && action ? (
        <Button
          label={t(`deals.actions.${action}`)}
          variant={action === 'complete' || action === 'review' ? 'primary' : 'link'}
          isCompact
          style={styles.button}
          onPress={() => setSelection({ reservation, action })}
        />
      ) : (
        <ListingStatusTag status={listing.status} />
      )}
      {selection && <ReservationActionSheet {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}

// With large text the label wraps, so that the price beside it stays whole.
const styles = StyleSheet.create({ button: { maxWidth: '42%', paddingHorizontal: SPACING.md } });
