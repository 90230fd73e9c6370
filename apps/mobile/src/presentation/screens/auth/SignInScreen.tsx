import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { BrandScreen } from '../../components/brand/BrandScreen';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Column } from '../../components/layout/Stack';
import type { ScreenProps } from '../../navigation/route-types';
import { EmailSignInForm } from './EmailSignInForm';
import { LegalConsent } from './LegalConsent';
import { PhoneSignInForm } from './PhoneSignInForm';

type SignInMethod = 'phone' | 'email';

/** The gradient shrinks for the longer form, so that its button stays in view. */
const PANEL_HEIGHTS = { phone: 530, email: 620 };

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const [method, setMethod] = useState<SignInMethod>('phone');

  function changeMethod(nextMethod: SignInMethod): void {
    Keyboard.dismiss();
    setMethod(nextMethod);
  }

  return (
    <BrandScreen panelHeight={PANEL_HEIGHTS[method]} onBack={() => navigation.goBack()}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t(`auth.titles.${route.params.reason}`)}
        </Text>
        <Text color="muted">{t(`auth.methodHints.${method}`)}</Text>
      </Column>
      <SegmentedControl
        options={[
          { value: 'phone', label: t('auth.phone') },
          { value: 'email', label: t('auth.emailTab') },
        ]}
        value={method}
        onChange={changeMethod}
      />
      <Column gap="xs">
        {/* Both forms stay mounted, so that switching keeps what was typed. */}
        <View style={method !== 'phone' && styles.hidden}>
          <PhoneSignInForm />
        </View>
        <View style={method !== 'email' && styles.hidden}>
          <EmailSignInForm />
        </View>
        <Button
          label={t('common.keepBrowsing')}
          variant="link"
          isCompact
          onPress={() => navigation.goBack()}
        />
      </Column>
      <LegalConsent />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
