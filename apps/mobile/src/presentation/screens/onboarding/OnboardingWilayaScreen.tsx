import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildWilayaLocation } from '../../../data/preferences/location-thunks';
import { updatePreferences } from '../../../data/preferences/preferences-slice';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Column } from '../../components/layout/Stack';
import { LocationFailureNotice } from '../../components/location/LocationFailureNotice';
import { WilayaList } from '../../components/location/WilayaList';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppDispatch } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { SCREEN_MARGIN } from '../../theme/metrics';

export function OnboardingWilayaScreen({ route }: ScreenProps<'OnboardingWilaya'>): ReactElement {
  const { t } = useTranslation();
  const { formatWilaya } = useFormatters();
  const dispatch = useAppDispatch();
  const [wilaya, setWilaya] = useState<number | null>(null);
  // The introduction would push the search field and its results under the keyboard.
  const [isSearching, setIsSearching] = useState(false);
  const { failure } = route.params;

  function confirmWilaya(): void {
    if (wilaya !== null) {
      dispatch(updatePreferences({ location: buildWilayaLocation(wilaya) }));
    }
  }

  return (
    <Screen>
      <ScreenHeader title={isSearching ? t('wilaya.pickTitle') : undefined} />
      <Column gap="md" isFlexible style={styles.content}>
        {!isSearching && (
          <Column>
            <Text role="heading" variant="display">
              {t('wilaya.pickTitle')}
            </Text>
            <Text color="muted">{t('onboarding.wilayaReason')}</Text>
          </Column>
        )}
        {!isSearching && failure && <LocationFailureNotice failure={failure} />}
        <WilayaList value={wilaya} onChange={setWilaya} onSearchFocus={() => setIsSearching(true)} />
      </Column>
      <Footer>
        <Button
          label={
            wilaya === null
              ? t('onboarding.pickToContinue')
              : t('onboarding.showListingsIn', { wilaya: formatWilaya(wilaya) })
          }
          isDisabled={wilaya === null}
          onPress={confirmWilaya}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN } });
