import { LISTING_MODES, type ListingMode } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

interface ModeOptionsProps {
  value: ListingMode;
  onChange: (mode: ListingMode) => void;
}

export function ModeOptions({ value, onChange }: ModeOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.options}>
      {LISTING_MODES.map(mode => {
        const isSelected = mode === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={t(`modes.${mode}`)}
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={MODE_ICONS[mode]} size={26} color={color} />
            <Text variant="small" weight="bold" color={color} isCentered>
              {t(`modes.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.card },
}));
