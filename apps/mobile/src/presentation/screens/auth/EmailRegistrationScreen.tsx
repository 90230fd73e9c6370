import { zodResolver } from '@hookform/resolvers/zod';
import { emailRegistrationSchema, type EmailRegistration } from '@tebdila/domain/schemas/auth';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegisterWithEmailMutation } from '../../../data/api/auth-api';
import { selectLocation } from '../../../data/preferences/preferences-slice';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppSelector } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { ProfileFormFields } from '../profile/ProfileFormFields';
import { AuthStepScreen } from './AuthStepScreen';
import { EmailField } from './EmailField';
import { LegalConsent } from './LegalConsent';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

export function EmailRegistrationScreen({ route }: ScreenProps<'EmailRegistration'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const location = useAppSelector(selectLocation);
  const [registerWithEmail, registration] = useRegisterWithEmailMutation();
  const form = useForm<EmailRegistration>({
    resolver: zodResolver(emailRegistrationSchema),
    defaultValues: {
      displayName: '',
      wilaya: location?.wilaya,
      email: route.params.email,
      password: '',
      language,
    },
  });
  const createAccount = form.handleSubmit(fields => registerWithEmail(fields));

  return (
    <AuthStepScreen
      icon="user-round-plus"
      title={t('auth.createAccount')}
      subtitle={t('auth.registrationSubtitle')}
    >
      <FormProvider {...form}>
        <ProfileFormFields />
        <EmailField enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField
          autoComplete="new-password"
          hint={t('fieldErrors.password_too_short')}
          onSubmitEditing={() => createAccount()}
        />
      </FormProvider>
      <SubmitButton label={t('auth.createMyAccount')} submission={registration} onPress={createAccount} />
      <LegalConsent />
    </AuthStepScreen>
  );
}
