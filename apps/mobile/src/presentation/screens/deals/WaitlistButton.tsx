import { findWaitlistRefusal } from '@tebdila/domain/reservation-rules';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJoinWaitlistMutation } from '../../../data/api/waitlists-api';
import { selectUserId } from '../../../data/session/session-slice';
import { Button, type ButtonProps } from '../../components/base/Button';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { LeaveWaitlistSheet } from './LeaveWaitlistSheet';

interface WaitlistButtonProps extends Pick<ButtonProps, 'style'> {
  listing: ListingDetail;
}

/** For a reserved listing whose viewer is neither its seller nor its holder. */
export function WaitlistButton({ listing, style }: WaitlistButtonProps): ReactElement {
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
          isCompact
          isDisabled={isFull}
          isLoading={isLoading}
          onPress={() => requireSignIn('waitlist', submitEntry)}
          style={style}
        />
      ) : (
        <Button
          label={t('waitlist.leave')}
          variant="neutral"
          isCompact
          onPress={() => setIsLeaving(true)}
          style={style}
        />
      )}
      {isLeaving && (
        <LeaveWaitlistSheet
          listing={{ ...listing, photo: listing.photos[0] ?? null }}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
