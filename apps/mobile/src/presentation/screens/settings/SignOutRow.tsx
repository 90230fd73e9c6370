import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDraftCount } from '../../../data/drafts/drafts-slice';
import { selectUnsentMessageCount } from '../../../data/outbox/outbox-slice';
import { selectUserId } from '../../../data/session/session-slice';
import { signOut } from '../../../data/session/session-thunks';
import { ListRow } from '../../components/layout/ListRow';
import { ConfirmationSheet, type Consequence } from '../../components/sheets/ConfirmationSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const draftCount = useAppSelector(state => selectDraftCount(state, userId));
  const messageCount = useAppSelector(state => selectUnsentMessageCount(state, userId));
  const hasUnsentItems = draftCount + messageCount > 0;

  const consequences: Consequence[] = [];
  if (draftCount > 0) {
    consequences.push({ icon: 'file-x', text: t('settings.signOutErasesDrafts', { count: draftCount }) });
  }
  if (messageCount > 0) {
    consequences.push({
      icon: 'message-circle-x',
      text: t('settings.signOutErasesMessages', { count: messageCount }),
    });
  }
  consequences.push({ icon: 'bell-off', text: t('settings.signOutConsequence') });

  return (
    <ConfirmationSheet
      title={t('settings.signOutTitle')}
      consequences={consequences}
      confirmLabel={t(hasUnsentItems ? 'settings.eraseAndSignOut' : 'settings.signOutConfirm')}
      confirmVariant={hasUnsentItems ? 'danger' : 'primary'}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow icon="log-out" label={t('settings.signOut')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
