import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearHides } from '../../../data/browsing/swipe-thunks';
import { ListRow } from '../../components/layout/ListRow';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useAppDispatch } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';

export function ClearHidesRow(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function restoreHiddenListings(): Promise<void> {
    await dispatch(clearHides());
    showToast({ message: t('settings.hidesCleared') });
  }

  return (
    <>
      <ListRow icon="eye" label={t('settings.hiddenListings')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('settings.hiddenListings')}
          consequences={[
            { icon: 'eye', text: t('settings.clearHidesConsequence') },
            { icon: 'heart', text: t('settings.clearHidesKeepsFavourites') },
          ]}
          confirmLabel={t('settings.clearHides')}
          onConfirm={restoreHiddenListings}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
