import { getI18n } from '@tebdila/locales/translator';
import { useEffect, useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { selectLanguage } from '../data/preferences/language-thunks';
import { selectThemePreference } from '../data/preferences/preferences-slice';
import { createFormatters } from '../i18n/formatters';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastProvider } from './components/feedback/ToastProvider';
import { FormattersContext } from './hooks/use-formatters';
import { useServices } from './hooks/use-services';
import { useAppSelector } from './hooks/use-store';
import { AppNavigation } from './navigation/AppNavigation';
import { SplashScreen } from './screens/onboarding/SplashScreen';
import { ThemeContext, THEMES } from './theme/theme';

/** Provides the theme and the language from the store, and shows the splash until the store has loaded. */
export function AppRoot(): ReactElement {
  const { config, crashReporter, splash } = useServices();
  const isStarted = useAppSelector(state => state.lifecycle.isStarted);
  const language = useAppSelector(state => selectLanguage(state, config.deviceLocale));
  const formatters = useMemo(() => createFormatters(language), [language]);
  const themePreference = useAppSelector(selectThemePreference);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;

  useEffect(() => {
    splash.hideSplash().catch(crashReporter.reportError);
  }, [crashReporter, splash]);

  return (
    <I18nextProvider i18n={getI18n(language)}>
      <FormattersContext value={formatters}>
        <ThemeContext value={themePreference === 'system' ? systemTheme : THEMES[themePreference]}>
          <ErrorBoundary onError={crashReporter.reportError}>
            <ToastProvider>{isStarted ? <AppNavigation /> : <SplashScreen />}</ToastProvider>
          </ErrorBoundary>
        </ThemeContext>
      </FormattersContext>
    </I18nextProvider>
  );
}
