import type { Language } from '@tebdila/domain/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeLanguage } from '../../../data/preferences/language-thunks';
import type { SavedRoute } from '../../../data/preferences/preferences-slice';
import { LanguageOptions } from '../../components/forms/LanguageOptions';
import { ListRow } from '../../components/layout/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppDispatch } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';

const PROFILE_TAB_ROUTE: SavedRoute = { name: 'Tabs', params: { screen: 'Profile' } };

interface LanguageRowProps {
  /** The screens above the Profile tab, which reopen if the app restarts to change its layout direction. */
  openRoutes?: SavedRoute[];
}

export function LanguageRow({ openRoutes = [] }: LanguageRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyLanguage(selectedLanguage: Language): void {
    setIsSheetOpen(false);
    dispatch(changeLanguage(selectedLanguage, [PROFILE_TAB_ROUTE, ...openRoutes])).catch(() =>
      showToast({ message: t('states.storageFailed'), tone: 'danger' }),
    );
  }

  return (
    <>
      <ListRow
        icon="languages"
        label={t('settings.language')}
        value={t('language.name')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('settings.language')}
          subtitle={t('settings.languageRestart')}
          onClose={() => setIsSheetOpen(false)}
        >
          <LanguageOptions value={language} onChange={applyLanguage} />
        </Sheet>
      )}
    </>
  );
}
