import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { FormTextField } from '../../components/forms/FormTextField';
import type { TextFieldProps } from '../../components/forms/TextField';
import { SPACING } from '../../theme/metrics';

/** The form's `password`, with a button that reveals it. */
export function PasswordField(props: Partial<Omit<TextFieldProps, 'ref'>>): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ password: string }>();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      control={control}
      name="password"
      label={t('auth.password')}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      startAdornment={<Icon name="lock" size={20} color="muted" />}
      endAdornment={
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          variant="plain"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ revealButton: { marginEnd: -SPACING.sm } });
