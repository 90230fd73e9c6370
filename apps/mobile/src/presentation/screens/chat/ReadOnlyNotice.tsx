import type { ReadOnlyReason } from '@tebdila/domain/schemas/conversation';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '../../../data/session/session-slice';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppSelector } from '../../hooks/use-store';
import { BlockSheet } from '../safety/BlockSheet';
import { ChatFooter } from './ChatFooter';

interface ReadOnlyNoticeProps {
  reason: ReadOnlyReason;
  otherMember: PublicUser;
}

/** Replaces the composer, and says why no message can be sent. */
export function ReadOnlyNotice({ reason, otherMember }: ReadOnlyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const name = useFormatters().formatMemberName(otherMember);
  const account = useAppSelector(selectAccount);
  const [isUnblockOpen, setIsUnblockOpen] = useState(false);
  const canUnblock = reason === 'blocked' && account?.blockedIds.includes(otherMember.id);
  const explanation = canUnblock ? t('chat.blockedByYou', { name }) : t(`chat.readOnly.${reason}`);

  return (
    <ChatFooter>
      <Notice
        tone="neutral"
        icon="lock"
        message={account?.isSuspended ? t('errors.account_suspended') : explanation}
        action={canUnblock ? { label: t('block.unblock'), onPress: () => setIsUnblockOpen(true) } : undefined}
      />
      {isUnblockOpen && <BlockSheet member={otherMember} onClose={() => setIsUnblockOpen(false)} />}
    </ChatFooter>
  );
}
