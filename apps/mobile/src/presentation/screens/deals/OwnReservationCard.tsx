import { useNavigation } from '@react-navigation/native';
import { getAllowedReservationActions } from '@tebdila/domain/reservation-rules';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';
import type { Reservation } from '@tebdila/domain/schemas/reservation';
import { formatDay, formatDeadline } from '@tebdila/locales/date-formats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../theme/metrics';
import { CountdownTag } from './CountdownTag';
import { DealSummary } from './DealSummary';
import { ReservationActionSheet, type ReservationSelection } from './ReservationActionSheet';
import { useDealActor } from './use-deal-actor';

/** The first allowed one is shown. Mark sold is in the screen's footer. */
const CARD_ACTIONS = ['review', 'decline', 'release'] as const;

interface OwnReservationCardProps {
  listing: ListingDetail;
  reservation: Reservation;
}

/** A `holder` has a reservation without an accepted offer. */
function getDealRole({ sellerId, source }: Reservation, userId: string): 'seller' | 'buyer' | 'holder' {
  if (userId === sellerId) {
    return 'seller';
  }
  return source === 'offer' ? 'buyer' : 'holder';
}

/** The open or completed deal on `listing`, for one of its two parties. */
export function OwnReservationCard({ listing, reservation }: OwnReservationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMemberName, language } = useFormatters();
  const actor = useDealActor(reservation);
  const [selection, setSelection] = useState<ReservationSelection | null>(null);
  const name = formatMemberName(reservation.otherMember);
  const reservedFor = actor.userId === listing.sellerId ? 'other' : 'viewer';
  const allowedActions = getAllowedReservationActions(reservation, actor);
  const action = CARD_ACTIONS.find(candidate => allowedActions.includes(candidate));
  const { closedAt, reservedUntil, conversationId } = reservation;

  return (
    <Card gap="md">
      {closedAt === null ? (
        <>
          <DealSummary
            start={<IconCircle icon="handshake" tone="success" />}
            title={t(`deals.reservedFor.${reservedFor}`, { name })}
            detail={t('deals.until', { deadline: formatDeadline(reservedUntil, actor.nowMs, language) })}
          >
            <Row style={styles.countdown}>
              <CountdownTag deadline={reservedUntil} />
            </Row>
          </DealSummary>
          <Text variant="small">
            {t(`deals.nextSteps.${getDealRole(reservation, actor.userId)}`, { name })}
          </Text>
        </>
      ) : (
        <DealSummary
          start={<IconCircle icon="party-popper" />}
          title={t('deals.completedWith', { name })}
          detail={formatDay(closedAt, actor.nowMs, language)}
        />
      )}
      <Row gap="sm" style={styles.buttons}>
        <Button
          label={t('deals.openChat')}
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('Chat', { conversationId })}
          style={styles.button}
        />
        {action && (
          <Button
            label={t(`deals.actions.${action}`)}
            variant={action === 'review' ? 'primary' : 'neutral'}
            isCompact
            onPress={() => setSelection({ reservation, action })}
            style={styles.button}
          />
        )}
      </Row>
      {selection && <ReservationActionSheet {...selection} onClose={() => setSelection(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  countdown: { marginTop: SPACING.xs },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
