import { zodResolver } from '@hookform/resolvers/zod';
import { profileFieldsSchema, type ProfileFields } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../data/api/api-error';
import { useRegisterWithPhoneMutation } from '../../../data/api/auth-api';
import { selectLocation } from '../../../data/preferences/preferences-slice';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppSelector } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { ProfileFormFields } from '../profile/ProfileFormFields';
import { AuthStepScreen } from './AuthStepScreen';
import { LegalConsent } from './LegalConsent';
import { SubmitButton } from './SubmitButton';

export function SmsRegistrationScreen({ navigation, route }: ScreenProps<'SmsRegistration'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const location = useAppSelector(selectLocation);
  const [registerWithPhone, registration] = useRegisterWithPhoneMutation();
  const form = useForm<ProfileFields>({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: { displayName: '', wilaya: location?.wilaya },
  });
  const createAccount = form.handleSubmit(profile =>
    registerWithPhone({ ...profile, language, registrationToken: route.params.registrationToken }),
  );
  const isTokenExpired = getErrorCode(registration.error) === 'registration_expired';

  return (
    <AuthStepScreen icon="party-popper" title={t('auth.welcomeTitle')} subtitle={t('auth.welcomeSubtitle')}>
      <FormProvider {...form}>
        <ProfileFormFields />
      </FormProvider>
      <SubmitButton
        label={t(isTokenExpired ? 'auth.askForNewCode' : 'auth.createMyAccount')}
        submission={registration}
        onPress={isTokenExpired ? navigation.goBack : createAccount}
      />
      <LegalConsent />
    </AuthStepScreen>
  );
}
