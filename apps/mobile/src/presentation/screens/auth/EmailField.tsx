import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/base/Icon';
import { FormTextField } from '../../components/forms/FormTextField';
import type { TextFieldProps } from '../../components/forms/TextField';

/** The form's `email`. */
export function EmailField(props: Partial<Omit<TextFieldProps, 'ref'>>): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ email: string }>();
  return (
    <FormTextField
      control={control}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      startAdornment={<Icon name="mail" size={20} color="muted" />}
      {...props}
    />
  );
}
