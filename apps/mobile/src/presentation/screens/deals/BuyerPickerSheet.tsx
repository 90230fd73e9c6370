import type { PublicUser } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveListingMutation } from '../../../data/api/listings-api';
import { useListInterestedBuyersInfiniteQuery } from '../../../data/api/reservations-api';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Touchable } from '../../components/base/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/use-formatters';
import { MemberSummary } from '../safety/MemberSummary';
import { BuyerConfirmationSheet, type BuyerSheetProps } from './BuyerConfirmationSheet';
import { CompactQueryContent } from './CompactQueryContent';
import { LoadMoreButton } from './LoadMoreButton';

function SoldElsewhereSheet({ listing, onClose }: BuyerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [archiveListing] = useArchiveListingMutation();
  return (
    <ConfirmationSheet
      title={t('deals.soldElsewhere.title')}
      subtitle={listing.title}
      headerStart={<Thumbnail url={listing.photos[0]} />}
      consequences={[
        { icon: 'archive', text: t('deals.soldElsewhere.archives') },
        { icon: 'undo-2', text: t('deals.soldElsewhere.withdrawsOffers') },
        { icon: 'star-off', text: t('deals.soldElsewhere.noReputation') },
      ]}
      confirmLabel={t('deals.soldElsewhere.confirm')}
      onConfirm={() => archiveListing(listing.id).unwrap()}
      onClose={onClose}
    />
  );
}

/** Asks the seller of an active listing for whom to reserve it, or to whom it was sold. */
export function BuyerPickerSheet(props: BuyerSheetProps): ReactElement {
  const { listing, purpose, onClose } = props;
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const query = useListInterestedBuyersInfiniteQuery(listing.id);
  const [choice, setChoice] = useState<PublicUser | 'elsewhere' | null>(null);
  if (choice === 'elsewhere') {
    return <SoldElsewhereSheet {...props} />;
  }
  if (choice) {
    return <BuyerConfirmationSheet {...props} buyer={choice} />;
  }

  function renderBuyers(buyers: PublicUser[]): ReactNode {
    if (buyers.length === 0) {
      return <Notice tone="neutral" icon="users" message={t('deals.picker.empty')} />;
    }
    return buyers.map(buyer => (
      <Touchable key={buyer.id} aria-label={formatMemberName(buyer)} onPress={() => setChoice(buyer)}>
        <MemberSummary member={buyer}>
          <Icon name="chevron-right" color="muted" />
        </MemberSummary>
      </Touchable>
    ));
  }

  return (
    <Sheet
      title={t(`deals.picker.${purpose}`)}
      subtitle={listing.title}
      headerStart={<Thumbnail url={listing.photos[0]} />}
      onClose={onClose}
    >
      <CompactQueryContent query={query}>
        {({ pages }) => renderBuyers(pages.flatMap(page => page.items))}
      </CompactQueryContent>
      <LoadMoreButton query={query} />
      {purpose === 'complete' && (
        <Button
          label={t('deals.soldElsewhere.title')}
          variant="tinted"
          icon="archive"
          onPress={() => setChoice('elsewhere')}
        />
      )}
    </Sheet>
  );
}
