import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftValues } from '../../../data/drafts/draft-values';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { LocationSheet } from '../../components/location/LocationSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

interface LocationFieldProps {
  value: DraftValues['location'];
  onChange: (location: DraftValues['location']) => void;
}

export function LocationField({ value, onChange }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWilaya } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row gap="md" style={styles.field}>
      <Icon name="map-pin" color="primary" />
      <Column isFlexible>
        <Text variant="label">{formatWilaya(value.wilaya)}</Text>
        <Text variant="caption" color="muted">
          {t('listingForm.locationHint')}
        </Text>
      </Column>
      <Button label={t('common.change')} variant="link" isCompact onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <LocationSheet
          wilaya={value.wilaya}
          onChange={({ lat, lng, wilaya }) => onChange({ geo: { lat, lng }, wilaya })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
}));
