import { getAllowedReservationActions } from '@tebdila/domain/reservation-rules';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';
import type { Reservation } from '@tebdila/domain/schemas/reservation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Row } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';
import type { BuyerSheetProps } from './BuyerConfirmationSheet';
import { BuyerPickerSheet } from './BuyerPickerSheet';
import { ReservationActionSheet } from './ReservationActionSheet';
import { useDealActor } from './use-deal-actor';

function MarkSoldButton({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const canComplete = getAllowedReservationActions(reservation, useDealActor(reservation)).includes(
    'complete',
  );
  return (
    <>
      {canComplete && <Button label={t('deals.actions.complete')} onPress={() => setIsConfirming(true)} />}
      {isConfirming && (
        <ReservationActionSheet
          reservation={reservation}
          action="complete"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SellerDealButtons({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const [purpose, setPurpose] = useState<BuyerSheetProps['purpose'] | null>(null);
  const { reservation } = listing;
  return (
    <>
      {listing.status === 'active' && (
        <Row gap="sm" style={styles.row}>
          <Button
            label={t('deals.actions.reserve')}
            variant="tinted"
            onPress={() => setPurpose('reserve')}
            style={styles.button}
          />
          <Button
            label={t('deals.actions.complete')}
            onPress={() => setPurpose('complete')}
            style={styles.button}
          />
        </Row>
      )}
      {/* The key closes the confirmation when the listing passes to the next holder. */}
      {reservation && <MarkSoldButton key={reservation.id} reservation={reservation} />}
      {purpose && <BuyerPickerSheet listing={listing} purpose={purpose} onClose={() => setPurpose(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
