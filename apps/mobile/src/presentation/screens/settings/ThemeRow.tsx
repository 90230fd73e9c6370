import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectThemePreference,
  updatePreferences,
  type ThemePreference,
} from '../../../data/preferences/preferences-slice';
import { Icon } from '../../components/base/Icon';
import { RadioCard } from '../../components/forms/RadioCard';
import { ListRow } from '../../components/layout/ListRow';
import { Column } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];
const THEME_ICONS = { system: 'smartphone', light: 'sun', dark: 'moon' } as const;

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector(selectThemePreference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyTheme(theme: ThemePreference): void {
    setIsSheetOpen(false);
    dispatch(updatePreferences({ theme }));
  }

  return (
    <>
      <ListRow
        icon="sun-moon"
        label={t('settings.theme')}
        value={t(`settings.themes.${currentTheme}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.theme')} onClose={() => setIsSheetOpen(false)}>
          <Column role="radiogroup" gap="md">
            {THEME_PREFERENCES.map(theme => (
              <RadioCard
                key={theme}
                label={t(`settings.themes.${theme}`)}
                startAdornment={<Icon name={THEME_ICONS[theme]} />}
                isSelected={theme === currentTheme}
                onPress={() => applyTheme(theme)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
