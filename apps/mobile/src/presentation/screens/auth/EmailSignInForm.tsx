import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { credentialsSchema } from '@tebdila/domain/schemas/auth';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSignInWithPasswordMutation } from '../../../data/api/auth-api';
import { Button } from '../../components/base/Button';
import { Column, Row } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

export function EmailSignInForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [signInWithPassword, signIn] = useSignInWithPasswordMutation();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitCredentials = form.handleSubmit(credentials => signInWithPassword(credentials));

  return (
    <FormProvider {...form}>
      <Column gap="md">
        <EmailField
          enterKeyHint="next"
          onChange={signIn.reset}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField autoComplete="current-password" onSubmitEditing={() => submitCredentials()} />
        <Row style={styles.links}>
          <Button
            label={t('auth.createAccount')}
            variant="link"
            isCompact
            onPress={() => navigation.navigate('EmailRegistration', { email: form.getValues('email') })}
          />
          <Button
            label={t('auth.forgotPassword')}
            variant="link"
            isCompact
            onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
          />
        </Row>
        <SubmitButton label={t('common.signIn')} submission={signIn} onPress={submitCredentials} />
      </Column>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-between', marginVertical: -SPACING.sm },
});
