import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { Reservation } from '@tebdila/domain/schemas/reservation';
import type { OwnWaitlistEntry } from '@tebdila/domain/schemas/waitlist';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListActionableReservationsQuery } from '../../../data/api/reservations-api';
import { useListOwnWaitlistsInfiniteQuery } from '../../../data/api/waitlists-api';
import { selectUserId } from '../../../data/session/session-slice';
import { Button } from '../../components/base/Button';
import { Tag } from '../../components/base/Tag';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Column } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/use-store';
import { LeaveWaitlistSheet } from './LeaveWaitlistSheet';
import { WaitlistCard } from './WaitlistCard';

function EntryCard({ entry, onLeave }: { entry: OwnWaitlistEntry; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { listing, position, reservedUntil } = entry;
  return (
    <WaitlistCard listing={listing} reservedUntil={reservedUntil}>
      {position === 1 ? (
        <Tag tone="success" icon="bell-ring" label={t('waitlist.next')} />
      ) : (
        <Tag tone="primary" icon="users" label={t('waitlist.position', { position })} />
      )}
      <Button label={t('waitlist.leave')} variant="neutral" isCompact onPress={onLeave} />
    </WaitlistCard>
  );
}

function PromotionCards({ reservations }: { reservations: Reservation[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="md">
      {reservations.map(({ id, listing, reservedUntil, conversationId }) => (
        <WaitlistCard key={id} listing={listing} reservedUntil={reservedUntil}>
          <Tag tone="success" icon="party-popper" label={t('waitlist.yourTurn')} />
          <Button
            label={t('deals.openChat')}
            isCompact
            onPress={() => navigation.navigate('Chat', { conversationId })}
          />
        </WaitlistCard>
      ))}
    </Column>
  );
}

function NoWaitlists(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="users"
      ringIcons={['bell-ring', 'clock']}
      title={t('waitlist.emptyTitle')}
      message={t('waitlist.emptyMessage')}
      action={{
        label: t('common.browseListings'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
}

/** A promotion deletes the member's entry, so the reservations that promotions opened are listed too. */
export function OwnWaitlists(): ReactElement {
  const userId = useAppSelector(selectUserId);
  const query = useListOwnWaitlistsInfiniteQuery();
  const reservations = useListActionableReservationsQuery({}).currentData?.items ?? [];
  const [listingToLeave, setListingToLeave] = useState<ListingSummary | null>(null);
  const promotions = reservations.filter(
    ({ source, outcome, buyerId }) => source === 'waitlist' && outcome === null && buyerId === userId,
  );
  const promotionCards = promotions.length > 0 ? <PromotionCards reservations={promotions} /> : undefined;
  return (
    <>
      <PagedList
        query={query}
        header={promotionCards}
        renderItem={entry => <EntryCard entry={entry} onLeave={() => setListingToLeave(entry.listing)} />}
        emptyState={promotionCards ? <></> : <NoWaitlists />}
      />
      {listingToLeave && (
        <LeaveWaitlistSheet listing={listingToLeave} onClose={() => setListingToLeave(null)} />
      )}
    </>
  );
}
