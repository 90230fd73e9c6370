import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@tebdila/domain/limits';
import { CONDITIONS } from '@tebdila/domain/schemas/listing';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { itemStepSchema } from '../../../data/drafts/draft-values';
import { Text } from '../../components/base/Text';
import { Chip } from '../../components/forms/Chip';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { FormTextField } from '../../components/forms/FormTextField';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Row } from '../../components/layout/Stack';
import { CategoryGrid } from '../../components/listing/CategoryGrid';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../theme/metrics';
import { PhotosField } from './PhotosField';
import { StepFooter } from './StepFooter';
import { useStepForm, type StepProps } from './use-step-form';

export function ItemStep({ notice, ...props }: StepProps & { notice: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatFieldError } = useFormatters();
  const { control, formState, getValues, handleSubmit } = useStepForm(itemStepSchema, props);
  const { field: photos } = useController({ control, name: 'photos' });
  const { field: category } = useController({ control, name: 'category' });
  const { field: condition } = useController({ control, name: 'condition' });
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const { errors } = formState;

  return (
    <>
      <ScrollBody>
        {notice}
        <Text role="heading" variant="title">
          {t('listingForm.itemHeading')}
        </Text>
        <PhotosField
          photos={photos.value}
          error={formatFieldError(errors.photos?.message)}
          onChange={photos.onChange}
          onAdd={photo => photos.onChange([...getValues('photos'), photo])}
          onBusyChange={setIsAddingPhotos}
        />
        <FormTextField
          control={control}
          name="title"
          label={t('listingFields.title')}
          placeholder={t('listingForm.titlePlaceholder')}
          lengthLimit={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
        <FieldGroup label={t('listingFields.category')} error={formatFieldError(errors.category?.message)}>
          <CategoryGrid value={category.value} onChange={category.onChange} />
        </FieldGroup>
        <FieldGroup label={t('listingFields.condition')} error={formatFieldError(errors.condition?.message)}>
          <Row role="radiogroup" style={styles.conditions}>
            {CONDITIONS.map(option => (
              <Chip
                key={option}
                role="radio"
                label={t(`conditions.${option}`)}
                isSelected={option === condition.value}
                onPress={() => condition.onChange(option)}
              />
            ))}
          </Row>
        </FieldGroup>
        <FormTextField
          control={control}
          name="description"
          label={t('listingFields.description')}
          placeholder={t('listingForm.descriptionPlaceholder')}
          lengthLimit={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </ScrollBody>
      <StepFooter
        stepNumber={1}
        isSaved={props.isSaved}
        errors={errors}
        action={{
          label: t('common.continue'),
          endIcon: 'chevron-right',
          isLoading: isAddingPhotos,
          onPress: handleSubmit(props.onContinue),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ conditions: { flexWrap: 'wrap', columnGap: SPACING.sm } });
