import { parseMillionsToDzd } from '@tebdila/domain/money';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { DinarSuggestion } from '../../components/forms/DinarSuggestion';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { TextField } from '../../components/forms/TextField';
import { Column, Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import type { FilterFormControl } from './filter-form';

export function PriceRangeField({ control }: { control: FilterFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatDinars, formatFieldError } = useFormatters();
  const minimum = useController({ control, name: 'min' });
  // The error for an inverted range is on the minimum, and a new maximum can clear it.
  const maximum = useController({ control, name: 'max', rules: { deps: 'min' } });

  function formatHint(text: string): string | undefined {
    const price = parseMillionsToDzd(text);
    return price.isValid ? formatDinars(price.amountDzd) : undefined;
  }

  return (
    <FieldGroup label={t('filters.price')}>
      <Row gap="md" style={styles.fields}>
        {[minimum, maximum].map(({ field, fieldState }) => (
          <Column key={field.name} isFlexible>
            <TextField
              label={t(`filters.bounds.${field.name}.label`)}
              isLabelHidden
              inputMode="decimal"
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              hint={formatHint(field.value)}
              error={formatFieldError(fieldState.error?.message)}
              startAdornment={
                <Text aria-hidden variant="small" color="muted">
                  {t(`filters.bounds.${field.name}.prefix`)}
                </Text>
              }
            />
          </Column>
        ))}
      </Row>
      <DinarSuggestion text={minimum.field.value} onAccept={minimum.field.onChange} />
      <DinarSuggestion text={maximum.field.value} onAccept={maximum.field.onChange} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
