import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePreferences } from '../../../data/preferences/preferences-slice';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { BrandScreen } from '../../components/brand/BrandScreen';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Stack';
import { LocateButton } from '../../components/location/LocateButton';
import { useAppDispatch } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';

export function OnboardingLocationScreen({ navigation }: ScreenProps<'OnboardingLocation'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <BrandScreen panelHeight={380} onBack={() => navigation.goBack()}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('onboarding.locationTitle')}
        </Text>
        <Text color="muted">{t('onboarding.locationReason')}</Text>
      </Column>
      <Notice tone="primary" icon="shield-check" message={t('onboarding.locationPrivacy')} />
      <Column isFlexible />
      <Column gap="sm">
        <LocateButton
          label={t('onboarding.allowLocation')}
          onLocate={location => dispatch(updatePreferences({ location }))}
          onFailure={failure => navigation.navigate('OnboardingWilaya', { failure })}
        />
        <Button
          label={t('onboarding.chooseWilaya')}
          variant="tinted"
          onPress={() => navigation.navigate('OnboardingWilaya', {})}
        />
      </Column>
    </BrandScreen>
  );
}
