import { getI18n } from '@tebdila/locales/translator';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';

import { Wordmark } from '../../components/brand/Wordmark';
import { useIsRtl, useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';

/** The stored language has not been read yet, so there is no tagline, and the layout direction selects the script. */
export function SplashScreen(): ReactElement {
  const { Gradient } = useServices().components;
  const wordmarkLanguage = useIsRtl() ? 'ar-DZ' : 'fr';
  return (
    <Gradient colors={GRADIENTS.brand} direction="diagonal" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <I18nextProvider i18n={getI18n(wordmarkLanguage)}>
        <Wordmark />
      </I18nextProvider>
    </Gradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
