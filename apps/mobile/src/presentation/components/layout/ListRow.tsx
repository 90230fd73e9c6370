import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

export interface ListRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  value?: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

/** A row of a settings list or a menu. */
export function ListRow({
  icon,
  label,
  onPress,
  value,
  isDestructive = false,
  hasChevron = true,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable aria-label={label} aria-valuetext={value} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color={color} />
      <Text weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="small" color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-right" size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
  value: { maxWidth: '45%' },
});
