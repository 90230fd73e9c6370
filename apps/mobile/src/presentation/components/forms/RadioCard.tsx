import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Column } from '../layout/Stack';

interface RadioCardProps {
  label: string;
  description?: string;
  startAdornment?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({
  label,
  description,
  startAdornment,
  isSelected,
  onPress,
}: RadioCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {startAdornment}
      <Column isFlexible>
        <Text variant="button">{label}</Text>
        {description !== undefined && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Column>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon name="check" size={14} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.card },
  indicator: {
    width: SIZES.icon,
    height: SIZES.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
