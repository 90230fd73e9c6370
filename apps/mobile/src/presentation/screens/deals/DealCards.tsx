import { WAITLIST_RESERVATION_TTL_HOURS } from '@tebdila/domain/limits';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOfferQuery } from '../../../data/api/offers-api';
import { selectUserId } from '../../../data/session/session-slice';
import { IconCircle } from '../../components/base/IconCircle';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { useAppSelector } from '../../hooks/use-store';
import { OfferRow } from '../offers/OfferRow';
import { CompactQueryContent } from './CompactQueryContent';
import { DealLinkCard } from './DealLinkCard';
import { DealSummary } from './DealSummary';
import { OwnReservationCard } from './OwnReservationCard';
import { useReservedUntilLabel } from './use-reserved-until-label';
import { WaitlistSheet } from './WaitlistSheet';

interface DealCardsProps {
  listing: ListingDetail;
}

function PendingOfferCard({ offerId }: { offerId: string }): ReactElement {
  const query = useGetOfferQuery(offerId);
  return (
    <Card>
      <CompactQueryContent query={query}>{offer => <OfferRow offer={offer} />}</CompactQueryContent>
    </Card>
  );
}

function SellerWaitlistCard({ listing }: DealCardsProps): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <DealLinkCard
        icon="users"
        tone="warning"
        title={t('waitlist.count', { count: listing.waitlistCount })}
        detail={t('waitlist.seeMembers')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && <WaitlistSheet listingId={listing.id} onClose={() => setIsListOpen(false)} />}
    </>
  );
}

function PublicWaitlistCard({ listing }: DealCardsProps): ReactElement {
  const { t } = useTranslation();
  const { waitlistCount, waitlistPosition } = listing;
  return (
    <Card gap="md">
      <DealSummary
        start={<IconCircle icon="users" tone="warning" />}
        title={waitlistCount === 0 ? t('waitlist.nobody') : t('waitlist.count', { count: waitlistCount })}
        detail={useReservedUntilLabel(listing.reservedUntil)}
      />
      {waitlistPosition !== null && (
        <Notice
          tone="primary"
          icon="bell-ring"
          message={t('waitlist.ownPosition', {
            position: waitlistPosition,
            hours: WAITLIST_RESERVATION_TTL_HOURS,
          })}
        />
      )}
    </Card>
  );
}

/** The cards of a listing's detail for the viewer's reservation, the waiting list and the viewer's pending offer. */
export function DealCards({ listing }: DealCardsProps): ReactElement {
  const isSeller = useAppSelector(selectUserId) === listing.sellerId;
  const { reservation, pendingOfferId } = listing;
  return (
    <>
      {reservation && <OwnReservationCard listing={listing} reservation={reservation} />}
      {isSeller && listing.waitlistCount > 0 && <SellerWaitlistCard listing={listing} />}
      {listing.status === 'reserved' && !reservation && <PublicWaitlistCard listing={listing} />}
      {pendingOfferId !== undefined && <PendingOfferCard offerId={pendingOfferId} />}
    </>
  );
}
