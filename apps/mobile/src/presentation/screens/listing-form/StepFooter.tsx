import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftValues } from '../../../data/drafts/draft-values';
import { Button, type ButtonProps } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Footer } from '../../components/layout/Footer';
import { Column, Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const STEP_NUMBERS = [1, 2, 3] as const;
export type StepNumber = (typeof STEP_NUMBERS)[number];

/** The fields that can be invalid, in the order of the form. */
const FIELD_NAMES = [
  'photos',
  'title',
  'category',
  'condition',
  'description',
  'price',
  'swapWishes',
] as const;

interface StepFooterProps {
  stepNumber: StepNumber;
  isSaved: boolean;
  /** The invalid fields are named here too, because they can be scrolled out of view. */
  errors?: Partial<Record<keyof DraftValues, unknown>>;
  action: ButtonProps;
}

export function StepFooter({ stepNumber, isSaved, errors = {}, action }: StepFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { joinParts } = useFormatters();
  const invalidLabels = FIELD_NAMES.filter(name => errors[name]).map(name => t(`listingFields.${name}`));

  return (
    <Footer>
      <Row style={styles.progress}>
        {STEP_NUMBERS.map(number => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reachedSegment]} />
        ))}
      </Row>
      {invalidLabels.length > 0 && (
        <Text variant="caption" color="danger">
          {t('listingForm.invalidFields', { fields: joinParts(...invalidLabels) })}
        </Text>
      )}
      <Row gap="md">
        <Column isFlexible>
          <Text aria-live="polite" variant="small" weight="bold">
            {t('listingForm.step', { position: stepNumber, total: STEP_NUMBERS.length })}
          </Text>
          {isSaved && (
            <Text variant="caption" color="muted">
              {t('drafts.saved')}
            </Text>
          )}
        </Column>
        <Button {...action} style={styles.button} />
      </Row>
    </Footer>
  );
}

const useStyles = createStylesHook(colors => ({
  progress: {
    position: 'absolute',
    top: -SPACING.xs,
    start: 0,
    end: 0,
    gap: 2,
    backgroundColor: colors.card,
  },
  segment: { flex: 1, height: SPACING.xs, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
  button: { minWidth: '45%', maxWidth: '62%' },
}));
