import type { Category } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { PASTEL_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { CATEGORY_APPEARANCES } from './listing-icons';

interface CategoryTileProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
  width?: DimensionValue;
}

export function CategoryTile({ category, isSelected, onPress, width = 76 }: CategoryTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { icon, pastel } = CATEGORY_APPEARANCES[category];
  const backgroundColor = PASTEL_COLORS[pastel][colorScheme];
  const label = t(`categories.${category}`);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, { width }]}
    >
      <View
        style={[
          styles.square,
          { backgroundColor, borderColor: isSelected ? colors.primary : backgroundColor },
        ]}
      >
        <Icon name={icon} size={24} />
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'primary' : 'text'}
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.xs },
  square: {
    height: 58,
    marginHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: 2,
  },
});
