import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveListingMutation, useDeleteListingMutation } from '../../../data/api/listings-api';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { ConfirmationSheet, type Consequence } from '../../components/sheets/ConfirmationSheet';
import { useToast } from '../../hooks/use-toast';

interface ListingRemovalSheetProps {
  listing: Listing;
  action: 'archive' | 'delete';
  onRemove?: () => void;
  onClose: () => void;
}

export function ListingRemovalSheet({
  listing,
  action,
  onRemove,
  onClose,
}: ListingRemovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [archiveListing] = useArchiveListingMutation();
  const [deleteListing] = useDeleteListingMutation();
  const isDeletion = action === 'delete';

  const consequences: Consequence[] = [
    { icon: isDeletion ? 'trash-2' : 'archive', text: t(`ownListing.${action}.effect`) },
  ];
  if (listing.status === 'active' || listing.status === 'reserved') {
    consequences.push({ icon: 'tag', text: t('ownListing.offersWithdrawn') });
  }
  if (listing.status === 'reserved') {
    consequences.push({ icon: 'shield-alert', text: t('ownListing.reservationReleased') });
  }
  if (isDeletion) {
    consequences.push({ icon: 'message-circle-off', text: t('ownListing.chatsReadOnly') });
  }

  async function removeListing(): Promise<void> {
    await (isDeletion ? deleteListing(listing.id) : archiveListing(listing.id)).unwrap();
    showToast({ message: t(`ownListing.${action}.done`) });
    onRemove?.();
  }

  return (
    <ConfirmationSheet
      title={t(`ownListing.${action}.title`)}
      subtitle={listing.title}
      headerStart={<Thumbnail url={listing.photos[0]} />}
      consequences={consequences}
      confirmLabel={t(`ownListing.${action}.confirm`)}
      confirmVariant={isDeletion ? 'danger' : 'primary'}
      onConfirm={removeListing}
      onClose={onClose}
    />
  );
}
