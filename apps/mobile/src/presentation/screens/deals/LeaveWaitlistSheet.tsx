import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteWaitlistEntryMutation } from '../../../data/api/waitlists-api';
import { selectUserId } from '../../../data/session/session-slice';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useAppSelector } from '../../hooks/use-store';

interface LeaveWaitlistSheetProps {
  listing: { id: string; title: string };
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
