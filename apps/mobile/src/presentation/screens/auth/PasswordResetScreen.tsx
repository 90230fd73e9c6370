import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetSchema } from '@tebdila/domain/schemas/auth';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestPasswordResetMutation, useResetPasswordMutation } from '../../../data/api/auth-api';
import { useToast } from '../../hooks/use-toast';
import type { ScreenProps } from '../../navigation/route-types';
import { AuthStepScreen } from './AuthStepScreen';
import { isCodeError } from './code-errors';
import { CodeDestination } from './CodeDestination';
import { CodeField } from './CodeField';
import { EmailCodeRequestForm } from './EmailCodeRequestForm';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from './SubmitButton';

function NewPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [resetPassword, passwordReset] = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', password: '' },
    reValidateMode: 'onSubmit',
  });

  const savePassword = form.handleSubmit(async fields => {
    const { error } = await resetPassword(fields);
    if (!error) {
      showToast({ message: t('auth.passwordChanged') });
    } else if (isCodeError(error)) {
      form.resetField('code');
      form.setFocus('code');
    }
  });

  return (
    <FormProvider {...form}>
      <CodeField requestError={passwordReset.error} onComplete={() => form.setFocus('password')} />
      <PasswordField
        label={t('auth.newPassword')}
        autoComplete="new-password"
        hint={t('fieldErrors.password_too_short')}
        onSubmitEditing={() => savePassword()}
      />
      <SubmitButton label={t('auth.savePassword')} submission={passwordReset} onPress={savePassword} />
    </FormProvider>
  );
}

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setStep] = useState({ email: route.params.email, isCodeSent: false });
  const [requestPasswordReset, codeRequest] = useRequestPasswordResetMutation();

  if (!isCodeSent) {
    return (
      <AuthStepScreen icon="key-round" title={t('auth.forgotPassword')} subtitle={t('auth.resetSubtitle')}>
        <EmailCodeRequestForm
          initialEmail={email}
          submission={codeRequest}
          onSubmit={requestPasswordReset}
          onSent={sentEmail => setStep({ email: sentEmail, isCodeSent: true })}
        />
      </AuthStepScreen>
    );
  }
  return (
    <AuthStepScreen icon="mail-open" title={t('auth.codeTitle')} subtitle={t('auth.resetCodeSent')}>
      <CodeDestination destination={email} onChange={() => setStep({ email, isCodeSent: false })} />
      <NewPasswordForm email={email} />
      <ResendCodeButton onResend={() => requestPasswordReset({ email }).unwrap()} />
    </AuthStepScreen>
  );
}
