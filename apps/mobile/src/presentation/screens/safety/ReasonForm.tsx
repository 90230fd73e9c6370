import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REASON_LENGTH } from '@tebdila/domain/limits';
import { OTHER_REASON, reasonFormSchema, type ReasonFormValues } from '@tebdila/domain/schemas/reason';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Chip } from '../../components/forms/Chip';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { FormTextField } from '../../components/forms/FormTextField';
import { SPACING } from '../../theme/metrics';

interface ReasonFormProps {
  presets: { value: string; label: string }[];
  /** When false, the text field appears for `OTHER_REASON` only. */
  hasPresetDetails: boolean;
  detailsPlaceholder: string;
  submitLabel: string;
  /** When the promise rejects, the form shows the error and keeps its values. */
  onSubmit: (values: ReasonFormValues) => Promise<void>;
}

export function ReasonForm({
  presets,
  hasPresetDetails,
  detailsPlaceholder,
  submitLabel,
  onSubmit,
}: ReasonFormProps): ReactElement {
  const { t } = useTranslation();
  const [submitError, setSubmitError] = useState<unknown>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: '', details: '' },
  });
  const { field: reasonField, fieldState } = useController({
    control,
    name: 'reason',
    rules: { deps: 'details' },
  });
  const options = [...presets, { value: OTHER_REASON, label: t('report.reasons.other') }];

  function submitValues(values: ReasonFormValues): Promise<void> {
    setSubmitError(undefined);
    return onSubmit(values).catch(setSubmitError);
  }

  return (
    <>
      <FieldGroup
        label={t('report.reasonLabel')}
        error={fieldState.error && t('fieldErrors.reason_required')}
      >
        <View role="radiogroup" aria-label={t('report.reasonLabel')} style={styles.options}>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === reasonField.value}
              onPress={() => reasonField.onChange(value)}
            />
          ))}
        </View>
      </FieldGroup>
      {(hasPresetDetails || reasonField.value === OTHER_REASON || formState.errors.details) && (
        <FormTextField
          control={control}
          name="details"
          label={t('report.detailsLabel')}
          placeholder={detailsPlaceholder}
          lengthLimit={MAX_REASON_LENGTH}
          multiline
        />
      )}
      <ErrorNotice error={submitError} />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={handleSubmit(submitValues)} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
