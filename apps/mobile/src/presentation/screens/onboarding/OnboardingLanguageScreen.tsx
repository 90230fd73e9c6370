import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeLanguage } from '../../../data/preferences/language-thunks';
import { updatePreferences } from '../../../data/preferences/preferences-slice';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { BrandScreen } from '../../components/brand/BrandScreen';
import { LanguageOptions } from '../../components/forms/LanguageOptions';
import { Column } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppDispatch } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import type { ScreenProps } from '../../navigation/route-types';

const LOCATION_STEP_ROUTES = [{ name: 'OnboardingLanguage' }, { name: 'OnboardingLocation' }];

export function OnboardingLanguageScreen({ navigation }: ScreenProps<'OnboardingLanguage'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();

  async function confirmLanguage(): Promise<void> {
    try {
      const isRestarting = await dispatch(changeLanguage(language, LOCATION_STEP_ROUTES));
      if (!isRestarting) {
        navigation.navigate('OnboardingLocation');
      }
    } catch {
      showToast({ message: t('states.storageFailed'), tone: 'danger' });
    }
  }

  return (
    <BrandScreen panelHeight={440}>
      {/* Centred, because the layout direction follows the selected language only after Continue. */}
      <Text role="heading" variant="title" isCentered>
        {t('onboarding.languageTitle')}
      </Text>
      <LanguageOptions
        value={language}
        onChange={selectedLanguage => dispatch(updatePreferences({ language: selectedLanguage }))}
      />
      <Column isFlexible />
      <Button label={t('common.continue')} onPress={confirmLanguage} />
    </BrandScreen>
  );
}
