import { formatMobileNumber } from '@tebdila/domain/phone-numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSmsCodeMutation, useVerifySmsCodeMutation } from '../../../data/api/auth-api';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/use-formatters';
import type { ScreenProps } from '../../navigation/route-types';
import { AuthStepScreen } from './AuthStepScreen';
import { CodeDestination } from './CodeDestination';
import { CodeForm } from './CodeForm';
import { ResendCodeButton } from './ResendCodeButton';

export function SmsCodeScreen({ navigation, route }: ScreenProps<'SmsCode'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { phone } = route.params;
  const [verifySmsCode, verification] = useVerifySmsCodeMutation();
  const [requestSmsCode] = useRequestSmsCodeMutation();

  async function submitCode(code: string): Promise<{ error?: unknown }> {
    const result = await verifySmsCode({ phone, code });
    // `replace` acts on the top screen, which is another one if the user left during the request.
    if (result.data && 'registrationToken' in result.data && navigation.isFocused()) {
      navigation.replace('SmsRegistration', result.data);
    }
    return result;
  }

  return (
    <AuthStepScreen icon="message-square-text" title={t('auth.codeTitle')} subtitle={t('auth.codeSentBySms')}>
      <CodeDestination destination={formatMobileNumber(phone)} onChange={() => navigation.goBack()} />
      <CodeForm submission={verification} onSubmit={submitCode} />
      <ResendCodeButton onResend={() => requestSmsCode({ phone, language }).unwrap()} />
      <Notice tone="neutral" icon="shield-check" message={t('auth.neverShareCode')} />
    </AuthStepScreen>
  );
}
