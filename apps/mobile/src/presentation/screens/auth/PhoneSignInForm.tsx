import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { ALGERIA_CALLING_CODE } from '@tebdila/domain/phone-numbers';
import { smsCodeRequestSchema } from '@tebdila/domain/schemas/auth';
import { isolateText } from '@tebdila/domain/text';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRequestSmsCodeMutation } from '../../../data/api/auth-api';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { FormTextField } from '../../components/forms/FormTextField';
import { Column, Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { useIsRtl } from '../../hooks/use-services';
import { SIZES } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { canCodeHaveArrived } from './code-errors';
import { SubmitButton } from './SubmitButton';

const SAMPLE_NUMBER = isolateText('551 23 45 67');

export function PhoneSignInForm(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const navigation = useNavigation();
  const [requestSmsCode, codeRequest] = useRequestSmsCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(smsCodeRequestSchema),
    defaultValues: { phone: '' },
  });

  const sendCode = handleSubmit(async ({ phone }) => {
    const { error } = await requestSmsCode({ phone, language });
    if (!error && navigation.isFocused()) {
      navigation.navigate('SmsCode', { phone });
    }
  });
  const enterExistingCode = handleSubmit(({ phone }) => navigation.navigate('SmsCode', { phone }));

  // A number reads left to right in Arabic too, so the calling code is on the left in both directions.
  const callingCode = (
    <Row gap="sm" style={isRtl && styles.reversed}>
      <Text variant="button">{isolateText(ALGERIA_CALLING_CODE)}</Text>
      <View style={styles.separator} />
    </Row>
  );

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.mobileNumber')}
        placeholder={SAMPLE_NUMBER}
        inputMode="tel"
        autoComplete="tel"
        startAdornment={!isRtl && callingCode}
        endAdornment={isRtl && callingCode}
        onChange={codeRequest.reset}
        onSubmitEditing={() => sendCode()}
        style={styles.input}
      />
      <SubmitButton label={t('auth.sendCode')} submission={codeRequest} onPress={sendCode} />
      {canCodeHaveArrived(codeRequest.error) && (
        <Button label={t('auth.haveCode')} variant="tinted" onPress={enterExistingCode} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  reversed: { flexDirection: 'row-reverse' },
  separator: { width: 1, height: SIZES.icon, backgroundColor: colors.border },
  input: { textAlign: 'left', writingDirection: 'ltr' },
}));
