import { RADIUS_OPTIONS_KM } from '@tebdila/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Filters } from '../../../data/browsing/filters-slice';
import { Chip } from '../../components/forms/Chip';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { Row } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';
import { useFilterLabels } from './use-filter-labels';

interface RadiusFieldProps {
  value: Filters['radius'];
  onChange: (radius: Filters['radius']) => void;
}

export function RadiusField({ value, onChange }: RadiusFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatRadius } = useFilterLabels();
  return (
    <FieldGroup label={t('filters.distance')}>
      <Row role="radiogroup" style={styles.options}>
        {[...RADIUS_OPTIONS_KM, null].map(radius => (
          <Chip
            key={String(radius)}
            role="radio"
            label={formatRadius(radius)}
            isSelected={radius === value}
            onPress={() => onChange(radius)}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({ options: { flexWrap: 'wrap', columnGap: SPACING.sm } });
