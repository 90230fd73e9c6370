import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmEmailMutation, useRequestEmailConfirmationMutation } from '../../../data/api/auth-api';
import { selectAccount } from '../../../data/session/session-slice';
import { useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import type { ScreenProps } from '../../navigation/route-types';
import { AuthStepScreen } from './AuthStepScreen';
import { CodeDestination } from './CodeDestination';
import { CodeForm } from './CodeForm';
import { EmailCodeRequestForm } from './EmailCodeRequestForm';
import { ResendCodeButton } from './ResendCodeButton';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const account = useAppSelector(selectAccount);
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const [requestEmailConfirmation, codeRequest] = useRequestEmailConfirmationMutation();
  const [confirmEmail, confirmation] = useConfirmEmailMutation();

  async function submitCode(code: string): Promise<{ error?: unknown }> {
    const result = await confirmEmail({ code });
    if (result.data && navigation.isFocused()) {
      showToast({ message: t('auth.emailConfirmed') });
      navigation.goBack();
    }
    return result;
  }

  if (sentEmail === null) {
    return (
      <AuthStepScreen
        icon="mail-check"
        title={t('auth.confirmEmailTitle')}
        subtitle={t('auth.confirmEmailSubtitle')}
      >
        <EmailCodeRequestForm
          initialEmail={account?.email ?? ''}
          submission={codeRequest}
          onSubmit={requestEmailConfirmation}
          onSent={setSentEmail}
        />
      </AuthStepScreen>
    );
  }
  return (
    <AuthStepScreen icon="mail-open" title={t('auth.codeTitle')} subtitle={t('auth.codeSentByMail')}>
      <CodeDestination destination={sentEmail} onChange={() => setSentEmail(null)} />
      <CodeForm submission={confirmation} onSubmit={submitCode} />
      <ResendCodeButton onResend={() => requestEmailConfirmation({ email: sentEmail }).unwrap()} />
    </AuthStepScreen>
  );
}
