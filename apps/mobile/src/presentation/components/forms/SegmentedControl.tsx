import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DISABLED_OPACITY, RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { SelectionProps } from './selection-props';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected, option.isDisabled && styles.disabled]}
          >
            {option.icon && <Icon name={option.icon} size={SIZES.smallIcon} color={color} />}
            <Text variant="small" weight="bold" color={color} numberOfLines={1} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.field, backgroundColor: colors.field },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field - 3,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
