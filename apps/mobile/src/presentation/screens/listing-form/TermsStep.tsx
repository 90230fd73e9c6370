import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { termsStepSchema } from '../../../data/drafts/draft-values';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { FormTextField } from '../../components/forms/FormTextField';
import { PriceField } from '../../components/forms/PriceField';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useFormatters } from '../../hooks/use-formatters';
import { LocationField } from './LocationField';
import { ModeOptions } from './ModeOptions';
import { StepFooter } from './StepFooter';
import { usePhotoUris } from './use-photo-uris';
import { useStepForm, type StepProps } from './use-step-form';
import { WishCategoriesField } from './WishCategoriesField';

interface TermsStepProps extends StepProps {
  onBack: () => void;
}

function ItemSummary({ values, onBack }: Pick<TermsStepProps, 'values' | 'onBack'>): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { photos, title, category, condition } = values;
  const [coverUri] = usePhotoUris(photos);

  return (
    <Row gap="md">
      <Thumbnail url={coverUri} size={60} />
      <Column isFlexible>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {joinParts(
            t('photos.count', { count: photos.length }),
            category && t(`categories.${category}`),
            condition && t(`conditions.${condition}`),
          )}
        </Text>
      </Column>
      <Button label={t('common.edit')} variant="link" isCompact onPress={onBack} />
    </Row>
  );
}

export function TermsStep({ onBack, ...props }: TermsStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatFieldError } = useFormatters();
  const { control, formState, handleSubmit } = useStepForm(termsStepSchema, props);
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: wishCategories } = useController({ control, name: 'wishCategories' });
  const { field: location } = useController({ control, name: 'location' });
  // Invalid wishes stay visible in cash mode, or nothing on screen could correct them.
  const hasWishFields = mode.value !== 'cash' || formState.errors.swapWishes !== undefined;

  return (
    <>
      <ScrollBody>
        <ItemSummary values={props.values} onBack={onBack} />
        <Text role="heading" variant="title">
          {t('listingForm.termsHeading')}
        </Text>
        <ModeOptions value={mode.value} onChange={mode.onChange} />
        <Controller
          control={control}
          name="price"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <PriceField
              ref={ref}
              label={t(mode.value === 'swap' ? 'price.estimatedValue' : 'listingFields.price')}
              value={value}
              onChangeText={onChange}
              error={formatFieldError(fieldState.error?.message)}
            />
          )}
        />
        {hasWishFields && (
          <>
            <FormTextField
              control={control}
              name="swapWishes"
              label={t('listingForm.wishes')}
              placeholder={t('listingForm.wishesPlaceholder')}
              returnKeyType="done"
            />
            <WishCategoriesField value={wishCategories.value} onChange={wishCategories.onChange} />
          </>
        )}
        <LocationField value={location.value} onChange={location.onChange} />
      </ScrollBody>
      <StepFooter
        stepNumber={2}
        isSaved={props.isSaved}
        errors={formState.errors}
        action={{
          label: t('listingForm.preview'),
          endIcon: 'chevron-right',
          onPress: handleSubmit(props.onContinue),
        }}
      />
    </>
  );
}
