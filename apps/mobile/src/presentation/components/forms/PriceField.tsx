import { parseMillionsToDzd } from '@tebdila/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/use-formatters';
import { Text } from '../base/Text';
import { Column } from '../layout/Stack';
import { DinarSuggestion } from './DinarSuggestion';
import { TextField, type TextFieldProps } from './TextField';

interface PriceFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

/** An amount typed in millions. `value` is the raw text, which the caller reads with `parseMillionsToDzd`. */
export function PriceField(props: PriceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDinars } = useFormatters();
  const price = parseMillionsToDzd(props.value);

  const unit = (
    <Column style={styles.unit}>
      <Text variant="label" color="muted">
        {t('price.unit')}
      </Text>
      {price.isValid && (
        <Text variant="caption" color="muted">
          {t('price.equalsDinars', { dinars: formatDinars(price.amountDzd) })}
        </Text>
      )}
    </Column>
  );

  return (
    <Column gap="sm">
      <TextField
        inputMode="decimal"
        textVariant="title"
        placeholder="0"
        endAdornment={unit}
        style={styles.input}
        {...props}
      />
      <DinarSuggestion text={props.value} onAccept={props.onChangeText} />
    </Column>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 60 }, unit: { alignItems: 'flex-end' } });
