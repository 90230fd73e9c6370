import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteWaitlistEntryMutation } from '../../../data/api/waitlists-api';
import { selectUserId } from '../../../data/session/session-slice';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useAppSelector } from '../../hooks/use-store';

interface LeaveWaitlistSheetProps {
  listing: Pick<ListingSummary, 'id' | 'title' | 'photo'>;
  onClose: () => void;
}

export function LeaveWaitlistSheet({ listing, onClose }: LeaveWaitlistSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const [deleteEntry] = useDeleteWaitlistEntryMutation();
  if (userId === null) {
    return null;
  }
  return (
    <ConfirmationSheet
      title={t('waitlist.leaving.title')}
      subtitle={listing.title}
      headerStart={<Thumbnail url={listing.photo} />}
      consequences={[
        { icon: 'shield-check', text: t('waitlist.leaving.noPenalty') },
        { icon: 'users', text: t('waitlist.rejoinsLast') },
      ]}
      confirmLabel={t('waitlist.leaving.confirm')}
      onConfirm={() => deleteEntry({ listingId: listing.id, userId }).unwrap()}
      onClose={onClose}
    />
  );
}
