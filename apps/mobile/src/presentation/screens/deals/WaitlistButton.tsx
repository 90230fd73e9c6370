import { findWaitlistRefusal } from '@tebdila/domain/reservation-rules';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJoinWaitlistMutation } from '../../../data/api/waitlists-api';
import { selectUserId } from '../../../data/session/session-slice';
import { Button } from '../../components/base/Button';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { LeaveWaitlistSheet } from './LeaveWaitlistSheet';

/** For a reserved listing whose viewer is neither its seller nor its holder. */
export function WaitlistButton({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const requireSignIn = useRequireSignIn();
  const userId = useAppSelector(selectUserId);
  const [joinWaitlist, { isLoading }] = useJoinWaitlistMutation();
  const [isLeaving, setIsLeaving] = useState(false);
  const isFull = findWaitlistRefusal(listing, userId) === 'waitlist_full';

  function submitEntry(): void {
    joinWaitlist(listing.id)
      .unwrap()
      .then(
        ({ position }) => showToast({ tone: 'success', message: t('waitlist.joined', { position }) }),
        showError,
      );
  }

  return (
    <>
      {listing.waitlistPosition === null ? (
        <Button
          label={t(isFull ? 'waitlist.full' : 'waitlist.join')}
          isDisabled={isFull}
          isLoading={isLoading}
          onPress={() => requireSignIn('waitlist', submitEntry)}
        />
      ) : (
        <Button label={t('waitlist.leave')} variant="neutral" isCompact onPress={() => setIsLeaving(true)} />
      )}
      {isLeaving && <LeaveWaitlistSheet listing={listing} onClose={() => setIsLeaving(false)} />}
    </>
  );
}
