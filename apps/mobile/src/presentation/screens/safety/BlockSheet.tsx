import type { PublicUser } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetBlockMutation } from '../../../data/api/blocks-api';
import { selectAccount } from '../../../data/session/session-slice';
import { Avatar } from '../../components/member/Avatar';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { SIZES } from '../../theme/metrics';

interface BlockSheetProps {
  member: Pick<PublicUser, 'id' | 'displayName' | 'isDeleted'>;
  /** Overrides the stored account, which lacks a block made on another phone until it is refetched. */
  isKnownBlocked?: boolean;
  onClose: () => void;
}

/** Confirms a block, or lifts it when the viewer has already blocked `member`. */
export function BlockSheet({ member, isKnownBlocked = false, onClose }: BlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const name = useFormatters().formatMemberName(member);
  const blockedIds = useAppSelector(selectAccount)?.blockedIds ?? [];
  // Fixed at opening. After a lost response, the refetched account would turn a retry into the opposite action.
  const [isBlocked] = useState(isKnownBlocked || blockedIds.includes(member.id));
  const [setBlock] = useSetBlockMutation();

  async function toggleBlock(): Promise<void> {
    await setBlock({ userId: member.id, isBlocked: !isBlocked }).unwrap();
    showToast({ message: t(isBlocked ? 'block.unblocked' : 'block.done', { name }) });
  }

  const sharedProps = {
    headerStart: <Avatar member={member} size={SIZES.touchTarget} />,
    onConfirm: toggleBlock,
    onClose,
  };
  if (isBlocked) {
    return (
      <ConfirmationSheet
        {...sharedProps}
        title={t('block.unblockTitle', { name })}
        consequences={[
          { icon: 'message-circle', text: t('block.contactRestored') },
          { icon: 'eye', text: t('block.listingsRestored') },
        ]}
        confirmLabel={t('block.confirmUnblock')}
      />
    );
  }
  return (
    <ConfirmationSheet
      {...sharedProps}
      title={t('block.title', { name })}
      subtitle={t('block.notNotified')}
      consequences={[
        { icon: 'message-circle-off', text: t('block.noContact') },
        { icon: 'eye-off', text: t('block.listingsHidden') },
        { icon: 'calendar-x', text: t('block.dealsClosed') },
        { icon: 'clock', text: t('block.reservationStays') },
      ]}
      confirmLabel={t('block.confirm')}
      confirmVariant="danger"
    />
  );
}
